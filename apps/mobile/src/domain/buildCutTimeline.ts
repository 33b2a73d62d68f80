import { findPlaceholder } from '@creator/contracts/placeholders';
import {
  buildCaptionCues,
  buildSegments,
  countOutputFrames,
  listBeatRanges,
  listOutputWords,
  type CaptionCue,
  type CutSegment,
  type OutputFrameRange,
  type OutputWord,
  type WordsByTakeId,
} from '@creator/video-editing';
import type { CutEdit } from './cut.ts';
import type { Idea } from './idea.ts';
import { listTakeBeats } from './listTakeBeats.ts';

const MAX_LEAD_IN_FRAME_COUNT = 15;

/** A beat's on-screen text, while that beat is spoken. */
type TitleCue = OutputFrameRange & { text: string };

/** Everything that the preview shows and the export renders. */
export type CutTimeline = { segments: CutSegment[]; captionCues: CaptionCue[]; titleCues: TitleCue[] };

export function applyCaptionEdits(wordsByTakeId: WordsByTakeId, captionEdits: CutEdit['captionEdits']): WordsByTakeId {
  const editedWordsByTakeId = new Map(wordsByTakeId);
  for (const [takeId, words] of wordsByTakeId) {
    const takeEdits = captionEdits.filter((edit) => edit.takeId === takeId);
    const textsByWordIndex = new Map(takeEdits.map(({ wordIndex, text }) => [wordIndex, text]));
    editedWordsByTakeId.set(
      takeId,
      words.map((word, wordIndex) => ({ ...word, text: textsByWordIndex.get(wordIndex) ?? word.text })),
    );
  }
  return editedWordsByTakeId;
}

/** Platforms use the first frame as the cover, so the opening text does not wait for a short lead-in. */
function extendFirstWordToStart(words: OutputWord[]): OutputWord[] {
  return words.map((word, index) =>
    index === 0 && word.startFrame <= MAX_LEAD_IN_FRAME_COUNT ? { ...word, startFrame: 0 } : word,
  );
}

function buildTitleCues(idea: Idea, words: OutputWord[]): TitleCue[] {
  return listBeatRanges(words).flatMap(({ takeId, beatIndex, startFrame, endFrame }) => {
    const text = listTakeBeats(idea, takeId)[beatIndex]?.overlayText.replace(/\s+/g, ' ').trim() ?? '';
    return text === '' || findPlaceholder(text) !== null ? [] : [{ text, startFrame, endFrame }];
  });
}

export function buildCutTimeline(idea: Idea, edit: CutEdit, wordsByTakeId: WordsByTakeId): CutTimeline {
  const segments = buildSegments(edit.clips);
  const editedWordsByTakeId = applyCaptionEdits(wordsByTakeId, edit.captionEdits);
  const words = extendFirstWordToStart(listOutputWords(edit.clips, editedWordsByTakeId));
  const maxPageWordCount = edit.captionSettings.style === 'singleWord' ? 1 : Infinity;
  return {
    segments,
    captionCues: buildCaptionCues(words, countOutputFrames(segments), maxPageWordCount),
    titleCues: edit.isOverlayTextEnabled ? buildTitleCues(idea, words) : [],
  };
}
