import { AudioModule, RecordingPresets } from 'expo-audio';
import { convertDecibelsToLevel } from '../../domain/convertDecibelsToLevel.ts';
import type { AudioRecorder, AudioRecordingListener, AudioRecordingSession } from './AudioServices.ts';
import { activateAudioSession, deactivateAudioSession } from './audioSession.ts';

const POLL_INTERVAL_MS = 50;

/** The native constructor takes the iOS options at the top level. */
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY.ios,
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

type NativeRecorder = InstanceType<typeof AudioModule.AudioRecorder>;

function monitorRecorder(recorder: NativeRecorder, listener: AudioRecordingListener): AudioRecordingSession {
  let isPaused = false;
  // The recorder reports 0 once it has stopped.
  let durationMs = 0;

  // expo-audio has no interruption event: it pauses for a phone call and stops on an encoding error.
  const timer = setInterval(() => {
    if (isPaused) return;
    const { isRecording, durationMillis, metering = -Infinity } = recorder.getStatus();
    durationMs = Math.max(durationMs, Math.round(durationMillis));
    if (isRecording) {
      listener.onProgress({ durationMs, level: convertDecibelsToLevel(metering) });
    } else {
      clearInterval(timer);
      listener.onInterruption();
    }
  }, POLL_INTERVAL_MS);

  // A media services reset gives the recorder a new, empty file.
  const audioUri = recorder.uri;

  return {
    pauseRecording: () => {
      isPaused = true;
      recorder.pause();
    },
    resumeRecording: () => {
      isPaused = false;
      recorder.record();
    },
    stopRecording: async () => {
      clearInterval(timer);
      try {
        await recorder.stop();
      } finally {
        recorder.release();
        await deactivateAudioSession();
      }
      if (audioUri === null) throw new Error('recorder.uri is null for a prepared recorder');
      return { audioUri, durationMs };
    },
  };
}

export const audioRecorder: AudioRecorder = {
  startRecording: async (listener) => {
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await activateAudioSession('recording');
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      recorder.release();
      await deactivateAudioSession();
      throw error;
    }
    return monitorRecorder(recorder, listener);
  },
};
