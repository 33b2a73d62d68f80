import { expect, it } from '@jest/globals';
import { buildRenderPlan, buildRenderSegments } from './buildRenderPlan.ts';
import { calculateCropRect } from './calculateCropRect.ts';

it.each([
  ['an upright 9:16', { width: 720, height: 1280 }, { x: 0, y: 0, width: 720, height: 1280 }],
  ['a landscape', { width: 1920, height: 1080 }, { x: 656.25, y: 0, width: 607.5, height: 1080 }],
  ['a taller', { width: 900, height: 2000 }, { x: 0, y: 200, width: 900, height: 1600 }],
])('crops %s source to its centred 9:16 part', (_description, source, expectedRect) => {
  expect(calculateCropRect(source, 1)).toEqual(expectedRect);
});

it('zooms every second segment', () => {
  const segments = [0, 60, 120].map((sourceStartFrame) => ({ takeId: 'take', sourceStartFrame, frameCount: 30 }));
  const sources = new Map([['take', { sourceUri: 'take.mov', width: 1080, height: 1920 }]]);
  expect(buildRenderSegments(segments, sources, 1.2).map(({ cropRect }) => cropRect.width)).toEqual([1080, 900, 1080]);
});

it('positions an overlay from the bottom-left corner', () => {
  const overlayImages = [{ imageUri: 'caption.png', startFrame: 0, endFrame: 9, left: 110, top: 1000, height: 400 }];
  expect(buildRenderPlan({ segments: [], overlayImages }).overlays).toMatchObject([{ x: 110, y: 520 }]);
});
