import type { FileStorage } from '../../device/storage/StorageServices.ts';
import type { Cut, CutEdit } from '../../domain/cut.ts';
import { mapCommentToCut, type CommentLocation, type CutContent } from '../../domain/mapCommentToCut.ts';
import { readCutAnalysis } from '../first-cut/readCutAnalysis.ts';

async function readCutContent(files: FileStorage, { clips, takeAnalyses }: CutEdit): Promise<CutContent> {
  const { wordsByTakeId } = await readCutAnalysis(files, takeAnalyses);
  return { clips, wordsByTakeId };
}

/** `outputMs` is a time in the export `cutExportId`. When that export has been deleted, it is taken as a time in `cut`. */
export async function locateComment(
  files: FileStorage,
  cut: Cut,
  { cutExportId, outputMs }: { cutExportId: string; outputMs: number },
): Promise<CommentLocation> {
  const sharedEdit = cut.exports.find(({ id }) => id === cutExportId)?.edit ?? cut;
  const [sharedCut, currentCut] = await Promise.all([readCutContent(files, sharedEdit), readCutContent(files, cut)]);
  return mapCommentToCut(outputMs, sharedCut, currentCut);
}
