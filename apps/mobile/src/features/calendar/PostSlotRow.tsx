import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IdeaThumbnail } from '../../components/IdeaThumbnail.tsx';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { Icon } from '../../design-system/Icon.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { PostSlotItem } from '../../domain/buildCalendarDays.ts';
import { formatClockTime } from '../../domain/clockTime.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import type { PostSlotStatus } from '../../domain/resolvePostSlots.ts';
import { AGENDA_THUMBNAIL_SIZE, AgendaRow } from './AgendaRow.tsx';
import { PlannedGlyph } from './PlannedGlyph.tsx';

const GLYPH_SIZE = 24;

/** The calendar shows a scheduled or published slot only when its post is on another day. */
const STATUS_TEXTS: Record<Exclude<PostSlotStatus, 'open'>, string> = {
  scheduled: 'Scheduled for another day',
  published: 'Posted on another day',
  missed: 'Missed',
  skipped: 'Skipped',
};

type PostSlotRowProps = { item: PostSlotItem; today: string; isReadOnly: boolean };

/** An upcoming slot opens its sheet. Any other opens its idea, when it has one. */
export function PostSlotRow({ item: { postSlot, time }, today, isReadOnly }: PostSlotRowProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { id, idea, status, contentType, videoHookType } = postSlot;
  const isEditable = !isReadOnly && status !== 'published' && getLocalDate(time) >= today;

  function getPressAction(): Action | undefined {
    if (isEditable) return () => navigation.navigate('PostSlot', { postSlotId: id });
    return idea ? () => navigation.navigate('IdeaDetail', { ideaId: idea.id }) : undefined;
  }

  const rowProps = { title: idea?.title ?? contentType, onPress: getPressAction() };
  if (status !== 'open') {
    const glyph = <VideoHookGlyph type={videoHookType} size={GLYPH_SIZE} color={colors.separator} />;
    return <AgendaRow {...rowProps} variant="muted" leading={glyph} detail={STATUS_TEXTS[status]} />;
  }
  if (idea) {
    const thumbnail = <IdeaThumbnail idea={idea} {...AGENDA_THUMBNAIL_SIZE} />;
    const detail = `Post at ${formatClockTime(time)} · Not scheduled`;
    return <AgendaRow {...rowProps} variant="card" leading={thumbnail} detail={detail} />;
  }
  return (
    <AgendaRow
      {...rowProps}
      variant="outline"
      leading={<PlannedGlyph type={videoHookType} size={GLYPH_SIZE} />}
      detail={`From your plan, ${formatClockTime(time)}`}
      trailing={isEditable && <Icon icon={Plus} />}
    />
  );
}
