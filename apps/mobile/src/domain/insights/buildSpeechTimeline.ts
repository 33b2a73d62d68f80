import {
  buildSegments,
  listClipWords,
  mapSourceToOutput,
  type TimeRange,
  type WordsByTakeId,
} from '@creator/video-editing';
import { applyCaptionEdits } from '../buildCutTimeline.ts';
import type { CutEdit, CutExport } from '../cut.ts';
import { splitIntoSentences } from '../splitIntoSentences.ts';

/** Chinese and Japanese are written without spaces between words. */
const UNSPACED_END_PATTERN = /[\u3001-\u9fff\uff01-\uff60]$/;

/** In output time. The word indexes refer to the take's words, and both are inclusive. */
export type SpokenSentence = TimeRange & {
  text: string;
  beatIndex: number | null;
  takeId: string;
  firstWordIndex: number;
  lastWordIndex: number;
};

/** In output time. */
export type BeatSpan = TimeRange & { beatIndex: number };

/** What is said in an exported video, and when. `beatSpans` cover the whole video, unless there are none. */
export type SpeechTimeline = { sentences: SpokenSentence[]; beatSpans: BeatSpan[] };

/** Each heard word, as a sentence of its own. */
function listHeardWords({ clips, captionEdits }: CutEdit, wordsByTakeId: WordsByTakeId): SpokenSentence[] {
  const segments = buildSegments(clips);
  // A word whose caption is hidden is still spoken.
  const spellingEdits = captionEdits.filter(({ text }) => text !== '');
  const editedWordsByTakeId = applyCaptionEdits(wordsByTakeId, spellingEdits);
  return clips.flatMap((clip, clipIndex) =>
    listClipWords(clip, editedWordsByTakeId.get(clip.takeId) ?? [])
      .filter(({ rangeIndex }) => rangeIndex === null)
      .map(({ text, beatIndex, wordIndex, startMs, endMs }) => ({
        text,
        beatIndex,
        takeId: clip.takeId,
        firstWordIndex: wordIndex,
        lastWordIndex: wordIndex,
        startMs: Math.round(mapSourceToOutput(segments, { clipIndex, sourceMs: startMs })),
        endMs: Math.round(mapSourceToOutput(segments, { clipIndex, sourceMs: endMs })),
      })),
  );
}

function isSameSentence(sentence: SpokenSentence, word: SpokenSentence): boolean {
  const isNewBeat = word.beatIndex !== null && sentence.beatIndex !== null && word.beatIndex !== sentence.beatIndex;
  if (isNewBeat || word.takeId !== sentence.takeId) return false;
  const lastWordText = sentence.text.slice(sentence.text.lastIndexOf(' ') + 1);
  return splitIntoSentences(`${lastWordText} ${word.text}`).length === 1;
}

function joinIntoSentences(words: readonly SpokenSentence[]): SpokenSentence[] {
  const sentences: SpokenSentence[] = [];
  for (const word of words) {
    const sentence = sentences.at(-1);
    if (sentence && isSameSentence(sentence, word)) {
      sentence.text += UNSPACED_END_PATTERN.test(sentence.text) ? word.text : ` ${word.text}`;
      sentence.beatIndex ??= word.beatIndex;
      sentence.lastWordIndex = word.lastWordIndex;
      sentence.endMs = word.endMs;
    } else {
      sentences.push({ ...word });
    }
  }
  return sentences;
}

function listBeatSpans(sentences: readonly SpokenSentence[], durationMs: number): BeatSpan[] {
  const beatSpans: BeatSpan[] = [];
  for (const { beatIndex, startMs } of sentences) {
    const lastSpan = beatSpans.at(-1);
    if (beatIndex === null || beatIndex === lastSpan?.beatIndex) continue;
    if (lastSpan) lastSpan.endMs = startMs;
    beatSpans.push({ beatIndex, startMs: lastSpan ? startMs : 0, endMs: durationMs });
  }
  return beatSpans;
}

export function buildSpeechTimeline({ edit, durationMs }: CutExport, wordsByTakeId: WordsByTakeId): SpeechTimeline {
  const sentences = joinIntoSentences(listHeardWords(edit, wordsByTakeId));
  return { sentences, beatSpans: listBeatSpans(sentences, durationMs) };
}

/** The last of the ordered `ranges` that has begun at `timeMs`, else the first. */
export function findRangeAt<Range extends TimeRange>(ranges: readonly Range[], timeMs: number): Range | undefined {
  return ranges.findLast(({ startMs }) => startMs <= timeMs) ?? ranges[0];
}

function calculateOverlapMs(left: TimeRange, right: TimeRange): number {
  return Math.min(left.endMs, right.endMs) - Math.max(left.startMs, right.startMs);
}

export function listOverlappingSentences(sentences: readonly SpokenSentence[], range: TimeRange): SpokenSentence[] {
  return sentences.filter((sentence) => calculateOverlapMs(sentence, range) > 0);
}

/** The sentence that fills most of `range`. Undefined when nothing is said in it. */
export function findMainSentence(sentences: readonly SpokenSentence[], range: TimeRange): SpokenSentence | undefined {
  return listOverlappingSentences(sentences, range).sort(
    (left, right) => calculateOverlapMs(right, range) - calculateOverlapMs(left, range),
  )[0];
}
