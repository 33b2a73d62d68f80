import type { PublishingHistory } from './calculateStreak.ts';
import { getPostEventTime, getVideoId } from './groupPosts.ts';
import type { Idea } from './idea.ts';
import { addDays, DAYS_PER_WEEK, getLocalDate, getWeekStartDate } from './localDate.ts';
import { listPostSlots, type PostSlot } from './weekPlan.ts';

export type PostSlotStatus = 'open' | 'scheduled' | 'published' | 'missed' | 'skipped';

/** `idea` is null also when the attached idea was deleted. */
export type ResolvedPostSlot = PostSlot & { idea: Idea | null; status: PostSlotStatus };

/**
 * The slots from the week before `startDate` on, each with its idea and status, earliest first. A published
 * or scheduled video that has no slot fills an empty one on its day.
 */
export function resolvePostSlots(
  { posts, weekPlans, today }: PublishingHistory,
  ideas: ReadonlyMap<string, Idea>,
  startDate = today,
): ResolvedPostSlot[] {
  // After a time zone change, a slot of the previous week's plan can fall in the week of `startDate`.
  const firstDate = addDays(getWeekStartDate(startDate), -DAYS_PER_WEEK);
  const postSlots = listPostSlots(weekPlans.filter((plan) => plan.startDate >= firstDate));
  const slotIdeaIds = new Set(postSlots.map(({ ideaId }) => ideaId));
  const relevantPosts = posts.filter(
    (post) => getPostEventTime(post) >= firstDate || slotIdeaIds.has(getVideoId(post)),
  );
  const publishedPosts = relevantPosts.filter(({ state }) => state === 'published');
  const scheduledPosts = relevantPosts.filter(({ state }) => state === 'scheduled' || state === 'publishing');
  const publishedVideoIds = new Set<string | null>(publishedPosts.map(getVideoId));
  const scheduledVideoIds = new Set<string | null>(scheduledPosts.map(getVideoId));

  const assignedVideoIds = new Set(postSlots.filter(({ isSkipped }) => !isSkipped).map(({ ideaId }) => ideaId));
  const unattachedVideoIdsByDate = new Map<string, string[]>();
  for (const post of [...publishedPosts, ...scheduledPosts]) {
    const videoId = getVideoId(post);
    const time = getPostEventTime(post);
    if (time < firstDate || assignedVideoIds.has(videoId)) continue;
    assignedVideoIds.add(videoId);
    const date = getLocalDate(time);
    unattachedVideoIdsByDate.set(date, [...(unattachedVideoIdsByDate.get(date) ?? []), videoId]);
  }

  function getStatus(videoId: string | null, date: string): PostSlotStatus {
    if (publishedVideoIds.has(videoId)) return 'published';
    if (date < today) return 'missed';
    return scheduledVideoIds.has(videoId) ? 'scheduled' : 'open';
  }

  return postSlots.map((slot) => {
    if (slot.isSkipped) return { ...slot, idea: null, status: 'skipped' };
    const date = getLocalDate(slot.scheduledAt);
    const isFilled = slot.ideaId !== null && (ideas.has(slot.ideaId) || publishedVideoIds.has(slot.ideaId));
    const videoId = isFilled ? slot.ideaId : (unattachedVideoIdsByDate.get(date)?.shift() ?? null);
    const idea = videoId === null ? null : (ideas.get(videoId) ?? null);
    return { ...slot, idea, status: getStatus(videoId, date) };
  });
}
