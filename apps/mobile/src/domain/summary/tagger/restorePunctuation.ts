import { MAX_SENTENCE_WORD_COUNT } from '../ExtractedIdea.ts';
import { splitAfter } from './splitAfter.ts';
import { isSentenceEnd, type PunctuationMark } from './splitIntoWords.ts';
import type { TaggedWord } from './tagWords.ts';

function predictMark({ markProbabilities }: TaggedWord): PunctuationMark {
  if (markProbabilities[''] > 0.5) return '';
  if (markProbabilities['?'] > 0.5) return '?';
  return markProbabilities[','] > markProbabilities['.'] + markProbabilities['?'] ? ',' : '.';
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
