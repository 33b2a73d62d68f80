import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import type { StatusStyle } from '../../components/postStatusStyles.ts';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import type { FilmSlotItem } from '../../domain/buildCalendarDays.ts';
import { formatClockTime } from '../../domain/clockTime.ts';
import { findLeadingVideoHook } from '../../domain/findLeadingVideoHook.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import { AgendaRow } from './AgendaRow.tsx';

const COMPLETED_STATUS: StatusStyle = { label: 'Filmed', icon: Check, color: 'success' };
const OVERDUE_STATUS: StatusStyle = { label: 'Not filmed', icon: Clock, color: 'warning' };

type FilmSlotRowProps = { item: FilmSlotItem; today: string; isReadOnly: boolean };

/** A pending slot opens its time for editing. A completed or read-only one opens its idea. */
export function FilmSlotRow({ item: { idea, filmSlot, time }, today, isReadOnly }: FilmSlotRowProps): ReactNode {
  const navigation = useNavigation();
  const { isCompleted } = filmSlot;
  const videoHook = findLeadingVideoHook(idea);

  function openSlot(): void {
    if (isCompleted || isReadOnly) navigation.navigate('IdeaDetail', { ideaId: idea.id });
    else navigation.navigate('ScheduleFilming', { ideaId: idea.id, filmSlotId: filmSlot.id });
  }

  if (isCompleted || getLocalDate(time) < today) {
    return (
      <AgendaRow
        variant={isCompleted ? 'plain' : 'card'}
        leading={<Icon icon={Video} size={22} color="textSecondary" />}
        title={idea.title}
        status={isCompleted ? COMPLETED_STATUS : OVERDUE_STATUS}
        detail={formatClockTime(time)}
        onPress={openSlot}
      />
    );
  }
  return (
    <AgendaRow
      variant="filled"
      fill={videoHook && VIDEO_HOOK_TYPE_STYLES[videoHook.type].fill}
      leading={<Icon icon={Video} size={22} color="textOnFill" />}
      title={idea.title}
      detail={`Film at ${formatClockTime(time)}`}
      onPress={openSlot}
    />
  );
}
