import { expect } from '@playwright/test';
import { buildCut } from '../../dev/fakes/records/buildCut.ts';
import { buildFilmedIdea, buildTake } from '../../dev/fakes/records/buildTake.ts';
import { test } from '../browser/support/previewTest.ts';
import { moveIdeasToReadOnlyBrand } from './moveIdeasToReadOnlyBrand.ts';

const SAMPLE_TAKE_DURATION_MS = 30_700;
/** The browser encodes slowly, so the export test uses only the take's first sentence. */
const FIRST_SENTENCE_END_MS = 3600;
const PROCESSING_TIMEOUT_MS = 60_000;
const EXPORT_TIMEOUT_MS = 200_000;
const WORDS_PATH = 'documents/words.json';
const WAVEFORM_PATH = 'documents/waveform.json';

/** Resolves to a function that opens the processing screen of the sample take. */
async function openAppWithTake(preview, durationMs = SAMPLE_TAKE_DURATION_MS) {
  const { idea, take } = buildFilmedIdea();
  take.durationMs = durationMs;
  await preview.openApp({ seed: { ideas: [idea] } });
  return () => preview.openScreen('FirstCutProcessing', { ideaId: idea.id, takeId: take.id });
}

/** The caller writes or stubs the analysis files. */
function buildAnalyzedCut(durationMs) {
  const { idea, take } = buildFilmedIdea();
  take.durationMs = durationMs;
  const analysis = {
    takeId: take.id,
    transcriptStatus: 'transcribed',
    isTooNoisy: false,
    wordsPath: WORDS_PATH,
    waveformPath: WAVEFORM_PATH,
  };
  const cut = buildCut(take, { takeAnalyses: [analysis] });
  return { idea: { ...idea, cuts: [cut] }, cut, reference: { ideaId: idea.id, cutId: cut.id } };
}

async function pauseOnSecondWord(page) {
  await page.getByRole('button', { name: 'Pause', exact: true }).click({ timeout: PROCESSING_TIMEOUT_MS });
  await page.getByRole('slider', { name: 'Timeline' }).click({ position: { x: 26, y: 60 } });
}

test('editing a cut', async ({ page, preview }) => {
  const startProcessing = await openAppWithTake(preview);
  await startProcessing();
  await pauseOnSecondWord(page);
  await preview.saveScreenshot('first-cut');

  await preview.pressButton('Original');
  await page.getByRole('checkbox', { name: /filler/ }).click();
  await preview.saveScreenshot('first-cut-original');
  await preview.pressButton('Undo');

  await preview.pressButton('Trim');
  await page.getByTestId('range-handle-endMs').hover();
  const { x, y } = await page.getByTestId('range-handle-endMs').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x - 10, y + 50, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  await preview.saveScreenshot('first-cut-trim');
  await preview.pressButton('Undo');
  await preview.pressButton('Done');

  await preview.pressButton('Words');
  await preview.saveScreenshot('first-cut-words');
  await preview.pressButton('wait, (retake, cut)');
  await preview.saveScreenshot('first-cut-retake-actions');
  await preview.pressButton('Restore word');
  await preview.pressButton('muscles');
  await preview.saveScreenshot('first-cut-word-actions');
  await preview.pressButton('Cut word');
  await preview.pressButton('Done');

  await preview.pressButton('Captions');
  await page.getByRole('radio', { name: 'Boxed' }).click();
  await preview.saveScreenshot('first-cut-captions');

  await preview.pressButton('Back');
  await page.evaluate(() => {
    const { store } = window.preview.runtime;
    store.updateRecord('ideas', [...store.getState().ideas.keys()][0], ({ cuts: [{ clips, takeAnalyses }] }) => {
      takeAnalyses[0].isTooNoisy = true;
      clips[0].removedRanges = clips[0].removedRanges.filter(({ reason }) => reason !== 'pause');
    });
  });
  await preview.saveScreenshot('first-cut-too-noisy');

  await page.evaluate(() => {
    const { store } = window.preview.runtime;
    store.updateRecord('ideas', [...store.getState().ideas.keys()][0], ({ takes }) => {
      takes[0].videoPath = 'documents/removed.mov';
    });
  });
  await preview.saveScreenshot('first-cut-video-removed');
});

