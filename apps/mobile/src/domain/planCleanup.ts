import type { CaptureDraft } from './captureDraft.ts';
import { areCutEditsEqual, type Cut, type CutExport } from './cut.ts';
import { getIdeaDirectory, IDEAS_DIRECTORY, RECORDINGS_DIRECTORY, type FilePath } from './filePath.ts';
import type { Idea } from './idea.ts';
import type { Post } from './post.ts';
import type { QueuedRequest } from './queuedRequest.ts';
import type { FileSizes } from './storageUsage.ts';
import type { Take } from './take.ts';

export const CLEANUP_CATEGORIES = [
  'unusedTakes',
  'supersededExports',
  'publishedExports',
  'unreferencedFiles',
] as const;
export type CleanupCategory = (typeof CLEANUP_CATEGORIES)[number];

/** The existing files that each category deletes. No file is in two categories. */
export type CleanupPlan = Record<CleanupCategory, FilePath[]>;

type CleanupInput = {
  ideas: readonly Idea[];
  posts: readonly Post[];
  queuedRequests: readonly QueuedRequest[];
  captureDraft: CaptureDraft | null;
  /** The storage keys of the records that could not be read. */
  unreadableKeys: readonly string[];
  fileSizes: FileSizes;
};

/** The takes that are not selected, and that no cut or export uses. A reshoot stays as long as its original does. */
function listUnusedTakes({ takes, scripts, cuts }: Idea): Take[] {
  const edits = cuts.flatMap((cut) => [cut, ...cut.exports.map(({ edit }) => edit)]);
  const usedTakeIds = new Set([
    ...scripts.map(({ selectedTakeId }) => selectedTakeId),
    ...edits
      .flatMap(({ clips, replacedClips, takeAnalyses }) => [...clips, ...replacedClips, ...takeAnalyses])
      .map(({ takeId }) => takeId),
  ]);
  return takes.filter(({ id, reshootTarget }) => !usedTakeIds.has(reshootTarget?.originalTakeId ?? id));
}

/** The exports that an unpublished post or a queued upload still needs. An unreadable one could need any. */
function listRequiredExportIds({ ideas, posts, queuedRequests, unreadableKeys }: CleanupInput): (string | undefined)[] {
  if (unreadableKeys.some((key) => key.startsWith('posts/') || key.startsWith('queuedRequests/')))
    return ideas.flatMap(({ cuts }) => cuts.flatMap((cut) => cut.exports)).map(({ id }) => id);
  return [
    ...posts.filter(({ state }) => state !== 'published').map(({ source }) => source?.cutExportId),
    ...queuedRequests.flatMap(({ payload }) =>
      payload.type === 'createReviewLink' ? [payload.source.cutExportId] : [],
    ),
  ];
}

function planExportCleanup(input: CleanupInput): Pick<CleanupPlan, 'supersededExports' | 'publishedExports'> {
  const { ideas, posts, fileSizes } = input;
  const requiredExportIds = new Set(listRequiredExportIds(input));
  const publishedExportIds = new Set(
    posts.filter(({ state }) => state === 'published').map(({ source }) => source?.cutExportId),
  );
  const isSuperseded = (cutExport: CutExport, cut: Cut): boolean =>
    cutExport !== cut.exports.at(-1) && !areCutEditsEqual(cutExport.edit, cut);

  const supersededExports: FilePath[] = [];
  const publishedExports: FilePath[] = [];
  for (const cut of ideas.flatMap(({ cuts }) => cuts)) {
    for (const cutExport of cut.exports) {
      if (requiredExportIds.has(cutExport.id) || !fileSizes.has(cutExport.videoPath)) continue;
      if (publishedExportIds.has(cutExport.id)) publishedExports.push(cutExport.videoPath);
      else if (isSuperseded(cutExport, cut)) supersededExports.push(cutExport.videoPath);
    }
  }
  return { supersededExports, publishedExports };
}

function listUnreferencedPaths({
  ideas,
  queuedRequests,
  captureDraft,
  unreadableKeys,
  fileSizes,
}: CleanupInput): FilePath[] {
  // Searching the serialized records finds a path in any field, including one that is added later.
  const referencedPaths = new Set(
    JSON.stringify([ideas, queuedRequests, captureDraft]).match(/(?:documents|cache)\/[^"]+/g),
  );
  const retainedDirectories = [
    ...(captureDraft ? [getIdeaDirectory(captureDraft.ideaId)] : []),
    // An unreadable record could reference any file.
    ...(unreadableKeys.length > 0 ? [IDEAS_DIRECTORY, RECORDINGS_DIRECTORY] : []),
  ];
  return [...fileSizes.keys()].filter(
    (path) => !referencedPaths.has(path) && !retainedDirectories.some((directory) => path.startsWith(`${directory}/`)),
  );
}

/** Of an export, it lists only the video: posts, review comments and watch time read its record and its other files. */
export function planCleanup(input: CleanupInput): CleanupPlan {
  return {
    ...planExportCleanup(input),
    unusedTakes: input.ideas
      .flatMap(listUnusedTakes)
      .map(({ videoPath }) => videoPath)
      .filter((path) => input.fileSizes.has(path)),
    unreferencedFiles: listUnreferencedPaths(input),
  };
}
