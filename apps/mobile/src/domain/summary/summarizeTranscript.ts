import { MAX_SUMMARY_LENGTH } from '@creator/contracts/limits';
import { sanitizeText } from '../sanitizeText.ts';
import { extractSentences } from './extractSentences.ts';
import { getLanguageRules } from './getLanguageRules.ts';
import { proposeTitle } from './proposeTitle.ts';
import { removeDigressions } from './removeDigressions.ts';
import { scoreSentences, type ScoredSentence } from './scoreSentences.ts';
import { shortenText } from './shortenText.ts';

const WEIGHTS = {
  topic: 3,
  conclusion: 1.5,
  thought: 1.5,
  interjection: 0,
  continuation: 0,
  fact: 1.25,
  claim: 0.75,
  first: 0.75,
};
const FALLBACK_TITLE = 'Untitled idea';

function calculateImportance(sentence: ScoredSentence, index: number): number {
  let importance = sentence.centrality;
  if (sentence.marker) importance += WEIGHTS[sentence.marker];
  if (sentence.hasFact) importance += WEIGHTS.fact;
  if (sentence.isClaim) importance += WEIGHTS.claim;
  if (index === 0) importance += WEIGHTS.first;
  return importance;
}

/** The most important sentences that fit in a summary, once each, in their spoken order. */
function selectSentences(sentences: readonly ScoredSentence[]): string[] {
  const candidates = sentences
    .map((sentence, index) => ({
      index,
      text: shortenText(sentence.text, MAX_SUMMARY_LENGTH),
      importance: calculateImportance(sentence, index),
    }))
    .sort((left, right) => right.importance - left.importance);

  const selection: typeof candidates = [];
  let remainingLength = MAX_SUMMARY_LENGTH;
  for (const candidate of candidates) {
    if (candidate.text.length > remainingLength || selection.some(({ text }) => text === candidate.text)) continue;
    selection.push(candidate);
    remainingLength -= candidate.text.length + ' '.length;
  }
  return selection.sort((left, right) => left.index - right.index).map(({ text }) => text);
}

/** Distills a memo or typed idea. It only removes words, so every name and number in the result is the speaker's. */
export function summarizeTranscript(transcript: string, locale: string): { title: string; summary: string } {
  const rules = getLanguageRules(locale);
  const extractedSentences = removeDigressions(extractSentences(transcript, rules), rules);
  const sentences = scoreSentences(
    extractedSentences.length > 0 ? extractedSentences : [{ text: sanitizeText(transcript), marker: null }],
    rules,
  );
  return {
    title: proposeTitle(sentences, rules) || FALLBACK_TITLE,
    summary: selectSentences(sentences)
      .join(' ')
      .replace(/(?<=[。！？]) /g, ''),
  };
}
