import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildBrand, buildPostSlot } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../../../../dev/fakes/records/buildCut.ts';
import { buildFilmSlot } from '../../../../../dev/fakes/records/buildFilmSlot.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildScheduledPost } from '../../../../../dev/fakes/records/buildPost.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { parseLocalTime } from '../../../test/parseLocalTime.ts';
import { buildPostSource } from '../../domain/exportedVideo.ts';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../../domain/notificationSettings.ts';
import { deleteIdea } from '../ideas/deleteIdea.ts';
import { saveFilmSlot } from '../planning/filmSlots.ts';
import { requestNotificationPermission } from './requestNotificationPermission.ts';
import { startReminderSync } from './startReminderSync.ts';
import { syncReminders } from './syncReminders.ts';

const HOUR_MS = 3_600_000;
const EVENT_TIME = parseLocalTime('2027-01-22T18:00');
const video = buildExportedIdea({ title: 'Hip hinge' });
const filmSlot = buildFilmSlot({ scheduledAt: EVENT_TIME });
const idea = buildIdea({ title: 'Ramp-up sets', filmSlots: [filmSlot] });
const posts = ['youtube', 'tiktok'].map((platform) =>
  buildScheduledPost({ platform, source: buildPostSource(video), scheduledAt: EVENT_TIME }),
);

const buildPlannedBrand = (slotOverrides) =>
  buildBrand({
    weekPlans: [{ startDate: '2027-01-18', postSlots: [buildPostSlot({ scheduledAt: EVENT_TIME, ...slotOverrides })] }],
  });

/** One film slot an hour from `EVENT_TIME` on, titled by its index, latest first. */
const buildHourlyIdeas = (ideaCount) =>
  Array.from({ length: ideaCount }, (_, index) => {
    const scheduledAt = new Date(Date.parse(EVENT_TIME) + index * HOUR_MS).toISOString();
    return buildIdea({ title: String(index), filmSlots: [buildFilmSlot({ scheduledAt })] });
  }).reverse();

function createPhone(seed, permissionStatus = 'granted') {
  const phone = createTestRuntime({ seed: { account: buildAccount({ tier: 'pro' }), ...seed } });
  phone.device.system.clock.setCurrentTime('2027-01-21T09:41');
  phone.device.system.permissionStatuses.notifications = permissionStatus;
  return { ...phone, listPending: () => [...phone.device.notifications.pendingNotifications.values()] };
}

async function listSyncedReminders(seed, permissionStatus) {
  const { runtime, listPending } = createPhone(seed, permissionStatus);
  await syncReminders(runtime);
  return listPending();
}

it('schedules a reminder 30 minutes before a film slot', async () => {
  expect(await listSyncedReminders({ ideas: [idea] })).toMatchObject([
    { title: 'Film at 6:00 PM', body: 'Ramp-up sets', firesAt: parseLocalTime('2027-01-22T17:30') },
  ]);
});

it('schedules a reminder for an open post slot', async () => {
  expect(await listSyncedReminders({ brands: [buildPlannedBrand()] })).toMatchObject([
    { title: 'Post at 6:00 PM', body: 'Bust a gym myth' },
  ]);
});

it('merges the posts, post slot and film slot of one video and time', async () => {
  const brands = [buildPlannedBrand({ ideaId: video.idea.id })];
  const ideas = [{ ...video.idea, filmSlots: [filmSlot] }];
  expect(await listSyncedReminders({ brands, ideas, posts })).toMatchObject([
    { title: 'Going out at 6:00 PM', body: 'Hip hinge · TikTok, Shorts' },
  ]);
});

it('names the brand in the reminder of an inactive brand', async () => {
  const otherBrand = buildBrand({ id: crypto.randomUUID(), name: 'Ironworks' });
  const seed = { brands: [buildBrand(), otherBrand], ideas: [{ ...idea, brandId: otherBrand.id }] };
  expect(await listSyncedReminders(seed)).toMatchObject([{ body: 'Ironworks: Ramp-up sets' }]);
});

