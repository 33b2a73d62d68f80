import { expect } from '@playwright/test';
import { buildPostSource } from '../../apps/mobile/src/domain/exportedVideo.ts';
import { buildAccount } from '../../dev/fakes/records/buildAccount.ts';
import { buildExportedIdea } from '../../dev/fakes/records/buildCut.ts';
import {
  buildFailedPost,
  buildLinkedAccount,
  buildPost,
  buildScheduledPost,
} from '../../dev/fakes/records/buildPost.ts';
import { SAMPLE_PATHS } from '../../dev/fakes/records/samplePaths.ts';
import { test } from '../browser/support/previewTest.ts';
import { saveAccount, setOnline } from './previewState.ts';

const currentTime = '2027-01-21T16:41:00.000Z';
const PLATFORMS = ['tiktok', 'instagram', 'youtube', 'x'];
const DRAFT_TEXTS = {
  tiktok: {
    title: null,
    caption: 'Stop stretching before you lift. Try 10, 5, 2 and tell me how set one feels.',
    hashtags: ['gymtok', 'warmup', 'squat'],
  },
  instagram: {
    title: null,
    caption: 'My whole warm-up is three sets. Save this for leg day.',
    hashtags: ['legday', 'strengthcoach'],
  },
  youtube: {},
  x: {
    title: null,
    caption: 'Ten minutes of stretching won’t get you ready to squat. Three ramp-up sets will.',
    hashtags: [],
  },
};
const CREATOR_INFO = {
  status: 'allowed',
  nickname: 'Maya Lifts',
  privacyLevelOptions: ['PUBLIC_TO_EVERYONE', 'MUTUAL_FOLLOW_FRIENDS', 'SELF_ONLY'],
  isCommentDisabled: false,
  isDuetDisabled: true,
  isStitchDisabled: false,
  maxDurationMs: 600_000,
};

function buildVideo(title = 'Stop stretching before you lift', thumbnailPath = SAMPLE_PATHS.portrait1) {
  const video = buildExportedIdea({ title });
  video.cutExport.thumbnailPath = thumbnailPath;
  return { idea: video.idea, source: buildPostSource(video) };
}

function buildLinkedUser(linkOverrides = {}) {
  const linkedAccounts = PLATFORMS.map((platform) =>
    buildLinkedAccount({
      platform,
      ...(platform !== 'youtube' && { id: crypto.randomUUID() }),
      ...linkOverrides[platform],
    }),
  );
  return buildAccount({ tier: 'pro', linkedAccounts, availablePlatforms: PLATFORMS });
}

const buildDrafts = (source) => PLATFORMS.map((platform) => buildPost({ source, platform, ...DRAFT_TEXTS[platform] }));
const goBack = (page) => page.evaluate(() => window.preview.runtime.navigation.goBack());
const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
const waitForHeading = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible({ timeout: 30_000 });

/** Delays matching requests until the returned function is called. */
async function holdRequests(page, urlPattern) {
  const { promise, resolve } = Promise.withResolvers();
  await page.route(urlPattern, (route) => promise.then(() => route.continue()));
  return resolve;
}

