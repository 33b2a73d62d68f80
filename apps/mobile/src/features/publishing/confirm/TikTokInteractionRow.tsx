import type { CreatorInfo } from '@creator/contracts/linkedAccountsApi';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { SelectionMark } from '../../../design-system/SelectionMark.tsx';
import { Text } from '../../../design-system/Text.tsx';
import type { OptionControlsProps } from './OptionControlsProps.ts';

const MARK_SIZE = 22;

const INTERACTIONS = [
  { label: 'Comments', choiceName: 'allowsComments', restrictionName: 'isCommentDisabled' },
  { label: 'Duet', choiceName: 'allowsDuet', restrictionName: 'isDuetDisabled' },
  { label: 'Stitch', choiceName: 'allowsStitch', restrictionName: 'isStitchDisabled' },
] as const;

type TikTokInteractionRowProps = OptionControlsProps & { creatorInfo: Extract<CreatorInfo, { status: 'allowed' }> };

/** An interaction that the account has turned off cannot be checked. */
export function TikTokInteractionRow({ choices, onChange, creatorInfo }: TikTokInteractionRowProps): ReactNode {
  return (
    <View style={styles.container}>
      <Text variant="footnote" color="textSecondary">
        Allow
      </Text>
      <Row justify="space-between" style={styles.row}>
        {INTERACTIONS.map(({ label, choiceName, restrictionName }) => {
          const isDisabled = creatorInfo[restrictionName];
          const isChecked = choices[choiceName] && !isDisabled;
          return (
            <PressableScale
              key={choiceName}
              role="checkbox"
              aria-label={`Allow ${label}`}
              aria-checked={isChecked}
              disabled={isDisabled}
              haptic="selection"
              onPress={() => onChange({ [choiceName]: !isChecked })}
              style={styles.checkbox}
            >
              {isDisabled ? (
                <Icon icon={Ban} size={MARK_SIZE} color="textTertiary" strokeWidth={1.5} />
              ) : (
                <SelectionMark isSelected={isChecked} size={MARK_SIZE} />
              )}
              <Text color={isDisabled ? 'textTertiary' : 'textPrimary'}>{label}</Text>
            </PressableScale>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { flexWrap: 'wrap' },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
});
