import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { buildFilmedIdea } from '../../dev/fakes/records/buildTake.ts';
import { test } from './support/previewTest.ts';

/** Stored as 320×180 with rotation metadata. Upright, its top half is red and its bottom half is blue. */
const VIDEO_BYTES = [...readFileSync(new URL('fixtures/rotated-take.mp4', import.meta.url))];
const MEDIA_TIMEOUT_MS = 90_000;

/** Runs in the page. Returns the colour near each corner of the export's thumbnail, row by row. */
async function readCornerColors(ideaId) {
  const { store, services } = window.preview.runtime;
  const { thumbnailPath } = store.getState().ideas.get(ideaId).cuts[0].exports[0];
  const image = await createImageBitmap(new Blob([await services.files.readBytes(thumbnailPath, 0, Infinity)]));
  const context = new OffscreenCanvas(10, 10).getContext('2d');
  context.drawImage(image, 0, 0, 10, 10);
  return [1, 8].flatMap((y) =>
    [1, 8].map((x) => {
      const [red, , blue] = context.getImageData(x, y, 1, 1).data;
      return { isRed: red > 200, isBlue: blue > 200 };
    }),
  );
}

test('a portrait take stored as landscape exports upright', async ({ page, preview }) => {
  const { idea, take } = buildFilmedIdea();
  Object.assign(take, { videoPath: 'documents/rotated-take.mp4', durationMs: 500, width: 180, height: 320 });
  await preview.openApp({ seed: { ideas: [idea] } });
  await page.evaluate(
    ([path, bytes]) => window.preview.runtime.services.files.writeBytes(path, new Uint8Array(bytes)),
    [take.videoPath, VIDEO_BYTES],
  );

  await preview.openScreen('FirstCutProcessing', { ideaId: idea.id, takeId: take.id });
  await page.getByRole('button', { name: 'Export' }).click({ timeout: MEDIA_TIMEOUT_MS });
  await expect(page.getByRole('heading', { name: 'Ready to post' })).toBeVisible({ timeout: MEDIA_TIMEOUT_MS });

  expect(await page.evaluate(readCornerColors, idea.id)).toMatchObject([
    { isRed: true },
    { isRed: true },
    { isBlue: true },
    { isBlue: true },
  ]);
});
