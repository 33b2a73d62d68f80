import { countWords } from '@creator/contracts/scripts';
import { MAX_SENTENCE_WORD_COUNT, type ExtractedIdea } from './ExtractedIdea.ts';
import { formatSentence, formatTitle } from './formatText.ts';
import { removeRepetitions } from './removeRepetitions.ts';
import { extractIdeaWithRules } from './rules/extractIdeaWithRules.ts';
import { selectSentences } from './selectSentences.ts';
import { splitIntoLines } from './splitIntoLines.ts';
import { extractIdeaWithTagger } from './tagger/extractIdeaWithTagger.ts';

async function extractIdea(lines: string[], locale: string, signal?: AbortSignal): Promise<ExtractedIdea> {
  const wholeText = { title: lines[0] ?? '', sentences: lines };
  // A list was typed, so none of it is rambling.
  if (lines.length > 1 && lines.every((line) => countWords(line) <= MAX_SENTENCE_WORD_COUNT)) return wholeText;

  const text = lines.join('\n');
  const [language = ''] = locale.toLowerCase().split(/[-_]/);
  const englishIdea = language === 'en' ? await extractIdeaWithTagger(text, signal) : null;
  const { title, sentences } = englishIdea ?? extractIdeaWithRules(text, language);
  return sentences.length > 0 ? { title, sentences: removeRepetitions(sentences) } : wholeText;
}

/**
 * Distills a memo or typed idea. It only removes words, so every name and number in the result is the speaker's.
 * `transcript` must not be blank, and `locale` is a BCP 47 tag. Aborting rejects with the signal's reason.
 */
export async function summarizeTranscript(
  transcript: string,
  locale: string,
  signal?: AbortSignal,
): Promise<{ title: string; summary: string }> {
  const idea = await extractIdea(splitIntoLines(transcript), locale, signal);
  signal?.throwIfAborted();
  const title = formatTitle(idea.title);
  const sentences = selectSentences(idea.sentences.map(formatSentence), title);
  return { title, summary: sentences.join(' ').replace(/(?<=[。！？]) /g, '') };
}
