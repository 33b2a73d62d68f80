import { expect } from '@playwright/test';
import { buildPostSource } from '../../apps/mobile/src/domain/exportedVideo.ts';
import { buildAccount } from '../../dev/fakes/records/buildAccount.ts';
import { buildBrand } from '../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../dev/fakes/records/buildCut.ts';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { buildLinkedAccount, buildPost, buildScheduledPost } from '../../dev/fakes/records/buildPost.ts';
import { buildScriptedIdea, buildVideoHook } from '../../dev/fakes/records/buildScript.ts';
import { test } from '../browser/support/previewTest.ts';
import { saveRecord, setOnline } from './previewState.ts';

const CURRENT_TIME = '2027-01-21T09:41:00Z';
const series = ['Gym myths', 'Lifting after 35'].map((name) => ({ id: crypto.randomUUID(), name }));
const describeIdea = (title, day) => ({ title, createdAt: `2027-01-${day}T08:12:00.000Z` });

const capturedIdea = buildIdea(describeIdea('Why I stopped maxing out', 21));
const scheduledVideo = buildExportedIdea({ ...describeIdea('Learn the hip hinge', 15), seriesId: series[0].id });
const ideas = [
  capturedIdea,
  buildScriptedIdea({ ...describeIdea('Stop stretching before you lift', 20), seriesId: series[0].id }).idea,
  buildIdea({ ...describeIdea('Do you really need a belt?', 19), videoHooks: [buildVideoHook({ type: 'question' })] }),
  buildExportedIdea(describeIdea('The day I dropped 315 in front of the whole gym, and what my coach said next', 18))
    .idea,
  buildIdea({ ...describeIdea('30 days of dead hangs', 17), videoHooks: [buildVideoHook({ type: 'challenge' })] }),
  scheduledVideo.idea,
  buildIdea(describeIdea('Protein at breakfast', 10)),
];
const source = buildPostSource(scheduledVideo);
const seed = {
  ideas,
  account: buildAccount({ tier: 'pro', linkedAccounts: [buildLinkedAccount()] }),
  brands: [buildBrand({ series })],
  posts: [buildScheduledPost({ source }), buildPost({ source, platform: 'tiktok' })],
};

test('ideas tab', async ({ page, preview }) => {
  await preview.openApp({ seed, currentTime: CURRENT_TIME });
  await page.getByRole('tab', { name: 'Ideas' }).click();
  await preview.saveScreenshot('ideas');

  await preview.pressButton('Filter by series');
  await preview.pressButton('Gym myths');
  await preview.saveScreenshot('ideas-series-filter');

  await page.getByLabel('Search ideas').fill('kettlebell');
  await expect(page.getByText('No ideas match')).toBeVisible();
  await preview.saveScreenshot('ideas-no-match');
});

test('idea detail', async ({ page, preview }) => {
  await preview.openApp({ seed, currentTime: CURRENT_TIME });
  await preview.openScreen('IdeaDetail', { ideaId: scheduledVideo.idea.id });
  await preview.saveScreenshot('idea-detail-scheduled');
  await page.getByRole('button', { name: /^Series/ }).click();
  await preview.saveScreenshot('idea-series');
  await preview.pressButton('Close');
  await preview.pressButton('More actions');
  await preview.pressButton('Delete idea');
  await preview.saveScreenshot('idea-delete');
  await preview.pressButton('Cancel');

  await preview.openScreen('IdeaDetail', { ideaId: capturedIdea.id });
  await preview.pressButton('Edit');
  await preview.saveScreenshot('idea-edit');
  await page.getByLabel('Title').fill('');
  await preview.saveScreenshot('idea-edit-invalid');
  await preview.pressButton('Close');
  await preview.pressButton('Discard');

  await setOnline(page, false);
  await preview.pressButton('Build hooks');
  await page.waitForFunction(() => window.preview.runtime.navigation.getCurrentRoute().name === 'VideoHookDeck');
  await preview.pressButton('Back');
  await preview.saveScreenshot('idea-detail-queued');
});

test('a published idea with long text and no audio', async ({ page, preview }) => {
  const video = buildExportedIdea({
    title: 'The day I dropped 315 in front of the whole gym, and what my coach said next',
    summary: `${capturedIdea.transcript} `.repeat(4),
    memo: {
      audioPath: 'documents/missing.m4a',
      waveformPath: 'documents/missing.json',
      durationMs: 24_000,
      wasInterrupted: false,
    },
  });
  const ideaId = video.idea.id;
  const post = buildPost({
    source: buildPostSource(video),
    state: 'published',
    publishedAt: '2027-01-20T18:00:00.000Z',
  });
  await preview.openApp({ seed: { ideas: [video.idea], posts: [post] }, currentTime: CURRENT_TIME });
  await preview.openScreen('IdeaDetail', { ideaId });
  await preview.saveScreenshot('idea-detail-long-text');

  await page.getByRole('button', { name: /^Series/ }).click();
  await preview.saveScreenshot('idea-series-empty');
  const manySeries = Array.from({ length: 20 }, (_, index) => ({
    id: crypto.randomUUID(),
    name: `Lifting after 35 without pain, season ${index + 1}`,
  }));
  await saveRecord(page, 'brands', buildBrand({ series: manySeries }));
  await preview.saveScreenshot('idea-series-full');
  await preview.pressButton('Close');

  await page.evaluate((id) => window.preview.runtime.store.deleteRecord('ideas', id), ideaId);
  await preview.saveScreenshot('idea-deleted');
});
