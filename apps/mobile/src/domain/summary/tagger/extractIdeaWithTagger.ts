import { createCheckpoint } from '@creator/video-editing';
import type { ExtractedIdea } from '../ExtractedIdea.ts';
import { removeAsides } from './removeAsides.ts';
import { removeFillers } from './removeFillers.ts';
import { restorePunctuation } from './restorePunctuation.ts';
import { selectTitleWords } from './selectTitleWords.ts';
import { splitAfter } from './splitAfter.ts';
import { isSentenceEnd, splitIntoWords, type Word } from './splitIntoWords.ts';
import { tagWords } from './tagWords.ts';

/** About half of the words in English speech are function words. */
const MIN_FUNCTION_WORD_SHARE = 0.2;

function joinWords(words: readonly Word[]): string {
  return words.map(({ text }) => text.replace(/^i(?=['’]|[,.?]?$)/, 'I')).join(' ');
}

/** Resolves to null when `transcript` is not English prose. Aborting rejects with the signal's reason. */
export async function extractIdeaWithTagger(transcript: string, signal?: AbortSignal): Promise<ExtractedIdea | null> {
  const words = await tagWords(splitIntoWords(transcript), createCheckpoint({ signal }));
  if (words.filter(({ isFunctionWord }) => isFunctionWord).length < MIN_FUNCTION_WORD_SHARE * words.length) return null;
  const sentences = removeAsides(splitAfter(restorePunctuation(words), isSentenceEnd))
    .map(removeFillers)
    .filter((sentence) => sentence.length > 0);
  return { title: joinWords(selectTitleWords(sentences)), sentences: sentences.map(joinWords) };
}
