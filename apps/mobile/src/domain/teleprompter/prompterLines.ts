/** Word indexes, with `endIndex` exclusive. `top` is in points from the top of the text. */
export type PrompterLine = { startIndex: number; endIndex: number; top: number };

/** Pairs of word position and scroll offset. Both increase, so interpolation works in either direction. */
export type ScrollCurve = { wordPositions: number[]; offsets: number[] };

/** Layout rounds to device pixels, so the words of one line can differ by this many points. */
const TOP_TOLERANCE = 1;

/** `wordTops` holds the measured top edge of each word. */
export function groupWordsIntoLines(wordTops: number[]): PrompterLine[] {
  const lines: PrompterLine[] = [];
  for (const [index, top] of wordTops.entries()) {
    const lastLine = lines.at(-1);
    if (lastLine && top <= lastLine.top + TOP_TOLERANCE) lastLine.endIndex = index + 1;
    else lines.push({ startIndex: index, endIndex: index + 1, top });
  }
  return lines;
}

/** The first line starts at the reading mark. Each later line passes it when half of its words are spoken. */
export function buildScrollCurve(lines: PrompterLine[], lineHeight: number): ScrollCurve {
  const laterLines = lines.slice(1);
  const { endIndex, top } = lines.at(-1) ?? { endIndex: 1, top: 0 };
  return {
    wordPositions: [0, ...laterLines.map((line) => (line.startIndex + line.endIndex) / 2), endIndex],
    offsets: [0, ...laterLines.map((line) => line.top), top + lineHeight / 2],
  };
}
