import type { Word } from '../english/splitIntoWords.ts';
import { getVocabularyIndex, isFunctionWord, type Vocabulary } from './encodeWords.ts';
import { INFLECTIONS, listInflections } from './listInflections.ts';
import { getTerm } from './terms.ts';

export const END_TERM = '<end>';

/** The only words that a title can add to the speaker's. Changing them requires retraining. */
const GENERIC_TERMS = `${END_TERM} a an the my your our their i me we you they it and or if than
  to of for with without as on in at by from about after before like how why what which when where who
  is are be do does has have can should no not don't doesn't isn't shouldn't really real best first
  make makes making get getting use using need needs testing trying asking fixing stop
  vs test explained challenge experiment skit parody series story myth trick tip tips breakdown fix guide comparison
  check tutorial cost mistake mistakes tour rule rules review history signs ways things ranking routine recipe`.split(
  /\s+/,
);

/** In the order of the model's form embeddings. */
export const CANDIDATE_FORMS = ['generic', 'verbatim', ...INFLECTIONS] as const;

/** A word that a title can contain. */
export type TitleCandidate = {
  term: string;
  vocabularyIndex: number;
  form: (typeof CANDIDATE_FORMS)[number];
  /** Of the memo's word that it is a form of, or -1 for a generic word. */
  wordIndex: number;
};

/** The memo's own words, their inflections, and generic words such as "how" and "vs". */
export function listTitleCandidates(words: readonly Word[], vocabulary: Vocabulary): TitleCandidate[] {
  const createCandidate = (token: string, form: TitleCandidate['form'], wordIndex: number): TitleCandidate => ({
    term: token,
    vocabularyIndex: getVocabularyIndex(token, vocabulary),
    form,
    wordIndex,
  });
  return [
    ...GENERIC_TERMS.map((term) => createCandidate(term, 'generic', -1)),
    ...words.flatMap((word, wordIndex) => {
      const inflections = isFunctionWord(word.token, vocabulary) ? [] : listInflections(word.token, vocabulary);
      return [
        { ...createCandidate(word.token, 'verbatim', wordIndex), term: getTerm(word.text) },
        ...inflections.map(({ token, inflection }) => createCandidate(token, inflection, wordIndex)),
      ];
    }),
  ];
}
