import type {
  AudioServices,
  SpeechModelStatus,
  TranscriptionResult,
} from '../../../apps/mobile/src/device/audio/AudioServices.ts';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';

export type FakeAudioControls = {
  speechModelStatus: SpeechModelStatus;
  transcriptionResult: TranscriptionResult;
  recordingDurationMs: number;
};

export function createFakeAudio(files: FileStorage): { services: AudioServices; controls: FakeAudioControls } {
  const controls: FakeAudioControls = {
    speechModelStatus: 'installed',
    transcriptionResult: { status: 'transcribed', words: [] },
    recordingDurationMs: 20_000,
  };
  const services: AudioServices = {
    audioRecorder: {
      startRecording: async () => ({
        pauseRecording: () => undefined,
        resumeRecording: () => undefined,
        stopRecording: async () => {
          await files.writeText('cache/recording.m4a', 'audio');
          return { audioUri: files.getUri('cache/recording.m4a'), durationMs: controls.recordingDurationMs };
        },
      }),
    },
    audioPlayer: {
      loadAudio: () => ({
        play: () => undefined,
        pause: () => undefined,
        seekTo: () => undefined,
        release: () => undefined,
      }),
    },
    speechTranscriber: {
      getSpeechModelStatus: async () => controls.speechModelStatus,
      installSpeechModel: async () => {
        controls.speechModelStatus = 'installed';
      },
      transcribeFile: async () => controls.transcriptionResult,
    },
  };
  return { services, controls };
}
