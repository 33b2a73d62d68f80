/** Longer recordings are subsampled, so that the call never blocks the UI. */
const MAX_MEASURED_SAMPLE_COUNT = 200_000;

/** Returns the RMS level of `levelCount` equal parts of `samples`, relative to the loudest. Silence gives zeros. */
export function calculateWaveformLevels(samples: Float32Array, levelCount: number): number[] {
  const stride = Math.max(1, Math.ceil(samples.length / MAX_MEASURED_SAMPLE_COUNT));
  const levels = Array.from({ length: levelCount }, (_, levelIndex) => {
    const startIndex = Math.floor((levelIndex * samples.length) / levelCount);
    const endIndex = Math.max(startIndex + 1, Math.floor(((levelIndex + 1) * samples.length) / levelCount));
    let energy = 0;
    for (let index = startIndex; index < endIndex; index += stride) {
      const sample = samples[index] ?? 0;
      energy += sample * sample;
    }
    return Math.sqrt(energy / Math.ceil((endIndex - startIndex) / stride));
  });
  const maxLevel = levels.reduce((max, level) => Math.max(max, level), 0);
  return maxLevel === 0 ? levels : levels.map((level) => level / maxLevel);
}
