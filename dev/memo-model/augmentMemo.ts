import { randomInt } from 'node:crypto';
import { splitAfter } from '../../apps/mobile/src/domain/summary/english/splitAfter.ts';
import { isSentenceEnd, type PunctuationMark } from '../../apps/mobile/src/domain/summary/english/splitIntoWords.ts';
import { readAsides, type LabeledMemo, type LabeledWord } from './readCorpus.ts';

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

/** Makes a short memo, of which the corpus has few. The titles of the whole memo do not fit it. */
function sampleExcerpt(words: LabeledWord[]): LabeledMemo {
  const sentences = splitAfter(words, isSentenceEnd);
  const startIndex = randomInt(sentences.length);
  return { words: sentences.slice(startIndex, startIndex + randomInt(1, 4)).flat(), titles: [] };
}

function sampleMemo(memo: LabeledMemo): LabeledMemo {
  if (sampleBoolean(0.05)) return sampleExcerpt(memo.words);
  return sampleBoolean(0.35) ? { ...memo, words: insertAsides(memo.words) } : memo;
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

/** A random variant of `memo`. `inputWords` are its `words` with other punctuation. */
export function augmentMemo(memo: LabeledMemo): LabeledMemo & { inputWords: LabeledWord[] } {
  const { words, titles } = sampleMemo(memo);
  // `splitIntoWords` ends a sentence at the last word of any transcript.
  return { words, titles, inputWords: [...samplePunctuation(words.slice(0, -1)), ...words.slice(-1)] };
}