test('from Adapt to published', async ({ page, preview, server }) => {
  const { idea, source } = buildVideo();
  const posts = ['18', '19', '20'].map((day) =>
    buildPost({ state: 'published', publishedAt: `2027-01-${day}T18:00:00.000Z` }),
  );
  await preview.openApp({ seed: { ideas: [idea], posts }, currentTime });
  await preview.signIn('pro');

  const releaseGeneration = await holdRequests(page, '**/post-drafts');
  await preview.openScreen('Adapt', source);
  await preview.saveScreenshot('adapt-empty');
  for (const name of ['TikTok', 'Reels', 'Shorts', 'X'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await preview.saveScreenshot('adapt-empty-drafts');
  await preview.pressButton('Draft 4 posts');
  await preview.saveScreenshot('adapt-loading');
  releaseGeneration();
  await preview.pressButton('Review 4 posts');
  await preview.saveScreenshot('publish-confirm-unlinked');
  for (const name of ['TikTok', 'Instagram', 'YouTube', 'X']) await preview.pressButton(`Link ${name}`);
  await preview.pressButton('Schedule 4 posts');
  await expect(page.getByRole('button', { name: /^Who can view/ })).toBeInViewport();
  await preview.saveScreenshot('publish-confirm-unanswered');
  await page.getByRole('button', { name: /^Who can view/ }).click();
  await preview.pressButton('Everyone');
  await preview.pressButton('Show');
  await expect(page.getByText('Made for kids?')).toBeInViewport();
  await preview.pressButton('Not made for kids');
  await page.getByRole('button', { name: /^Change the TikTok time/ }).click();
  await page.getByLabel('TikTok date and time').fill('2027-01-21T19:30');
  await preview.saveScreenshot('publish-confirm-time');
  await preview.pressButton('Use this time for all');

  const releaseConfirmation = await holdRequests(page, '**/v1/posts/*');
  await preview.pressButton('Schedule 4 posts');
  await preview.saveScreenshot('published-uploading');
  releaseConfirmation();
  await waitForHeading(page, 'Scheduled');
  await preview.saveScreenshot('published-scheduled');

  await preview.pressButton('Shorts: Scheduled');
  await preview.saveScreenshot('post-details');
  await preview.pressButton('Edit post');
  await preview.saveScreenshot('post-edit');
  server.outsideServices.platforms.setFaults([{ kind: 'rejection', step: 'start' }]);
  await preview.pressButton('Publish now');
  await expect(page.getByTestId('bottom-sheet').getByText(/^YouTube said/)).toBeVisible({ timeout: 30_000 });
  await preview.saveScreenshot('post-details-failed');
  await goBack(page);
  await waitForHeading(page, 'Needs you');
  await preview.saveScreenshot('published-failed');

  await preview.pressButton('Going out');
  await preview.pressButton('Retry');
  await expect(page.getByText('Last 7 days')).toBeVisible({ timeout: 30_000 });
  const scheduledAt = '2027-01-21T19:30:00.000Z';
  server.clock.setCurrentTime(scheduledAt);
  await page.evaluate((time) => window.preview.device.system.clock.setCurrentTime(time), scheduledAt);
  await server.sweepDuePosts();
  await expect(page.getByText('Nothing waiting')).toBeVisible({ timeout: 30_000 });
  await preview.saveScreenshot('outbox-push');
  await expect(page.locator('.system-notification')).toBeHidden({ timeout: 15_000 });
  await preview.saveScreenshot('outbox-recent');
  const postIds = await page.evaluate(() =>
    [...window.preview.runtime.store.getState().posts.values()].filter((post) => post.revision > 0).map(({ id }) => id),
  );
  await preview.openScreen('Published', { postIds });
  await preview.saveScreenshot('published');
  await preview.pressButton('Shorts: Posted');
  await preview.saveScreenshot('post-details-published');
  await goBack(page);
  await preview.pressButton('Done');
  await preview.openScreen('Adapt', source);
  await preview.saveScreenshot('adapt-confirmed');
});

test('four linked platforms', async ({ page, preview }) => {
  const { idea, source } = buildVideo();
  const seed = { ideas: [idea], posts: buildDrafts(source), account: buildLinkedUser() };
  await preview.openApp({ seed, currentTime, screenName: 'Adapt', params: source });
  await preview.saveScreenshot('adapt');
  await page.getByRole('button', { name: /^X / }).click();
  await page.getByLabel('X caption').fill(`I added [your number] pounds. ${`${DRAFT_TEXTS.x.caption} `.repeat(4)}`);
  await scrollToTop(page.getByRole('button', { name: 'Add a hashtag' }));
  await preview.saveScreenshot('adapt-over-limit');
  await page.getByLabel('X caption').fill(DRAFT_TEXTS.x.caption);
  await page.getByRole('button', { name: /^Shorts title/ }).click();
  const json = { code: 'generationFailed', message: 'generationFailed' };
  await page.route('**/post-drafts', (route) => route.fulfill({ status: 502, json }), { times: 1 });
  await preview.pressButton('Rewrite drafts');
  await preview.pressButton('Rewrite');
  await preview.saveScreenshot('adapt-failed');
  await setOnline(page, false);
  await preview.pressButton('Rewrite drafts');
  await preview.pressButton('Rewrite');
  await preview.saveScreenshot('adapt-offline');

  await preview.pressButton('Review 4 posts');
  await preview.saveScreenshot('publish-confirm-offline');
  const creatorInfo = Promise.withResolvers();
  await page.route('**/creator-info', async (route) => route.fulfill({ json: await creatorInfo.promise }));
  await setOnline(page, true);
  await preview.saveScreenshot('publish-confirm-loading');
  creatorInfo.resolve(CREATOR_INFO);
  await expect(page.getByText('Who can view')).toBeVisible();
  await preview.saveScreenshot('publish-confirm');
  await preview.pressButton('Preview the video');
  await preview.saveScreenshot('publish-confirm-player');
  await page.getByLabel('Commercial content').click();
  await scrollToTop(page.getByRole('button', { name: /^Who can view/ }));
  await preview.saveScreenshot('publish-confirm-disclosure');
  await page.getByLabel('Branded content').click();
  await page
    .getByRole('button', { name: /^Cover frame/ })
    .first()
    .click();
  await scrollToTop(page.getByText('#gymtok #warmup #squat').last());
  await preview.saveScreenshot('publish-confirm-tiktok');
  await page.getByRole('checkbox', { name: 'Include TikTok' }).click();
  await page.getByText(/^Your video uploads/).scrollIntoViewIfNeeded();
  await preview.pressButton('Not made for kids');
  await preview.saveScreenshot('publish-confirm-notices');
  await page.getByRole('button', { name: /^Ten minutes of stretching/ }).click();
  await preview.saveScreenshot('publish-confirm-text-editor');
  await setOnline(page, false);
  await preview.pressButton('Schedule 3 posts');
  await preview.saveScreenshot('published-queued');
});

test('outbox', async ({ page, preview }) => {
  const videos = [
    buildVideo('Fix your deadlift grip', SAMPLE_PATHS.portrait2),
    buildVideo('Learn the hip hinge', SAMPLE_PATHS.portrait3),
    buildVideo('Do you really need a belt?'),
  ];
  const [deadlift, hinge, belt] = videos.map(({ source }) => source);
  const account = buildLinkedUser({ x: { status: 'expired' } });
  const xDestination = { platform: 'x', title: null, linkedAccountId: account.linkedAccounts[3].id };
  const platformMessage = 'The video could not be processed. Try again.';
  const posts = [
    buildFailedPost({ failureKind: 'rejected', platformMessage }, { source: deadlift }),
    buildScheduledPost({ source: hinge }),
  ];
  const buildRequest = (payload, failure = null) => {
    const id = crypto.randomUUID();
    return { id, userId: account.userId, createdAt: currentTime, orderingKey: id, sequenceNumber: 1, payload, failure };
  };
  const saveRecords = (name, records) =>
    page.evaluate(
      ([collection, values]) => values.forEach((value) => window.preview.runtime.store.saveRecord(collection, value)),
      [name, records],
    );

  await preview.openApp({
    seed: { ideas: videos.map(({ idea }) => idea), account },
    currentTime,
    screenName: 'Outbox',
  });
  await preview.saveScreenshot('outbox-empty');
  await setOnline(page, false);
  await saveRecords('posts', posts);
  await saveRecords('queuedRequests', [buildRequest({ type: 'generateVideoHooks', ideaId: belt.ideaId })]);
  await preview.saveScreenshot('outbox');

  await page.getByRole('button', { name: /Learn the hip hinge/ }).click();
  await preview.pressButton('Reschedule');
  await preview.saveScreenshot('post-reschedule');
  await goBack(page);
  await preview.pressButton('Cancel post');
  await page.locator('dialog').getByRole('button', { name: 'Cancel post' }).click();
  await saveRecords('posts', [buildScheduledPost({ ...xDestination, caption: DRAFT_TEXTS.x.caption })]);
  await preview.saveScreenshot('outbox-still-scheduled');

  const publishedPost = buildScheduledPost({
    source: belt,
    state: 'published',
    publishedAt: currentTime,
    permalink: 'https://youtube.com/shorts/1',
  });
  const userMessage = 'It was already on its way to YouTube. To take it down, delete it in YouTube.';
  await saveRecords('posts', [
    publishedPost,
    buildFailedPost({ failureKind: 'unconfirmed', platformMessage: null }, { id: posts[0].id, source: deadlift }),
    buildFailedPost({ failureKind: 'missed', platformMessage: null }, { source: hinge, revision: 0 }),
    buildFailedPost({ failureKind: 'relinkRequired', platformMessage: null }, { source: belt, ...xDestination }),
  ]);
  await saveRecords('queuedRequests', [
    buildRequest(
      { type: 'cancelPost', postId: publishedPost.id },
      { code: 'conflict', message: 'conflict', userMessage },
    ),
  ]);
  await preview.saveScreenshot('outbox-unconfirmed');
  await scrollToTop(page.getByRole('button', { name: 'It’s there' }));
  await preview.saveScreenshot('outbox-missed');

  await goBack(page);
  await preview.openScreen('Tabs', { screen: 'Settings' });
  await preview.saveScreenshot('linked-accounts');
});

test('long text, a duplicate post and an expired session', async ({ page, preview }) => {
  const { idea, source } = buildVideo(
    'Why everything your first coach told you about warming up before a heavy squat was wrong',
  );
  const handle = '@northside.physiotherapy.and.co';
  const account = buildLinkedUser({ tiktok: { handle }, youtube: { handle }, instagram: { status: 'expired' } });
  account.availablePlatforms = ['tiktok', 'instagram', 'youtube'];
  const drafts = buildDrafts(source);
  const duePost = buildScheduledPost({
    source,
    handle,
    state: 'publishing',
    scheduledAt: currentTime,
    caption: `${DRAFT_TEXTS.x.caption} `.repeat(12),
  });
  await preview.openApp({ seed: { ideas: [idea], posts: [...drafts, duePost], account }, currentTime });
  const json = { status: 'blocked', platformMessage: 'The daily post cap is reached for this user.' };
  await page.route('**/creator-info', (route) => route.fulfill({ json }));
  await preview.openScreen('PublishConfirm', { postIds: drafts.map(({ id }) => id) });
  await preview.saveScreenshot('publish-confirm-long-text-blocked');
  await page.getByText(/^Your video uploads/).scrollIntoViewIfNeeded();
  await preview.saveScreenshot('publish-confirm-duplicate');
  await goBack(page);

  await preview.openScreen('Published', { postIds: [duePost.id] });
  await preview.saveScreenshot('published-posting');
  await preview.pressButton('Shorts: Posting');
  await preview.saveScreenshot('post-details-long-text');
  await goBack(page);
  await preview.pressButton('Going out');
  await saveAccount(page, {
    ...account,
    isSessionExpired: true,
  });
  await preview.saveScreenshot('outbox-signed-out');
  await preview.openScreen('MarkPosted', source);
  await page.getByRole('radio', { name: 'Shorts' }).click();
  await preview.saveScreenshot('mark-posted-duplicate');
});

test('free plan', async ({ page, preview }) => {
  const { idea, source } = buildVideo();
  await preview.openApp({
    seed: { ideas: [idea], posts: buildDrafts(source) },
    currentTime,
    screenName: 'Adapt',
    params: source,
  });
  await preview.saveScreenshot('adapt-locked');
  await preview.openScreen('MarkPosted', source);
  await preview.saveScreenshot('mark-posted');
  await page.getByLabel('Link to the post').fill('my latest video');
  await preview.pressButton('Mark as posted');
  await preview.saveScreenshot('mark-posted-invalid-link');
  await page.getByLabel('Link to the post').fill('youtu.be/abc');
  await preview.pressButton('Mark as posted');
  await preview.saveScreenshot('published-manually');
});
