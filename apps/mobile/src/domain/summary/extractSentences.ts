import { countWords } from '@creator/contracts/scripts';
import { sanitizeText } from '../sanitizeText.ts';
import { splitIntoSentences } from '../splitIntoSentences.ts';
import type { LanguageRules } from './LanguageRules.ts';
import { listWords } from './patterns.ts';

/** A longer sentence is treated as speech whose punctuation is missing. */
const MAX_SENTENCE_WORD_COUNT = 24;
const MIN_SPLIT_WORD_COUNT = 4;

/** One to five words that are then said again, as in "I was, I was late". */
const REPETITION_PATTERN = /(?<!\S)((?:[\p{L}'’]+ ){0,4}[\p{L}'’]+)(?:[,—–-]? \1)+(?![\p{L}'’-])/giu;
/** A word that was broken off, as in "str- stretching". */
const BROKEN_WORD_PATTERN = /(?<!\S)(\p{L}+)[-—] (?=\1)/giu;
const TRAILING_OFF_PATTERN = /(?:\.{3}|…|—)$/;
const FINAL_PUNCTUATION_PATTERN = /[^\p{L}\p{M}\p{N}%]$/u;
const UNSPACED_END_PATTERN = /[\u3040-\u30FF\u3400-\u9FFF]$/;

export type Sentence = {
  text: string;
  /** Whether the speaker introduced it as the topic or the point. */
  isAnnounced: boolean;
};

/** One of the commas around a filler stays where it separates clauses: "first, um, rest" but "about, um, rest". */
function removeFillers(text: string, pattern: RegExp, rules: LanguageRules): string {
  return text.replace(pattern, (filler: string, offset: number) => {
    if (!filler.startsWith(',') || !filler.endsWith(',')) return '';
    const [previousWord = ''] = listWords(text.slice(text.lastIndexOf(' ', offset) + 1, offset));
    return rules.stopWords.has(previousWord) ? '' : ',';
  });
}

function removeRepetitions(text: string, rules: LanguageRules): string {
  const result = text.replace(REPETITION_PATTERN, (repetition, phrase: string) => {
    // "Fifty fifty" and "Bora Bora" are meant; a stutter starts on a function word.
    const [firstWord = ''] = listWords(phrase);
    return rules.stopWords.has(firstWord) ? phrase : repetition;
  });
  return result === text ? text : removeRepetitions(result, rules);
}

function removeDisfluencies(line: string, rules: LanguageRules): string {
  const withoutFillers = rules.fillerPatterns.reduce(
    (text, pattern) => sanitizeText(removeFillers(text, pattern, rules)),
    line,
  );
  return removeRepetitions(withoutFillers.replace(BROKEN_WORD_PATTERN, ''), rules).replace(/ (?=[,.](?: |$))/g, '');
}

function splitRunOnSentence(sentence: string, rules: LanguageRules): string[] {
  if (countWords(sentence) <= MAX_SENTENCE_WORD_COUNT) return [sentence];
  const parts: string[] = [];
  for (const part of sentence.split(rules.sentenceBoundaryPattern)) {
    const previousPart = parts.at(-1);
    if (previousPart !== undefined && countWords(previousPart) < MIN_SPLIT_WORD_COUNT)
      parts[parts.length - 1] = `${previousPart} ${part}`;
    else parts.push(part);
  }
  return parts;
}

/** Openers, lead-ins and closers come in any order and number, as in "okay so video idea, so…". */
function trimSentence(spokenText: string, rules: LanguageRules): Sentence {
  let text = spokenText;
  let previousText = '';
  let isAnnounced = false;
  while (text !== previousText) {
    previousText = text;
    text = text.replace(/^[,;:.…]+ |[,;]$/g, '').replace(rules.openerPattern, '');
    isAnnounced ||= rules.leadInPattern.test(text);
    text = text.replace(rules.leadInPattern, '').replace(rules.closerPattern, '');
  }
  return { text, isAnnounced };
}

/** Whether the speaker abandoned `text`, or said it again at the start of `nextText`. */
function isFalseStart(text: string, nextText: string): boolean {
  const words = listWords(text);
  const nextWords = listWords(nextText);
  if (TRAILING_OFF_PATTERN.test(text) && words.length <= MIN_SPLIT_WORD_COUNT && words[0] === nextWords[0]) return true;
  return words.every((word, index) => word === nextWords[index]);
}

function formatSentence(text: string): string {
  // A first word with a capital inside, such as "iPhone", keeps its spelling.
  const capitalizedText = text.replace(/^\p{Ll}(?!\p{L}*\p{Lu})/u, (letter) => letter.toUpperCase());
  if (FINAL_PUNCTUATION_PATTERN.test(text)) return capitalizedText;
  return capitalizedText + (UNSPACED_END_PATTERN.test(text) ? '。' : '.');
}

/** The transcript's sentences, without fillers, false starts and remarks about the recording. */
export function extractSentences(transcript: string, rules: LanguageRules): Sentence[] {
  const spokenSentences = transcript
    .split('\n')
    .flatMap((line) => splitIntoSentences(removeDisfluencies(sanitizeText(line), rules)))
    .flatMap((text) => splitRunOnSentence(text, rules))
    .map((text) => trimSentence(text, rules));

  const sentences: Sentence[] = [];
  let isAnnounced = false;
  for (const { text, isAnnounced: hasLeadIn } of spokenSentences) {
    // A lead-in that is a whole sentence announces the next one.
    isAnnounced ||= hasLeadIn;
    if (listWords(text).length === 0 || rules.asidePattern.test(text)) continue;
    const previousSentence = sentences.at(-1);
    if (previousSentence && isFalseStart(previousSentence.text, text)) {
      isAnnounced ||= previousSentence.isAnnounced;
      sentences.pop();
    }
    sentences.push({ text: formatSentence(text), isAnnounced });
    isAnnounced = false;
  }
  return sentences;
}
