import { describe, expect, it } from '@jest/globals';
import { measureRemovedMs, planTake } from '../../test/planTake.ts';
import { synthesizeTake } from '../../test/synthesizeTake.ts';
import { planFirstCut } from './planFirstCut.ts';

const buildInput = (notation, overrides = {}) => ({
  ...synthesizeTake(notation),
  beats: [],
  locale: 'en-US',
  ...overrides,
});
const listReasons = (removedRanges) => removedRanges.map(({ reason }) => reason);

describe('pauses', () => {
  it.each([8000, 16_000, 22_050, 48_000])('shortens a long pause to 200 ms at %i Hz', async (sampleRate) => {
    const { removedRanges } = await planTake('one <2000> two', { sampleRate });
    expect(2000 - measureRemovedMs({ startMs: 900, endMs: 2900 }, removedRanges)).toBeCloseTo(200, -1.7);
  });

  it('keeps a short pause', async () => {
    const { removedRanges } = await planTake('one <350> two');
    expect(measureRemovedMs({ startMs: 600, endMs: 1550 }, removedRanges)).toBe(0);
  });

  it('trims the start and the end of the take', async () => {
    const { removedRanges, take } = await planTake('one two');
    expect(removedRanges).toMatchObject([{ startMs: 0 }, { endMs: take.durationMs }]);
  });

  it('removes pauses without a transcript', async () => {
    const { removedRanges, keptSounds } = await planTake('(one) <1500> (two)');
    expect(listReasons(removedRanges)).toEqual(['pause', 'pause', 'pause']);
    expect(keptSounds).toBe('(one) (two)');
  });

  it('removes a breath inside a pause', async () => {
    expect((await planTake('one <500> (breath) <500> two')).keptSounds).toBe('one two');
  });

  it('keeps a quiet "s" before a pause intact', async () => {
    const { removedRanges, take } = await planTake('(set) (s) <1500> (next)');
    expect(measureRemovedMs(take.events[1], removedRanges)).toBe(0);
  });

  it('keeps a word that the recognizer omitted', async () => {
    expect((await planTake('one <900> (two) <900> three')).keptSounds).toBe('one (two) three');
  });

  it('keeps a recognized word that is too quiet to detect', async () => {
    expect((await planTake('one <900> s <900> three')).keptSounds).toBe('one s three');
  });

  it('removes a pause that a word time includes', async () => {
    const words = [
      { text: 'one', startMs: 0, endMs: 1800 },
      { text: 'two', startMs: 1800, endMs: 2100 },
    ];
    const { removedRanges } = await planFirstCut(buildInput('one <1500> two', { words }));
    expect(measureRemovedMs({ startMs: 300, endMs: 1800 }, removedRanges)).toBeGreaterThan(1200);
  });

  it('leaves more time after a word when noise masks its end', async () => {
    const quiet = await planTake('one <2000> two');
    const noisy = await planTake('one <2000> two', { noiseAmplitude: 0.012 });
    expect(noisy.removedRanges[1].startMs).toBeGreaterThan(quiet.removedRanges[1].startMs + 40);
  });

  it('makes the same cuts 20 dB quieter', async () => {
    const input = buildInput('<700> one (s) <900> (um) <600> two <400> (breath) <400> three <700>');
    const quietInput = { ...input, samples: input.samples.map((sample) => sample / 10) };
    expect(await planFirstCut(quietInput)).toEqual(await planFirstCut(input));
  });
});

describe('a take without usable speech', () => {
  it.each([
    ['no audio track', buildInput('')],
    ['digital silence', buildInput('', { samples: new Float32Array(48_000) })],
    ['room noise', buildInput('<3000>')],
    ['a knock', buildInput('<1500> (knock) (knock) <1500>')],
    ['a filler', buildInput('<1000> um <1000>')],
    ['speech that noise covers', buildInput('', synthesizeTake('(one) <2000> (two)', { noiseAmplitude: 0.06 }))],
  ])('removes nothing from %s', async (_, input) => {
    expect((await planFirstCut(input)).removedRanges).toEqual([]);
  });
});

it.each([
  [0.012, false],
  [0.06, true],
])('with noiseAmplitude %f, reports isTooNoisy as %s', async (noiseAmplitude, expected) => {
  expect((await planTake('one <2000> two', { noiseAmplitude })).isTooNoisy).toBe(expected);
});

describe('input', () => {
  it('orders words, separates overlapping ones and rounds their times', async () => {
    const words = [
      { text: ' two', startMs: 280.4, endMs: 600.2 },
      { text: 'one', startMs: -20, endMs: 320 },
    ];
    expect((await planFirstCut(buildInput('one two <500>', { words }))).words).toMatchObject([
      { text: 'one', startMs: 0, endMs: 280 },
      { text: 'two', startMs: 280, endMs: 600 },
    ]);
  });

  it('drops words that are blank, untimed or beyond the take', async () => {
    const words = [
      { text: ' ', startMs: 0, endMs: 300 },
      { text: 'untimed', startMs: NaN, endMs: NaN },
      { text: 'late', startMs: 9000, endMs: 9300 },
    ];
    expect((await planFirstCut(buildInput('one <500>', { words }))).words).toEqual([]);
  });

  it('rejects an invalid sample rate', async () => {
    await expect(planFirstCut(buildInput('one', { sampleRate: 0 }))).rejects.toThrow('sampleRate (0)');
  });
});

describe('options', () => {
  it('reports completion', async () => {
    const progressValues = [];
    await planFirstCut(buildInput('one <900> two'), { onProgress: (progress) => progressValues.push(progress) });
    expect(progressValues.at(-1)).toBe(1);
  });

  it('rejects when its signal is aborted', async () => {
    await expect(planFirstCut(buildInput('one'), { signal: AbortSignal.abort() })).rejects.toMatchObject({
      name: 'AbortError',
    });
  });
});
