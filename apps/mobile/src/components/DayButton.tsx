import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../design-system/commonStyles.ts';
import { MIN_TOUCH_SIZE, radii } from '../design-system/layout.ts';
import { PressableScale } from '../design-system/PressableScale.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../design-system/typography.ts';

const KIND_OPTIONS = {
  date: { role: 'radio', labelFormat: 'dddd, MMMM D' },
  weekday: { role: 'checkbox', labelFormat: 'dddd' },
} as const;

type DayButtonProps = {
  date: string;
  /** `date` chooses one calendar day; `weekday` toggles that day of every week. */
  kind: keyof typeof KIND_OPTIONS;
  isSelected: boolean;
  onPress: () => void;
};

export function DayButton({ date, kind, isSelected, onPress }: DayButtonProps): ReactNode {
  const { colors } = useTheme();
  const { role, labelFormat } = KIND_OPTIONS[kind];
  const day = dayjs(date);
  return (
    <PressableScale
      role={role}
      aria-label={day.format(labelFormat)}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.button}
    >
      {kind === 'date' && (
        <Text
          variant="caption"
          color={isSelected ? 'textPrimary' : 'textTertiary'}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {day.format('ddd')}
        </Text>
      )}
      <View
        style={[
          commonStyles.centered,
          styles.disc,
          { backgroundColor: isSelected ? colors.textPrimary : colors.surface },
        ]}
      >
        <Text
          variant={kind === 'date' ? 'title2' : 'footnoteStrong'}
          color={isSelected ? 'textInverse' : 'textPrimary'}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {day.format(kind === 'date' ? 'D' : 'ddd')}
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 6 },
  disc: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radii.full },
});
