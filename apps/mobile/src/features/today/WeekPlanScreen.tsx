import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import dayjs from 'dayjs';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostSlotAgenda } from '../../components/PostSlotAgenda.tsx';
import { Button } from '../../design-system/Button.tsx';
import { spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { SegmentedControl } from '../../design-system/SegmentedControl.tsx';
import { Text } from '../../design-system/Text.tsx';
import { Title } from '../../design-system/Title.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { formatCount } from '../../domain/formatCount.ts';
import { addDays, DAYS_PER_WEEK, getLocalDate, getWeekStartDate, listLocalDates } from '../../domain/localDate.ts';
import { listPlannedWeekStartDates } from '../../domain/planWeeks.ts';
import type { ResolvedPostSlot } from '../../domain/resolvePostSlots.ts';
import { usePostSlots } from '../../operations/planning/usePostSlots.ts';
import { PlanResultsNote } from './PlanResultsNote.tsx';
import { PostSlotButton } from './PostSlotButton.tsx';

const WEEK_SEGMENTS = [
  { value: false, label: 'This week' },
  { value: true, label: 'Next week' },
];

export function WeekPlanScreen({ route }: StaticScreenProps<{ isNextWeek: boolean } | undefined>): ReactNode {
  const navigation = useNavigation();
  const today = getLocalDate(useCurrentTime());
  const postSlots = usePostSlots();
  const [thisWeekStartDate, nextWeekStartDate] = listPlannedWeekStartDates(today);
  const [isNextWeek, setIsNextWeek] = useState(
    () => route.params?.isNextWeek ?? listWeekSlots(postSlots, thisWeekStartDate).length === 0,
  );
  const startDate = isNextWeek ? nextWeekStartDate : thisWeekStartDate;
  const weekSlots = listWeekSlots(postSlots, startDate);

  return (
    <Screen
      header={
        <NavigationBar
          trailing={
            <Button
              label="Posting days"
              variant="secondary"
              size="small"
              icon={SlidersHorizontal}
              onPress={() => navigation.navigate('PostingDays')}
            />
          }
        />
      }
    >
      <View style={styles.heading}>
        <Title>Week plan</Title>
        <Text color="textSecondary">
          {formatWeekRange(startDate)} · {describeProgress(weekSlots)}
        </Text>
      </View>
      <SegmentedControl segments={WEEK_SEGMENTS} selectedValue={isNextWeek} onSelect={setIsNextWeek} />
      <PlanResultsNote isNextWeek={isNextWeek} weekSlots={weekSlots} />
      <PostSlotAgenda
        dates={listLocalDates(startDate, DAYS_PER_WEEK)}
        today={today}
        postSlots={weekSlots}
        renderSlot={(postSlot) => <PostSlotButton postSlot={postSlot} today={today} />}
      />
    </Screen>
  );
}

function listWeekSlots(postSlots: ResolvedPostSlot[], startDate: string): ResolvedPostSlot[] {
  return postSlots.filter(({ scheduledAt }) => getWeekStartDate(scheduledAt) === startDate);
}

function formatWeekRange(startDate: string): string {
  const start = dayjs(startDate);
  const end = dayjs(addDays(startDate, DAYS_PER_WEEK - 1));
  return `${start.format('MMM D')} to ${end.format(end.isSame(start, 'month') ? 'D' : 'MMM D')}`;
}

function describeProgress(weekSlots: ResolvedPostSlot[]): string {
  const plannedCount = weekSlots.filter(({ status }) => status !== 'skipped').length;
  const publishedCount = weekSlots.filter(({ status }) => status === 'published').length;
  return publishedCount > 0
    ? `${publishedCount} of ${plannedCount} posted`
    : `${formatCount(plannedCount, 'post')} planned`;
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
