import type { SharingServices } from '../../../apps/mobile/src/device/sharing/SharingServices.ts';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';
import type { SystemServices } from '../../../apps/mobile/src/device/system/SystemServices.ts';
import type { FilePath } from '../../../apps/mobile/src/domain/filePath.ts';
import { parseFakeUri } from './createFakeStorage.ts';

export type FakeSharingControls = {
  /** What the Photos picker returns; null is Cancel. */
  pickedVideoPath: FilePath | null;
  savedVideoPaths: FilePath[];
  sharedFilePaths: FilePath[];
  sharedTexts: string[];
  clipboardText: string | null;
};

export function createFakeSharing(
  files: FileStorage,
  fetch: SystemServices['fetch'],
): { services: SharingServices; controls: FakeSharingControls } {
  const controls: FakeSharingControls = {
    pickedVideoPath: null,
    savedVideoPaths: [],
    sharedFilePaths: [],
    sharedTexts: [],
    clipboardText: null,
  };
  const services: SharingServices = {
    uploader: {
      uploadFile: async ({ fileUri, uploadUrl, onProgress, signal }) => {
        const body = new Uint8Array(await files.readBytes(parseFakeUri(fileUri), 0, Infinity));
        try {
          const response = await fetch(uploadUrl, {
            method: 'PUT',
            headers: { 'Content-Type': 'video/mp4' },
            body,
            signal,
          });
          onProgress(1);
          return { status: 'responded', statusCode: response.status, body: await response.text() };
        } catch {
          return { status: 'interrupted' };
        }
      },
    },
    photoLibrary: {
      saveVideo: async (videoUri) => {
        controls.savedVideoPaths.push(parseFakeUri(videoUri));
      },
      pickVideo: async () => controls.pickedVideoPath && files.getUri(controls.pickedVideoPath),
    },
    shareSheet: {
      shareFile: async (fileUri) => {
        controls.sharedFilePaths.push(parseFakeUri(fileUri));
      },
      shareText: async (text) => {
        controls.sharedTexts.push(text);
      },
    },
    clipboard: {
      copyText: async (text) => {
        controls.clipboardText = text;
      },
    },
  };
  return { services, controls };
}
