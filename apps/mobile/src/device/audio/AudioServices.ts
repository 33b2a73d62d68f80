import type { TimedWord } from '@creator/video-editing';
import type { FilePath } from '../../domain/filePath.ts';

export type AudioRecordingListener = {
  /** Called about every 50 ms while recording. `level` runs from 0 (silence) to 1. */
  onProgress: (progress: { durationMs: number; level: number }) => void;
  /** The system stopped the recording, as for a phone call. The file keeps what was recorded. */
  onInterruption: () => void;
};

export type AudioRecordingSession = {
  /** In `RECORDINGS_DIRECTORY`. The file stays readable when the process ends before `stopRecording`. */
  audioPath: FilePath;
  pauseRecording: () => void;
  resumeRecording: () => void;
  stopRecording: () => Promise<{ durationMs: number }>;
};

export type AudioRecorder = { startRecording: (listener: AudioRecordingListener) => Promise<AudioRecordingSession> };

export type PlaybackState = { isPlaying: boolean; positionMs: number };
/** At the end of the audio, it pauses and returns to the start. */
export type AudioPlayback = {
  play: () => Promise<void>;
  pause: () => void;
  seekTo: (positionMs: number) => void;
  release: () => void;
};
export type AudioPlayer = {
  loadAudio: (audioUri: string, onStateChange: (state: PlaybackState) => void) => AudioPlayback;
};

export type SpeechModelStatus = 'unsupported' | 'downloadable' | 'installed';
export type TranscriptionUnavailableReason = 'modelNotInstalled' | 'unsupportedLocale' | 'permissionDenied';
export type TranscriptionResult =
  { status: 'transcribed'; words: TimedWord[] } | { status: 'unavailable'; reason: TranscriptionUnavailableReason };

export type TranscriptionRequest = {
  /** A 16 kHz mono WAV from `extractAudio`. */
  audioUri: string;
  locale: string;
  /** Uncommon words that the speaker is expected to say. */
  expectedWords?: string[];
};

/** Always on the device: audio never reaches a server. */
export type SpeechTranscriber = {
  getSpeechModelStatus: (locale: string) => Promise<SpeechModelStatus>;
  installSpeechModel: (locale: string) => Promise<void>;
  transcribeFile: (request: TranscriptionRequest) => Promise<TranscriptionResult>;
};

export type LiveRecognitionRequest = {
  locale: string;
  /** Uncommon words that the speaker is expected to say. */
  expectedWords: string[];
  signal: AbortSignal;
  /** Receives every word heard since the start. A later call can revise the last few. */
  onWords: (words: string[]) => void;
};

/** `cancelled`: by the request's `signal`. `stopped`: by the system, as for a phone call. */
export type LiveRecognitionOutcome = 'cancelled' | 'stopped' | TranscriptionUnavailableReason;

/** Listens to the microphone beside the camera, always on the device. */
export type LiveSpeechRecognizer = {
  /** Resolves when recognition ends. */
  recognizeSpeech: (request: LiveRecognitionRequest) => Promise<LiveRecognitionOutcome>;
};

export type AudioServices = {
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  speechTranscriber: SpeechTranscriber;
  liveSpeechRecognizer: LiveSpeechRecognizer;
};