test('processing, and a cut without captions', async ({ page, preview }) => {
  const startProcessing = await openAppWithTake(preview);
  await page.evaluate(() => (window.preview.device.disk.availableByteCount = 100_000));
  await startProcessing();
  await expect(page.getByText('Your iPhone is full')).toBeVisible();
  await preview.saveScreenshot('first-cut-disk-full');

  await page.evaluate(() => {
    window.preview.device.disk.availableByteCount = 1e9;
    window.preview.runtime.services.speechTranscriber.transcribeFile = () =>
      new Promise((resolve) => (window.resolveTranscription = resolve));
  });
  await preview.pressButton('Try again');
  await page.waitForFunction(() => 'resolveTranscription' in window);
  await preview.saveScreenshot('first-cut-processing');

  await page.evaluate(() => window.resolveTranscription({ status: 'unavailable', reason: 'modelNotInstalled' }));
  await pauseOnSecondWord(page);
  await preview.saveScreenshot('first-cut-no-captions');
  await preview.pressButton('Captions');
  await preview.saveScreenshot('first-cut-captions-unavailable');
  await preview.pressButton('Back');

  await moveIdeasToReadOnlyBrand(page);
  await preview.saveScreenshot('first-cut-read-only');

  await page.evaluate(() => {
    const { store } = window.preview.runtime;
    store.updateRecord('ideas', [...store.getState().ideas.keys()][0], ({ cuts }) => {
      cuts[0].takeAnalyses[0].isTooNoisy = true;
      cuts[0].clips[0].removedRanges = [{ startMs: 3800, endMs: 4400, reason: 'filler', isRestored: false }];
    });
  });
  await preview.saveScreenshot('first-cut-two-banners');
  const backButton = await page.getByRole('button', { name: 'Back' }).boundingBox();
  const trimButton = await page.getByRole('button', { name: 'Trim' }).boundingBox();
  expect(trimButton.y).toBeGreaterThan(backButton.y + backButton.height);
});

test('loading and failing', async ({ page, preview }) => {
  const { idea, cut, reference } = buildAnalyzedCut(SAMPLE_TAKE_DURATION_MS);
  const silentTake = buildTake(idea.scripts[0], { takeNumber: 2, hasAudio: false });
  await preview.openApp({ seed: { ideas: [{ ...idea, takes: [...idea.takes, silentTake] }] } });
  await preview.openScreen('FirstCutProcessing', { ideaId: idea.id, takeId: silentTake.id });
  await preview.saveScreenshot('first-cut-no-sound');
  await preview.pressButton('Close');

  await page.evaluate(() => {
    const { errorReporter, files, mediaReader } = window.preview.runtime.services;
    // The app reports these failures, and a reported error would fail the test.
    errorReporter.reportError = () => undefined;
    mediaReader.extractAudio = () => Promise.reject(new Error('extractAudio failed'));
    window.deferredRead = Promise.withResolvers();
    files.readText = () => window.deferredRead.promise;
  });
  await preview.openScreen('FirstCut', reference);
  await preview.saveScreenshot('first-cut-loading');
  await preview.openScreen('CutWords', reference);
  await preview.saveScreenshot('first-cut-words-loading');
  await preview.pressButton('Back');
  await page.evaluate(() => window.deferredRead.reject(new Error('readText failed')));
  await expect(page.getByText('This cut didn’t open')).toBeVisible();
  await preview.saveScreenshot('first-cut-open-failed');

  await preview.openScreen('CutExport', { ...reference, destination: 'share' });
  await expect(page.getByText('The export didn’t finish')).toBeVisible();
  await preview.saveScreenshot('first-cut-export-failed');
  await preview.openScreen('FirstCutProcessing', { ideaId: idea.id, takeId: cut.clips[0].takeId });
  await expect(page.getByText('Your First Cut didn’t come through')).toBeVisible();
  await preview.saveScreenshot('first-cut-processing-failed');

  await preview.pressButton('Close');
  await page.evaluate((ideaId) => window.preview.runtime.store.deleteRecord('ideas', ideaId), idea.id);
  await preview.saveScreenshot('first-cut-deleted');
});

