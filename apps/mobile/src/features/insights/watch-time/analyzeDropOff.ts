import type { FileStorage } from '../../../device/storage/StorageServices.ts';
import {
  findMainSentence,
  listOverlappingSentences,
  type SpokenSentence,
} from '../../../domain/insights/buildSpeechTimeline.ts';
import type { DropOff } from '../../../domain/insights/findDropOffs.ts';
import { suggestTrim, type TrimSuggestion } from '../../../domain/insights/suggestTrim.ts';
import { listCutTakes } from '../../../operations/first-cut/findCut.ts';
import { isVideoMissing } from '../../../operations/takes/isVideoMissing.ts';
import type { PublishedVideo } from './usePublishedVideo.ts';

export type SentenceTrim = TrimSuggestion | { status: 'footageMissing' };

/** What is said during a drop-off, as exactly as the platform's curve allows. */
export type DropOffSpeech =
  | { kind: 'sentence'; sentence: SpokenSentence; trim: SentenceTrim }
  | { kind: 'passage'; text: string }
  | { kind: 'unknown' };

type DropOffInput = { dropOff: DropOff; isDetailed: boolean; video: PublishedVideo | null };

export function analyzeDropOff(files: FileStorage, { dropOff, isDetailed, video }: DropOffInput): DropOffSpeech {
  if (!video) return { kind: 'unknown' };
  const { cut, cutExport, timeline, wordsByTakeId } = video;
  const range = { startMs: dropOff.startRatio * cutExport.durationMs, endMs: dropOff.endRatio * cutExport.durationMs };
  const sentence = findMainSentence(timeline.sentences, range);
  if (!sentence) return { kind: 'unknown' };
  if (!isDetailed) {
    const texts = listOverlappingSentences(timeline.sentences, range).map(({ text }) => text);
    return { kind: 'passage', text: texts.join(' ') };
  }

  if (listCutTakes(video).some((take) => isVideoMissing(files, take)))
    return { kind: 'sentence', sentence, trim: { status: 'footageMissing' } };
  return {
    kind: 'sentence',
    sentence,
    trim: suggestTrim({ currentClips: cut.clips, wordsByTakeId, timeline, sentence }),
  };
}
