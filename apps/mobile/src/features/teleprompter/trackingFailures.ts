/** Why the teleprompter stopped following the speaker's voice. */
export const TRACKING_FAILURE_MESSAGES = {
  permissionDenied: 'Follow voice needs Speech Recognition. Allow it in Settings.',
  modelNotInstalled: 'Follow voice needs Dictation. Turn it on in Settings › General › Keyboard.',
  unsupportedLocale: 'Follow voice doesn’t know this language.',
  nothingHeard: 'Follow voice couldn’t hear you.',
  stopped: 'Your iPhone stopped following your voice.',
};

export type TrackingFailure = keyof typeof TRACKING_FAILURE_MESSAGES;
