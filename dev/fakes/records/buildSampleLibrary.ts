import dayjs from 'dayjs';
import type { Brand } from '../../../apps/mobile/src/domain/brand.ts';
import type { Idea } from '../../../apps/mobile/src/domain/idea.ts';
import { rankBrandVideoHookTypes } from '../../../apps/mobile/src/domain/insights/rankBrandVideoHookTypes.ts';
import { addDays, DAYS_PER_WEEK, getWeekStartDate } from '../../../apps/mobile/src/domain/localDate.ts';
import { planMissingWeeks, replanWeeks, type PlanningInput } from '../../../apps/mobile/src/domain/planWeeks.ts';
import type { Post } from '../../../apps/mobile/src/domain/post.ts';
import { createPostingSchedule } from '../../../apps/mobile/src/domain/postingSchedule.ts';
import type { VoiceSignal } from '../../../apps/mobile/src/domain/voiceSignal.ts';
import { listPostSlots, type PostSlot, type WeekPlan } from '../../../apps/mobile/src/domain/weekPlan.ts';
import { buildBrand, buildProfile } from './buildBrand.ts';
import { buildFilmSlot } from './buildFilmSlot.ts';
import { buildVoiceSignal, SAMPLE_VIDEO_HOOKS } from './buildVideoHookDeck.ts';
import { buildSampleIdea } from './sample-library/buildSampleIdea.ts';
import { buildPublishedSamplePosts, buildScheduledSamplePost } from './sample-library/buildSamplePosts.ts';
import { PUBLISHED_TOPICS, SAMPLE_SERIES, UNPUBLISHED_TOPICS } from './sample-library/sampleTopics.ts';
import type { StoreSeed } from './seedStore.ts';

const SCHEDULE = createPostingSchedule(3);
/** With the current week, these have one slot for each of `PUBLISHED_TOPICS`. */
const PAST_WEEK_COUNT = PUBLISHED_TOPICS.length / SCHEDULE.postsPerWeek - 1;

/** An idea with its posts, and the slot that it fills. */
type LibraryEntry = { idea: Idea; posts: Post[]; postSlotId?: string };

function buildSamplePlanningInput(brand: Brand, posts: Post[], now: Date): PlanningInput {
  const { rankedTypes, leadingType } = rankBrandVideoHookTypes(brand, posts);
  return {
    ...brand,
    schedule: SCHEDULE,
    rankedVideoHookTypes: rankedTypes.map(({ type }) => type),
    leadingVideoHookType: leadingType?.type ?? null,
    now,
    generateUuid: () => crypto.randomUUID(),
  };
}

function planAllWeeks(brand: Brand, now: Date): WeekPlan[] {
  let weekPlans: WeekPlan[] = [];
  for (let weekOffset = -PAST_WEEK_COUNT; weekOffset <= 0; weekOffset += 1) {
    const weekStartTime = dayjs(addDays(getWeekStartDate(now), weekOffset * DAYS_PER_WEEK)).toDate();
    weekPlans = planMissingWeeks(weekPlans, buildSamplePlanningInput(brand, [], weekStartTime));
  }
  return weekPlans;
}

function buildPublishedEntries(postSlots: PostSlot[], now: Date): LibraryEntry[] {
  const pastSlots = postSlots.filter(({ scheduledAt }) => new Date(scheduledAt) <= now).reverse();
  return PUBLISHED_TOPICS.flatMap((topic, videoIndex) => {
    const slot = pastSlots[videoIndex];
    if (!slot) return [];
    const idea = buildSampleIdea(topic, 'posted', dayjs(slot.scheduledAt).subtract(2, 'day').toISOString());
    return [{ idea, posts: buildPublishedSamplePosts(idea, slot.scheduledAt, videoIndex, now), postSlotId: slot.id }];
  });
}

function buildUnpublishedEntries(postSlots: PostSlot[], now: Date): LibraryEntry[] {
  const nextSlot = postSlots.find(({ scheduledAt }) => new Date(scheduledAt) > now);
  const filmTime = dayjs(now).add(1, 'day').hour(10).startOf('hour');
  return UNPUBLISHED_TOPICS.map(([status, topic], index) => {
    const ageHours = 1 + index * 9;
    const idea = buildSampleIdea(topic, status, dayjs(now).subtract(ageHours, 'hour').toISOString());
    if (status === 'scripted') idea.filmSlots.push(buildFilmSlot({ scheduledAt: filmTime.toISOString() }));
    if (status !== 'scheduled' || !nextSlot) return { idea, posts: [] };
    return { idea, posts: [buildScheduledSamplePost(idea, 'youtube', nextSlot.scheduledAt)], postSlotId: nextSlot.id };
  });
}

/** A keep for each idea's video hook, and a skip of another type. Oldest first. */
function listVoiceSignals(ideas: Idea[]): VoiceSignal[] {
  return ideas
    .flatMap(({ id: ideaId, createdAt, videoHooks }, index) =>
      videoHooks.flatMap(({ id, type }) => {
        const skippedType = SAMPLE_VIDEO_HOOKS[index % SAMPLE_VIDEO_HOOKS.length]?.type;
        return [
          buildVoiceSignal({ id, targetId: id, ideaId, createdAt, videoHookType: type }),
          buildVoiceSignal({ kind: 'skip', ideaId, createdAt, videoHookType: skippedType }),
        ];
      }),
    )
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
}

/** A creator who has posted three videos a week for about three months up to `now`. It has no `account`. */
export function buildSampleLibrary(now: Date): StoreSeed {
  const emptyBrand = buildBrand({ createdAt: dayjs(now).subtract(3, 'month').toISOString(), series: SAMPLE_SERIES });
  const emptyPlans = planAllWeeks(emptyBrand, now);
  const postSlots = listPostSlots(emptyPlans);
  const entries = [...buildUnpublishedEntries(postSlots, now), ...buildPublishedEntries(postSlots, now)];
  const ideas = entries.map(({ idea }) => idea);
  const posts = entries.flatMap((entry) => entry.posts);

  const ideaIdsBySlotId = new Map(entries.map(({ idea, postSlotId }) => [postSlotId, idea.id]));
  const filledPlans = emptyPlans.map((plan) => ({
    ...plan,
    postSlots: plan.postSlots.map((slot) => ({ ...slot, ideaId: ideaIdsBySlotId.get(slot.id) ?? null })),
  }));
  const brand = { ...emptyBrand, voiceSignals: listVoiceSignals(ideas) };
  return {
    brands: [{ ...brand, weekPlans: replanWeeks(filledPlans, buildSamplePlanningInput(brand, posts, now)) }],
    profile: buildProfile(SCHEDULE),
    ideas,
    posts,
    lifetimeCounts: { ideaCount: ideas.length, firstCutCount: ideas.filter(({ cuts }) => cuts.length > 0).length },
  };
}
