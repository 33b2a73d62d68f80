import type { Checkpoint } from '@creator/video-editing';
import type { TitlePrefix } from './createTitleDecoder.ts';
import { removeSuffix } from './encodeWords.ts';
import { END_TERM, type TitleCandidate } from './listTitleCandidates.ts';
import { mapInChunks } from './mapInChunks.ts';

const MIN_WORD_COUNT = 2;
const MAX_WORD_COUNT = 11;
const REPEATABLE_TERMS = new Set(['a', 'the', 'my', 'your', 'to', 'of']);

export type DecodedTitle = { words: TitleCandidate[]; probability: number; rating: number };

function canAppendTerm({ words }: TitlePrefix, term: string): boolean {
  if (term === END_TERM) return words.length >= MIN_WORD_COUNT;
  if (words.length === MAX_WORD_COUNT) return false;
  // A name can have a doubled word, as in "Bora Bora".
  if (REPEATABLE_TERMS.has(term) || term === words.at(-1)?.term) return true;
  return words.every((word) => removeSuffix(word.term) !== removeSuffix(term));
}

/** Beam search. Each finished title narrows the beam, so there are at most `beamWidth`. */
export async function searchTitles(
  emptyPrefix: TitlePrefix,
  beamWidth: number,
  checkpoint: Checkpoint,
): Promise<DecodedTitle[]> {
  const titles: DecodedTitle[] = [];
  let beam = [{ prefix: emptyPrefix, probability: 1 }];
  while (beam.length > 0) {
    const extensions = beam
      .flatMap(({ prefix, probability }) =>
        [...prefix.nextTermProbabilities].map(([term, share]) => ({ prefix, term, probability: probability * share })),
      )
      .sort((left, right) => right.probability - left.probability)
      // Checking every term would take most of the search's time.
      .slice(0, 2 * beamWidth)
      .filter(({ prefix, term }) => canAppendTerm(prefix, term))
      .slice(0, beamWidth - titles.length);
    for (const { prefix, term, probability } of extensions)
      if (term === END_TERM) titles.push({ words: prefix.words, probability, rating: prefix.rating });
    beam = await mapInChunks(
      extensions.filter(({ term }) => term !== END_TERM),
      checkpoint,
      ({ prefix, term, probability }) => ({ prefix: prefix.appendTerm(term), probability }),
    );
  }
  return titles;
}
