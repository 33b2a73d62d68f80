import { Skia } from '@shopify/react-native-skia';
import { drawOverlay } from './drawOverlay.ts';
import { loadOverlayFonts } from './overlayFonts.ts';

const WIDTH = 1080;
const HEIGHT = 1920;
/** Shadows are fainter than this. */
const MIN_ALPHA = 200;
const STYLES = ['highlight', 'singleWord', 'underline', 'boxed'];

/** The bounds of the opaque pixels whose colour satisfies `isColorIncluded`. */
async function measureOverlay(overlay, isColorIncluded = () => true) {
  const surface = Skia.Surface.Make(WIDTH, HEIGHT);
  drawOverlay(surface.getCanvas(), overlay, await loadOverlayFonts());
  const image = surface.makeImageSnapshot();
  const pixels = image.readPixels();
  const { min, max, floor } = Math;
  let bounds = { left: WIDTH, right: 0, top: HEIGHT, bottom: 0 };
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    if (pixels[index * 4 + 3] < MIN_ALPHA || !isColorIncluded(pixels[index * 4], pixels[index * 4 + 1])) continue;
    const [x, y] = [index % WIDTH, floor(index / WIDTH)];
    bounds = {
      left: min(bounds.left, x),
      right: max(bounds.right, x),
      top: min(bounds.top, y),
      bottom: max(bounds.bottom, y),
    };
  }
  image.dispose();
  surface.dispose();
  return bounds;
}

function buildCaption(style, text, bottomOffset = 500) {
  return { kind: 'caption', text: { leadingText: '', trailingText: '', ...text }, settings: { style, bottomOffset } };
}

function expectToFillSafeZone({ left, right }) {
  expect(left).toBeGreaterThanOrEqual(150);
  expect(right).toBeLessThanOrEqual(930);
  expect(right - left).toBeGreaterThan(600);
}

it.each(STYLES)('fits one very long word into the safe zone in the %s style', async (style) => {
  expectToFillSafeZone(
    await measureOverlay(buildCaption(style, { spokenText: 'Donaudampfschifffahrtsgesellschaftskapitän' })),
  );
});

it('fits two lines of wide, accented letters into the safe zone', async () => {
  expectToFillSafeZone(
    await measureOverlay(buildCaption('highlight', { spokenText: 'WÖWÖWÖWÖ', trailingText: ' MÉMÉMÉM\nÅWÅWÅW Ñ' })),
  );
});

// CanvasKit has no system fonts to fall back to, so this checks the layout of these scripts and not their glyphs.
it.each([
  ['emoji', '💪🔥'.repeat(8)],
  ['Chinese', '举重之前不要拉伸肌肉请先热身'],
  ['Arabic', 'توقف عن التمدد قبل الرفع'],
])('fits a line of %s into the safe zone', async (_script, spokenText) => {
  expectToFillSafeZone(await measureOverlay(buildCaption('boxed', { spokenText })));
});

it('fits a long title below the top of the safe zone', async () => {
  const bounds = await measureOverlay({
    kind: 'title',
    text: 'Three ramp-up sets beat ten minutes of stretching. '.repeat(3),
  });
  expectToFillSafeZone(bounds);
  expect(bounds.top).toBe(288);
  expect(bounds.bottom).toBeLessThan(588);
});

it('puts the bottom of a caption at its offset', async () => {
  const { bottom } = await measureOverlay(buildCaption('boxed', { spokenText: 'Stop' }, 700));
  expect(HEIGHT - 1 - bottom).toBe(700);
});

it.each(['highlight', 'boxed'])('colours only the spoken word in the %s style', async (style) => {
  const isRed = (red, green) => red > 150 && green < 100;
  const { left, right } = await measureOverlay(
    buildCaption(style, { leadingText: 'lift ', spokenText: 'lift' }),
    isRed,
  );
  expect(left).toBeGreaterThan(WIDTH / 2 - 10);
  expect(right).toBeGreaterThan(left);
});
