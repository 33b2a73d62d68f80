import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostSlotAgenda } from '../../components/PostSlotAgenda.tsx';
import { PostSlotCard } from '../../components/PostSlotCard.tsx';
import { Button } from '../../design-system/Button.tsx';
import { spacing } from '../../design-system/layout.ts';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { Text } from '../../design-system/Text.tsx';
import { Title } from '../../design-system/Title.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { formatCount } from '../../domain/formatCount.ts';
import { DAYS_PER_WEEK, getLocalDate, listLocalDates } from '../../domain/localDate.ts';
import { NICHE_LIBRARY } from '../../domain/niches/nicheLibrary.ts';
import { listPostSlots } from '../../domain/weekPlan.ts';
import {
  buildOnboardedBrand,
  completeOnboarding,
  type OnboardingAnswers,
} from '../../operations/planning/completeOnboarding.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useOnboardingDraft } from './OnboardingDraft.tsx';

export function FirstWeekScreen(): ReactNode {
  const { draft } = useOnboardingDraft();
  const { niche, blockedStage } = draft;
  return niche && blockedStage && <FirstWeek answers={{ ...draft, niche, blockedStage }} />;
}

/** Shows the next `postsPerWeek` slots, so the week is full on whichever day the user starts. */
function FirstWeek({ answers }: { answers: OnboardingAnswers }): ReactNode {
  const runtime = useRuntime();
  const today = getLocalDate(useCurrentTime());
  const { weekPlans } = useMemo(() => buildOnboardedBrand(runtime, answers), [runtime, answers]);
  const postSlots = listPostSlots(weekPlans)
    .filter(({ scheduledAt, isSkipped }) => !isSkipped && getLocalDate(scheduledAt) >= today)
    .slice(0, answers.postsPerWeek);
  const slotDates = postSlots.map(({ scheduledAt }) => getLocalDate(scheduledAt));
  const dates = [...new Set([...listLocalDates(slotDates[0] ?? today, DAYS_PER_WEEK), ...slotDates])];

  function startWeek(): void {
    completeOnboarding(runtime, answers);
    runtime.services.playHaptic('success');
  }

  return (
    <Screen header={<NavigationBar />} footer={<Button label="Start my week" onPress={startWeek} />}>
      <View style={styles.heading}>
        <Title>Your first week</Title>
        <Text color="textSecondary">
          {formatCount(postSlots.length, `${NICHE_LIBRARY[answers.niche].label} post`)}, built on your topics.
        </Text>
      </View>
      <PostSlotAgenda
        dates={dates}
        today={today}
        postSlots={postSlots}
        renderSlot={(postSlot) => <PostSlotCard postSlot={postSlot} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm, marginBottom: spacing.xs } });
