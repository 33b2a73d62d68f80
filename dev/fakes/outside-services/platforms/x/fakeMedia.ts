import type { FakeMedia, FakeXState } from './FakeXState.ts';

type ProcessingInfo = { state: string; check_after_secs?: number; error?: { name: string; message: string } };

export function toMediaKey(mediaId: string): string {
  return `7_${mediaId}`;
}

/** Returns undefined for media that has expired or is another user's. */
export function findMedia({ clock, mediaById }: FakeXState, username: string, mediaId: string): FakeMedia | undefined {
  const media = mediaById.get(mediaId);
  return media?.username === username && media.expiresAtMs > clock.getCurrentTime().getTime() ? media : undefined;
}

/** Returns null for media that has not been finalized. */
export function describeProcessing(state: FakeXState, { username, processedAtMs }: FakeMedia): ProcessingInfo | null {
  if (processedAtMs === null) return null;
  if (processedAtMs > state.clock.getCurrentTime().getTime()) return { state: 'in_progress', check_after_secs: 10 };
  const message = state.getSettings(username).processingErrorMessage;
  return message ? { state: 'failed', error: { name: 'InvalidMedia', message } } : { state: 'succeeded' };
}
