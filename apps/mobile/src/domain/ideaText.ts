import { MAX_IDEA_TITLE_LENGTH, MAX_SUMMARY_LENGTH, MAX_TRANSCRIPT_LENGTH } from '@creator/contracts/limits';
import { formatCount } from './formatCount.ts';
import type { Idea } from './idea.ts';
import { sanitizeText } from './sanitizeText.ts';

type IdeaText = Pick<Idea, 'title' | 'summary' | 'transcript'>;

const MAX_LENGTHS: Record<keyof IdeaText, number> = {
  title: MAX_IDEA_TITLE_LENGTH,
  summary: MAX_SUMMARY_LENGTH,
  transcript: MAX_TRANSCRIPT_LENGTH,
};

const EMPTY_MESSAGES: Record<keyof IdeaText, string> = {
  title: 'Give your idea a title.',
  summary: 'Write a line or two to build hooks from.',
  transcript: 'Write a few words about your idea.',
};

/** Chinese and Japanese characters and their punctuation, between which no space is written. */
const UNSPACED_JOIN_PATTERN = /(?<=[\u3001-\u9FFF\uFF01-\uFF65]) | (?=[\u3001-\u9FFF\uFF01-\uFF65])/g;

export function joinSpokenWords(words: readonly { text: string }[]): string {
  return words
    .map(({ text }) => text)
    .join(' ')
    .replace(UNSPACED_JOIN_PATTERN, '');
}

/** Like `sanitizeText`, but keeps line breaks. */
export function sanitizeTranscript(text: string): string {
  return text.split('\n').map(sanitizeText).join('\n').trim();
}

/** Why `text` cannot be saved in the field, in the user's words. */
export function findIdeaTextProblem(fieldName: keyof IdeaText, text: string): string | null {
  const maxLength = MAX_LENGTHS[fieldName];
  const excessLength = text.trim().length - maxLength;
  if (excessLength > 0)
    return `That’s ${formatCount(excessLength, 'character')} over the limit of ${maxLength.toLocaleString('en-US')}.`;
  return sanitizeText(text) === '' ? EMPTY_MESSAGES[fieldName] : null;
}
