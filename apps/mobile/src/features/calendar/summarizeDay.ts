import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { CalendarItem } from '../../domain/buildCalendarDays.ts';
import { findLeadingVideoHook } from '../../domain/findLeadingVideoHook.ts';
import type { Post } from '../../domain/post.ts';

/** What a month cell shows. */
export type DaySummary =
  | { kind: 'failed' | 'filming' | 'missed' | 'empty' }
  | { kind: 'published'; post: Post }
  | { kind: 'scheduled'; videoHookType: VideoHookType | null }
  | { kind: 'planned'; videoHookType: VideoHookType | null };

const KINDS_BY_PRIORITY: DaySummary['kind'][] = [
  'failed',
  'published',
  'scheduled',
  'filming',
  'planned',
  'missed',
  'empty',
];

function summarizeItem(item: CalendarItem): DaySummary {
  switch (item.kind) {
    case 'filmSlot':
      return { kind: item.filmSlot.isCompleted ? 'empty' : 'filming' };
    case 'postSlot': {
      const { status, idea, videoHookType } = item.postSlot;
      if (status !== 'open') return { kind: status === 'missed' ? 'missed' : 'empty' };
      return { kind: 'planned', videoHookType: (idea && findLeadingVideoHook(idea)?.type) ?? videoHookType };
    }
    case 'postGroup': {
      const [post] = item.posts;
      const states = item.posts.map(({ state }) => state);
      if (states.includes('failed')) return { kind: 'failed' };
      if (states.includes('published')) return { kind: 'published', post };
      // A queued confirmation is not scheduled until the server has it.
      return {
        kind: states.includes('draft') ? 'planned' : 'scheduled',
        videoHookType: post.source?.videoHookType ?? null,
      };
    }
  }
}

/** The day's most important item. */
export function summarizeDay(items: readonly CalendarItem[]): DaySummary {
  const summaries = items
    .map(summarizeItem)
    .sort((left, right) => KINDS_BY_PRIORITY.indexOf(left.kind) - KINDS_BY_PRIORITY.indexOf(right.kind));
  return summaries[0] ?? { kind: 'empty' };
}
