import { formatViewCount } from './formatViewCount.ts';

it.each([
  [0, '0 views'],
  [1, '1 view'],
  [999, '999 views'],
  [1000, '1K views'],
  [1150, '1.2K views'],
  [19_640, '19.6K views'],
  [99_960, '100K views'],
  [284_400, '284K views'],
  [999_500, '1M views'],
  [2_450_000_000, '2.5B views'],
])('formats %d as %s', (viewCount, expectedText) => {
  expect(formatViewCount(viewCount)).toBe(expectedText);
});
