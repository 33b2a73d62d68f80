import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii } from '../../design-system/layout.ts';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';

type DayLabelProps = { date: string; isToday: boolean; isEmpty?: boolean };

/** The weekday and day number, centred on the first row beside it. */
export function DayLabel({ date, isToday, isEmpty = false }: DayLabelProps): ReactNode {
  const { colors } = useTheme();
  const day = dayjs(date);
  const numberColor = isEmpty ? 'textTertiary' : 'textPrimary';
  return (
    <View
      accessible
      role="heading"
      aria-label={day.format(isToday ? '[Today], dddd, MMMM D' : 'dddd, MMMM D')}
      style={[commonStyles.centered, styles.label, !isEmpty && styles.besideRow]}
    >
      <Text
        variant="caption"
        color={isToday ? 'accentText' : 'textTertiary'}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      >
        {day.format('ddd')}
      </Text>
      <View style={isToday && [commonStyles.centered, styles.disc, { backgroundColor: colors.accent }]}>
        <Text
          variant="title2"
          color={isToday ? 'textOnFill' : numberColor}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {day.date()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { width: 40 },
  besideRow: { minHeight: 64 },
  disc: { width: 36, height: 36, marginTop: 3, borderRadius: radii.full },
});
