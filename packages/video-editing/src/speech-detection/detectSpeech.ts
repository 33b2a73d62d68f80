import { scaleCheckpoint, type Checkpoint } from '../scheduling/createCheckpoint.ts';
import type { MonoAudio, TimeRange } from '../types.ts';
import { estimateReferenceLevels, type ReferenceLevels } from './estimateReferenceLevels.ts';
import { isVoicedAt } from './isVoicedAt.ts';
import {
  DIGITAL_SILENCE_DB,
  findPeakDb,
  FRAME_MS,
  measureFrameLevels,
  sliceLevels,
  type FrameLevels,
} from './measureFrameLevels.ts';
import { findOverlappingRanges, getDurationMs, intersectRanges, mergeRanges, sumDurationsMs } from './timeRanges.ts';

/** Both lists are ordered and disjoint. */
export type SpeechActivity = FrameLevels & {
  /** The loud cores of speech: one or more syllables each. */
  nuclei: TimeRange[];
  /** The nuclei together with the quiet consonants around them. */
  speechRanges: TimeRange[];
  /** Speech is too close to the level of the background. */
  isTooNoisy: boolean;
  /** False when no voice stands out from the background, so that pauses cannot be told from quiet words. */
  isReliable: boolean;
};

export const MIN_SYLLABLE_MS = 100;

/** A frame passes when it is at least `aboveNoiseDb` over the noise floor and at most `belowSpeechDb` under speech. */
type Threshold = { aboveNoiseDb: number; belowSpeechDb: number };
const NUCLEUS_THRESHOLD: Threshold = { aboveNoiseDb: 6, belowSpeechDb: 22 };
const AUDIBLE_THRESHOLD: Threshold = { aboveNoiseDb: 4, belowSpeechDb: 30 };
const MIN_DYNAMIC_RANGE_DB = 18;
/** A take without a transcript has no voice if this many of its first nuclei are all unvoiced. */
const MAX_VOICE_SEARCH_COUNT = 30;

/** Anything shorter is a click. */
const MIN_NUCLEUS_MS = 40;
const MIN_AUDIBLE_MS = 20;
/** A sound that is louder or longer than a breath counts as speech without further evidence. */
const MIN_BREATH_BELOW_SPEECH_DB = 14;
const MAX_BREATH_MS = 700;
const VOICING_PROBE_POSITIONS = [0.5, 0.25, 0.75];
/** A recognizer may extend a word over the pause after it, so only its start is evidence of speech. */
const WORD_ONSET_MS = 150;

/** The longest consonants before and after a nucleus. */
const MAX_ONSET_MS = 120;
const MAX_CODA_MS = 250;
/** The silence inside a word before a stop consonant is released, as in "next". */
const MAX_CLOSURE_MS = 120;
/** How long a word takes to rise and to decay by one decibel. Noise masks that much of its edges. */
const RISE_MS_PER_DB = 2;
const DECAY_MS_PER_DB = 8;

function calculateThresholdDb({ noiseDb, speechDb }: ReferenceLevels, threshold: Threshold): number {
  return Math.max(noiseDb + threshold.aboveNoiseDb, speechDb - threshold.belowSpeechDb);
}

function findRangesAbove(levelsDb: Float32Array, thresholdDb: number, minDurationMs: number): TimeRange[] {
  const ranges: TimeRange[] = [];
  let startMs = 0;
  for (let frameIndex = 0; frameIndex <= levelsDb.length; frameIndex++) {
    if ((levelsDb[frameIndex] ?? DIGITAL_SILENCE_DB) > thresholdDb) continue;
    const endMs = frameIndex * FRAME_MS;
    if (endMs - startMs >= minDurationMs) ranges.push({ startMs, endMs });
    startMs = endMs + FRAME_MS;
  }
  return ranges;
}

function findAudibleSounds(levelsDb: Float32Array, reference: ReferenceLevels): TimeRange[] {
  return findRangesAbove(levelsDb, calculateThresholdDb(reference, AUDIBLE_THRESHOLD), MIN_AUDIBLE_MS);
}

