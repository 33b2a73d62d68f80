import { calculateTargetWordCount, SCRIPT_LENGTHS_SECONDS, type ScriptLengthSeconds } from '@creator/contracts/scripts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { useIsCompactHeight } from '../../design-system/useIsCompactHeight.ts';
import { RadioOption } from './RadioOption.tsx';

type LengthPickerProps = {
  selectedLength: ScriptLengthSeconds;
  onSelect: (lengthSeconds: ScriptLengthSeconds) => void;
};

export function LengthPicker({ selectedLength, onSelect }: LengthPickerProps): ReactNode {
  const aspectRatio = useIsCompactHeight() ? undefined : 1;
  return (
    <View style={styles.picker}>
      <Row justify="space-between">
        <Text role="heading" variant="headline">
          Length
        </Text>
        <Text variant="callout" color="textSecondary">
          About {calculateTargetWordCount(selectedLength)} words
        </Text>
      </Row>
      <Row role="radiogroup" gap={10}>
        {SCRIPT_LENGTHS_SECONDS.map((lengthSeconds) => {
          const isSelected = lengthSeconds === selectedLength;
          return (
            <RadioOption
              key={lengthSeconds}
              aria-label={`${lengthSeconds} seconds`}
              isSelected={isSelected}
              onPress={() => onSelect(lengthSeconds)}
              style={[commonStyles.centered, styles.option, { aspectRatio }]}
            >
              <Text variant="title1" color={isSelected ? 'textInverse' : 'textPrimary'}>
                {lengthSeconds}
              </Text>
              <Text
                variant="footnote"
                color={isSelected ? 'textInverse' : 'textSecondary'}
                maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                style={styles.unit}
              >
                sec
              </Text>
            </RadioOption>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  option: { flex: 1, paddingVertical: spacing.xs, borderRadius: radii.full },
  unit: { marginTop: -3 },
});
