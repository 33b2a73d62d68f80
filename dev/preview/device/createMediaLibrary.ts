import type { TimedWord } from '@creator/video-editing';
import { z } from 'zod';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';
import type { FilePath } from '../../../apps/mobile/src/domain/filePath.ts';
import { SAMPLE_PATHS } from '../../fakes/records/samplePaths.ts';

export type RecordingKind = 'memo' | 'take';

const wordsFileSchema = z.object({ words: z.array(z.object({ text: z.string(), startMs: z.int(), endMs: z.int() })) });

/** The media that the preview's microphone and camera "record", and the words that belong to each file. */
export type MediaLibrary = {
  /** The sample, until the developer picks a file. */
  getSourcePath: (kind: RecordingKind) => FilePath;
  /** Copies the source to a new temporary file, as a recording would create, and returns its URI. */
  createRecording: (kind: RecordingKind) => Promise<string>;
  selectMediaFile: (kind: RecordingKind, file: Blob) => Promise<void>;
  /** `file` is JSON, `{ "words": [{ "text", "startMs", "endMs" }] }`, for the selected media. */
  selectWordsFile: (kind: RecordingKind, file: Blob) => Promise<void>;
  /** Finds the words by the media's content, so that they follow it when the app moves it. */
  findWords: (mediaPath: FilePath) => Promise<TimedWord[] | null>;
};

async function fetchSample(fileName: string): Promise<Blob> {
  return (await fetch(`/samples/${fileName}`)).blob();
}

export async function createMediaLibrary(files: FileStorage): Promise<MediaLibrary> {
  const sourcePaths: Record<RecordingKind, FilePath> = { memo: SAMPLE_PATHS.memo, take: SAMPLE_PATHS.take };

  async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
    await files.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
  }

  async function getWordsPath(mediaPath: FilePath): Promise<FilePath> {
    return `documents/samples/${await files.calculateSha256(mediaPath)}.words.json`;
  }

  const mediaLibrary: MediaLibrary = {
    getSourcePath: (kind) => sourcePaths[kind],
    createRecording: async (kind) => {
      const path: FilePath = `cache/recordings/${crypto.randomUUID()}`;
      await files.writeBytes(path, await files.readBytes(sourcePaths[kind], 0, Infinity));
      return files.getUri(path);
    },
    selectMediaFile: async (kind, file) => {
      const path: FilePath = `cache/selected/${crypto.randomUUID()}`;
      await writeBlob(path, file);
      sourcePaths[kind] = path;
    },
    selectWordsFile: async (kind, file) => {
      const wordsFile = wordsFileSchema.parse(JSON.parse(await file.text()));
      await files.writeText(await getWordsPath(sourcePaths[kind]), JSON.stringify(wordsFile));
    },
    findWords: async (mediaPath) => {
      const wordsPath = await getWordsPath(mediaPath);
      if (files.getByteCount(wordsPath) === null) return null;
      return wordsFileSchema.parse(JSON.parse(await files.readText(wordsPath))).words;
    },
  };

  for (const path of Object.values(SAMPLE_PATHS))
    await writeBlob(path, await fetchSample(path.slice(path.lastIndexOf('/') + 1)));
  for (const kind of ['memo', 'take'] as const)
    await mediaLibrary.selectWordsFile(kind, await fetchSample(`${kind}.words.json`));
  return mediaLibrary;
}