function extendOverConsonants(nucleus: TimeRange, audibleSounds: TimeRange[]): TimeRange {
  const maxEndMs = nucleus.endMs + MAX_CODA_MS;
  const [sound = nucleus, ...laterSounds] = findOverlappingRanges(audibleSounds, { ...nucleus, endMs: maxEndMs });
  let endMs = Math.min(sound.endMs, maxEndMs);
  for (const laterSound of laterSounds) {
    // A longer sound after a silence is a breath.
    const isRelease = laterSound.startMs - endMs <= MAX_CLOSURE_MS && getDurationMs(laterSound) <= MAX_CODA_MS;
    if (isRelease) endMs = laterSound.endMs;
  }
  return { startMs: Math.max(sound.startMs, nucleus.startMs - MAX_ONSET_MS), endMs };
}

function extendOverMaskedEdges({ startMs, endMs }: TimeRange, reference: ReferenceLevels): TimeRange {
  const quietestSpeechDb = reference.speechDb - AUDIBLE_THRESHOLD.belowSpeechDb;
  const maskedDb = calculateThresholdDb(reference, AUDIBLE_THRESHOLD) - quietestSpeechDb;
  return {
    startMs: Math.max(0, startMs - Math.round(maskedDb * RISE_MS_PER_DB)),
    endMs: endMs + Math.round(maskedDb * DECAY_MS_PER_DB),
  };
}

/** Finds speech in the audio. `words`, which are ordered and disjoint, can only add to it. */
export async function detectSpeech(
  audio: MonoAudio,
  words: readonly TimeRange[],
  checkpoint: Checkpoint,
): Promise<SpeechActivity> {
  const { levelsDb, trebleLevelsDb } = await measureFrameLevels(audio, scaleCheckpoint(checkpoint, 0, 0.8));
  const reference = estimateReferenceLevels(levelsDb);
  const wordOnsets = words.map(({ startMs, endMs }) => ({ startMs, endMs: Math.min(endMs, startMs + WORD_ONSET_MS) }));
  const isVoiced = (sound: TimeRange): boolean =>
    VOICING_PROBE_POSITIONS.some((position) => isVoicedAt(audio, sound.startMs + position * getDurationMs(sound)));
  const isSpeech = (sound: TimeRange): boolean =>
    getDurationMs(sound) > MAX_BREATH_MS ||
    findPeakDb(sliceLevels(levelsDb, sound)) > reference.speechDb - MIN_BREATH_BELOW_SPEECH_DB ||
    sumDurationsMs(intersectRanges(wordOnsets, sound)) >= MIN_NUCLEUS_MS ||
    isVoiced(sound);

  const nucleusCheckpoint = scaleCheckpoint(checkpoint, 0.8, 0.9);
  const loudSounds = findRangesAbove(levelsDb, calculateThresholdDb(reference, NUCLEUS_THRESHOLD), MIN_NUCLEUS_MS);
  const nuclei: TimeRange[] = [];
  for (const [index, sound] of loudSounds.entries()) {
    await nucleusCheckpoint(index / loudSounds.length);
    if (isSpeech(sound)) nuclei.push(sound);
  }

  const trebleSounds = findAudibleSounds(trebleLevelsDb, estimateReferenceLevels(trebleLevelsDb));
  await checkpoint(0.9);
  const audibleSounds = mergeRanges([...findAudibleSounds(levelsDb, reference), ...trebleSounds]);
  await checkpoint(0.95);
  const speechRanges = mergeRanges(
    nuclei.map((nucleus) => extendOverMaskedEdges(extendOverConsonants(nucleus, audibleSounds), reference)),
  );
  await checkpoint(1);
  const isTooNoisy = reference.speechDb - reference.noiseDb < MIN_DYNAMIC_RANGE_DB;
  const isReliable = !isTooNoisy && (words.length > 0 || nuclei.slice(0, MAX_VOICE_SEARCH_COUNT).some(isVoiced));
  return { levelsDb, trebleLevelsDb, nuclei, speechRanges, isTooNoisy, isReliable };
}
