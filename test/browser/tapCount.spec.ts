import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { exportFirstCut, pressButton, recordMemo, recordTake } from './support/mainFlowSteps.ts';
import { test } from './support/previewTest.ts';

/** Half a second long, so that the export is quick. */
const TAKE_BYTES = [...readFileSync(new URL('fixtures/rotated-take.mp4', import.meta.url))];

test('a signed-in creator gets from Today to a video in Photos in 13 taps', async ({ page, preview }) => {
  await preview.openApp({ seed: {} });
  await preview.signIn();
  await page.evaluate(async (bytes) => {
    await window.preview.mediaLibrary.selectMediaFile('take', new Blob([new Uint8Array(bytes)]));
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  }, TAKE_BYTES);

  await recordMemo(page);
  await pressButton(page, 'Save idea');
  await pressButton(page, 'Build hooks');
  await pressButton(page, 'Keep');
  await page.getByRole('button', { name: /Script it/ }).click();
  await pressButton(page, 'Write my script');
  await recordTake(page);
  await exportFirstCut(page);
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save to Photos')]);

  expect(await page.evaluate(() => window.tapCount)).toBe(13);
});
