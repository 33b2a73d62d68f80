import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import Scissors from 'lucide-react-native/icons/scissors';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { ListRow } from '../../design-system/ListRow.tsx';
import { formatCount } from '../../domain/formatCount.ts';
import { formatDuration } from '../../domain/formatDuration.ts';
import type { Idea } from '../../domain/idea.ts';
import { comparePlatformOrder, type Post } from '../../domain/post.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import { shortenText } from '../../domain/summary/shortenText.ts';
import { listScriptTakes } from '../../domain/take.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { IdeaPostRow } from './IdeaPostRow.tsx';
import { useIdeaEdits } from './useIdeaEdits.ts';

const MAX_OPENING_LENGTH = 60;

function VideoHooksRow({ idea: { id: ideaId, videoHooks } }: { idea: Idea }): ReactNode {
  const { navigation } = useRuntime();
  const keptCount = videoHooks.filter(({ state }) => state === 'kept').length;
  const newCount = videoHooks.filter(({ state }) => state === 'new').length;
  return (
    <ListRow
      icon={GalleryHorizontalEnd}
      title="Hooks"
      value={newCount > 0 ? `${keptCount} kept · ${newCount} new` : `${keptCount} kept`}
      onPress={() => navigation.navigate(keptCount > 0 ? 'KeptVideoHooks' : 'VideoHookDeck', { ideaId })}
    />
  );
}

/** Links to everything that was made from the idea, in pipeline order. */
export function IdeaWorkList({ idea, posts, now }: { idea: Idea; posts: readonly Post[]; now: Date }): ReactNode {
  const { navigation } = useRuntime();
  const { editFilmSlot } = useIdeaEdits(idea);
  const { id: ideaId, videoHooks, scripts, takes, cuts } = idea;
  const filmSlots = idea.filmSlots.filter(({ isCompleted }) => !isCompleted);
  if (videoHooks.length + scripts.length + filmSlots.length === 0) return null;

  return (
    <GroupedList>
      {videoHooks.length > 0 && <VideoHooksRow idea={idea} />}
      {scripts.flatMap(({ id: scriptId, currentVersion: { beats } }, index) => {
        const takeCount = listScriptTakes(takes, scriptId).length;
        return [
          <ListRow
            key={scriptId}
            icon={ScrollText}
            title={scripts.length > 1 ? `Script ${index + 1}` : 'Script'}
            subtitle={scripts.length > 1 ? shortenText(beats[0]?.spokenText ?? '', MAX_OPENING_LENGTH) : undefined}
            value={formatCount(beats.length, 'beat')}
            onPress={() => navigation.navigate('ScriptEditor', { ideaId, scriptId })}
          />,
          takeCount > 0 && (
            <ListRow
              key={`${scriptId}/takes`}
              icon={Video}
              title="Takes"
              value={formatCount(takeCount, 'take')}
              onPress={() => navigation.navigate('Takes', { ideaId, scriptId })}
            />
          ),
        ];
      })}
      {filmSlots.map(({ id: filmSlotId, scheduledAt }) => (
        <ListRow
          key={filmSlotId}
          icon={CalendarClock}
          title="Filming"
          value={formatPostTime(scheduledAt, now)}
          onPress={() => editFilmSlot(filmSlotId)}
        />
      ))}
      {cuts.map(({ id: cutId, exports: cutExports }, index) => {
        const cutExport = cutExports.at(-1);
        return (
          <ListRow
            key={cutId}
            icon={Scissors}
            title={cuts.length > 1 ? `Cut ${index + 1}` : 'First Cut'}
            value={cutExport ? `Exported · ${formatDuration(cutExport.durationMs)}` : 'Not exported'}
            onPress={() => navigation.navigate('FirstCut', { ideaId, cutId })}
          />
        );
      })}
      {[...posts].sort(comparePlatformOrder).map((post) => (
        <IdeaPostRow key={post.id} post={post} now={now} />
      ))}
    </GroupedList>
  );
}
