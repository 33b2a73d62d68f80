import { planFirstCut } from '../src/planning/planFirstCut.ts';
import { synthesizeTake } from './synthesizeTake.ts';

/** Synthesizes `notation` between two pauses and plans it. `beats` holds the spoken text of each beat. */
export async function planTake(notation, { beats = [], locale = 'en-US', ...synthesisOptions } = {}) {
  const take = synthesizeTake(`<600> ${notation} <600>`, synthesisOptions);
  const plan = await planFirstCut({ ...take, beats: beats.map((spokenText) => ({ spokenText })), locale });
  const joinKeptText = (words) =>
    words
      .filter((word) => measureRemovedMs(word, plan.removedRanges) < (word.endMs - word.startMs) / 2)
      .map(({ text }) => text)
      .join(' ');
  return { ...plan, take, keptSounds: joinKeptText(take.events), captionText: joinKeptText(plan.words) };
}

export function measureRemovedMs({ startMs, endMs }, removedRanges) {
  return removedRanges
    .map((range) => Math.max(0, Math.min(endMs, range.endMs) - Math.max(startMs, range.startMs)))
    .reduce((sum, overlapMs) => sum + overlapMs, 0);
}
