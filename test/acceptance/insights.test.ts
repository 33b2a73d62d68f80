import { screen, waitFor } from '@testing-library/react-native';
import { buildPostSource } from '../../apps/mobile/src/domain/exportedVideo.ts';
import { confirmPost } from '../../apps/mobile/src/operations/publishing/confirmPost.ts';
import { linkAccount } from '../../apps/mobile/src/operations/publishing/linkAccount.ts';
import { syncPosts } from '../../apps/mobile/src/operations/publishing/syncPublishing.ts';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { writeSampleFiles } from '../../apps/mobile/test/writeSampleFiles.ts';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { buildPost, buildScheduledPost } from '../../dev/fakes/records/buildPost.ts';
import { buildRetentionCurve } from '../../dev/fakes/records/buildPostMetrics.ts';
import { buildSampleIdea } from '../../dev/fakes/records/sample-library/buildSampleIdea.ts';
import { PUBLISH_WAIT_OPTIONS } from './support/setUpPublishing.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const { createPhone, callServer } = setUpServerProcess();

/** Longer than YouTube takes to report retention. */
const REPORTING_DELAY_MS = 60 * 3_600_000;
/** The niche's default order has the mistake type first and the stat type last. */
const RANKED_VIDEOS = [
  { videoHookType: 'stat', metrics: { viewCount: 9000 } },
  { videoHookType: 'stat', metrics: { viewCount: 7000 } },
  { videoHookType: 'mistake', metrics: { viewCount: 400 } },
];

afterEach(() => callServer('clock.setCurrentTime', new Date().toISOString()));

function saveDraft(store, videoHookType) {
  const idea = buildSampleIdea(['Ramp-up sets', videoHookType, 'Do three.'], 'cut', new Date().toISOString());
  const [cut] = idea.cuts;
  const draft = buildPost({ source: buildPostSource({ idea, cut, cutExport: cut.exports[0] }), caption: idea.id });
  store.saveRecord('ideas', idea);
  store.saveRecord('posts', draft);
  return draft;
}

/** A phone that published `videos` to YouTube some days ago. The server has their metrics, and the phone does not yet. */
async function createPhoneWithResults(tier, videos) {
  const phone = await createPhone({ tier });
  const { runtime, store, device } = phone;
  writeSampleFiles(device.disk);
  device.account.platformUsername = `creator${crypto.randomUUID().slice(0, 8)}`;
  await linkAccount(runtime, buildPost());
  const [linkedAccount] = store.getState().account.linkedAccounts;
  const { unmount } = await renderApp(runtime);

  for (const { videoHookType, metrics } of videos) {
    const draft = saveDraft(store, videoHookType);
    await callServer('outsideServices.platforms.setMetrics', draft.caption, metrics);
    const { options } = buildScheduledPost();
    confirmPost(runtime, draft.id, { text: draft, options, linkedAccount, scheduledAt: new Date().toISOString() });
  }
  await waitFor(async () => {
    await syncPosts(runtime);
    expect([...store.getState().posts.values()].filter(({ state }) => state !== 'published')).toEqual([]);
  }, PUBLISH_WAIT_OPTIONS);
  await unmount();

  await callServer('clock.advanceTime', REPORTING_DELAY_MS);
  await callServer('fetchDueMetrics');
  const restartedPhone = await createPhone({ disk: device.disk });
  restartedPhone.device.system.clock.advanceTime(REPORTING_DELAY_MS);
  return restartedPhone;
}

it('shows the platform’s views, and sorts the next deck by them', async () => {
  const { runtime, store } = await createPhoneWithResults('pro', RANKED_VIDEOS);
  const idea = buildIdea();
  store.saveRecord('ideas', idea);
  await renderApp(runtime, 'Tabs', { screen: 'Insights' });
  await screen.findByLabelText('16,400 views in the last 30 days');

  runtime.navigation.navigate('VideoHookDeck', { ideaId: idea.id });
  await pressButton('Build hooks');
  await screen.findByText('Sorted by your results');
  const deckTypes = store
    .getState()
    .ideas.get(idea.id)
    .videoHooks.map(({ type }) => type);
  expect([deckTypes[0], deckTypes.at(-1)]).toEqual(['stat', 'mistake']);
  expect(screen.getByText('8K median · 2 posts')).toBeOnTheScreen();
});

it('plans next week from the results, and says why', async () => {
  const { runtime } = await createPhoneWithResults('pro', RANKED_VIDEOS);
  await renderApp(runtime, 'Tabs', { screen: 'Insights' });
  await pressButton('See next week');
  await screen.findByText('Planned from your results');
  expect(screen.getByText(/^Stat hooks rank first\. 8K median views over 2 posts/)).toBeOnTheScreen();
});

it('trims the sentence at which the platform says viewers leave', async () => {
  const retentionCurve = buildRetentionCurve([
    [0, 1, 0.2],
    [0.52, 0.62, 0.25],
  ]);
  const metrics = { viewCount: 5000, averageWatchMs: 12_000, retentionCurve };
  const { runtime } = await createPhoneWithResults('studio', [{ videoHookType: 'stat', metrics }]);
  await renderApp(runtime, 'Tabs', { screen: 'Insights' });
  await pressButton('Watch time');
  await screen.findByText('Empty bar for ten, half for five, heavy for two.');
  await pressButton('Trim 4 seconds');
  expect(await screen.findByText('Trimmed to 0:14. Your post is unchanged.')).toBeOnTheScreen();
});
