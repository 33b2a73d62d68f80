import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FutureTimeForm } from '../../components/FutureTimeForm.tsx';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { movePostSlot } from '../../operations/planning/updatePostSlot.ts';
import { usePostSlots } from '../../operations/planning/usePostSlots.ts';
import { useRuntime } from '../../operations/useRuntime.ts';

export function MovePostSlotScreen({ route }: StaticScreenProps<{ postSlotId: string }>): ReactNode {
  const { postSlotId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const postSlot = usePostSlots().find(({ id }) => id === postSlotId);
  if (!postSlot) return null;

  function saveTime(time: Date): void {
    movePostSlot(runtime, postSlotId, time);
    navigation.goBack();
  }

  return (
    <BottomSheet title="When to post?" subtitle={postSlot.idea?.title ?? postSlot.contentType}>
      <FutureTimeForm
        initialTime={new Date(postSlot.scheduledAt)}
        reminderSettingName="hasPostSlotReminders"
        onSave={saveTime}
      />
    </BottomSheet>
  );
}
