import { expect } from '@playwright/test';
import { buildAccount } from '../../dev/fakes/records/buildAccount.ts';
import { buildBrand } from '../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { buildVideoHook, SAMPLE_BEATS } from '../../dev/fakes/records/buildScript.ts';
import { buildFilmedIdea } from '../../dev/fakes/records/buildTake.ts';
import { buildVoiceSignal } from '../../dev/fakes/records/buildVideoHookDeck.ts';
import { test } from '../browser/support/previewTest.ts';
import { moveIdeasToReadOnlyBrand } from './moveIdeasToReadOnlyBrand.ts';
import { saveAccount, saveRecord, setOnline } from './previewState.ts';

const FAILED_RESPONSE = { status: 502, json: { code: 'generationFailed', message: 'No reply' } };

/** Leaves the next script request unanswered, and returns a function that fails it. */
async function holdNextRequest(page) {
  const heldRoute = Promise.withResolvers();
  await page.route('**/v1/generations/scripts', heldRoute.resolve, { times: 1 });
  return async () => (await heldRoute.promise).fulfill(FAILED_RESPONSE);
}

async function openScriptSetup(preview, videoHook = buildVideoHook()) {
  const idea = buildIdea({ videoHooks: [videoHook] });
  const params = { ideaId: idea.id, videoHookId: videoHook.id };
  await preview.openApp({ seed: { ideas: [idea] }, screenName: 'ScriptSetup', params });
  return params;
}

test('generating and rewriting a script', async ({ page, preview }) => {
  await openScriptSetup(preview);
  await preview.signIn();
  await page.getByRole('radio', { name: 'Teacher' }).click();
  await preview.saveScreenshot('script-setup');

  const failScriptRequest = await holdNextRequest(page);
  await setOnline(page, false);
  await preview.pressButton('Write my script');
  await preview.saveScreenshot('script-offline');
  await setOnline(page, true);
  await preview.saveScreenshot('script-writing');
  await failScriptRequest();
  await preview.saveScreenshot('script-failed');
  await preview.pressButton('Try again');
  await expect(page.getByRole('button', { name: 'Film it' })).toBeVisible();
  await preview.saveScreenshot('script-editor');

  await preview.pressButton('Reshape');
  await preview.saveScreenshot('script-reshape');
  await preview.pressButton('Close');
  await preview.pressButton('Revoice');
  await page.getByRole('radio', { name: 'Controversial' }).click();
  await preview.saveScreenshot('script-revoice');
  const failRewriteRequest = await holdNextRequest(page);
  await preview.pressButton('Revoice as Controversial');
  await preview.saveScreenshot('script-rewriting');
  await failRewriteRequest();
  await preview.saveScreenshot('script-rewrite-failed');
  await setOnline(page, false);
  await preview.pressButton('Try again');
  await preview.saveScreenshot('script-rewrite-offline');

  await page.getByLabel('Beat 1 text').fill('Quit stretching before you lift.');
  await preview.pressButton('Done');
  await setOnline(page, true);
  await expect(page.getByText('Rewrite is ready')).toBeVisible();
  await preview.saveScreenshot('script-rewrite-offered');
  await preview.pressButton('Use it');
  await page.getByRole('button', { name: 'Copy script' }).scrollIntoViewIfNeeded();
  await preview.saveScreenshot('script-editor-end');
  await page.getByRole('button', { name: 'Version history' }).click();
  await page.getByRole('radio', { name: 'Your edits' }).click();
  await preview.saveScreenshot('script-history');
});

test('editing a filmed script without generations', async ({ page, preview }) => {
  const filmSlots = [{ id: crypto.randomUUID(), scheduledAt: '2027-01-21T10:30:00.000Z', isCompleted: false }];
  const { idea, script } = buildFilmedIdea({ filmSlots });
  const account = buildAccount({ generationUsage: { generationCount: 10, generationLimit: 10, resetsAt: null } });
  const params = { ideaId: idea.id, scriptId: script.id };
  await preview.openApp({ seed: { ideas: [idea], account }, screenName: 'ScriptEditor', params });

  // The sortable grid ignores touches until it has measured its rows; saveScreenshot waits for the layout to settle.
  await preview.saveScreenshot('script-editor-before-drag');
  await page.getByLabel('Reorder beat 1').hover();
  await page.mouse.down();
  await page.waitForTimeout(400);
  const { x, y } = await page.getByLabel('Reorder beat 2').boundingBox();
  await page.mouse.move(x + 22, y + 10, { steps: 10 });
  await preview.saveScreenshot('script-editor-dragging');
  await page.mouse.up();
  await expect(page.getByLabel('Beat 2 text')).toHaveValue(SAMPLE_BEATS[0].spokenText);
  await preview.pressButton('Undo');

  await page
    .getByLabel('Beat 2 text')
    .fill(`I stretched for [your number] years. ${`${SAMPLE_BEATS[1].spokenText} `.repeat(3)}`);
  await preview.saveScreenshot('script-editor-editing');
  await preview.pressButton('Add beat');
  await expect(page.getByLabel('Beat 3 text')).toBeFocused();
  // A browser has no keyboard, whose appearance scrolls the new beat into view on the phone.
  await page.getByLabel('Beat 3 on-screen text').scrollIntoViewIfNeeded();
  await preview.saveScreenshot('script-editor-new-beat');
  await preview.pressButton('Delete beat');
  await page.getByText('[your number]', { exact: true }).click();
  await page.keyboard.type('six');
  await expect(page.getByLabel('Beat 2 text')).toHaveValue(/^I stretched for six years/);
  await preview.pressButton('Done');

  await preview.pressButton('Rebuild');
  await preview.saveScreenshot('generation-limit');
  const generationUsage = { generationCount: 1000, generationLimit: 1000, resetsAt: '2100-02-04T12:00:00.000Z' };
  await saveAccount(page, buildAccount({ tier: 'studio', generationUsage }));
  await preview.saveScreenshot('generation-limit-studio');
  await preview.pressButton('Got it');

  await page.getByLabel('Beat 2 text').fill('Lift more weight. '.repeat(330));
  await preview.pressButton('Done');
  await preview.saveScreenshot('script-editor-too-long');
});

