import { randomInt } from 'node:crypto';
import { splitAfter } from '../../apps/mobile/src/domain/summary/tagger/splitAfter.ts';
import { isSentenceEnd, type PunctuationMark } from '../../apps/mobile/src/domain/summary/tagger/splitIntoWords.ts';
import { readAsides, type LabeledWord } from './readCorpus.ts';

const ASIDES = { start: readAsides('start'), middle: readAsides('middle'), end: readAsides('end') };
const MIDDLE_ASIDE_PROBABILITY = 0.1;
const OUTER_ASIDE_PROBABILITY = 0.3;

const sampleBoolean = (probability: number): boolean => Math.random() < probability;

function sampleAside(position: keyof typeof ASIDES, probability: number): LabeledWord[] {
  return sampleBoolean(probability) ? (ASIDES[position][randomInt(ASIDES[position].length)] ?? []) : [];
}

function canPrecedeAside(word: LabeledWord): boolean {
  return isSentenceEnd(word) && word.label === 'idea';
}

function insertAsides(words: LabeledWord[]): LabeledWord[] {
  return [
    ...sampleAside('start', OUTER_ASIDE_PROBABILITY),
    ...words.flatMap((word) => [word, ...sampleAside('middle', canPrecedeAside(word) ? MIDDLE_ASIDE_PROBABILITY : 0)]),
    ...sampleAside('end', OUTER_ASIDE_PROBABILITY),
  ];
}

/** Makes a short memo, of which the corpus has few. */
function sampleSentences(words: LabeledWord[]): LabeledWord[] {
  return splitAfter(words, isSentenceEnd)
    .filter((sentence) => sentence.some(({ titleIndex }) => titleIndex === 0) || sampleBoolean(0.25))
    .flat();
}

function sampleWords(memo: LabeledWord[]): LabeledWord[] {
  if (sampleBoolean(0.1)) return sampleSentences(memo);
  return sampleBoolean(0.55) ? insertAsides(memo) : memo;
}

/** Like a speech recognizer, which misses commas, and joins and splits sentences. */
function degradePunctuation(words: LabeledWord[]): LabeledWord[] {
  const errorRate = Math.random();
  const sampleMark = (word: LabeledWord): PunctuationMark => {
    if (word.mark === '' || !sampleBoolean(isSentenceEnd(word) ? errorRate ** 2 : errorRate)) return word.mark;
    if (sampleBoolean(0.85)) return '';
    return isSentenceEnd(word) ? ',' : '.';
  };
  return words.map((word) => ({ ...word, mark: sampleMark(word) }));
}

function samplePunctuation(words: LabeledWord[]): LabeledWord[] {
  if (sampleBoolean(0.35)) return words;
  return sampleBoolean(0.4) ? degradePunctuation(words) : words.map((word) => ({ ...word, mark: '' }));
}

/** A random variant of `memo`. The two lists have the same words, and differ in their punctuation. */
export function augmentMemo(memo: LabeledWord[]): { inputWords: LabeledWord[]; expectedWords: LabeledWord[] } {
  const expectedWords = sampleWords(memo);
  // `splitIntoWords` ends a sentence at the last word of any transcript.
  const inputWords = [...samplePunctuation(expectedWords.slice(0, -1)), ...expectedWords.slice(-1)];
  return { inputWords, expectedWords };
}
