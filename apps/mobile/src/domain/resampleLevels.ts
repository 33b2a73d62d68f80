/** Divides `levels` into `levelCount` equal spans and returns the mean of each. Without levels, every result is 0. */
export function resampleLevels(levels: readonly number[], levelCount: number): number[] {
  const spanLength = levels.length / levelCount;
  return Array.from({ length: levelCount }, (_, index) => {
    const startIndex = Math.floor(index * spanLength);
    const endIndex = Math.max(startIndex + 1, Math.floor((index + 1) * spanLength));
    return levels.slice(startIndex, endIndex).reduce((sum, level) => sum + level, 0) / (endIndex - startIndex);
  });
}
