import type { Services } from '../../../apps/mobile/src/device/Services.ts';
import type { FilePath } from '../../../apps/mobile/src/domain/filePath.ts';
import type { FakeDevice } from '../../fakes/device/createFakeDevice.ts';
import { parseFakeUri } from '../../fakes/device/createFakeStorage.ts';
import type { MediaLibrary } from './createMediaLibrary.ts';
import { createPreviewAudio } from './createPreviewAudio.ts';
import { createPreviewCamera } from './createPreviewCamera.tsx';
import { createPreviewComposition } from './createPreviewComposition.ts';
import { PreviewDateTimePicker } from './PreviewDateTimePicker.tsx';
import { previewDialogs } from './previewDialogs.ts';
import { startNotificationBanners } from './startNotificationBanners.ts';

/** The browser's stand-in for Photos and the share sheet. */
async function downloadFile(fileUri: string): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: fileUri,
    download: parseFakeUri(fileUri).split('/').at(-1),
  }).click();
}

/** The fake device, with the parts that a browser can do for real: media, dialogs, notifications and downloads. */
export function createPreviewServices(device: FakeDevice, mediaLibrary: MediaLibrary): Services {
  const { services } = device;
  const composition = createPreviewComposition(device);
  const sourcePathsByAudioPath = new Map<FilePath, FilePath>();
  startNotificationBanners(device);

  return {
    ...services,
    ...createPreviewAudio(device, mediaLibrary),
    ...createPreviewCamera(device, mediaLibrary),
    ...composition,
    mediaReader: {
      ...composition.mediaReader,
      extractAudio: (sourceUri, outputUri, sampleRate) => {
        sourcePathsByAudioPath.set(parseFakeUri(outputUri), parseFakeUri(sourceUri));
        return composition.mediaReader.extractAudio(sourceUri, outputUri, sampleRate);
      },
    },
    speechTranscriber: {
      ...services.speechTranscriber,
      transcribeFile: async (request) => {
        // The fake reports the failures that its controls set.
        const fakeResult = await services.speechTranscriber.transcribeFile(request);
        if (fakeResult.status === 'unavailable') return fakeResult;
        const sourcePath = sourcePathsByAudioPath.get(parseFakeUri(request.audioUri));
        const words = sourcePath && (await mediaLibrary.findWords(sourcePath));
        return words ? { status: 'transcribed', words } : { status: 'unavailable', reason: 'unsupportedLocale' };
      },
    },
    photoLibrary: { saveVideo: downloadFile, pickVideo: () => mediaLibrary.createRecording('take') },
    shareSheet: {
      shareFile: downloadFile,
      shareText: async (text) => {
        await previewDialogs.promptForText({ title: 'Share', defaultText: text, confirmLabel: 'Done' });
      },
    },
    dialogs: previewDialogs,
    DateTimePicker: PreviewDateTimePicker,
    errorReporter: {
      reportError: (error) => {
        console.error(error);
      },
    },
  };
}
