import { MEDIA_DIRECTORIES } from '../../domain/filePath.ts';
import { planCleanup, type CleanupCategory, type CleanupPlan } from '../../domain/planCleanup.ts';
import { sumFileSizes, type FileSizes } from '../../domain/storageUsage.ts';
import type { AppRuntime } from '../AppRuntime.ts';

export type StorageReport = { fileSizes: FileSizes; cleanupPlan: CleanupPlan; availableByteCount: number };

export function readStorageReport({ store, services: { files } }: AppRuntime): StorageReport {
  const { ideas, posts, queuedRequests, captureDraft } = store.getState();
  const fileEntries = MEDIA_DIRECTORIES.flatMap((directory) => files.listFiles(directory));
  const fileSizes = new Map(fileEntries.map(({ path, byteCount }) => [path, byteCount]));
  const cleanupPlan = planCleanup({
    ideas: [...ideas.values()],
    posts: [...posts.values()],
    queuedRequests: [...queuedRequests.values()],
    captureDraft,
    unreadableKeys: Object.keys(store.readUnreadableEntries()),
    fileSizes,
  });
  return { fileSizes, cleanupPlan, availableByteCount: files.getAvailableByteCount() };
}

/** Plans again from the current state, deletes records before their files, and returns the planned byte count. */
export function cleanUpStorage(runtime: AppRuntime, categories: readonly CleanupCategory[]): number {
  const { store, services } = runtime;
  const { fileSizes, cleanupPlan } = readStorageReport(runtime);
  const paths = new Set(categories.flatMap((category) => cleanupPlan[category]));

  for (const idea of store.getState().ideas.values()) {
    const deletedTakes = idea.takes.filter(({ videoPath }) => paths.has(videoPath));
    if (deletedTakes.length === 0) continue;
    store.saveRecord('ideas', { ...idea, takes: idea.takes.filter((take) => !deletedTakes.includes(take)) });
    for (const { thumbnailPath, transcript } of deletedTakes) {
      if (thumbnailPath) services.files.deletePath(thumbnailPath);
      if (transcript) services.files.deletePath(transcript.wordsPath);
    }
  }
  for (const path of paths) services.files.deletePath(path);
  return sumFileSizes(fileSizes, paths);
}
