import type { MonoAudio, TimedWord } from '../src/types.ts';

type Sound = 'word' | 'vowel' | 'hiss' | 'breath' | 'knock';
type SoundEvent = TimedWord & { sound: Sound };

type SynthesizedTake = MonoAudio & {
  durationMs: number;
  /** What a recognizer would report. */
  words: TimedWord[];
  /** Every sound, transcribed or not, under its token in the notation. */
  events: TimedWord[];
};

const DURATIONS_MS: Record<Sound, number> = { word: 300, vowel: 450, hiss: 200, breath: 400, knock: 60 };
const SOUNDS_BY_NAME: Record<string, Sound> = {
  um: 'vowel',
  uh: 'vowel',
  ähm: 'vowel',
  s: 'hiss',
  breath: 'breath',
  knock: 'knock',
};
const PITCH_HZ = 125;
const HARMONIC_COUNT = 6;

/** Returns a repeatable source of uniform noise from -1 to 1 (a linear congruential generator). */
function createNoiseGenerator(): () => number {
  let state = 1;
  return () => {
    state = (state * 1_664_525 + 1_013_904_223) | 0;
    return state / 2 ** 31;
  };
}

function calculateVoiceSample(seconds: number): number {
  let sample = 0;
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic++) {
    sample += Math.sin(2 * Math.PI * PITCH_HZ * harmonic * seconds) / harmonic;
  }
  return 0.15 * sample;
}

/** `position` runs from 0 to 1 over the sound. A word has two syllables, and a vowel one steady level. */
function calculateSample(sound: Sound, position: number, seconds: number, noise: number): number {
  switch (sound) {
    case 'word':
      return calculateVoiceSample(seconds) * Math.abs(Math.sin(2 * Math.PI * position));
    case 'vowel':
      return calculateVoiceSample(seconds) * Math.min(0.7, 10 * position, 10 * (1 - position));
    case 'hiss':
      return 0.004 * noise;
    case 'breath':
      return 0.015 * noise * Math.sin(Math.PI * position);
    case 'knock':
      return 0.9 * noise * (1 - position);
  }
}

const waveformCache = new Map<string, Float32Array>();

function getWaveform(sound: Sound, sampleRate: number): Float32Array {
  const cacheKey = `${sound} ${sampleRate}`;
  const sampleCount = Math.floor((DURATIONS_MS[sound] * sampleRate) / 1000);
  const generateNoise = createNoiseGenerator();
  const waveform =
    waveformCache.get(cacheKey) ??
    new Float32Array(sampleCount).map((_, index) =>
      calculateSample(sound, index / sampleCount, index / sampleRate, generateNoise()),
    );
  waveformCache.set(cacheKey, waveform);
  return waveform;
}

/**
 * Synthesizes speech-like audio from a notation such as `<500> hello (s) <900> um (breath) world`.
 * `<900>` is a pause in milliseconds, and a token in parentheses is audible but not transcribed.
 */
export function synthesizeTake(
  notation: string,
  { sampleRate = 16_000, noiseAmplitude = 0.0005 } = {},
): SynthesizedTake {
  const events: SoundEvent[] = [];
  let durationMs = 0;
  for (const text of notation.match(/\S+/g) ?? []) {
    if (text.startsWith('<')) {
      durationMs += Number(text.slice(1, -1));
    } else {
      const sound = SOUNDS_BY_NAME[text.replace(/[(),.]/g, '').toLowerCase()] ?? 'word';
      events.push({ text, sound, startMs: durationMs, endMs: durationMs + DURATIONS_MS[sound] });
      durationMs += DURATIONS_MS[sound];
    }
  }

  const generateNoise = createNoiseGenerator();
  const convertToIndex = (timeMs: number): number => Math.ceil((timeMs * sampleRate) / 1000);
  const samples = new Float32Array(convertToIndex(durationMs)).map(() => noiseAmplitude * generateNoise());
  for (const { sound, startMs } of events) {
    const startIndex = convertToIndex(startMs);
    samples.set(
      getWaveform(sound, sampleRate).map((sample, index) => sample + (samples[startIndex + index] ?? 0)),
      startIndex,
    );
  }
  const words = events.filter(({ text }) => !text.startsWith('(')).map(({ sound, ...word }) => word);
  return { samples, sampleRate, durationMs, words, events };
}
