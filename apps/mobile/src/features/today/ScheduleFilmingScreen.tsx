import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { FutureTimeForm } from '../../components/FutureTimeForm.tsx';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { suggestFilmingTime } from '../../domain/filmSlot.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import { deleteFilmSlot, saveFilmSlot } from '../../operations/planning/filmSlots.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

type ScheduleFilmingParams = {
  ideaId: string;
  filmSlotId?: string;
  /** The local date to start from, instead of the slot's own. */
  date?: string;
};

/** Without `filmSlotId`, it edits the idea's pending film slot, or creates one when there is none. */
export function ScheduleFilmingScreen({ route }: StaticScreenProps<ScheduleFilmingParams>): ReactNode {
  const { ideaId, filmSlotId, date } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const idea = useAppState(({ ideas }) => ideas.get(ideaId));
  // Read once, so that saving does not resize the sheet while it closes.
  const [filmSlot] = useState(() =>
    idea?.filmSlots.find(({ id, isCompleted }) => (filmSlotId === undefined ? !isCompleted : id === filmSlotId)),
  );
  if (!idea) return null;
  const slotTime = filmSlot && date === undefined ? new Date(filmSlot.scheduledAt) : null;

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
        initialTime={slotTime && slotTime > now ? slotTime : suggestFilmingTime(now, date)}
        reminderSettingName="hasFilmReminders"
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
