import { MAX_SCHEDULE_DAYS } from '@creator/contracts/limits';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { FutureTimeForm } from '../../components/FutureTimeForm.tsx';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { suggestFilmingTime } from '../../domain/filmSlot.ts';
import { addDays, getLocalDate } from '../../domain/localDate.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import { deleteFilmSlot, saveFilmSlot } from '../../operations/planning/filmSlots.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

/** Without `filmSlotId`, it edits the idea's pending film slot, or creates one when there is none. */
export function ScheduleFilmingScreen({
  route,
}: StaticScreenProps<{ ideaId: string; filmSlotId?: string }>): ReactNode {
  const { ideaId, filmSlotId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const idea = useAppState(({ ideas }) => ideas.get(ideaId));
  // Read once, so that saving does not resize the sheet while it closes.
  const [filmSlot] = useState(() =>
    idea?.filmSlots.find(({ id, isCompleted }) => (filmSlotId === undefined ? !isCompleted : id === filmSlotId)),
  );
  if (!idea) return null;
  const slotTime = filmSlot && new Date(filmSlot.scheduledAt);

  function saveTime(time: Date): void {
    saveFilmSlot(runtime, { ideaId, filmSlotId: filmSlot?.id, time });
    navigation.goBack();
    toast.success('Filming planned', { description: formatPostTime(time.toISOString(), now) });
  }

  function removeSlot(id: string): void {
    deleteFilmSlot(runtime, ideaId, id);
    navigation.goBack();
  }

  return (
    <BottomSheet title="When to film?" subtitle={idea.title}>
      <FutureTimeForm
        initialTime={slotTime && slotTime > now ? slotTime : suggestFilmingTime(now)}
        lastDate={addDays(getLocalDate(now), MAX_SCHEDULE_DAYS)}
        onSave={saveTime}
        secondaryButton={
          filmSlot && (
            <Button
              label="Remove"
              accessibilityLabel="Remove filming time"
              variant="destructive"
              onPress={() => removeSlot(filmSlot.id)}
            />
          )
        }
      />
    </BottomSheet>
  );
}
