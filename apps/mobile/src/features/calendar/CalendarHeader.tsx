import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Row } from '../../design-system/Row.tsx';
import { SegmentedControl, type Segment } from '../../design-system/SegmentedControl.tsx';
import { Title } from '../../design-system/Title.tsx';
import type { PeriodUnit } from './calendarPeriod.ts';

const UNIT_SEGMENTS: Segment<PeriodUnit>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

/** At full size, these do not fit beside the control on a 375-point screen. */
const WIDE_MONTH_NAMES = ['September', 'November', 'December'];

type CalendarHeaderProps = { date: string; unit: PeriodUnit; onSelectUnit: (unit: PeriodUnit) => void };

/** Unlike `LargeTitleHeader`, it never wraps, so the controls below it keep their position from month to month. */
export function CalendarHeader({ date, unit, onSelectUnit }: CalendarHeaderProps): ReactNode {
  const monthName = dayjs(date).format('MMMM');
  return (
    <Row justify="space-between" style={[commonStyles.screenMargins, styles.header]}>
      <Title
        adjustsFontSizeToFit
        numberOfLines={1}
        style={[commonStyles.shrink, styles.title, WIDE_MONTH_NAMES.includes(monthName) && styles.wideTitle]}
      >
        {monthName}
      </Title>
      <SegmentedControl segments={UNIT_SEGMENTS} selectedValue={unit} onSelect={onSelectUnit} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60 },
  title: { paddingVertical: 4 },
  wideTitle: { fontSize: 30 },
});
