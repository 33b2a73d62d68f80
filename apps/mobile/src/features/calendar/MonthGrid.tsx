import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import type { CalendarDay } from '../../domain/buildCalendarDays.ts';
import { DAYS_PER_WEEK, getWeekStartDate, listLocalDates } from '../../domain/localDate.ts';
import { DayTile } from './DayTile.tsx';
import { summarizeDay, type DaySummary } from './summarizeDay.ts';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CELL_GAP = 4;
const RING_OFFSET = 3;
/** Of the window's height, so that a short phone also shows the selected day's first row. */
const CELL_HEIGHT_RATIO = 0.073;

const SUMMARY_LABELS: Record<DaySummary['kind'], string> = {
  failed: 'a post needs you',
  published: 'posted',
  scheduled: 'post scheduled',
  filming: 'filming planned',
  planned: 'post planned',
  missed: 'missed',
  empty: 'nothing planned',
};

type MonthGridProps = { days: CalendarDay[]; today: string; selectedDate: string; onSelect: (date: string) => void };

export function MonthGrid({ days, today, selectedDate, onSelect }: MonthGridProps): ReactNode {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const width = (windowSize.width - 2 * SCREEN_MARGIN - (DAYS_PER_WEEK - 1) * CELL_GAP) / DAYS_PER_WEEK;
  const height = Math.round(windowSize.height * CELL_HEIGHT_RATIO);
  const itemsByDate = new Map(days.map(({ date, items }) => [date, items]));
  const weekStartDates = [...new Set(days.map(({ date }) => getWeekStartDate(date)))];

  function renderCell(date: string): ReactNode {
    const items = itemsByDate.get(date);
    if (!items) return <View key={date} style={{ width }} />;
    const summary = summarizeDay(items);
    const isToday = date === today;
    return (
      <PressableScale
        key={date}
        aria-label={`${isToday ? 'Today' : dayjs(date).format('dddd, MMMM D')}, ${SUMMARY_LABELS[summary.kind]}`}
        aria-selected={date === selectedDate}
        haptic="selection"
        onPress={() => onSelect(date)}
      >
        <DayTile dayNumber={dayjs(date).date()} summary={summary} isToday={isToday} width={width} height={height} />
        {date === selectedDate && <View style={[styles.ring, { borderColor: colors.textPrimary }]} />}
      </PressableScale>
    );
  }

  return (
    <View style={styles.grid}>
      <Row aria-hidden gap={CELL_GAP} style={styles.weekdays}>
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="textTertiary"
            align="center"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={{ width }}
          >
            {name.charAt(0)}
          </Text>
        ))}
      </Row>
      {weekStartDates.map((startDate) => (
        <Row key={startDate} gap={CELL_GAP}>
          {listLocalDates(startDate, DAYS_PER_WEEK).map(renderCell)}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  weekdays: { paddingVertical: spacing.xs },
  ring: { position: 'absolute', inset: -RING_OFFSET, borderWidth: 2, borderRadius: radii.thumbnail + RING_OFFSET },
});