it.each([
  ['a completed film slot', { ideas: [{ ...idea, filmSlots: [{ ...filmSlot, isCompleted: true }] }] }],
  [
    'a film slot in 19 minutes',
    { ideas: [{ ...idea, filmSlots: [{ ...filmSlot, scheduledAt: parseLocalTime('2027-01-21T10:00') }] }] },
  ],
  ['a skipped post slot', { brands: [buildPlannedBrand({ isSkipped: true })] }],
  ["another user's post", { posts: [{ ...posts[0], userId: crypto.randomUUID() }] }],
  [
    'a kind that is turned off',
    { ideas: [idea], notificationSettings: { ...DEFAULT_NOTIFICATION_SETTINGS, hasFilmReminders: false } },
  ],
])('schedules nothing for %s', async (_description, seed) => {
  expect(await listSyncedReminders(seed)).toEqual([]);
});

it('schedules nothing without permission', async () => {
  expect(await listSyncedReminders({ ideas: [idea] }, 'denied')).toEqual([]);
});

it('schedules the earliest 60 of 70 reminders', async () => {
  const reminders = await listSyncedReminders({ ideas: buildHourlyIdeas(70) });
  expect(reminders.map(({ body }) => Number(body))).toEqual(Array.from({ length: 60 }, (_, index) => index));
});

describe('startReminderSync', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startPhone(seed, permissionStatus) {
    const phone = createPhone(seed, permissionStatus);
    startReminderSync(phone.runtime);
    await jest.runAllTimersAsync();
    return phone;
  }

  it('cancels the reminders of a deleted idea before the server has cancelled its posts', async () => {
    const filmSlots = [buildFilmSlot({ scheduledAt: parseLocalTime('2027-01-22T09:00') })];
    const { runtime, listPending } = await startPhone({ ideas: [{ ...video.idea, filmSlots }], posts });
    deleteIdea(runtime, video.idea.id);
    await jest.runAllTimersAsync();
    expect(listPending()).toEqual([]);
  });

  it('replaces the reminder of a moved film slot', async () => {
    const { runtime, listPending } = await startPhone({ ideas: [idea] });
    saveFilmSlot(runtime, { ideaId: idea.id, filmSlotId: filmSlot.id, time: new Date('2027-01-23T09:00') });
    await jest.runAllTimersAsync();
    expect(listPending()).toMatchObject([{ firesAt: parseLocalTime('2027-01-23T08:30') }]);
  });

  it('schedules later reminders on returning to the foreground', async () => {
    const { device, listPending } = await startPhone({ ideas: buildHourlyIdeas(70) });
    device.system.clock.setCurrentTime(new Date(Date.parse(EVENT_TIME) + 10 * HOUR_MS));
    device.system.isInForeground.setValue(true);
    await jest.runAllTimersAsync();
    expect(listPending().at(-1).body).toBe('69');
  });

  it('schedules once permission is granted', async () => {
    const { runtime, listPending } = await startPhone({ ideas: [idea] }, 'undetermined');
    requestNotificationPermission(runtime);
    await jest.runAllTimersAsync();
    expect(listPending()).toHaveLength(1);
  });

  it('syncs once for 50 keystrokes', async () => {
    const { runtime, store } = await startPhone({ ideas: [idea] });
    const listPendingIds = jest.spyOn(runtime.services.notifications, 'listPendingIds');
    for (let length = 1; length <= 50; length += 1) {
      store.saveRecord('ideas', { ...idea, transcript: 'a'.repeat(length) });
      await jest.advanceTimersByTimeAsync(200);
    }
    await jest.runAllTimersAsync();
    expect(listPendingIds).toHaveBeenCalledTimes(1);
  });

  it('does not schedule an unchanged reminder again', async () => {
    const { runtime, store } = await startPhone({ ideas: [idea] });
    const scheduleNotification = jest.spyOn(runtime.services.notifications, 'scheduleNotification');
    store.saveRecord('ideas', { ...idea, transcript: 'Edited' });
    await jest.runAllTimersAsync();
    expect(scheduleNotification).not.toHaveBeenCalled();
  });

  it('syncs the last write without delay when the app enters the background', async () => {
    const { store, device, listPending } = await startPhone({ ideas: [idea] });
    store.saveRecord('ideas', { ...idea, title: 'Renamed' });
    device.system.isInForeground.setValue(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(listPending()).toMatchObject([{ body: 'Renamed' }]);
  });
});
