import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { renderAudio } from './renderAudio.ts';
import { encodeWavHeader, WAV_HEADER_BYTES } from './wav.ts';

const SAMPLE_RATE = 48_000;
const MAX_PEAK = 32_768 * 10 ** (-1 / 20);

function synthesizeTone(amplitude, { frequencyHz = 1000, seconds = 1 } = {}) {
  return Int16Array.from(
    { length: seconds * SAMPLE_RATE },
    (_, index) => amplitude * Math.cos((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
  );
}

function buildSegment(pcm, overrides = {}) {
  const readSamples = async (startSample, sampleCount) => pcm.subarray(startSample, startSample + sampleCount);
  return { readSamples, sourceId: 'take', startSample: 0, sampleCount: pcm.length, ...overrides };
}

async function renderFile(segments, options = {}) {
  const chunks = [];
  await renderAudio({ segments, writeBytes: async (bytes) => chunks.push(bytes), ...options });
  return new Uint8Array(Buffer.concat(chunks));
}

async function renderSamples(segments, channelIndex = 0) {
  const pcm = new Int16Array((await renderFile(segments)).buffer, WAV_HEADER_BYTES);
  return pcm.filter((_, index) => index % 2 === channelIndex);
}

const measurePeak = (pcm) => pcm.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
/** For a 1 kHz tone, the summed power of two such channels in dBFS equals the loudness in LUFS. */
const measureLevelDb = (pcm) =>
  10 * Math.log10(pcm.reduce((sum, sample) => sum + 2 * (sample / 32_768) ** 2, 0) / pcm.length);

describe('loudness', () => {
  it.each([300, 30_000])('brings a tone of amplitude %i to -14 LUFS', async (amplitude) => {
    expect(measureLevelDb(await renderSamples([buildSegment(synthesizeTone(amplitude))]))).toBeCloseTo(-14, 0);
  });

  it('matches the loudness of two sources', async () => {
    const pcm = await renderSamples([
      buildSegment(synthesizeTone(500)),
      buildSegment(synthesizeTone(20_000), { sourceId: 'reshoot' }),
    ]);
    expect(measureLevelDb(pcm.subarray(0, SAMPLE_RATE))).toBeCloseTo(measureLevelDb(pcm.subarray(SAMPLE_RATE)), 1);
  });

  it('keeps the level difference between two segments of one source', async () => {
    const pcm = await renderSamples([buildSegment(synthesizeTone(1000)), buildSegment(synthesizeTone(2000))]);
    expect(measureLevelDb(pcm.subarray(SAMPLE_RATE)) - measureLevelDb(pcm.subarray(0, SAMPLE_RATE))).toBeCloseTo(6, 1);
  });

  it('does not count silence toward loudness', async () => {
    const tone = synthesizeTone(1000, { seconds: 3 });
    const pcm = await renderSamples([buildSegment(tone, { sampleCount: 2 * tone.length })]);
    expect(measureLevelDb(pcm.subarray(0, tone.length))).toBeCloseTo(-14, 0);
  });

  it('limits a click without lowering the audio around it', async () => {
    const pcm = await renderSamples([buildSegment(synthesizeTone(1000, { seconds: 3 }).fill(32_000, 36_000, 36_010))]);
    expect(measurePeak(pcm)).toBeLessThan(MAX_PEAK);
    expect(measureLevelDb(pcm.subarray(0, 24_000))).toBeCloseTo(-14, 0);
  });

  it('amplifies by at most 36 dB', async () => {
    const tone = synthesizeTone(40);
    expect(measureLevelDb(await renderSamples([buildSegment(tone)])) - measureLevelDb(tone)).toBeCloseTo(36, 0);
  });
});

describe('cleanup', () => {
  const tone = synthesizeTone(5000);

  it('attenuates rumble at 20 Hz by 24 dB', async () => {
    const pcm = await renderSamples([buildSegment(tone), buildSegment(synthesizeTone(5000, { frequencyHz: 20 }))]);
    expect(measureLevelDb(pcm.subarray(0, SAMPLE_RATE)) - measureLevelDb(pcm.subarray(SAMPLE_RATE))).toBeCloseTo(24, 0);
  });

  it('fades both sides of a join', async () => {
    const pcm = await renderSamples([
      buildSegment(tone, { sampleCount: 12_100 }),
      buildSegment(tone, { startSample: 24_000, sampleCount: 12_100 }),
    ]);
    expect(measurePeak(pcm.subarray(12_100 - 24, 12_100 + 24))).toBeLessThan(0.06 * measurePeak(pcm));
  });

  it('does not fade between contiguous segments', async () => {
    const halves = [
      buildSegment(tone, { sampleCount: 4000 }),
      buildSegment(tone, { startSample: 4000, sampleCount: 4000 }),
    ];
    expect(await renderSamples(halves)).toEqual(await renderSamples([buildSegment(tone, { sampleCount: 8000 })]));
  });
});

describe('streaming', () => {
  it('writes the same signal to the left and the right channel', async () => {
    const segments = [buildSegment(synthesizeTone(1000), { sampleCount: 4800 })];
    expect(await renderSamples(segments, 1)).toEqual(await renderSamples(segments, 0));
  });

  it('renders a source without audio as silence', async () => {
    expect([...(await renderSamples([buildSegment(new Int16Array(0), { sampleCount: 1600 })]))]).toEqual(
      Array(1600).fill(0),
    );
  });

  it('reads less than a second at a time', async () => {
    const readCounts = [];
    const readSamples = async (_, sampleCount) => {
      readCounts.push(sampleCount);
      return new Int16Array(sampleCount);
    };
    await renderFile([{ readSamples, sourceId: 'take', startSample: 0, sampleCount: 5 * SAMPLE_RATE }]);
    expect(Math.max(...readCounts)).toBeLessThan(SAMPLE_RATE);
  });

  it('stops writing when its signal is aborted', async () => {
    const controller = new AbortController();
    let writeCount = 0;
    const writeBytes = async () => {
      if (++writeCount === 2) controller.abort();
    };
    await expect(
      renderFile([buildSegment(synthesizeTone(1000))], { writeBytes, signal: controller.signal }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(writeCount).toBe(2);
  });

  it('rejects with the error of a failed write', async () => {
    const writeBytes = () => Promise.reject(new Error('The disk is full'));
    await expect(renderFile([buildSegment(synthesizeTone(1000))], { writeBytes })).rejects.toThrow('The disk is full');
  });

  it('rejects a fractional sampleCount', async () => {
    await expect(renderFile([buildSegment(new Int16Array(0), { sampleCount: 1.5 })])).rejects.toThrow(
      'sampleCount (1.5)',
    );
  });
});

describe('for any segments', () => {
  const parameters = { seed: 20_270_108, numRuns: 40 };
  const toneWithClicks = synthesizeTone(400).map((sample, index) => (index % 7001 < 3 ? 32_000 : sample));
  const segmentsArbitrary = fc.array(
    fc
      .record({
        sourceId: fc.constantFrom('take', 'reshoot'),
        startSample: fc.nat(60_000),
        sampleCount: fc.nat(30_000),
      })
      .map((overrides) => buildSegment(toneWithClicks, overrides)),
    { maxLength: 5 },
  );

  it('writes a WAV file exactly as long as they are', () =>
    fc.assert(
      fc.asyncProperty(segmentsArbitrary, async (segments) => {
        const sampleCount = segments.reduce((sum, segment) => sum + segment.sampleCount, 0);
        const bytes = await renderFile(segments);
        expect(bytes.length).toBe(WAV_HEADER_BYTES + 4 * sampleCount);
        expect(bytes.slice(0, WAV_HEADER_BYTES)).toEqual(encodeWavHeader(sampleCount, SAMPLE_RATE, 2));
      }),
      parameters,
    ));

  it('keeps peaks below -1 dBFS', () =>
    fc.assert(
      fc.asyncProperty(segmentsArbitrary, async (segments) => {
        expect(measurePeak(await renderSamples(segments))).toBeLessThan(MAX_PEAK);
      }),
      parameters,
    ));
});
