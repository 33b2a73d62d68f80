import { expect, it } from '@jest/globals';
import { calculateWaveformLevels } from './calculateWaveformLevels.ts';

it('scales the levels to the loudest part', () => {
  expect(calculateWaveformLevels(Float32Array.of(0, 0, 0.25, -0.25, 0.5, -0.5), 3)).toEqual([0, 0.5, 1]);
});

it('returns zeros for a recording without samples', () => {
  expect(calculateWaveformLevels(new Float32Array(0), 2)).toEqual([0, 0]);
});

it('repeats samples when there are more levels than samples', () => {
  expect(calculateWaveformLevels(Float32Array.of(0.25, 0.5), 4)).toEqual([0.5, 0.5, 1, 1]);
});

it('gives the same levels for a recording long enough to be subsampled', () => {
  expect(calculateWaveformLevels(new Float32Array(1_000_000).fill(0.25).fill(0.5, 500_000), 2)).toEqual([0.5, 1]);
});
