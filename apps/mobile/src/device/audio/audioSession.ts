import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';

/** On iOS, expo-audio resets every field that a mode omits. */
const PLAYBACK_MODE: Partial<AudioMode> = {
  allowsRecording: false,
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
};

export async function activateAudioSession(purpose: 'recording' | 'playback'): Promise<void> {
  await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: purpose === 'recording' });
  // After a deactivation, expo-audio ignores `play` until this call.
  await setIsAudioActiveAsync(true);
}

/** Releases the microphone, and lets another app's music resume. */
export async function deactivateAudioSession(): Promise<void> {
  try {
    await setAudioModeAsync(PLAYBACK_MODE);
    await setIsAudioActiveAsync(false);
  } catch {
    // iOS can refuse both during a phone call, when the session is already inactive. The recording is complete.
  }
}
