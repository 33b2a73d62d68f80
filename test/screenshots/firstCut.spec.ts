import { expect } from '@playwright/test';
import { buildFilmedIdea } from '../../dev/fakes/records/buildTake.ts';
import { test } from '../browser/support/previewTest.ts';
import { moveIdeasToReadOnlyBrand } from './moveIdeasToReadOnlyBrand.ts';

const SAMPLE_TAKE_DURATION_MS = 30_700;
/** The browser encodes slowly, so the export test uses only the take's first sentence. */
const FIRST_SENTENCE_END_MS = 3600;
const PROCESSING_TIMEOUT_MS = 60_000;
const EXPORT_TIMEOUT_MS = 200_000;

/** Resolves to a function that opens the processing screen of the sample take. */
async function openAppWithTake(preview, durationMs = SAMPLE_TAKE_DURATION_MS) {
  const { idea, take } = buildFilmedIdea();
  take.durationMs = durationMs;
  await preview.openApp({ seed: { ideas: [idea] } });
  return () => preview.openScreen('FirstCutProcessing', { ideaId: idea.id, takeId: take.id });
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
  await preview.pressButton('wait, (retake, cut)');
  await preview.saveScreenshot('first-cut-words');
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

  await moveIdeasToReadOnlyBrand(page);
  await preview.saveScreenshot('first-cut-read-only');

  await page.evaluate(() => {
    const { store } = window.preview.runtime;
    store.updateRecord('ideas', [...store.getState().ideas.keys()][0], ({ cuts }) => {
      cuts[0].takeAnalyses[0].isTooNoisy = true;
    });
  });
  await preview.saveScreenshot('first-cut-two-banners');
  const backButton = await page.getByRole('button', { name: 'Back' }).boundingBox();
  const trimButton = await page.getByRole('button', { name: 'Trim' }).boundingBox();
  expect(trimButton.y).toBeGreaterThan(backButton.y + backButton.height);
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
