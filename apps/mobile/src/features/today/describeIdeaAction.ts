import type { Tier } from '@creator/contracts/tiers';
import dayjs from 'dayjs';
import PenLine from 'lucide-react-native/icons/pen-line';
import Scissors from 'lucide-react-native/icons/scissors';
import Send from 'lucide-react-native/icons/send';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Video from 'lucide-react-native/icons/video';
import type { IconComponent } from '../../design-system/Icon.tsx';
import { calculateSpokenDurationMs } from '../../domain/calculateSpokenDurationMs.ts';
import { formatClockTime } from '../../domain/clockTime.ts';
import type { FilmSlot } from '../../domain/filmSlot.ts';
import { formatCount } from '../../domain/formatCount.ts';
import { formatDuration } from '../../domain/formatDuration.ts';
import type { Idea } from '../../domain/idea.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import type { IdeaAction } from '../../domain/selectNextAction.ts';
import type { VideoHook } from '../../domain/videoHook.ts';

type ActionDescription = { icon: IconComponent; label: string; status: string; detail: string; buttonLabel: string };

type ActionContext = { tier: Tier; now: Date; wordsPerMinute: number };

/** The words and icon with which Today offers an action. */
export function describeIdeaAction(action: IdeaAction, context: ActionContext): ActionDescription {
  const description = describeStep(action, context);
  return action.filmSlot
    ? { ...description, icon: Video, label: describeFilmSlot(action.filmSlot, context.now) }
    : description;
}

function describeFilmSlot({ scheduledAt }: FilmSlot, now: Date): string {
  const time = dayjs(scheduledAt);
  const timeText = getLocalDate(scheduledAt) === getLocalDate(now) ? formatClockTime(time) : time.format('MMM D');
  return time.isAfter(now) ? `Film next, ${timeText}` : `Was due ${timeText}`;
}

function describeStep({ idea, step }: IdeaAction, { tier, wordsPerMinute }: ActionContext): ActionDescription {
  switch (step.kind) {
    case 'buildVideoHooks':
      return {
        icon: Sparkles,
        label: 'Hook next',
        status: 'Idea is saved',
        detail: 'Needs a hook',
        buttonLabel: 'Build hooks',
      };
    case 'reviewVideoHooks':
      return {
        icon: Sparkles,
        label: 'Hook next',
        status: 'Hooks are ready',
        detail: `${countVideoHooks(idea, 'new')} to swipe`,
        buttonLabel: 'Pick a hook',
      };
    case 'chooseVideoHook':
    case 'writeScript':
      return {
        icon: PenLine,
        label: 'Script next',
        status: `${formatCount(countVideoHooks(idea, 'kept'), 'hook')} kept`,
        detail: 'No script yet',
        buttonLabel: 'Script it',
      };
    case 'film':
      return {
        icon: Video,
        label: 'Film next',
        status: 'Script is ready',
        detail: describeScript(idea, step.scriptId, wordsPerMinute),
        buttonLabel: 'Film it',
      };
    case 'createCut':
      return {
        icon: Scissors,
        label: 'Edit next',
        status: 'Take is ready',
        detail: formatCount(idea.takes.filter(({ reshootTarget }) => !reshootTarget).length, 'take'),
        buttonLabel: 'Cut it',
      };
    case 'exportCut':
      return {
        icon: Send,
        label: 'Post next',
        status: 'Cut is ready',
        detail: 'Not exported yet',
        buttonLabel: 'Export it',
      };
    case 'publish':
      return {
        icon: Send,
        label: 'Post next',
        status: 'Video is ready',
        detail: tier === 'free' ? 'Not posted yet' : 'Not scheduled yet',
        buttonLabel: 'Post it',
      };
  }
}

function countVideoHooks({ videoHooks }: Idea, state: VideoHook['state']): number {
  return videoHooks.filter((videoHook) => videoHook.state === state).length;
}

function describeScript({ scripts }: Idea, scriptId: string, wordsPerMinute: number): string {
  const beats = scripts.find(({ id }) => id === scriptId)?.currentVersion.beats ?? [];
  return `${formatCount(beats.length, 'beat')} · ${formatDuration(calculateSpokenDurationMs(beats, wordsPerMinute))}`;
}
