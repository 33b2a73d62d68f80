import { MAX_TAKE_DURATION_MS } from '@creator/contracts/limits';

export const MAX_TAKE_MINUTES = MAX_TAKE_DURATION_MS / 60_000;

/** Why a recording or an import gave no take. */
export const TAKE_FAILURE_TEXTS = {
  diskFull: {
    title: 'Your iPhone is out of space',
    message: 'That take couldn’t be saved. Free some up and try again.',
  },
  recordingFailed: {
    title: 'That take didn’t record',
    message: 'The camera stopped before it saved anything. Try again.',
  },
  tooLong: {
    title: 'That video is too long',
    message: `Trim it to ${MAX_TAKE_MINUTES} minutes or less in Photos, then import it again.`,
  },
  unreadable: { title: 'Couldn’t read that video', message: 'The file may be damaged. Film or import another one.' },
};

export type TakeFailure = keyof typeof TAKE_FAILURE_TEXTS;
