import dayjs from 'dayjs';
import type { PublishingHistory } from './calculateStreak.ts';
import type { FilmSlot } from './filmSlot.ts';
import { getPostEventTime, groupPosts, type PostGroup } from './groupPosts.ts';
import type { Idea } from './idea.ts';
import { getLocalDate, listLocalDates } from './localDate.ts';
import { resolvePostSlots, type ResolvedPostSlot } from './resolvePostSlots.ts';

export type FilmSlotItem = { kind: 'filmSlot'; id: string; time: string; idea: Idea; filmSlot: FilmSlot };
export type PostSlotItem = { kind: 'postSlot'; id: string; time: string; postSlot: ResolvedPostSlot };
export type PostGroupItem = { kind: 'postGroup'; id: string } & PostGroup;
export type CalendarItem = FilmSlotItem | PostSlotItem | PostGroupItem;

/** `items` is earliest first. */
export type CalendarDay = { date: string; items: CalendarItem[] };

export type DateRange = { startDate: string; dayCount: number };

/** `posts` and `weekPlans` belong to the brand, and every post is confirmed. `ideas` can be of any brand. */
export type CalendarSources = PublishingHistory & { brandId: string; ideas: ReadonlyMap<string, Idea> };

/** Each day of `range` with its items. The work is linear in the sources, plus sorting within each day. */
export function buildCalendarDays(sources: CalendarSources, { startDate, dayCount }: DateRange): CalendarDay[] {
  const startTime = dayjs(startDate).toISOString();
  const endTime = dayjs(startDate).add(dayCount, 'day').toISOString();
  const isInRange = (time: string): boolean => time >= startTime && time < endTime;
  const itemsByDate = new Map(listLocalDates(startDate, dayCount).map((date): [string, CalendarItem[]] => [date, []]));
  const findDayItems = (time: string): CalendarItem[] | undefined =>
    isInRange(time) ? itemsByDate.get(getLocalDate(time)) : undefined;

  for (const group of groupPosts(sources.posts.filter((post) => isInRange(getPostEventTime(post)))))
    findDayItems(group.time)?.push({ kind: 'postGroup', id: group.posts[0].id, ...group });

  for (const postSlot of resolvePostSlots(sources, sources.ideas, startDate)) {
    const dayItems = findDayItems(postSlot.scheduledAt);
    if (dayItems && !dayItems.some((item) => isSlotFilledBy(postSlot, item)))
      dayItems.push({ kind: 'postSlot', id: postSlot.id, time: postSlot.scheduledAt, postSlot });
  }

  for (const idea of sources.ideas.values()) {
    if (idea.brandId !== sources.brandId) continue;
    for (const filmSlot of idea.filmSlots) {
      const { id, scheduledAt: time } = filmSlot;
      findDayItems(time)?.push({ kind: 'filmSlot', id, time, idea, filmSlot });
    }
  }

  return [...itemsByDate].map(([date, items]) => ({
    date,
    items: items.sort((left, right) => Date.parse(left.time) - Date.parse(right.time)),
  }));
}

/** A slot that is filled without an idea holds a video from another phone, or one whose idea was deleted. */
function isSlotFilledBy({ idea, status }: ResolvedPostSlot, item: CalendarItem): boolean {
  if (item.kind !== 'postGroup') return false;
  return idea ? item.videoId === idea.id : status === 'published' || status === 'scheduled';
}

/** Counts each video once, however many platforms and times it has. `totalCount` adds the slots without a post. */
export function countVideos(days: readonly CalendarDay[]): { publishedCount: number; totalCount: number } {
  const publishedVideoIds = new Set<string>();
  const videoIds = new Set<string>();
  for (const item of days.flatMap(({ items }) => items)) {
    if (item.kind === 'postGroup') {
      videoIds.add(item.videoId);
      if (item.posts.some(({ state }) => state === 'published')) publishedVideoIds.add(item.videoId);
    } else if (item.kind === 'postSlot' && (item.postSlot.status === 'open' || item.postSlot.status === 'missed')) {
      videoIds.add(item.postSlot.idea?.id ?? item.id);
    }
  }
  return { publishedCount: publishedVideoIds.size, totalCount: videoIds.size };
}
