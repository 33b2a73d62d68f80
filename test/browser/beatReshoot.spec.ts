import { readFileSync } from 'node:fs';
import { buildSegments, OUTPUT_FRAME_RATE } from '@creator/video-editing';
import { expect } from '@playwright/test';
import { buildBrand } from '../../dev/fakes/records/buildBrand.ts';
import { buildScriptedIdea } from '../../dev/fakes/records/buildScript.ts';
import { countMatchingPixels } from './support/inspectVideo.ts';
import { expectHeading, pressButton } from './support/mainFlowSteps.ts';
import { test } from './support/previewTest.ts';

const MEDIA_TIMEOUT = { timeout: 120_000 };

/** Each beat is one word. They differ in length, so the size of a caption identifies it. */
const SCRIPT_WORDS = ['Go.', 'Squeeze.', 'Hold.'];
/** Red, green and blue for 1.2 s each, with a sound in the middle of each colour. Its second word is wrong. */
const ORIGINAL_TAKE = { fileName: 'three-beats.mp4', texts: ['Go.', 'I.', 'Hold.'] };
/** Magenta for 1.2 s, and 18 dB quieter. */
const RESHOOT = { fileName: 'reshot-beat.mp4', texts: ['Squeeze.'] };

const BACKGROUND_COLORS = { red: [255, 0, 0], magenta: [255, 0, 255], blue: [0, 0, 255] };
const CORNER_RECT = { x: 20, y: 20, width: 10, height: 10 };
const CAPTION_PIXELS = { rect: { x: 0, y: 1000, width: 1080, height: 600 }, rgb: [255, 212, 63] };
/** A word starts a few frames after a join, and the previous caption stays until then. */
const WORD_ONSET_FRAME_COUNT = 6;

async function filmTake(page, { fileName, texts }) {
  const bytes = [...readFileSync(new URL(`fixtures/${fileName}`, import.meta.url))];
  const words = texts.map((text, index) => ({ text, startMs: index * 1200 + 350, endMs: index * 1200 + 850 }));
  await page.evaluate(
    async ({ bytes, words }) => {
      await window.preview.mediaLibrary.selectMediaFile('take', new Blob([new Uint8Array(bytes)]));
      await window.preview.mediaLibrary.selectWordsFile('take', new Blob([JSON.stringify({ words })]));
    },
    { bytes, words },
  );
  await pressButton(page, 'Start recording');
  await pressButton(page, 'Stop recording');
}

/** Runs in the page. */
async function measureSound({ base64, segments }) {
  const encodedBytes = await (await fetch(`data:video/mp4;base64,${base64}`)).arrayBuffer();
  const audio = await new OfflineAudioContext(2, 1, 48_000).decodeAudioData(encodedBytes);
  const levelsDb = segments.map(({ outputStartFrame, frameCount }) => {
    const samples = audio.getChannelData(0).subarray(outputStartFrame * 1600, (outputStartFrame + frameCount) * 1600);
    return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
  });
  return { channelCount: audio.numberOfChannels, levelsDb };
}

test('a cut with a reshot beat exports the frames, captions and sound of both takes', async ({
  page,
  preview,
}, testInfo) => {
  const { idea, script } = buildScriptedIdea();
  script.currentVersion.beats = SCRIPT_WORDS.map((spokenText) => ({
    id: crypto.randomUUID(),
    cueText: '',
    overlayText: '',
    spokenText,
  }));
  const brands = [buildBrand({ captionSettings: { style: 'singleWord', bottomOffset: 500 } })];
  const params = { ideaId: idea.id, scriptId: script.id };
  await preview.openApp({ seed: { ideas: [idea], brands }, screenName: 'Teleprompter', params });

  await filmTake(page, ORIGINAL_TAKE);
  await pressButton(page, 'Reshoot a beat');
  await pressButton(page, 'Reshoot beat 2');
  await filmTake(page, RESHOOT);
  await page.getByRole('button', { name: 'Export' }).click(MEDIA_TIMEOUT);
  await expectHeading(page, 'Ready to post', MEDIA_TIMEOUT);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save to Photos')]);
  const bytes = readFileSync(await download.path());
  await download.saveAs(testInfo.outputPath('export.mp4'));

  const segments = buildSegments(
    await page.evaluate((ideaId) => window.preview.runtime.store.getState().ideas.get(ideaId).cuts[0].clips, idea.id),
  );
  // Early in each frame, because a seek to its middle can show the next one.
  const listTimesAroundJoins = (frameOffsets) =>
    segments
      .slice(1)
      .flatMap(({ outputStartFrame }) =>
        frameOffsets.map((offset) => (outputStartFrame + offset + 0.25) / OUTPUT_FRAME_RATE),
      );

  await test.step('the frame on each side of a join comes from the right take', async () => {
    const timesSeconds = listTimesAroundJoins([-1, 0]);
    const colorNames = [];
    for (const [name, rgb] of Object.entries(BACKGROUND_COLORS)) {
      const pixelCounts = await countMatchingPixels(page, bytes, { timesSeconds, rect: CORNER_RECT, rgb });
      for (const [index, pixelCount] of pixelCounts.entries()) if (pixelCount > 0) colorNames[index] = name;
    }
    expect(colorNames).toEqual(['red', 'magenta', 'magenta', 'blue']);
  });

  await test.step('each caption lasts across its join, until the next word', async () => {
    const timesSeconds = listTimesAroundJoins([-1, 0, WORD_ONSET_FRAME_COUNT]);
    const pixelCounts = await countMatchingPixels(page, bytes, { ...CAPTION_PIXELS, timesSeconds });
    const pixelsPerLetter = pixelCounts[0] / 'Go'.length;
    const captions = pixelCounts.map((pixelCount) =>
      ['Go', 'Hold', 'Squeeze'].find(({ length }) => Math.abs(pixelCount / pixelsPerLetter / length - 1) < 0.25),
    );
    expect(captions).toEqual(['Go', 'Go', 'Squeeze', 'Squeeze', 'Squeeze', 'Hold']);
  });

  await test.step('the sound is stereo, and equally loud in both takes', async () => {
    const { channelCount, levelsDb } = await page.evaluate(measureSound, {
      base64: bytes.toString('base64'),
      segments,
    });
    expect(channelCount).toBe(2);
    expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(1.5);
  });
});
