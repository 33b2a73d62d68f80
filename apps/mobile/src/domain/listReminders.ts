import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import dayjs from 'dayjs';
import type { Brand } from './brand.ts';
import { formatClockTime } from './clockTime.ts';
import { groupPosts } from './groupPosts.ts';
import type { Idea } from './idea.ts';
import { getLocalDate } from './localDate.ts';
import type { ReminderData } from './notificationData.ts';
import type { NotificationSettings } from './notificationSettings.ts';
import { getPostName, type Post } from './post.ts';
import { resolvePostSlots } from './resolvePostSlots.ts';
import { compareScheduledTimes } from './weekPlan.ts';

export const REMINDER_LEAD_MINUTES = 30;

/** `id` is the same for everything that concerns one video at one time. */
export type Reminder = { id: string; title: string; body: string; firesAt: string; data: ReminderData };

export type ReminderSources = {
  brands: ReadonlyMap<string, Brand>;
  ideas: ReadonlyMap<string, Idea>;
  posts: readonly Post[];
  settings: NotificationSettings;
};

type PlannedEvent = {
  brandId: string;
  videoId: string;
  scheduledAt: string;
  description: string;
  data: ReminderData;
};

const TITLE_PREFIXES: Record<ReminderData['type'], string> = {
  filmSlot: 'Film at',
  postSlot: 'Post at',
  scheduledPosts: 'Going out at',
};

export function getReminderTime(eventTime: Date | string): Date {
  return dayjs(eventTime).subtract(REMINDER_LEAD_MINUTES, 'minute').toDate();
}

/** The reminders of every brand's events after `now`, earliest first. The first ones may already be due. */
export function listReminders(sources: ReminderSources, now: Date): Reminder[] {
  const { brands, settings } = sources;
  const events = [
    ...(settings.hasScheduledPostReminders ? listScheduledPostEvents(sources) : []),
    ...(settings.hasFilmReminders ? listFilmSlotEvents(sources) : []),
    ...(settings.hasPostSlotReminders ? listPostSlotEvents(sources, now) : []),
  ].filter(({ scheduledAt }) => new Date(scheduledAt) > now);

  const reminders = new Map<string, Reminder>();
  for (const { brandId, videoId, scheduledAt, description, data } of events.sort(compareScheduledTimes)) {
    const id = `${videoId}/${scheduledAt}`;
    if (reminders.has(id)) continue;
    const brandName = brands.size > 1 ? brands.get(brandId)?.name : undefined;
    reminders.set(id, {
      id,
      title: `${TITLE_PREFIXES[data.type]} ${formatClockTime(scheduledAt)}`,
      body: brandName === undefined ? description : `${brandName}: ${description}`,
      firesAt: getReminderTime(scheduledAt).toISOString(),
      data,
    });
  }
  return [...reminders.values()];
}

function listScheduledPostEvents({ posts }: ReminderSources): PlannedEvent[] {
  return groupPosts(posts.filter(({ state }) => state === 'scheduled')).map((group) => {
    const feedNames = group.posts.map(({ platform }) => PLATFORM_FEED_NAMES[platform]);
    return {
      brandId: group.posts[0].brandId,
      videoId: group.videoId,
      scheduledAt: group.time,
      description: `${getPostName(group.posts[0])} · ${feedNames.join(', ')}`,
      data: { type: 'scheduledPosts', postIds: group.posts.map(({ id }) => id) },
    };
  });
}

function listFilmSlotEvents({ ideas }: ReminderSources): PlannedEvent[] {
  return [...ideas.values()].flatMap(({ id, brandId, title, filmSlots }) =>
    filmSlots
      .filter(({ isCompleted }) => !isCompleted)
      .map(({ scheduledAt }) => ({
        brandId,
        videoId: id,
        scheduledAt,
        description: title,
        data: { type: 'filmSlot', ideaId: id },
      })),
  );
}

function listPostSlotEvents({ brands, ideas, posts }: ReminderSources, now: Date): PlannedEvent[] {
  return [...brands.values()].flatMap(({ id: brandId, weekPlans }) => {
    const history = { posts: posts.filter((post) => post.brandId === brandId), weekPlans, today: getLocalDate(now) };
    return resolvePostSlots(history, ideas)
      .filter(({ status }) => status === 'open')
      .map(({ id, idea, scheduledAt, contentType }) => ({
        brandId,
        videoId: idea?.id ?? id,
        scheduledAt,
        description: idea?.title ?? contentType,
        data: { type: 'postSlot', brandId, postSlotId: id },
      }));
  });
}
