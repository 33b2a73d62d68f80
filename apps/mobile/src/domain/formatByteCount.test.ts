import { formatByteCount } from './formatByteCount.ts';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_999, '1 MB'],
  [4_540_000, '4.5 MB'],
  [310_400_000, '310 MB'],
  [999_600_000, '1 GB'],
  [1_240_000_000, '1.2 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
