import { countWords } from '@creator/contracts/scripts';
import { sanitizeText } from '../sanitizeText.ts';
import { splitIntoSentences } from '../splitIntoSentences.ts';
import { capitalizeSentence } from './capitalizeSentence.ts';
import { SENTENCE_MARKERS, type LanguageRules, type SentenceMarker } from './LanguageRules.ts';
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

export type Sentence = { text: string; marker: SentenceMarker | null };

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
  return removeRepetitions(withoutFillers.replace(BROKEN_WORD_PATTERN, ''), rules).replace(
    /(?<![.!?]) (?=[,.](?: |$))/g,
    '',
  );
}

function selectStrongestMarker(markers: (SentenceMarker | null)[]): SentenceMarker | null {
  return SENTENCE_MARKERS.find((marker) => markers.includes(marker)) ?? null;
}

/** Openers, markers and closers come in any order and number, as in "okay so video idea, so…". */
function trimSentence(spokenText: string, rules: LanguageRules): Sentence {
  const markers: SentenceMarker[] = [];
  let text = spokenText;
  let previousText = '';
  while (text !== previousText) {
    previousText = text;
    text = text.replace(/^[,;:.…]+ |[,;]$/g, '');
    for (const marker of SENTENCE_MARKERS) {
      const pattern = rules.markerPatterns[marker];
      if (!pattern?.test(text)) continue;
      markers.push(marker);
      text = text.replace(pattern, '');
    }
    text = text.replace(rules.openerPattern, '').replace(rules.closerPattern, '');
  }
  return { text, marker: selectStrongestMarker(markers) };
}

function isFragment(text: string, rules: LanguageRules): boolean {
  return countWords(text) < MIN_SPLIT_WORD_COUNT && !rules.asidePattern.test(trimSentence(text, rules).text);
}

function splitRunOnSentence(sentence: string, rules: LanguageRules): string[] {
  if (countWords(sentence) <= MAX_SENTENCE_WORD_COUNT) return [sentence];
  const parts: string[] = [];
  for (const part of sentence.split(rules.sentenceBoundaryPattern)) {
    const previousPart = parts.at(-1);
    if (previousPart !== undefined && isFragment(previousPart, rules))
      parts[parts.length - 1] = `${previousPart} ${part}`;
    else parts.push(part);
  }
  return parts;
}

/** Whether the speaker abandoned `text`, or said it again at the start of `nextText`. */
function isFalseStart(text: string, nextText: string): boolean {
  const words = listWords(text);
  const nextWords = listWords(nextText);
  if (TRAILING_OFF_PATTERN.test(text) && words.length <= MIN_SPLIT_WORD_COUNT && words[0] === nextWords[0]) return true;
  return words.every((word, index) => word === nextWords[index]);
}

function formatSentence(text: string, rules: LanguageRules): string {
  const capitalizedText = capitalizeSentence(text.replace(rules.capitalizedWordPattern, (word) => word.toUpperCase()));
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
  let marker: SentenceMarker | null = null;
  for (const { text, marker: ownMarker } of spokenSentences) {
    // A marker that is a whole sentence applies to the next one.
    marker = selectStrongestMarker([marker, ownMarker]);
    if (listWords(text).length === 0) continue;
    if (rules.asidePattern.test(text)) {
      if (marker !== 'topic') marker = null;
      continue;
    }
    const previousSentence = sentences.at(-1);
    if (previousSentence && isFalseStart(previousSentence.text, text)) {
      marker = selectStrongestMarker([marker, previousSentence.marker]);
      sentences.pop();
    }
    sentences.push({ text: formatSentence(text, rules), marker });
    marker = null;
  }
  return sentences;
}
