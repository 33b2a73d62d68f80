import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { Fragment, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Chip } from '../../design-system/Chip.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Separator } from '../../design-system/Separator.tsx';
import type { CalendarDay } from '../../domain/buildCalendarDays.ts';
import { DayAgenda } from './DayAgenda.tsx';
import { DayLabel } from './DayLabel.tsx';

type WeekViewProps = {
  days: CalendarDay[];
  today: string;
  isReadOnly: boolean;
  /** Called once, with the offset of today's row from the first row. */
  onTodayMeasured: (offset: number) => void;
};

export function WeekView({ days, today, isReadOnly, onTodayMeasured }: WeekViewProps): ReactNode {
  const navigation = useNavigation();
  const hasMeasuredTodayRef = useRef(false);

  function measureToday({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasMeasuredTodayRef.current) onTodayMeasured(nativeEvent.layout.y);
    hasMeasuredTodayRef.current = true;
  }

  return (
    <>
      {days.map((day, index) => (
        <Fragment key={day.date}>
          {index > 0 && <Separator />}
          <Row
            gap={spacing.md}
            align="flex-start"
            onLayout={day.date === today ? measureToday : undefined}
            style={styles.day}
          >
            <DayLabel date={day.date} isToday={day.date === today} isEmpty={day.items.length === 0} />
            <View style={[commonStyles.fill, styles.agenda]}>
              <DayAgenda day={day} today={today} isReadOnly={isReadOnly} />
            </View>
          </Row>
        </Fragment>
      ))}
      <Row justify="center" style={styles.links}>
        <Chip label="Week plan" icon={CalendarRange} onPress={() => navigation.navigate('WeekPlan')} />
        <Chip label="Reminders" icon={Bell} onPress={() => navigation.navigate('NotificationSettings')} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.sm },
  agenda: { alignSelf: 'center' },
  links: { flexWrap: 'wrap', marginTop: spacing.xxl },
});