test('a ten-minute take', async ({ page, preview }) => {
  const { idea, cut, reference } = buildAnalyzedCut(600_000);
  const sentenceWords = 'Um, I do a set of ten with an empty bar before I add any weight.'.split(' ');
  const words = Array.from({ length: 1500 }, (_, index) => ({
    text: sentenceWords[index % sentenceWords.length],
    startMs: index * 400,
    endMs: (index + 1) * 400,
    beatIndex: 0,
  }));
  cut.clips[0].removedRanges = words
    .filter(({ text }) => text === 'Um,')
    .map(({ startMs, endMs }) => ({ startMs, endMs, reason: 'filler', isRestored: false }));
  const levels = Array.from({ length: 600 }, (_, index) => Math.sin(index / 9) ** 2);
  await preview.openApp({ seed: { ideas: [idea] } });
  await page.evaluate(
    (entries) =>
      Promise.all(
        entries.map(([path, data]) => window.preview.runtime.services.files.writeText(path, JSON.stringify(data))),
      ),
    [
      [WORDS_PATH, words],
      [WAVEFORM_PATH, levels],
    ],
  );
  await preview.openScreen('FirstCut', reference);
  await preview.pressButton('Pause');
  await preview.saveScreenshot('first-cut-long');
  // Two points are about 3.5 seconds, between the first two fillers.
  await page.getByRole('slider', { name: 'Timeline' }).click({ position: { x: 2, y: 60 } });
  await expect(page.getByRole('slider', { name: 'Timeline' })).toHaveAttribute('aria-valuetext', /^0:0[34] /);

  await preview.pressButton('Words');
  await page.getByRole('button', { name: 'weight.' }).nth(2).click();
  for (let index = 0; index < 24; index += 1) await preview.pressButton('Next word');
  await expect(page.locator('button[aria-selected=true]:visible')).toBeInViewport({ ratio: 0.9 });

  await page.getByRole('slider', { name: 'Timeline' }).click();
  await preview.saveScreenshot('first-cut-words-long');
  expect(await page.getByRole('button').count()).toBeLessThan(300);
});

test('exporting a cut', async ({ page, preview }, testInfo) => {
  test.setTimeout(EXPORT_TIMEOUT_MS + PROCESSING_TIMEOUT_MS);
  const startProcessing = await openAppWithTake(preview, FIRST_SENTENCE_END_MS);
  await startProcessing();
  await page.getByRole('button', { name: 'Export' }).click({ timeout: PROCESSING_TIMEOUT_MS });
  await expect(page.getByRole('progressbar', { name: 'Exporting' })).toContainText(/[4-9]\d%/, {
    timeout: EXPORT_TIMEOUT_MS,
  });
  await preview.saveScreenshot('first-cut-exporting');
  await expect(page.getByRole('heading', { name: 'Ready to post' })).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  await preview.saveScreenshot('first-cut-exported');

  const downloadPromise = page.waitForEvent('download');
  await preview.pressButton('Save to Photos');
  await (await downloadPromise).saveAs(testInfo.outputPath('first-cut.mp4'));
  await preview.saveScreenshot('first-cut-saved');

  await page.evaluate(() => (window.preview.device.system.permissionStatuses.photoLibrary = 'denied'));
  await preview.pressButton('Save to Photos');
  await preview.saveScreenshot('first-cut-photos-denied');
});
