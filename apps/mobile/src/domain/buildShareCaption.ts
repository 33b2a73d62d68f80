import { findPlaceholder } from '@creator/contracts/placeholders';
import type { Cut } from './cut.ts';
import type { Idea } from './idea.ts';
import { listTakeBeats } from './listTakeBeats.ts';

/** The text to paste when posting by hand: the video's opening line, or else the idea's title. */
export function buildShareCaption(idea: Idea, cut: Cut): string {
  const [openingBeat] = cut.clips.flatMap(({ takeId }) => listTakeBeats(idea, takeId));
  const openingLine = openingBeat?.spokenText.trim() ?? '';
  return openingLine === '' || findPlaceholder(openingLine) !== null ? idea.title : openingLine;
}
