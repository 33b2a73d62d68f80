import { splitIntoWords } from '../src/domain/summary/english/splitIntoWords.ts';

const FUNCTION_WORDS = ['about', 'i', 'is', 'the', 'was'];

/** The words of `text` as if the model had tagged each `~word` as a filler and each `^word` as an aside. */
export function buildTaggedWords(text) {
  return splitIntoWords(text).map((word) => ({
    ...word,
    text: word.text.replace(/^[~^]/, ''),
    isFunctionWord: FUNCTION_WORDS.includes(word.token),
    fillerProbability: Number(word.text.startsWith('~')),
    asideProbability: Number(word.text.startsWith('^')),
    markProbabilities: { '': 0, ',': 0, '.': 0, '?': 0, [word.mark]: 1 },
  }));
}
