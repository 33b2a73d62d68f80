import { expect } from '@playwright/test';
import { buildAccount } from '../../dev/fakes/records/buildAccount.ts';
import { buildBrands } from '../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { buildVideoHookDeck } from '../../dev/fakes/records/buildVideoHookDeck.ts';
import { test } from '../browser/support/previewTest.ts';
import { setOnline } from './previewState.ts';

const LONG_TEXT =
  'Everyone at my gym stretches for ten minutes and then wonders why the first set feels so heavy, so I tried three ramp-up sets for a month, wrote down every lift, and what happened to my squat surprised even the coach who has watched me train for six years.';

test('swiping, editing and reviewing a deck', async ({ page, preview }) => {
  const idea = buildIdea({ videoHooks: buildVideoHookDeck() });
  const seed = { ideas: [idea], account: buildAccount() };
  await preview.openApp({ seed, screenName: 'VideoHookDeck', params: { ideaId: idea.id } });
  await preview.saveScreenshot('hook-deck');
  await preview.pressButton('0 kept');
  await preview.saveScreenshot('hooks-kept-empty');
  await preview.pressButton('Swipe 9 more');

  for (const label of ['Keep', 'Skip', 'Keep']) await preview.pressButton(label);
  await page.getByText('Stop stretching before you lift.').hover({ position: { x: 40, y: 40 } });
  await page.mouse.down();
  await page.mouse.move(175, 280, { steps: 8 });
  await preview.saveScreenshot('hook-deck-swiping');
  await page.mouse.move(300, 280, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: '3 kept' })).toBeVisible();

  for (const label of ['Skip', 'Skip']) await preview.pressButton(label);
  await preview.saveScreenshot('hook-deck-placeholder');
  await preview.pressButton('Edit hook');
  await preview.saveScreenshot('hook-edit');
  await page.getByRole('textbox', { name: 'Hook' }).fill(`${LONG_TEXT} ${LONG_TEXT.slice(0, 60)}`);
  await preview.saveScreenshot('hook-edit-too-long');
  await page.getByRole('textbox', { name: 'Hook' }).fill(LONG_TEXT);
  await preview.pressButton('Save hook');
  await preview.saveScreenshot('hook-deck-long-text');

  for (const label of ['Skip', 'Skip', 'Skip']) await preview.pressButton(label);
  await preview.saveScreenshot('hooks-kept');
  await preview.pressButton('See 6 skipped');
  await preview.saveScreenshot('hooks-skipped');
});

test('waiting for a deck', async ({ page, preview }) => {
  const idea = buildIdea();
  await preview.openApp({ seed: { ideas: [idea] }, screenName: 'VideoHookDeck', params: { ideaId: idea.id } });
  await preview.signIn();
  const heldRoute = Promise.withResolvers();
  await page.route('**/v1/generations/video-hooks', heldRoute.resolve, { times: 1 });

  await setOnline(page, false);
  await preview.pressButton('Build hooks');
  await preview.saveScreenshot('hook-deck-offline');
  await setOnline(page, true);
  await preview.saveScreenshot('hook-deck-loading');

  await (await heldRoute.promise).fulfill({ status: 502, json: { code: 'generationFailed', message: 'No reply' } });
  await preview.saveScreenshot('hook-deck-failed');
  await preview.openScreen('IdeaDetail', { ideaId: idea.id });
  await preview.saveScreenshot('idea-detail-failed');
  await preview.pressButton('Back');
  await preview.pressButton('Try again');
  await expect(page.getByText('1 of 9')).toBeVisible();
});

test('the deck of a read-only brand', async ({ page, preview }) => {
  const brands = buildBrands(2);
  const idea = buildIdea({ brandId: brands[1].id, videoHooks: buildVideoHookDeck(['kept', 'skipped', 'kept']) });
  idea.videoHooks[0].text = LONG_TEXT;
  const seed = { brands, ideas: [idea], account: buildAccount() };
  await preview.openApp({ seed, screenName: 'VideoHookDeck', params: { ideaId: idea.id } });

  const frontCardText = page.getByText('Stop stretching before you lift.');
  await frontCardText.hover({ position: { x: 40, y: 40 } });
  await page.mouse.down();
  await page.mouse.move(300, 280, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('More brands come with Studio.')).toBeVisible();
  await preview.pressButton('Close');
  await expect(frontCardText).toBeInViewport({ ratio: 1 });
  await preview.saveScreenshot('hook-deck-read-only');
  await preview.pressButton('2 kept');
  await preview.saveScreenshot('hooks-kept-read-only');
});

test('a deck whose cards were all skipped', async ({ preview }) => {
  const idea = buildIdea({ videoHooks: buildVideoHookDeck(Array(9).fill('skipped')) });
  await preview.openApp({ seed: { ideas: [idea] }, screenName: 'VideoHookDeck', params: { ideaId: idea.id } });
  await preview.saveScreenshot('hooks-all-skipped');

  await preview.pressButton('See 9 skipped');
  for (const { text } of idea.videoHooks.toReversed()) await preview.pressButton(`Keep “${text}”`);
  await preview.saveScreenshot('hooks-skipped-empty');
});

test('a deck that the server refuses', async ({ page, preview }) => {
  const idea = buildIdea();
  await preview.openApp({
    seed: { ideas: [idea], account: buildAccount() },
    screenName: 'VideoHookDeck',
    params: { ideaId: idea.id },
  });
  const json = { code: 'quotaExceeded', message: 'No generations remain', remainingCount: 0 };
  await page.route('**/v1/generations/video-hooks', (route) => route.fulfill({ status: 402, json }));
  await preview.pressButton('Build hooks');
  await preview.pressButton('Not now');
  await preview.saveScreenshot('hook-deck-quota-exceeded');
});
