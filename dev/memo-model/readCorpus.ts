import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { splitIntoWords, type Word } from '../../apps/mobile/src/domain/summary/english/splitIntoWords.ts';

/** In the order of the model's outputs. */
export const WORD_LABELS = ['idea', 'filler', 'aside'] as const;
/** A reference was written for the memo. The others were decoded by the memo model, and then labelled. */
export const TITLE_KINDS = ['reference', 'accepted', 'rejected'] as const;

export type LabeledWord = Word & { label: (typeof WORD_LABELS)[number] };
export type LabeledTitle = {
  text: string;
  /** 0 for a short label, 1 for a plain description, and 2 for a near-quotation. */
  styleIndex: number;
  kind: (typeof TITLE_KINDS)[number];
};
export type LabeledMemo = { words: LabeledWord[]; titles: LabeledTitle[] };

const BRACKET_PATTERN = /[[\]<>]/g;

/** Parses text in which whole words are enclosed as `[filler]` or `<aside>`. */
function parseLabeledWords(text: string): LabeledWord[] {
  const markedTexts = text.split(' ');
  const words = splitIntoWords(text.replace(BRACKET_PATTERN, ''));
  if (words.length !== markedTexts.length) throw new Error(`text has a stray space or bracket: ${text}`);

  let label: LabeledWord['label'] = 'idea';
  return words.map((word, index) => {
    const markedText = markedTexts[index] ?? '';
    if (markedText.includes('[')) label = 'filler';
    if (markedText.includes('<')) label = 'aside';
    const labeledWord = { ...word, label };
    if (/[\]>]/.test(markedText)) label = 'idea';
    return labeledWord;
  });
}

function parseTitle(field: string, index: number): LabeledTitle {
  const [, verdict, styleIndex, text = ''] = /^([+-])([0-2]): (.+)/.exec(field) ?? [];
  if (verdict === undefined) return { text: field, styleIndex: index, kind: 'reference' };
  return { text, styleIndex: Number(styleIndex), kind: verdict === '+' ? 'accepted' : 'rejected' };
}

function readLines(fileNamePattern: string): string[] {
  return globSync(path.join(import.meta.dirname, 'corpus', fileNamePattern))
    .sort()
    .flatMap((filePath) => readFileSync(filePath, 'utf8').match(/.+/g) ?? []);
}

export function readMemos(split: 'training' | 'validation'): LabeledMemo[] {
  return readLines(`${split}*.txt`).map((line) => {
    const [text = '', ...titles] = line.split(' | ');
    return { words: parseLabeledWords(text), titles: titles.map(parseTitle) };
  });
}

/** Remarks that belong to no memo, by where in a memo they would be said. */
export function readAsides(position: 'start' | 'middle' | 'end'): LabeledWord[][] {
  return readLines(`asides-${position}.txt`).map((line) => parseLabeledWords(`<${line}>`));
}
