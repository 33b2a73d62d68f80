import { speechTranscriberModule } from '../../../modules/speech-transcriber/index.ts';
import type { SpeechTranscriber } from './AudioServices.ts';
import { convertRunsToWords } from './convertRunsToWords.ts';
import { recognizeFile } from './fallbackRecognizer.ts';
import { findOnDeviceLocale } from './sharedRecognizer.ts';

/** Uses Apple's `SpeechTranscriber` when its model is installed, and otherwise the older recognizer. */
export const speechTranscriber: SpeechTranscriber = {
  getSpeechModelStatus: async (locale) => {
    const modelStatus = await speechTranscriberModule.getSpeechModelStatus(locale);
    if (modelStatus !== 'unsupported') return modelStatus;
    return (await findOnDeviceLocale(locale)) ? 'installed' : 'unsupported';
  },

  // The older recognizer has no download call: iOS installs its model when the user turns Dictation on.
  installSpeechModel: async (locale) => {
    const modelStatus = await speechTranscriberModule.getSpeechModelStatus(locale);
    if (modelStatus === 'downloadable') await speechTranscriberModule.installSpeechModel(locale);
  },

  transcribeFile: async (request) => {
    const modelStatus = await speechTranscriberModule.getSpeechModelStatus(request.locale);
    if (modelStatus === 'installed') {
      const runs = await speechTranscriberModule.transcribeFile(request.audioUri, request.locale);
      return { status: 'transcribed', words: convertRunsToWords(runs) };
    }
    const result = await recognizeFile(request);
    const needsDownload = result.status === 'unavailable' && modelStatus === 'downloadable';
    return needsDownload ? { status: 'unavailable', reason: 'modelNotInstalled' } : result;
  },
};
