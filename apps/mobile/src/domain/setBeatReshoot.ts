import {
  joinClips,
  replaceBeats,
  type AlignedWord,
  type BeatReplacement,
  type BeatStatus,
  type Clip,
} from '@creator/video-editing';
import type { CutEdit } from './cut.ts';
import type { Idea } from './idea.ts';
import type { ReshootTarget } from './take.ts';

type CutClips = Pick<CutEdit, 'clips' | 'replacedClips'>;

type BeatChoice = ReshootTarget & {
  originalWords: readonly AlignedWord[];
  /** Null chooses the beat of the original take. */
  reshootClip: Clip | null;
};

/** Unscripted words beside a beat that went wrong belong to it, unless they could be another beat in other words. */
function isFailedAttempt(beatStatuses: BeatStatus[], beatIndex: number): boolean {
  return beatStatuses.every((status, index) => status !== (index === beatIndex ? 'spoken' : 'reworded'));
}

/** Returns the clips with another version of one beat. Other beats keep their reshoots, and the original its edits. */
export function setBeatReshoot({ takes }: Idea, { clips, replacedClips }: CutClips, choice: BeatChoice): CutClips {
  const { originalTakeId, originalWords, reshootClip } = choice;
  const beatStatuses = takes.find(({ id }) => id === originalTakeId)?.transcript?.coverage?.beatStatuses ?? [];

  const clipsByBeatIndex = new Map<number, Clip>();
  for (const clip of clips) {
    const reshootTarget = takes.find(({ id }) => id === clip.takeId)?.reshootTarget;
    if (reshootTarget) clipsByBeatIndex.set(reshootTarget.beatIndex, clip);
  }
  if (reshootClip) clipsByBeatIndex.set(choice.beatIndex, reshootClip);
  else clipsByBeatIndex.delete(choice.beatIndex);

  const replacements = [...clipsByBeatIndex].map(([beatIndex, clip]): BeatReplacement => ({
    beatIndex,
    clip,
    shouldReplaceUnscripted: isFailedAttempt(beatStatuses, beatIndex),
  }));
  const originalClip = joinClips([...clips, ...replacedClips].filter(({ takeId }) => takeId === originalTakeId));
  return replaceBeats(originalClip, originalWords, replacements);
}
