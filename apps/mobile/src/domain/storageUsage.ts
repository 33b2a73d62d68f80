import type { FilePath } from './filePath.ts';
import type { Idea } from './idea.ts';

/** The byte count of every file in `MEDIA_DIRECTORIES`. */
export type FileSizes = ReadonlyMap<FilePath, number>;

export type MediaKind = 'takes' | 'exports' | 'memos';

export function sumFileSizes(fileSizes: FileSizes, paths: Iterable<FilePath>): number {
  return [...paths].reduce((byteCount, path) => byteCount + (fileSizes.get(path) ?? 0), 0);
}

export function listMediaPaths(ideas: readonly Idea[]): Record<MediaKind, FilePath[]> {
  return {
    takes: ideas.flatMap(({ takes }) => takes).map(({ videoPath }) => videoPath),
    exports: ideas.flatMap(({ cuts }) => cuts.flatMap((cut) => cut.exports)).map(({ videoPath }) => videoPath),
    memos: ideas.flatMap(({ memo }) => (memo ? [memo.audioPath] : [])),
  };
}

/** The ideas that have media, largest first. */
export function rankIdeasBySize(ideas: readonly Idea[], fileSizes: FileSizes): { idea: Idea; byteCount: number }[] {
  return ideas
    .map((idea) => ({ idea, byteCount: sumFileSizes(fileSizes, Object.values(listMediaPaths([idea])).flat()) }))
    .filter(({ byteCount }) => byteCount > 0)
    .sort((left, right) => right.byteCount - left.byteCount);
}
