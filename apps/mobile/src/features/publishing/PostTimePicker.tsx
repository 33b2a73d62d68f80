import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { useTheme } from '../../design-system/theme.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { useServices } from '../../device/useServices.ts';
import { getLatestScheduleTime } from '../../domain/postTime.ts';

type PostTimePickerProps = { accessibilityLabel: string; scheduledAt: string; onChange: (scheduledAt: string) => void };

export function PostTimePicker({ accessibilityLabel, scheduledAt, onChange }: PostTimePickerProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const now = useCurrentTime();
  return (
    <View style={commonStyles.centered}>
      <DateTimePicker
        accessibilityLabel={accessibilityLabel}
        mode="datetime"
        display="spinner"
        colorScheme={colorScheme}
        accentColor={colors.accent}
        value={new Date(scheduledAt)}
        minimumDate={now}
        maximumDate={getLatestScheduleTime(now)}
        onChange={(date) => onChange(dayjs(date).startOf('minute').toISOString())}
      />
    </View>
  );
}