test('a script request that waits and is cancelled', async ({ page, preview }) => {
  const text =
    'I stretched for [your number] years and still wondered why the first set felt so heavy, until one coach watched me warm up.';
  const params = await openScriptSetup(preview, buildVideoHook({ type: 'story', text }));
  await preview.signIn();
  await preview.saveScreenshot('script-setup-long-text');

  await setOnline(page, false);
  await preview.pressButton('Write my script');
  await expect(page.getByText('Offline — queued')).toBeVisible();
  await preview.openScreen('ScriptSetup', params);
  await preview.saveScreenshot('script-setup-requested');
  await preview.pressButton('Close');

  const account = await page.evaluate(() => window.preview.runtime.store.getState().account);
  await saveAccount(page, { ...account, isSessionExpired: true });
  await setOnline(page, true);
  await preview.saveScreenshot('script-sign-in-required');

  await page.evaluate(() => window.preview.runtime.requestQueue.removeRequests(() => true));
  await preview.saveScreenshot('script-cancelled');
});

test('a long version history', async ({ preview }) => {
  const { idea, script } = buildFilmedIdea();
  const previousVersions = Array.from({ length: 30 }, (_, index) => ({
    ...script.currentVersion,
    id: crypto.randomUUID(),
    origin: ['reshape', 'revoice', 'rebuild'][index % 3],
  }));
  const seed = { ideas: [{ ...idea, scripts: [{ ...script, previousVersions }] }] };
  await preview.openApp({ seed, screenName: 'ScriptHistory', params: { ideaId: idea.id, scriptId: script.id } });
  await preview.saveScreenshot('script-history-full');
});

test('a read-only script', async ({ page, preview }) => {
  const { idea, script } = buildFilmedIdea();
  const params = { ideaId: idea.id, scriptId: script.id };
  await preview.openApp({ seed: { ideas: [idea] }, screenName: 'ScriptEditor', params });
  await moveIdeasToReadOnlyBrand(page);
  await expect(page.getByLabel('Beat 1 text')).not.toBeEditable();
  await preview.saveScreenshot('script-editor-read-only');
});

test('writing a script', async ({ page, preview }) => {
  await openScriptSetup(preview);
  await preview.pressButton('Use my own');
  const scriptField = page.getByRole('textbox', { name: 'Script' });
  await scriptField.clear();
  await preview.saveScreenshot('script-write-empty');
  await scriptField.fill('Lift more weight. '.repeat(340));
  await preview.saveScreenshot('script-write-too-long');
  await scriptField.fill(SAMPLE_BEATS.map((beat) => beat.spokenText).join('\n\n'));
  await preview.saveScreenshot('script-write');
  await preview.pressButton('Save script');
  await preview.saveScreenshot('script-editor-written');

  const { x, y } = await page.getByLabel('Beat 2 cue').boundingBox();
  await page.mouse.click(x, y - 20);
  await expect(page.getByLabel('Beat 2 cue')).toBeFocused();
});

test('your voice', async ({ page, preview }) => {
  const voiceSignals = [
    ...['contrarian', 'contrarian', 'story', 'story', 'mistake'].map((videoHookType) =>
      buildVoiceSignal({ videoHookType }),
    ),
    ...['story', 'mistake', 'mistake', 'list'].map((videoHookType) =>
      buildVoiceSignal({ kind: 'skip', videoHookType }),
    ),
    buildVoiceSignal({ kind: 'edit', videoHookType: null, tone: 'teacher' }),
  ];
  const voiceSamples = ['Honestly, do you need it? Look, it is simple. Look, I honestly don’t stretch.'];
  await preview.openApp({ seed: { account: buildAccount() }, screenName: 'Voice' });
  await preview.saveScreenshot('voice-empty');

  await saveRecord(page, 'brands', buildBrand({ voiceSignals, voiceSamples }));
  await saveRecord(page, 'ideas', buildIdea());
  await preview.saveScreenshot('voice');
  await preview.pressButton('Show the exact voice summary');
  await preview.saveScreenshot('voice-sent-data');
});
