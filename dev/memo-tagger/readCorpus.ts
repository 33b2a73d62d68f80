import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { splitIntoWords, type Word } from '../../apps/mobile/src/domain/summary/tagger/splitIntoWords.ts';

/** In the order of the network's outputs. */
export const WORD_LABELS = ['idea', 'filler', 'aside'] as const;

export type LabeledWord = Word & {
  label: (typeof WORD_LABELS)[number];
  /** Which of the memo's acceptable titles the word is part of. */
  titleIndex: number | null;
};

const BRACKET_PATTERN = /[[\]<>{}]/g;

/** Parses a line in which whole words are enclosed as `[filler]`, `<aside>` or `{title}`. */
function parseLabeledMemo(line: string): LabeledWord[] {
  const markedTexts = line.split(' ');
  const words = splitIntoWords(line.replace(BRACKET_PATTERN, ''));
  if (words.length !== markedTexts.length) throw new Error(`line has a stray space or bracket: ${line}`);

  let label: LabeledWord['label'] = 'idea';
  let titleIndex: number | null = null;
  let titleCount = 0;
  return words.map((word, index) => {
    const markedText = markedTexts[index] ?? '';
    if (markedText.includes('[')) label = 'filler';
    if (markedText.includes('<')) label = 'aside';
    if (markedText.includes('{')) titleIndex = titleCount++;
    const labeledWord = { ...word, label, titleIndex };
    if (/[\]>]/.test(markedText)) label = 'idea';
    if (markedText.includes('}')) titleIndex = null;
    return labeledWord;
  });
}

function readLines(fileNamePattern: string): string[] {
  return globSync(path.join(import.meta.dirname, 'corpus', fileNamePattern))
    .sort()
    .flatMap((filePath) => readFileSync(filePath, 'utf8').match(/.+/g) ?? []);
}

export function readMemos(split: 'training' | 'validation'): LabeledWord[][] {
  return readLines(`${split}*.txt`).map(parseLabeledMemo);
}

/** Remarks that belong to no memo, by where in a memo they would be said. */
export function readAsides(position: 'start' | 'middle' | 'end'): LabeledWord[][] {
  return readLines(`asides-${position}.txt`).map((line) => parseLabeledMemo(`<${line}>`));
}
