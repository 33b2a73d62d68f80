import { expect } from '@playwright/test';
import { buildAccount } from '../../dev/fakes/records/buildAccount.ts';
import { buildLinkedAccount, buildPost } from '../../dev/fakes/records/buildPost.ts';
import {
  buildMeasuredPost,
  buildPostMetrics,
  buildPostsByVideoHookType,
} from '../../dev/fakes/records/buildPostMetrics.ts';
import { buildSampleLibrary } from '../../dev/fakes/records/buildSampleLibrary.ts';
import { test } from '../browser/support/previewTest.ts';
import { saveAccount, saveRecord, setOnline } from './previewState.ts';

const currentTime = '2027-01-21T09:41:00.000Z';
const INSIGHTS_TAB = { screenName: 'Tabs', params: { screen: 'Insights' } };
const LONG_TITLE = 'Everything I got wrong about warming up in six years of lifting heavy before work';

const selectTab = (page, name) => page.getByRole('tab', { name }).click();

async function scrubChart(page, name, positionRatio) {
  const { x, y, width, height } = await page.getByRole('slider', { name }).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * positionRatio, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

test('results, and what they change', async ({ page, preview }) => {
  const seed = buildSampleLibrary(new Date(currentTime));
  await preview.openApp({ seed, currentTime, ...INSIGHTS_TAB });
  await preview.saveScreenshot('insights-read-only');
  await preview.signIn('pro');
  await preview.saveScreenshot('insights');

  await selectTab(page, '7d');
  await selectTab(page, 'Platform');
  await scrubChart(page, 'Views by day', 0.99);
  await expect(page.getByText('Today so far')).toBeVisible();
  await preview.saveScreenshot('insights-platform');
  await selectTab(page, '90d');
  await selectTab(page, 'Series');
  await preview.saveScreenshot('insights-series');
  await page
    .getByRole('heading', { name: 'Top posts' })
    .evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await preview.saveScreenshot('insights-top-posts');

  await preview.pressButton('See next week');
  await preview.saveScreenshot('insights-week-plan');
  await preview.openScreen('VideoHookDeck', { ideaId: seed.ideas[0].id });
  await preview.pressButton('Build hooks');
  await expect(page.getByText('Sorted by your results')).toBeVisible();
  await preview.saveScreenshot('insights-deck');
});

test('before there are results', async ({ page, preview }) => {
  await preview.openApp({ seed: { account: buildAccount() }, currentTime, ...INSIGHTS_TAB });
  await preview.saveScreenshot('insights-locked');
  await preview.openScreen('WatchTime', {});
  await preview.saveScreenshot('watch-time-locked');
  const linkedAccounts = [buildLinkedAccount()];
  await saveAccount(page, buildAccount({ tier: 'studio', linkedAccounts }));
  await preview.saveScreenshot('watch-time-empty');
  await preview.pressButton('Back');
  await preview.saveScreenshot('insights-empty');

  await saveRecord(page, 'posts', buildPost({ state: 'published', publishedAt: currentTime }));
  await preview.saveScreenshot('insights-manual-only');
  await saveRecord(page, 'posts', buildMeasuredPost({ title: LONG_TITLE, metrics: null }));
  await preview.saveScreenshot('insights-pending');

  for (const post of buildPostsByVideoHookType({ story: [840], list: [310] })) {
    const metrics = { ...post.metrics, fetchedAt: '2027-01-20T06:00:00.000Z' };
    await saveRecord(page, 'posts', { ...post, metrics });
  }
  await preview.saveScreenshot('insights-stale');
  await saveAccount(page, buildAccount({ tier: 'studio' }));
  await preview.saveScreenshot('insights-unlinked');
  await saveAccount(page, buildAccount({ tier: 'studio', isSessionExpired: true }));
  await selectTab(page, 'Series');
  await preview.saveScreenshot('insights-signed-out-no-series');
  await selectTab(page, 'Hook type');
  await setOnline(page, false);
  await preview.saveScreenshot('insights-offline');
  await page.getByText(/^Updated/).scrollIntoViewIfNeeded();
  await preview.saveScreenshot('insights-too-early');
});

test('watch time', async ({ page, preview }) => {
  const seed = { ...buildSampleLibrary(new Date(currentTime)), account: buildAccount({ tier: 'studio' }) };
  const listPosts = (platform) => seed.posts.filter((post) => post.platform === platform && post.metrics);
  const openPost = (platform, index = 0) => preview.openScreen('WatchTime', { postId: listPosts(platform)[index].id });
  await preview.openApp({ seed, currentTime, screenName: 'WatchTime', params: {} });
  await preview.saveScreenshot('watch-time');
  await saveAccount(page, buildAccount({ tier: 'pro', highestTier: 'studio' }));
  await preview.saveScreenshot('watch-time-read-only');
  await saveAccount(page, seed.account);
  await selectTab(page, /−8%/);
  await scrubChart(page, 'Viewers still watching', 0.3);
  await preview.saveScreenshot('watch-time-scrubbed');

  await preview.pressButton('Pick another post');
  await preview.saveScreenshot('watch-time-posts');
  await page
    .getByRole('radio', { name: /By quarter/ })
    .first()
    .click();
  await preview.saveScreenshot('watch-time-quartiles-even');
  await openPost('x', 1);
  await preview.saveScreenshot('watch-time-quartiles');
  await openPost('instagram');
  await preview.saveScreenshot('watch-time-average');
  await openPost('tiktok');
  await preview.saveScreenshot('watch-time-unavailable');
  await openPost('youtube', 2);
  await preview.saveScreenshot('watch-time-steady');
  const retentionCurve = [1, 0.9, 0.5, 0.45, 0.4].map((viewerRatio, index) => ({
    positionRatio: index / 4,
    viewerRatio,
  }));
  await saveRecord(page, 'posts', {
    ...listPosts('x')[0],
    metrics: buildPostMetrics({ viewCount: 20, retentionCurve }),
  });
  await openPost('x');
  await preview.saveScreenshot('watch-time-too-early');
  await openPost('youtube', 1);
  await page.evaluate(
    (ideaId) => window.preview.runtime.store.deleteRecord('ideas', ideaId),
    listPosts('youtube')[1].source.ideaId,
  );
  await preview.saveScreenshot('watch-time-deleted');

  const [instagramPost] = listPosts('instagram');
  await saveRecord(page, 'posts', {
    ...instagramPost,
    metrics: { ...instagramPost.metrics, averageWatchMs: null },
  });
  await openPost('instagram');
  await preview.saveScreenshot('watch-time-pending');

  await page.evaluate(() => {
    const { files } = window.preview.runtime.services;
    const { readText } = files;
    window.deferredRead = Promise.withResolvers();
    files.readText = (path) => window.deferredRead.promise.then(() => readText(path));
  });
  await openPost('youtube');
  await preview.saveScreenshot('watch-time-loading');
  await page.evaluate(() => window.deferredRead.resolve());
  await preview.pressButton('Trim 4 seconds');
  await preview.saveScreenshot('watch-time-trimmed');
  await preview.pressButton('Open the new cut');
  await expect(page.getByRole('slider', { name: 'Timeline' })).toBeVisible();
});
