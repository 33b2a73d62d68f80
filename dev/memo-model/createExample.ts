import { PUNCTUATION_MARKS } from '../../apps/mobile/src/domain/summary/english/splitIntoWords.ts';
import { encodeWords, getStem, type Vocabulary } from '../../apps/mobile/src/domain/summary/model/encodeWords.ts';
import {
  CANDIDATE_FORMS,
  END_TERM,
  listTitleCandidates,
} from '../../apps/mobile/src/domain/summary/model/listTitleCandidates.ts';
import { getTerm } from '../../apps/mobile/src/domain/summary/model/terms.ts';
import { augmentMemo } from './augmentMemo.ts';
import { TITLE_KINDS, WORD_LABELS, type LabeledMemo } from './readCorpus.ts';

/** Within an example, equal terms have equal ids. */
export type Example = {
  vocabularyIndexes: number[];
  features: number[][];
  labels: number[];
  marks: number[];
  /** For each word, the share of the reference titles that contain its stem, or -1 without any. */
  saliences: number[];
  candidates: [vocabularyIndex: number, formIndex: number, wordIndex: number, termId: number][];
  /** Omits a title with a word that is not a candidate. */
  titles: { kindIndex: number; styleIndex: number; termIds: number[] }[];
};

const getTextStem = (text: string): string => getStem(getTerm(text));

function calculateSaliences({ words, titles }: LabeledMemo): number[] {
  const stemLists = titles
    .filter(({ kind }) => kind === 'reference')
    .map(({ text }) => text.split(' ').map(getTextStem));
  return words.map(({ text }) => {
    const stem = getTextStem(text);
    return stemLists.length === 0 ? -1 : stemLists.filter((stems) => stems.includes(stem)).length / stemLists.length;
  });
}

export function createExample(memo: LabeledMemo, vocabulary: Vocabulary): Example {
  const { inputWords, words, titles } = augmentMemo(memo);
  const encodedWords = encodeWords(inputWords, vocabulary);
  const candidates = listTitleCandidates(inputWords, vocabulary);
  const idsByTerm = new Map(candidates.map(({ term }, index) => [term, index]));
  const getTermId = (term: string): number => idsByTerm.get(term) ?? -1;
  return {
    vocabularyIndexes: encodedWords.map(({ vocabularyIndex }) => vocabularyIndex),
    features: encodedWords.map(({ features }) => features.map((value) => Math.round(100 * value) / 100)),
    labels: words.map(({ label }) => WORD_LABELS.indexOf(label)),
    marks: words.map(({ mark }) => PUNCTUATION_MARKS.indexOf(mark)),
    saliences: calculateSaliences({ words, titles }),
    candidates: candidates.map(({ vocabularyIndex, form, wordIndex, term }) => [
      vocabularyIndex,
      CANDIDATE_FORMS.indexOf(form),
      wordIndex,
      getTermId(term),
    ]),
    titles: titles
      .map(({ text, kind, styleIndex }) => ({
        kindIndex: TITLE_KINDS.indexOf(kind),
        styleIndex,
        termIds: [...text.split(' ').map(getTerm), END_TERM].map(getTermId),
      }))
      .filter(({ termIds }) => !termIds.includes(-1)),
  };
}
