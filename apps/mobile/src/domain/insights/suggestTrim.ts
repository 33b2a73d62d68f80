import {
  buildSegments,
  calculateOutputDurationMs,
  isEverythingRemoved,
  listClipWords,
  removeWord,
  type AlignedWord,
  type Clip,
  type ClipWord,
  type WordsByTakeId,
} from '@creator/video-editing';
import type { SpeechTimeline, SpokenSentence } from './buildSpeechTimeline.ts';

const MAX_TRIMMED_RATIO = 0.5;

export type TrimSuggestion =
  /** `clips` and `durationMs` describe the cut after the trim. */
  | { status: 'available'; clips: Clip[]; trimmedMs: number; durationMs: number }
  /** The cut no longer has the sentence. `durationMs` is its length now. */
  | { status: 'applied'; durationMs: number }
  /** A reshoot has replaced the sentence's beat. */
  | { status: 'replaced' }
  /** The sentence is the video hook, or most of the video. */
  | { status: 'essential' };

/** The sentence's words that lie inside the clip, whether heard or removed. */
function listSentenceWords(clip: Clip, takeWords: readonly AlignedWord[], sentence: SpokenSentence): ClipWord[] {
  if (clip.takeId !== sentence.takeId) return [];
  return listClipWords(clip, takeWords).filter(
    ({ wordIndex }) => wordIndex >= sentence.firstWordIndex && wordIndex <= sentence.lastWordIndex,
  );
}

/** Removes the sentence as one word, so that the gaps inside it go too. */
function removeSentence(clip: Clip, takeWords: readonly AlignedWord[], sentence: SpokenSentence): Clip {
  const { firstWordIndex, lastWordIndex } = sentence;
  const sourceRange = { startMs: takeWords[firstWordIndex]?.startMs ?? 0, endMs: takeWords[lastWordIndex]?.endMs ?? 0 };
  const ranges = [...takeWords.slice(0, firstWordIndex), sourceRange, ...takeWords.slice(lastWordIndex + 1)];
  return removeWord(clip, ranges, firstWordIndex);
}

type TrimInput = {
  /** The cut as it is now, so that edits made since the export are retained. */
  currentClips: readonly Clip[];
  /** The words and the timeline of the export that `sentence` belongs to. */
  wordsByTakeId: WordsByTakeId;
  timeline: SpeechTimeline;
  sentence: SpokenSentence;
};

export function suggestTrim({ currentClips, wordsByTakeId, timeline, sentence }: TrimInput): TrimSuggestion {
  const takeWords = wordsByTakeId.get(sentence.takeId) ?? [];
  const containingClips = currentClips.filter((clip) => listSentenceWords(clip, takeWords, sentence).length > 0);
  if (containingClips.length === 0) return { status: 'replaced' };

  const currentDurationMs = calculateOutputDurationMs(buildSegments(currentClips));
  const affectedClips = containingClips.filter((clip) =>
    listSentenceWords(clip, takeWords, sentence).some(({ rangeIndex }) => rangeIndex === null),
  );
  if (affectedClips.length === 0) return { status: 'applied', durationMs: currentDurationMs };

  const clips = currentClips.map((clip) =>
    affectedClips.includes(clip) ? removeSentence(clip, takeWords, sentence) : clip,
  );
  const durationMs = isEverythingRemoved(clips) ? 0 : calculateOutputDurationMs(buildSegments(clips));
  const trimmedMs = currentDurationMs - durationMs;
  const isEssential = sentence === timeline.sentences[0] || trimmedMs > currentDurationMs * MAX_TRIMMED_RATIO;
  return isEssential ? { status: 'essential' } : { status: 'available', clips, trimmedMs, durationMs };
}
