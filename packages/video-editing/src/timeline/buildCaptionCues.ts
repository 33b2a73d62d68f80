import { convertMsToFrame, type OutputFrameRange } from './frameTime.ts';
import type { OutputWord } from './listOutputWords.ts';

/** In Latin characters. */
const MAX_LINE_WIDTH = 16;
const MAX_LINE_COUNT = 2;
/** A longer silence ends a page, and is how long its last word stays on screen. */
const MAX_GAP_FRAME_COUNT = convertMsToFrame(600);

const SENTENCE_END_PATTERN = /[.!?…。！？؟]["”’)]?$/;
const CLAUSE_END_PATTERN = /[,;:，、،]$/;
const TRAILING_PUNCTUATION_PATTERN = /([^.])[.,。，、،]$/;
/** Chinese, Japanese and Korean characters are twice as wide as Latin ones. */
const FULL_WIDTH_PATTERN = /[\u2E80-\u9FFF\uAC00-\uD7AF\uFF00-\uFF60]/g;
/** Thai, Chinese and Japanese have no spaces between words. */
const UNSPACED_PAIR_PATTERN = /^[\u0E00-\u0E7F\u2E80-\u9FFF\uFF00-\uFF60]{2}$/;

/** A page of captions while one of its words is spoken. Its three texts in order are the page, with `\n` between lines. */
export type CaptionCue = OutputFrameRange & { leadingText: string; spokenText: string; trailingText: string };

/** `separator` precedes the word: nothing, a space or a line break. */
type PageWord = OutputWord & { separator: string };

function joinWords(words: PageWord[]): string {
  return words.map(({ separator, text }) => separator + text).join('');
}

/** Null when `word` starts a new page. */
function chooseSeparator(page: PageWord[], word: OutputWord): string | null {
  const previousWord = page.at(-1);
  if (!previousWord || SENTENCE_END_PATTERN.test(previousWord.text)) return null;
  if (word.startFrame - previousWord.endFrame > MAX_GAP_FRAME_COUNT) return null;

  const space = UNSPACED_PAIR_PATTERN.test(previousWord.text.slice(-1) + word.text.charAt(0)) ? '' : ' ';
  const lines = joinWords(page).split('\n');
  const isLastLine = lines.length === MAX_LINE_COUNT;
  if (isLastLine && CLAUSE_END_PATTERN.test(previousWord.text)) return null;
  const extendedLine = `${lines.at(-1) ?? ''}${space}${word.text}`;
  if (extendedLine.replace(FULL_WIDTH_PATTERN, '__').length <= MAX_LINE_WIDTH) return space;
  return isLastLine ? null : '\n';
}

function splitIntoPages(words: readonly OutputWord[], maxPageWordCount: number): PageWord[][] {
  const pages: PageWord[][] = [];
  for (const word of words) {
    const page = pages.at(-1) ?? [];
    const separator = page.length < maxPageWordCount ? chooseSeparator(page, word) : null;
    if (separator === null) pages.push([{ ...word, separator: '' }]);
    else page.push({ ...word, separator });
  }
  return pages;
}

function trimPagePunctuation(page: PageWord[]): PageWord[] {
  return page.map((word) =>
    word === page.at(-1) ? { ...word, text: word.text.replace(TRAILING_PUNCTUATION_PATTERN, '$1') } : word,
  );
}

/** One cue for each word, ordered and without overlap. A word whose text is empty has no caption. */
export function buildCaptionCues(
  words: readonly OutputWord[],
  outputFrameCount: number,
  maxPageWordCount = Infinity,
): CaptionCue[] {
  const pages = splitIntoPages(
    words.filter(({ text }) => text !== ''),
    maxPageWordCount,
  ).map(trimPagePunctuation);
  const cues = pages.flatMap((page) =>
    page.map((word, index) => ({
      leadingText: joinWords(page.slice(0, index)) + word.separator,
      spokenText: word.text,
      trailingText: joinWords(page.slice(index + 1)),
      startFrame: word.startFrame,
      endFrame: word.endFrame + MAX_GAP_FRAME_COUNT,
    })),
  );
  return cues
    .map((cue, index) => ({
      ...cue,
      endFrame: Math.min(cue.endFrame, cues[index + 1]?.startFrame ?? outputFrameCount),
    }))
    .filter(({ startFrame, endFrame }) => startFrame < endFrame);
}
