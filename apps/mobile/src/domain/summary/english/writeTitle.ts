import type { Checkpoint } from '@creator/video-editing';
import { createTitleDecoder } from '../model/createTitleDecoder.ts';
import { listTitleCandidates } from '../model/listTitleCandidates.ts';
import type { MemoModel } from '../model/loadMemoModel.ts';
import { searchTitles, type DecodedTitle } from '../model/searchTitles.ts';
import { distortsMemo } from './distortsMemo.ts';
import { spellTitle } from './spellTitle.ts';
import type { TaggedWord } from './tagWords.ts';

/** By title style. Near-quotations are accepted most often. */
const BEAM_WIDTHS = [3, 3, 6];
/** As in dev/memo-model/model.py. */
const LOG_PROBABILITY_WEIGHT = 0.5;
const TRAILING_HEDGE_PATTERN = /,? or (?:something|whatever)$/;

function scoreTitle({ probability, rating }: DecodedTitle): number {
  return LOG_PROBABILITY_WEIGHT * Math.log(probability) + rating;
}

/** Uses only generic words and forms of `ideaWords`, which are some of `words`. Null when the search finds no title. */
export async function writeTitle(
  model: MemoModel,
  words: readonly TaggedWord[],
  ideaWords: readonly TaggedWord[],
  checkpoint: Checkpoint,
): Promise<string | null> {
  const ideaIndexes = new Set(ideaWords.map(({ index }) => index));
  const candidates = listTitleCandidates(words, model.vocabulary).filter(
    ({ form, term, wordIndex }) => form === 'generic' || (term !== '' && ideaIndexes.has(wordIndex)),
  );
  const states = words.map(({ state }) => state);
  const titles: DecodedTitle[] = [];
  for (const [index, emptyPrefix] of (await createTitleDecoder(model, states, candidates, checkpoint)).entries())
    titles.push(...(await searchTitles(emptyPrefix, BEAM_WIDTHS[index] ?? 0, checkpoint)));
  const [bestTitle] = titles
    .filter((title) => !distortsMemo(title.words, words))
    .sort((left, right) => scoreTitle(right) - scoreTitle(left));
  return bestTitle ? spellTitle(bestTitle.words, words, model).replace(TRAILING_HEDGE_PATTERN, '') : null;
}
