import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { FutureTimeForm } from '../../components/FutureTimeForm.tsx';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { formatPostTime, suggestPostSlotTime } from '../../domain/postTime.ts';
import { addPostSlot } from '../../operations/planning/updatePostSlot.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

/** Adds a slot to the week plan, starting from the local date `date`. Without an idea, the slot gets a prompt. */
export function AddPostSlotScreen({ route }: StaticScreenProps<{ date: string; ideaId: string | null }>): ReactNode {
  const { date, ideaId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const idea = useAppState(({ ideas }) => (ideaId === null ? undefined : ideas.get(ideaId)));

  function saveTime(time: Date): void {
    const postSlotId = addPostSlot(runtime, time, ideaId);
    // A slot publishes nothing by itself, so a finished video continues to the sheet that posts it.
    if (idea?.cuts.length) {
      navigation.dispatch(StackActions.replace('PostSlot', { postSlotId }));
    } else {
      navigation.goBack();
      toast.success('Added to your plan', { description: formatPostTime(time.toISOString(), now) });
    }
  }

  return (
    <BottomSheet title="When to post?" subtitle={idea?.title ?? 'We’ll suggest what to make'}>
      <FutureTimeForm
        initialTime={suggestPostSlotTime(date, now)}
        reminderSettingName="hasPostSlotReminders"
        onSave={saveTime}
      />
    </BottomSheet>
  );
}
