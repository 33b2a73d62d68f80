import { MAX_TITLE_WORD_COUNT } from '../ExtractedIdea.ts';
import type { TaggedWord } from './tagWords.ts';

/** The run of words within one sentence that has the highest title score. Empty without sentences. */
export function selectTitleWords(sentences: readonly TaggedWord[][]): TaggedWord[] {
  let bestTitle: { words: TaggedWord[]; score: number } = { words: [], score: -Infinity };
  for (const sentence of sentences) {
    for (const [startIndex, firstWord] of sentence.entries()) {
      const words = sentence.slice(startIndex, startIndex + MAX_TITLE_WORD_COUNT);
      let prefixScore = firstWord.titleScores.start;
      for (const [index, { titleScores }] of words.entries()) {
        prefixScore += titleScores.inside;
        const score = prefixScore + titleScores.end;
        if (score > bestTitle.score) bestTitle = { words: words.slice(0, index + 1), score };
      }
    }
  }
  return bestTitle.words;
}
