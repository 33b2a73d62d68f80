import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DayButton } from '../../components/DayButton.tsx';
import { PostFrequencyStepper } from '../../components/PostFrequencyStepper.tsx';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Separator } from '../../design-system/Separator.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { DAYS_PER_WEEK, getWeekStartDate, listLocalDates } from '../../domain/localDate.ts';
import { changePostsPerWeek, togglePostingDay, type PostingSchedule } from '../../domain/postingSchedule.ts';
import { savePostingSchedule } from '../../operations/planning/updateWeekPlans.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectProfile } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';

export function PostingDaysScreen(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const weekDates = listLocalDates(getWeekStartDate(useCurrentTime()), DAYS_PER_WEEK);
  const profile = useAppState(selectProfile);
  const [schedule, setSchedule] = useState<PostingSchedule>(profile);
  const hasChanged =
    schedule.postsPerWeek !== profile.postsPerWeek || schedule.postingDays.join() !== profile.postingDays.join();

  function saveSchedule(): void {
    savePostingSchedule(runtime, schedule);
    runtime.services.playHaptic('success');
    navigation.goBack();
  }

  return (
    <BottomSheet title="Posting days" subtitle="Rest days never break your streak.">
      <Row gap={0} justify="space-between">
        {weekDates.map((date, dayIndex) => (
          <DayButton
            key={date}
            date={date}
            kind="weekday"
            isSelected={schedule.postingDays.includes(dayIndex)}
            onPress={() => setSchedule(togglePostingDay(schedule, dayIndex))}
          />
        ))}
      </Row>
      <Separator />
      <PostFrequencyStepper
        postsPerWeek={schedule.postsPerWeek}
        onChange={(postsPerWeek) => setSchedule(changePostsPerWeek(schedule, postsPerWeek))}
      />
      <Text variant="footnote" color="textSecondary" align="center">
        Posts that already have an idea stay where they are.
      </Text>
      <Button label="Update my plan" isDisabled={!hasChanged} onPress={saveSchedule} />
    </BottomSheet>
  );
}
