import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { FutureTimeForm } from '../../components/FutureTimeForm.tsx';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner.tsx';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { showUndoToast } from '../../design-system/UndoToast.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { suggestFilmingTime, type FilmSlot } from '../../domain/filmSlot.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import { useIsBrandReadOnly } from '../../operations/brands/useIsBrandReadOnly.ts';
import { deleteFilmSlot, saveFilmSlot } from '../../operations/planning/filmSlots.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectProfile } from '../../store/selectors.ts';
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
  const isReadOnly = useIsBrandReadOnly(useAppState((state) => idea?.brandId ?? selectProfile(state).activeBrandId));
  if (!idea) return null;

  if (isReadOnly) {
    return (
      <BottomSheet title="When to film?" subtitle={idea.title}>
        <ReadOnlyBanner requiredTier="studio" reason="brands" />
      </BottomSheet>
    );
  }

  const slotTime = filmSlot && date === undefined ? new Date(filmSlot.scheduledAt) : null;

  function saveTime(time: Date): void {
    saveFilmSlot(runtime, { ideaId, filmSlotId: filmSlot?.id, time });
    navigation.goBack();
    toast.success('Filming planned', { description: formatPostTime(time.toISOString(), now) });
  }

  function removeSlot({ id, scheduledAt }: FilmSlot): void {
    deleteFilmSlot(runtime, ideaId, id);
    navigation.goBack();
    showUndoToast('Filming time removed', () =>
      saveFilmSlot(runtime, { ideaId, filmSlotId: id, time: new Date(scheduledAt) }),
    );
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
              onPress={() => removeSlot(filmSlot)}
            />
          )
        }
      />
    </BottomSheet>
  );
}
