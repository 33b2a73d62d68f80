import type { FileStorage } from '../../device/storage/StorageServices.ts';
import { listAnalysisPaths, type Cut } from '../../domain/cut.ts';

/** Deletes the analysis files of `previousCut` that neither `cut` nor its exports reference. */
export function deleteUnusedAnalyses(files: FileStorage, previousCut: Cut, cut: Cut): void {
  const referencedPaths = listAnalysisPaths(cut);
  for (const path of listAnalysisPaths(previousCut)) {
    if (!referencedPaths.includes(path)) files.deletePath(path);
  }
}
