import { expect } from '@playwright/test';
import { buildPostSource } from '../../apps/mobile/src/domain/exportedVideo.ts';
import { encodePostMetrics } from '../../apps/mobile/src/domain/postMetrics.ts';
import { buildAccount } from '../../dev/fakes/records/buildAccount.ts';
import { buildBrand, buildPostSlot } from '../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../dev/fakes/records/buildCut.ts';
import { buildFilmSlot } from '../../dev/fakes/records/buildFilmSlot.ts';
import { buildFailedPost, buildLinkedAccount, buildScheduledPost } from '../../dev/fakes/records/buildPost.ts';
import { buildScriptedIdea } from '../../dev/fakes/records/buildScript.ts';
import { SAMPLE_PATHS } from '../../dev/fakes/records/samplePaths.ts';
import { test } from '../browser/support/previewTest.ts';

const currentTime = '2027-01-21T09:41:00.000Z';
const PORTRAIT_PATHS = [SAMPLE_PATHS.portrait1, SAMPLE_PATHS.portrait2, SAMPLE_PATHS.portrait3];
const LONG_TITLE = 'Why everything your first coach told you about warming up before a heavy squat was wrong';
const linkedAccounts = ['tiktok', 'instagram', 'youtube', 'x'].map((platform) =>
  buildLinkedAccount({ id: crypto.randomUUID(), platform }),
);

const getJanuaryTime = (day, time = '18:00') => `2027-01-${String(day).padStart(2, '0')}T${time}:00.000Z`;
const buildSlot = (day, overrides) => buildPostSlot({ scheduledAt: getJanuaryTime(day), ...overrides });
const goBack = (page) => page.evaluate(() => window.preview.runtime.navigation.goBack());
const selectTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const openCalendar = (preview, seed) =>
  preview.openApp({ seed, currentTime, screenName: 'Tabs', params: { screen: 'Calendar' } });

/** Sets the permission and the time, as if the user had been to Settings and come back. */
const returnToApp = (page, permissionStatus, time) =>
  page.evaluate(
    ([status, newTime]) => {
      const { system } = window.preview.device;
      system.permissionStatuses.notifications = status;
      system.clock.setCurrentTime(newTime);
      system.isInForeground.setValue(true);
    },
    [permissionStatus, time],
  );

/** With `viewCount`, its posts are published. Otherwise they are scheduled. */
function buildVideo(title, day, { platformCount = 2, viewCount, videoHookType = 'howTo' } = {}) {
  const video = buildExportedIdea({ title });
  video.cutExport.thumbnailPath = PORTRAIT_PATHS[day % PORTRAIT_PATHS.length];
  const scheduledAt = getJanuaryTime(day);
  const viewSnapshots = [{ fetchedAt: currentTime, viewCount }];
  const metrics = encodePostMetrics({
    fetchedAt: currentTime,
    viewSnapshots,
    averageWatchMs: null,
    retentionCurve: null,
  });
  const posts = linkedAccounts.slice(0, platformCount).map(({ id, platform }) =>
    buildScheduledPost({
      source: { ...buildPostSource(video), videoHookType },
      platform,
      linkedAccountId: id,
      scheduledAt,
      ...(viewCount && { state: 'published', publishedAt: scheduledAt, metrics }),
    }),
  );
  return { idea: video.idea, posts };
}

function buildBusyMonth(tier) {
  const filmSlots = [buildFilmSlot({ scheduledAt: getJanuaryTime(21, '10:30') })];
  const { idea } = buildScriptedIdea({ title: 'Stop stretching before you lift', filmSlots });
  const videos = [
    ...[1, 4, 5, 7, 8, 9, 11, 12, 14, 15, 16].map((day) =>
      buildVideo('Fix your deadlift grip', day, { viewCount: 4100 }),
    ),
    buildVideo('Your squat isn’t stuck', 18, { viewCount: 9500 }),
    buildVideo('Dana’s first 225', 19, { viewCount: 6000 }),
    buildVideo('Learn the hip hinge', 22, { platformCount: 4 }),
    buildVideo('Your belt is too tight', 25, { videoHookType: 'mistake' }),
  ];
  const thisWeekSlots = [
    buildSlot(18),
    buildSlot(19),
    buildSlot(21, { ideaId: idea.id }),
    buildSlot(22),
    buildSlot(23, { contentType: 'Tell your worst lift', videoHookType: 'story' }),
  ];
  const weekPlans = [
    { startDate: '2026-12-28', postSlots: [buildSlot(1), buildSlot(2), buildSlot(3, { isSkipped: true })] },
    { startDate: '2027-01-18', postSlots: thisWeekSlots },
  ];
  return {
    account: buildAccount({ tier, linkedAccounts }),
    brands: [buildBrand({ weekPlans })],
    ideas: [
      idea,
      buildExportedIdea({ title: 'Do you really need a belt?' }).idea,
      ...videos.map((video) => video.idea),
    ],
    posts: videos.flatMap(({ posts }) => posts),
  };
}

