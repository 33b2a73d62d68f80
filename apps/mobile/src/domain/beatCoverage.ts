import type { BeatCoverage, BeatStatus, NumberMismatch } from '@creator/video-editing';
import type { Idea } from './idea.ts';
import { listReshoots, type Take } from './take.ts';

/** With more beats than this, a summary counts them instead of naming them. */
const MAX_LISTED_BEAT_COUNT = 2;

const isIncomplete = (status: BeatStatus): boolean => status === 'partial' || status === 'missing';

/** The take's coverage, with each beat counted as spoken whose reshoot is in the cut. Null without any words. */
export function getReshotCoverage({ takes, cuts }: Idea, take: Take): BeatCoverage | null {
  const coverage = take.transcript?.coverage;
  if (!coverage) return null;
  const playedTakeIds = cuts.flatMap(({ clips }) => clips.map(({ takeId }) => takeId));
  const reshotIndexes = listReshoots(takes, take.id)
    .filter(({ id }) => playedTakeIds.includes(id))
    .map(({ reshootTarget }) => reshootTarget.beatIndex);
  return {
    ...coverage,
    beatStatuses: coverage.beatStatuses.map((status, index) => (reshotIndexes.includes(index) ? 'spoken' : status)),
    numberMismatches: coverage.numberMismatches.filter(({ beatIndex }) => !reshotIndexes.includes(beatIndex)),
  };
}

/** When false, no beat can be located in the take, so none can be reshot. */
export function followsScript({ similarity }: BeatCoverage): boolean {
  return similarity > 0;
}

export function hasIncompleteBeat(coverage: BeatCoverage): boolean {
  return followsScript(coverage) && coverage.beatStatuses.some(isIncomplete);
}

/** Returns null when no beat has `status`. */
function formatBeats(beatStatuses: BeatStatus[], status: BeatStatus): string | null {
  const numbers = beatStatuses.flatMap((candidate, index) => (candidate === status ? [index + 1] : []));
  if (numbers.length === 0) return null;
  if (numbers.length > MAX_LISTED_BEAT_COUNT) return `${numbers.length} beats`;
  return `${numbers.length === 1 ? 'beat' : 'beats'} ${numbers.join(' and ')}`;
}

/** The beat in or before which the speech ends early; -1 when it reaches the end of the script. */
function findStopIndex(beatStatuses: BeatStatus[]): number {
  const lastHeardIndex = beatStatuses.findLastIndex((status) => status !== 'missing' && status !== 'wordless');
  return beatStatuses.findIndex((status, index) => index >= lastHeardIndex && isIncomplete(status));
}

/** Names the most serious difference from the script. */
export function describeBeatCoverage(coverage: BeatCoverage): string {
  if (!followsScript(coverage)) return 'In your own words';
  const { beatStatuses } = coverage;
  const stopIndex = findStopIndex(beatStatuses);
  if (stopIndex >= 0) return `Stopped at beat ${stopIndex + 1}`;
  const missingBeats = formatBeats(beatStatuses, 'missing');
  if (missingBeats !== null) return `Skipped ${missingBeats}`;
  const partialBeats = formatBeats(beatStatuses, 'partial');
  if (partialBeats !== null) return `Skipped part of ${partialBeats}`;
  const rewordedBeats = formatBeats(beatStatuses, 'reworded');
  if (rewordedBeats !== null) return `Off script in ${rewordedBeats}`;
  return beatStatuses.length === 1 ? 'The whole script' : `All ${beatStatuses.length} beats`;
}

export function describeNumberMismatch({ scriptText, spokenText }: NumberMismatch): string {
  return `Said “${spokenText}”, not “${scriptText}”`;
}

/** An incomplete beat weighs most, then a wrong number, then stumbles and ad-libs. */
function scoreCoverage({ beatStatuses, numberMismatches, similarity }: BeatCoverage): number {
  return similarity - numberMismatches.length - 100 * beatStatuses.filter(isIncomplete).length;
}

/** The take that is closest to its script, or the newest of equals. Undefined unless there are two to compare. */
export function suggestBestTake(idea: Idea, takes: readonly Take[]): Take | undefined {
  const rankedTakes = takes
    .flatMap((take) => {
      const coverage = getReshotCoverage(idea, take);
      return coverage ? [{ take, score: scoreCoverage(coverage) }] : [];
    })
    .sort((left, right) => right.score - left.score || right.take.takeNumber - left.take.takeNumber);
  return rankedTakes.length > 1 ? rankedTakes[0]?.take : undefined;
}
