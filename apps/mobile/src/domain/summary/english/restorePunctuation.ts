import { MAX_SENTENCE_WORD_COUNT } from '../ExtractedIdea.ts';
import { splitAfter } from './splitAfter.ts';
import { isSentenceEnd, type PunctuationMark } from './splitIntoWords.ts';
import type { TaggedWord } from './tagWords.ts';

/** Above one half, because a wrong mark garbles a sentence more than a missing one. */
const MIN_MARK_PROBABILITY = 0.6;

function predictMark({ markProbabilities }: TaggedWord): PunctuationMark {
  if (markProbabilities['?'] > MIN_MARK_PROBABILITY) return '?';
  if (markProbabilities['.'] + markProbabilities['?'] > MIN_MARK_PROBABILITY) return '.';
  return 1 - markProbabilities[''] > MIN_MARK_PROBABILITY ? ',' : '';
}

function addPredictedMark(word: TaggedWord): TaggedWord {
  if (word.mark !== '') return word;
  const mark = predictMark(word);
  return { ...word, mark, text: word.text + mark };
}

/** Punctuates run-on sentences. The transcript's own marks stay. */
export function restorePunctuation(words: readonly TaggedWord[]): TaggedWord[] {
  return splitAfter(words, isSentenceEnd).flatMap((sentence) =>
    sentence.length > MAX_SENTENCE_WORD_COUNT ? sentence.map(addPredictedMark) : sentence,
  );
}
