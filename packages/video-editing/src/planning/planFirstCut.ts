import { alignScript } from '../alignment/alignScript.ts';
import type { ScriptBeat } from '../alignment/parseScript.ts';
import {
  createCheckpoint,
  scaleCheckpoint,
  type Checkpoint,
  type TaskOptions,
} from '../scheduling/createCheckpoint.ts';
import { detectSpeech } from '../speech-detection/detectSpeech.ts';
import type { AlignedWord, MonoAudio, RemovedRange, TimedWord } from '../types.ts';
import { applyScript } from './applyScript.ts';
import { buildRemovedRanges } from './buildRemovedRanges.ts';
import { findFillers } from './findFillers.ts';
import { findRetakes } from './findRetakes.ts';
import { parseTranscript } from './parseTranscript.ts';
import type { TakeAnalysis } from './TakeAnalysis.ts';
import { normalizeWordTimes, trimWordsToSpeech } from './wordTimes.ts';

export type FirstCutInput = MonoAudio & {
  /** Empty when transcription is unavailable. */
  words: readonly TimedWord[];
  /** Empty when there is no script. */
  beats: readonly ScriptBeat[];
  locale: string;
};

export type FirstCutPlan = {
  /** Every spoken word, removed ones included, ordered and disjoint. */
  words: AlignedWord[];
  /** Ordered and disjoint. They never cover the whole take. */
  removedRanges: RemovedRange[];
  /** No pauses were removed, because speech is too close to the level of the background. */
  isTooNoisy: boolean;
};

const MIN_SAMPLE_RATE = 8000;

async function analyzeTake(input: FirstCutInput, checkpoint: Checkpoint): Promise<TakeAnalysis> {
  const { words, beats, locale, ...audio } = input;
  const takeRange = { startMs: 0, endMs: Math.floor((audio.samples.length * 1000) / audio.sampleRate) };
  const recognizedWords = normalizeWordTimes(words, takeRange.endMs);
  const activity = await detectSpeech(audio, recognizedWords, scaleCheckpoint(checkpoint, 0, 0.8));
  const trimmedWords = await trimWordsToSpeech(recognizedWords, activity, scaleCheckpoint(checkpoint, 0.8, 0.9));
  const transcript = parseTranscript(trimmedWords, activity.nuclei, locale);
  await checkpoint(0.9);
  const alignment = await alignScript(transcript.words, beats, scaleCheckpoint(checkpoint, 0.9, 1));
  return { audio, takeRange, activity, transcript, alignment };
}

/** Finds the pauses, fillers and retakes of a take, and spells its words as the script does. See docs/first-cut.md. */
export async function planFirstCut(input: FirstCutInput, options: TaskOptions = {}): Promise<FirstCutPlan> {
  if (!Number.isFinite(input.sampleRate) || input.sampleRate < MIN_SAMPLE_RATE) {
    throw new RangeError(`sampleRate (${input.sampleRate}) must be at least ${MIN_SAMPLE_RATE}`);
  }
  const checkpoint = createCheckpoint(options);
  const take = await analyzeTake(input, scaleCheckpoint(checkpoint, 0, 0.9));
  const fillers = await findFillers(take, scaleCheckpoint(checkpoint, 0.9, 0.94));
  const retakes = findRetakes(take);
  await checkpoint(0.96);
  const removedRanges = buildRemovedRanges(take, fillers, retakes);
  await checkpoint(0.98);
  const words = applyScript(take.transcript, take.alignment);
  await checkpoint(1);
  return { words, removedRanges, isTooNoisy: take.activity.isTooNoisy };
}
