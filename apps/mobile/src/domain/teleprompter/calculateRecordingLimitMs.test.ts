import { calculateRecordingLimitMs } from './calculateRecordingLimitMs.ts';

it.each([
  ['allows ten minutes with plenty of space', 64e9, 600_000],
  ['allows only what fits in the free space', 380e6, 120_000],
  ['allows nothing when under 30 seconds would fit', 240e6, 0],
])('%s', (_name, availableByteCount, expectedLimitMs) => {
  expect(calculateRecordingLimitMs(availableByteCount)).toBe(expectedLimitMs);
});
