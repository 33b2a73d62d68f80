import { countWords } from '@creator/contracts/scripts';
import { createCheckpoint } from '@creator/video-editing';
import { extractEnglishIdea } from './english/extractEnglishIdea.ts';
import { MAX_SENTENCE_WORD_COUNT, type ExtractedIdea } from './ExtractedIdea.ts';
import { formatSentence, formatTitle } from './formatText.ts';
import { loadMemoModel } from './model/loadMemoModel.ts';
import type { MultiplyMatrixByVector } from './model/vectors.ts';
import { removeRepetitions } from './removeRepetitions.ts';
import { extractIdeaWithRules } from './rules/extractIdeaWithRules.ts';
import { selectSentences } from './selectSentences.ts';
import { splitIntoLines } from './splitIntoLines.ts';

type Dependencies = { multiplyMatrixByVector: MultiplyMatrixByVector };

type TranscriptSummary = {
  title: string;
  summary: string;
  /** False when the title is the heading of a list, or the whole idea. */
  isTitleInferred: boolean;
};

async function extractIdea(
  { multiplyMatrixByVector }: Dependencies,
  text: string,
  locale: string,
  signal?: AbortSignal,
): Promise<ExtractedIdea> {
  const [language = ''] = locale.toLowerCase().split(/[-_]/);
  if (language !== 'en') return extractIdeaWithRules(text, language);
  const model = await loadMemoModel(multiplyMatrixByVector);
  return (await extractEnglishIdea(model, text, createCheckpoint({ signal }))) ?? extractIdeaWithRules(text, language);
}

/**
 * Distills a memo or typed idea. Every name and number in the result is the speaker's.
 * `transcript` must not be blank, and `locale` is a BCP 47 tag. Aborting rejects with the signal's reason.
 */
export async function summarizeTranscript(
  dependencies: Dependencies,
  transcript: string,
  locale: string,
  signal?: AbortSignal,
): Promise<TranscriptSummary> {
  const lines = splitIntoLines(transcript);
  // A list was typed, so none of it is rambling.
  const isList = lines.length > 1 && lines.every((line) => countWords(line) <= MAX_SENTENCE_WORD_COUNT);
  const extractedIdea = isList ? null : await extractIdea(dependencies, lines.join('\n'), locale, signal);
  signal?.throwIfAborted();
  const idea = extractedIdea?.sentences.length
    ? { title: extractedIdea.title, sentences: removeRepetitions(extractedIdea.sentences) }
    : { title: lines[0] ?? '', sentences: lines };

  const title = formatTitle(idea.title);
  const sentences = selectSentences(idea.sentences.map(formatSentence), title);
  const summary = sentences.join(' ').replace(/(?<=[。！？]) /g, '');
  return { title, summary, isTitleInferred: !isList && formatSentence(title) !== summary };
}
