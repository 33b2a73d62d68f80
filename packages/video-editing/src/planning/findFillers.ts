import { MAX_MISMATCH_WORD_COUNT } from '../alignment/createPathSearch.ts';
import type { Checkpoint } from '../scheduling/createCheckpoint.ts';
import { MIN_SYLLABLE_MS } from '../speech-detection/detectSpeech.ts';
import { isSustainedVowel } from '../speech-detection/isSustainedVowel.ts';
import {
  findGaps,
  getDurationMs,
  intersectRanges,
  mergeRanges,
  sumDurationsMs,
} from '../speech-detection/timeRanges.ts';
import type { TimeRange } from '../types.ts';
import type { TakeAnalysis } from './TakeAnalysis.ts';

/** More than half a video frame, so that rounding a cut to frames never moves it into a neighboring word. */
const WORD_MARGIN_MS = 20;
/** A shorter filler is less noticeable than the cut that would remove it. */
const MIN_FILLER_MS = 80;
/** The vowel of an ordinary word rarely lasts this long. */
const MIN_LONG_VOWEL_MS = 350;
const MIN_SHORT_VOWEL_MS = 200;
/** More speech than this between two words means that the recognizer failed there. */
const MAX_UNRECOGNIZED_SPEECH_MS = 3000;

/** Returns the end of each gap in which the script has a word or two that the transcript lacks. */
function findOmissionTimesMs({
  alignment: { matches, scriptWords },
  transcript: { words },
  takeRange,
}: TakeAnalysis): Set<number> {
  const timesMs = new Set<number>();
  const end = { startWordIndex: words.length, startScriptIndex: scriptWords.length };
  for (const [index, { startWordIndex, startScriptIndex }] of [...matches, end].entries()) {
    const { endWordIndex = 0, endScriptIndex = 0 } = matches[index - 1] ?? {};
    const omittedCount = startScriptIndex - endScriptIndex;
    if (startWordIndex === endWordIndex && omittedCount > 0 && omittedCount <= MAX_MISMATCH_WORD_COUNT) {
      timesMs.add(words[startWordIndex]?.startMs ?? takeRange.endMs);
    }
  }
  return timesMs;
}

function findFillersInSound(sound: TimeRange, isWordExpected: boolean, take: TakeAnalysis): TimeRange[] {
  const { audio, activity } = take;
  const { fillerWords } = take.transcript;
  const isHesitation = (range: TimeRange, minDurationMs: number): boolean =>
    !isWordExpected && isSustainedVowel(range, minDurationMs, audio, activity);

  // A short vowel is weak evidence. It counts only if this recognizer does not transcribe fillers.
  if (fillerWords.length === 0 && isHesitation(sound, MIN_SHORT_VOWEL_MS)) return [sound];

  const longVowels = intersectRanges(activity.nuclei, sound).filter((range) => isHesitation(range, MIN_LONG_VOWEL_MS));
  const fillers = mergeRanges([...intersectRanges(fillerWords, sound), ...longVowels]);
  if (fillers.length === 0) return [];
  const possibleWords = findGaps(fillers, sound).filter(
    (remainder) => sumDurationsMs(intersectRanges(activity.nuclei, remainder)) >= MIN_SYLLABLE_MS,
  );
  return findGaps(possibleWords, sound);
}

/** Returns the ranges of transcribed fillers, and of hesitation sounds that the recognizer left out. */
export async function findFillers(take: TakeAnalysis, checkpoint: Checkpoint): Promise<TimeRange[]> {
  const { activity, takeRange } = take;
  const { words } = take.transcript;
  const omissionTimesMs = findOmissionTimesMs(take);
  const isLongEnough = (range: TimeRange): boolean => getDurationMs(range) >= MIN_FILLER_MS;
  const fillers: TimeRange[] = [];
  for (const gap of findGaps(words, takeRange).filter(isLongEnough)) {
    await checkpoint(gap.startMs / takeRange.endMs);
    const sounds = intersectRanges(activity.speechRanges, {
      startMs: gap.startMs + WORD_MARGIN_MS,
      endMs: gap.endMs - WORD_MARGIN_MS,
    });
    const isWordExpected =
      words.length === 0 || sumDurationsMs(sounds) > MAX_UNRECOGNIZED_SPEECH_MS || omissionTimesMs.has(gap.endMs);
    fillers.push(...sounds.filter(isLongEnough).flatMap((sound) => findFillersInSound(sound, isWordExpected, take)));
  }
  return fillers.filter(isLongEnough);
}
