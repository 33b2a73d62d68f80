import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { countMatchingPixels, decodeAudio, readVideoFormat } from './support/inspectVideo.ts';
import {
  completeOnboarding,
  expectHeading,
  exportFirstCut,
  pressButton,
  recordMemo,
  recordTake,
} from './support/mainFlowSteps.ts';
import { test } from './support/previewTest.ts';

const TAKE_BYTES = readFileSync(new URL('../../dev/preview/public/samples/take.mp4', import.meta.url));
/** The default style draws the spoken word on the accent colour, above a margin of 500 pixels. */
const CAPTION_PIXELS = {
  timesSeconds: [1, 6, 12],
  rect: { x: 150, y: 1120, width: 780, height: 300 },
  rgb: [255, 82, 51],
};

async function swipeCard(page, distance) {
  await page.mouse.move(196, 420);
  await page.mouse.down();
  await page.mouse.move(196 + distance, 420, { steps: 6 });
  await page.mouse.up();
}

test('a spoken idea becomes a captioned video and a published post', async ({ page, preview, server }) => {
  test.slow();
  const { listReceivedPosts } = server.outsideServices.platforms;

  async function setCurrentTime(time) {
    server.clock.setCurrentTime(time);
    await page.evaluate((newTime) => window.preview.device.system.clock.setCurrentTime(newTime), time);
  }

  await test.step('onboarding leads to Today', async () => {
    await preview.openApp({ currentTime: '2027-01-21T09:00:00Z' });
    await completeOnboarding(page);
    await expect(page.getByLabel(/^0 day streak/)).toBeVisible();
  });

  await test.step('a memo with an edited transcript becomes an idea', async () => {
    await recordMemo(page);
    const transcriptField = page.getByLabel('Transcript');
    await transcriptField.fill((await transcriptField.inputValue()).replace('Dana', 'Priya'));
    await pressButton(page, 'Save idea');
    await expect(page.getByText(/Priya switched/).last()).toBeVisible();
  });

  await test.step('signing in continues to nine video hooks', async () => {
    await pressButton(page, 'Build hooks');
    await pressButton(page, 'Sign in with Apple');
    for (let cardNumber = 1; cardNumber <= 9; cardNumber += 1) {
      await expectHeading(page, `${cardNumber} of 9`);
      await swipeCard(page, cardNumber === 1 ? 170 : -170);
    }
  });

  await test.step('the kept video hook becomes a script and a take', async () => {
    await page.getByRole('button', { name: /Script it/ }).click();
    await pressButton(page, 'Write my script');
    await recordTake(page);
  });

  const exportBytes = await test.step('First Cut exports a file', async () => {
    await exportFirstCut(page);
    const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save to Photos')]);
    await pressButton(page, 'Close');
    return readFileSync(await download.path());
  });
  const exportFormat = await readVideoFormat(exportBytes);

  await test.step('the export is a 1080×1920 H.264 video with audible AAC sound of the same length', async () => {
    expect(exportFormat).toMatchObject({ videoCodec: 'avc', audioCodec: 'aac', width: 1080, height: 1920 });
    const audio = await decodeAudio(page, exportBytes);
    expect(Math.abs(audio.durationSeconds - exportFormat.durationSeconds)).toBeLessThan(0.1);
    expect(audio.peak).toBeGreaterThan(0.3);
  });

  await test.step("the export lacks the take's seven seconds of long pauses", async () => {
    expect(exportFormat.durationSeconds).toBeLessThan((await readVideoFormat(TAKE_BYTES)).durationSeconds - 7);
  });

  await test.step('the export has caption pixels where the take has none', async () => {
    expect(await countMatchingPixels(page, TAKE_BYTES, CAPTION_PIXELS)).toEqual([0, 0, 0]);
    expect(Math.min(...(await countMatchingPixels(page, exportBytes, CAPTION_PIXELS)))).toBeGreaterThan(2000);
  });

  await test.step('buying Pro continues to Adapt, and YouTube is linked', async () => {
    await pressButton(page, 'Adapt and post');
    await pressButton(page, 'Get Pro for $143.88 a year');
    await page.getByRole('button', { name: /^Review \d posts/ }).click();
    await pressButton(page, 'Link YouTube');
    await pressButton(page, 'Not made for kids');
  });

  await test.step('the confirmed post waits for its time', async () => {
    await page.getByRole('button', { name: /Change the Shorts time/ }).click();
    await page.getByLabel('Shorts date and time').fill('2027-01-21T09:30');
    await setCurrentTime('2027-01-21T09:29:40Z');
    await pressButton(page, 'Schedule 1 post');
    await expectHeading(page, 'Scheduled');
    expect(listReceivedPosts()).toEqual([]);
  });

  await test.step('the platform receives the export, byte for byte', async () => {
    await expectHeading(page, 'Posted', { timeout: 60_000 });
    expect(listReceivedPosts()).toMatchObject([
      { platform: 'youtube', byteCount: exportBytes.length, sha256: hash('sha256', exportBytes) },
    ]);
  });

  await test.step('Today shows the streak', async () => {
    await pressButton(page, 'Done');
    await expect(page.getByLabel(/^1 day streak/)).toBeVisible();
  });
});
