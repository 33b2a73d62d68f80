import type { PublishingHistory } from './calculateStreak.ts';
import type { Idea } from './idea.ts';
import { addDays, DAYS_PER_WEEK, getLocalDate, getWeekStartDate } from './localDate.ts';
import { listPostSlots, type PostSlot } from './weekPlan.ts';

export type PostSlotStatus = 'open' | 'scheduled' | 'published' | 'missed' | 'skipped';

/** `idea` is null also when the attached idea was deleted. */
export type ResolvedPostSlot = PostSlot & { idea: Idea | null; status: PostSlotStatus };

/**
 * The slots from last week on, each with its idea and status, earliest first. A published video that has
 * no slot fills an empty one on its day.
 */
export function resolvePostSlots(
  { posts, weekPlans, today }: PublishingHistory,
  ideas: ReadonlyMap<string, Idea>,
): ResolvedPostSlot[] {
  // After a time zone change, a slot of last week's plan can fall in this week.
  const firstDate = addDays(getWeekStartDate(today), -DAYS_PER_WEEK);
  const postSlots = listPostSlots(weekPlans.filter(({ startDate }) => startDate >= firstDate));
  const attachedIdeaIds = new Set(postSlots.filter(({ isSkipped }) => !isSkipped).map(({ ideaId }) => ideaId));
  const publishedIdeaIds = new Set<string | null>();
  const scheduledIdeaIds = new Set<string | null>();
  const unattachedIdeaIdsByDate = new Map<string, string[]>();

  for (const { id, source, state, publishedAt } of posts) {
    // A post from another phone has no idea, so it counts as a video of its own.
    const ideaId = source?.ideaId ?? id;
    if (state === 'scheduled' || state === 'publishing') scheduledIdeaIds.add(ideaId);
    if (state !== 'published' || !publishedAt || publishedIdeaIds.has(ideaId)) continue;
    publishedIdeaIds.add(ideaId);
    if (attachedIdeaIds.has(ideaId) || publishedAt < firstDate) continue;
    const date = getLocalDate(publishedAt);
    unattachedIdeaIdsByDate.set(date, [...(unattachedIdeaIdsByDate.get(date) ?? []), ideaId]);
  }

  function getStatus(ideaId: string | null, date: string): PostSlotStatus {
    if (publishedIdeaIds.has(ideaId)) return 'published';
    if (date < today) return 'missed';
    return scheduledIdeaIds.has(ideaId) ? 'scheduled' : 'open';
  }

  return postSlots.map((slot) => {
    if (slot.isSkipped) return { ...slot, idea: null, status: 'skipped' };
    const date = getLocalDate(slot.scheduledAt);
    const isFilled = slot.ideaId !== null && (ideas.has(slot.ideaId) || publishedIdeaIds.has(slot.ideaId));
    const ideaId = isFilled ? slot.ideaId : (unattachedIdeaIdsByDate.get(date)?.shift() ?? null);
    const idea = ideaId === null ? null : (ideas.get(ideaId) ?? null);
    return { ...slot, idea, status: getStatus(ideaId, date) };
  });
}
