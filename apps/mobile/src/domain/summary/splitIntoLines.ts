import { sanitizeTranscript } from '../ideaText.ts';

/** The break after a long line whose sentence continues, as in text that is pasted from an email. */
const WRAPPED_LINE_PATTERN = /\n(?=\p{Ll})(?<=[^\n]{50}[\p{L},]\n)/gu;

/** The non-blank lines, unwrapped and without bullets. A list's "1." becomes "1)", which ends no sentence. */
export function splitIntoLines(transcript: string): string[] {
  return sanitizeTranscript(transcript)
    .replace(WRAPPED_LINE_PATTERN, ' ')
    .split('\n')
    .map((line) => line.replace(/^[-*•–—] /, '').replace(/^(\d{1,2})\. /, '$1) '))
    .filter((line) => line !== '');
}
