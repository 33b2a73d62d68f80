import type { Checkpoint } from '@creator/video-editing';
import type { ExtractedIdea } from '../ExtractedIdea.ts';
import type { MemoModel } from '../model/loadMemoModel.ts';
import { removeAsides } from './removeAsides.ts';
import { removeFillers } from './removeFillers.ts';
import { restorePunctuation } from './restorePunctuation.ts';
import { restoreSpelling } from './restoreSpelling.ts';
import { splitAfter } from './splitAfter.ts';
import { isSentenceEnd, splitIntoWords, type Word } from './splitIntoWords.ts';
import { tagWords } from './tagWords.ts';
import { writeTitle } from './writeTitle.ts';

/** About half of the words in English speech are function words. */
const MIN_FUNCTION_WORD_SHARE = 0.2;
/** An idea of one sentence with at most this many words is its own title. */
const MAX_OWN_TITLE_WORD_COUNT = 10;

function joinWords(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

/** Resolves to null when `transcript` is not English prose. */
export async function extractEnglishIdea(
  model: MemoModel,
  transcript: string,
  checkpoint: Checkpoint,
): Promise<ExtractedIdea | null> {
  const words = await tagWords(model, restoreSpelling(splitIntoWords(transcript), model.namesByToken), checkpoint);
  if (words.filter(({ isFunctionWord }) => isFunctionWord).length < MIN_FUNCTION_WORD_SHARE * words.length) return null;
  const sentences = removeAsides(splitAfter(restorePunctuation(words), isSentenceEnd))
    .map(removeFillers)
    .filter((sentence) => sentence.length > 0);

  const ideaWords = sentences.flat();
  const isOwnTitle = sentences.length <= 1 && ideaWords.length <= MAX_OWN_TITLE_WORD_COUNT;
  const title = isOwnTitle ? null : await writeTitle(model, words, ideaWords, checkpoint);
  return { title: title ?? joinWords(sentences[0] ?? []), sentences: sentences.map(joinWords) };
}