test('a busy month', async ({ page, preview }) => {
  await openCalendar(preview, buildBusyMonth('pro'));
  await preview.saveScreenshot('calendar-week');
  await page.getByRole('button', { name: /Film at/ }).click();
  await preview.saveScreenshot('calendar-edit-time');
  await goBack(page);
  await page.getByRole('button', { name: /^Learn the hip hinge/ }).click();
  await preview.saveScreenshot('calendar-post-group');
  await goBack(page);

  await selectTab(page, 'Month');
  await preview.saveScreenshot('calendar-month');
  await page.getByRole('button', { name: /January 27/ }).click();
  await preview.pressButton('Add to calendar');
  await preview.saveScreenshot('calendar-add');
  await selectTab(page, 'Post');
  await page.getByRole('button', { name: /^Do you really need/ }).click();
  await preview.saveScreenshot('calendar-add-post-slot');
  await preview.pressButton('Save time');
  await preview.saveScreenshot('calendar-ready-post-slot');
  await goBack(page);

  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('No posts yet')).toBeVisible();
  await preview.saveScreenshot('calendar-month-empty');
  for (let index = 0; index < 7; index += 1) await preview.pressButton('Next month');
  await selectTab(page, 'Week');
  await preview.saveScreenshot('calendar-week-empty');
});

test('no ideas, and a time that has passed', async ({ page, preview }) => {
  await openCalendar(preview, { account: buildAccount({ tier: 'pro' }) });
  await preview.pressButton('Add to calendar');
  await preview.saveScreenshot('calendar-add-empty');
  await selectTab(page, 'Post');
  await preview.pressButton('Decide later');
  await page.getByLabel('Time', { exact: true }).fill('08:00');
  await preview.saveScreenshot('calendar-past-time');
});

test('reminders', async ({ page, preview }) => {
  await openCalendar(preview, buildBusyMonth('studio'));
  await returnToApp(page, 'denied', getJanuaryTime(21, '10:05'));
  await preview.saveScreenshot('calendar-notifications-denied');
  await page.getByRole('button', { name: /Film at/ }).click();
  await preview.saveScreenshot('calendar-edit-time-denied');
  await expect(page.getByRole('button', { name: 'Save time' })).toBeInViewport({ ratio: 1 });
  await goBack(page);
  await selectTab(page, 'Today');
  await preview.saveScreenshot('today-reminder');
  await preview.openScreen('NotificationSettings');
  await preview.saveScreenshot('notification-settings-denied');

  await returnToApp(page, 'granted', currentTime);
  await preview.saveScreenshot('notification-settings');
  await goBack(page);
  await page.evaluate(() => window.preview.device.system.clock.advanceTime(20 * 60_000));
  const banner = page.getByRole('button', { name: /^Film at 10:30 AM/ });
  await expect(banner).toBeVisible();
  await banner.hover();
  await preview.saveScreenshot('notification-banner');
  await banner.click();
  await expect
    .poll(() => page.evaluate(() => window.preview.runtime.navigation.getCurrentRoute().name))
    .toBe('ScriptEditor');
});

test('locked, and read-only with problems', async ({ page, preview }) => {
  const { account, posts, ...seed } = buildBusyMonth('free');
  const filmSlots = [
    buildFilmSlot({ scheduledAt: getJanuaryTime(18, '09:00'), isCompleted: true }),
    buildFilmSlot({ scheduledAt: getJanuaryTime(20, '09:00') }),
  ];
  const video = buildExportedIdea({ title: LONG_TITLE, filmSlots });
  const failedPost = buildFailedPost(
    { failureKind: 'rejected', platformMessage: 'The video could not be processed.' },
    { source: buildPostSource(video), scheduledAt: getJanuaryTime(20) },
  );
  await openCalendar(preview, { ...seed, ideas: [...seed.ideas, video.idea], account: buildAccount() });
  await preview.saveScreenshot('calendar-locked');

  await page.evaluate(
    ([newAccount, newPosts]) => {
      const { runtime, device } = window.preview;
      device.system.uses24HourClock = true;
      runtime.store.saveValue('account', newAccount);
      for (const post of newPosts) runtime.store.saveRecord('posts', post);
    },
    [account, [...posts, failedPost]],
  );
  await preview.saveScreenshot('calendar-read-only');
  await selectTab(page, 'Month');
  await page.getByRole('button', { name: /January 2,/ }).click();
  await preview.saveScreenshot('calendar-month-read-only');
  await selectTab(page, 'Week');
  await preview.saveScreenshot('calendar-week-past');
});
