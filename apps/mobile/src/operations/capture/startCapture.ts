import { FREE_IDEA_LIMIT } from '@creator/contracts/tiers';
import type { AppRuntime } from '../AppRuntime.ts';
import { getCurrentTier, requireTier } from '../billing/requireTier.ts';
import type { RecordingOutcome } from './startMemoRecording.ts';

export type CaptureMode = 'voice' | 'text';
export type CaptureOptions = {
  mode: CaptureMode;
  postSlotId?: string;
  /** Of a recording that was made before the screen opened, by holding the record dot. */
  recordingOutcome?: RecordingOutcome;
};

export function hasReachedIdeaLimit(runtime: AppRuntime): boolean {
  return getCurrentTier(runtime) === 'free' && runtime.store.getState().lifetimeCounts.ideaCount >= FREE_IDEA_LIMIT;
}

/** Opens Capture, after the paywall when the free ideas are used. An unsaved draft always opens: its work is done. */
export async function startCapture(runtime: AppRuntime, options: CaptureOptions): Promise<void> {
  const needsUpgrade = runtime.store.getState().captureDraft === null && hasReachedIdeaLimit(runtime);
  if (needsUpgrade && !(await requireTier(runtime, 'pro', 'ideaLimit'))) return;
  runtime.navigation.navigate('Capture', options);
}
