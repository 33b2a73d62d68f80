import { useEffect } from 'react';
import { activateAudioSession } from './audio/audioSession.ts';

/**
 * Makes a video audible through the speaker. The default audio session obeys the silent switch, and a
 * recording can leave it routed to the earpiece.
 */
export function usePlaybackAudioSession(isPlaying: boolean): void {
  useEffect(() => {
    if (!isPlaying) return;
    // iOS refuses during a phone call, which keeps the speaker. That is no error of the player.
    activateAudioSession('playback').catch(() => undefined);
  }, [isPlaying]);
}
