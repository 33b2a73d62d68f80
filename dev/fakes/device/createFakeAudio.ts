import type {
  AudioPlayer,
  AudioRecorder,
  AudioRecordingListener,
  AudioServices,
  LiveRecognitionOutcome,
  LiveSpeechRecognizer,
  PlaybackState,
  SpeechModelStatus,
  SpeechTranscriber,
  TranscriptionResult,
  TranscriptionUnavailableReason,
} from '../../../apps/mobile/src/device/audio/AudioServices.ts';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';
import { RECORDINGS_DIRECTORY, type FilePath } from '../../../apps/mobile/src/domain/filePath.ts';

const RECORDING_PATH: FilePath = `${RECORDINGS_DIRECTORY}/recording.caf`;
const WORD_DURATION_MS = 400;

type FakeLiveRecognition = {
  /** Sends one partial result for each word of `text`. */
  emitSpeech: (text: string) => void;
  /** As the system does. */
  stopRecognition: () => void;
};

export type FakeAudioControls = {
  speechModelStatus: SpeechModelStatus;
  /** When false, `installSpeechModel` rejects, as it does offline. */
  canDownloadSpeechModel: boolean;
  transcriptionResult: TranscriptionResult;
  /** Sets `transcriptionResult` to the evenly timed words of `text`. */
  setSpokenText: (text: string) => void;
  /** The duration that `stopRecording` reports. */
  recordingDurationMs: number;
  recorderStatus: 'idle' | 'recording' | 'paused';
  /** Sends one microphone level, and sets `recordingDurationMs`. It does nothing unless recording. */
  emitProgress: (durationMs: number, level?: number) => void;
  /** As a phone call does. */
  interruptRecording: () => void;
  /** Null while no audio is loaded. */
  playbackState: PlaybackState | null;
  /** When set, a live recognition ends at once with this outcome. */
  liveRecognitionFailure: TranscriptionUnavailableReason | null;
  /** Null while the live recognizer is not listening. */
  liveRecognition: FakeLiveRecognition | null;
};

function createFakePlayer(controls: FakeAudioControls): AudioPlayer {
  return {
    loadAudio: (_audioUri, onStateChange) => {
      let state: PlaybackState = { isPlaying: false, positionMs: 0 };
      controls.playbackState = state;
      const updateState = (change: Partial<PlaybackState>): void => {
        state = { ...state, ...change };
        controls.playbackState = state;
        onStateChange(state);
      };
      return {
        play: async () => updateState({ isPlaying: true }),
        pause: () => updateState({ isPlaying: false }),
        seekTo: (positionMs) => updateState({ positionMs }),
        release: () => {
          controls.playbackState = null;
        },
      };
    },
  };
}

function createFakeTranscriber(controls: FakeAudioControls): SpeechTranscriber {
  return {
    getSpeechModelStatus: async () => controls.speechModelStatus,
    installSpeechModel: async (locale) => {
      if (controls.speechModelStatus !== 'downloadable') return;
      if (!controls.canDownloadSpeechModel) throw new Error(`The speech model for locale "${locale}" did not download`);
      controls.speechModelStatus = 'installed';
    },
    transcribeFile: async () =>
      controls.speechModelStatus === 'installed'
        ? controls.transcriptionResult
        : { status: 'unavailable', reason: 'modelNotInstalled' },
  };
}

function createFakeLiveRecognizer(controls: FakeAudioControls): LiveSpeechRecognizer {
  return {
    recognizeSpeech: async ({ signal, onWords }) =>
      controls.liveRecognitionFailure ??
      new Promise((resolve) => {
        const words: string[] = [];
        const endRecognition = (outcome: LiveRecognitionOutcome): void => {
          controls.liveRecognition = null;
          resolve(outcome);
        };
        signal.addEventListener('abort', () => endRecognition('cancelled'));
        controls.liveRecognition = {
          emitSpeech: (text) => {
            for (const word of text.split(' ')) {
              words.push(word);
              onWords([...words]);
            }
          },
          stopRecognition: () => endRecognition('stopped'),
        };
      }),
  };
}

export function createFakeAudio(files: FileStorage): { services: AudioServices; controls: FakeAudioControls } {
  let activeListener: AudioRecordingListener | null = null;

  const controls: FakeAudioControls = {
    speechModelStatus: 'installed',
    canDownloadSpeechModel: true,
    transcriptionResult: { status: 'transcribed', words: [] },
    recordingDurationMs: 20_000,
    recorderStatus: 'idle',
    playbackState: null,
    liveRecognitionFailure: null,
    liveRecognition: null,
    setSpokenText: (spokenText) => {
      const words = spokenText
        .split(' ')
        .map((text, index) => ({ text, startMs: index * WORD_DURATION_MS, endMs: (index + 1) * WORD_DURATION_MS }));
      controls.transcriptionResult = { status: 'transcribed', words };
    },
    emitProgress: (durationMs, level = 0.5) => {
      if (controls.recorderStatus !== 'recording') return;
      controls.recordingDurationMs = durationMs;
      activeListener?.onProgress({ durationMs, level });
    },
    interruptRecording: () => activeListener?.onInterruption(),
  };

  const audioRecorder: AudioRecorder = {
    startRecording: async (listener) => {
      if (activeListener) throw new Error('startRecording was called during another recording');
      activeListener = listener;
      controls.recorderStatus = 'recording';
      await files.writeText(RECORDING_PATH, 'audio');
      return {
        audioPath: RECORDING_PATH,
        pauseRecording: () => {
          controls.recorderStatus = 'paused';
        },
        resumeRecording: () => {
          controls.recorderStatus = 'recording';
        },
        stopRecording: async () => {
          activeListener = null;
          controls.recorderStatus = 'idle';
          return { durationMs: controls.recordingDurationMs };
        },
      };
    },
  };

  return {
    services: {
      audioRecorder,
      audioPlayer: createFakePlayer(controls),
      speechTranscriber: createFakeTranscriber(controls),
      liveSpeechRecognizer: createFakeLiveRecognizer(controls),
    },
    controls,
  };
}
