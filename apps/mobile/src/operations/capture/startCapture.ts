import { FREE_IDEA_LIMIT } from '@creator/contracts/tiers';
import { selectProfile } from '../../store/selectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { getCurrentTier, requireTier } from '../billing/requireTier.ts';
import { isBrandReadOnly, requireWritableBrand } from '../brands/requireWritableBrand.ts';
import type { RecordingOutcome } from './startMemoRecording.ts';

export type CaptureMode = 'voice' | 'text';
export type CaptureOptions = {
  mode: CaptureMode;
  postSlotId?: string;
  /** Of a recording that was made before the screen opened, by holding the record dot. */
  recordingOutcome?: RecordingOutcome;
};

function hasReachedIdeaLimit(runtime: AppRuntime): boolean {
  return getCurrentTier(runtime) === 'free' && runtime.store.getState().lifetimeCounts.ideaCount >= FREE_IDEA_LIMIT;
}

export function needsPaywallForIdea(runtime: AppRuntime): boolean {
  return (
    hasReachedIdeaLimit(runtime) || isBrandReadOnly(runtime, selectProfile(runtime.store.getState()).activeBrandId)
  );
}

/** Shows the paywall when the active brand is read-only or the free ideas are used. Resolves to whether a new idea can start. */
export async function requireIdeaQuota(runtime: AppRuntime): Promise<boolean> {
  if (!(await requireWritableBrand(runtime, selectProfile(runtime.store.getState()).activeBrandId))) return false;
  return !hasReachedIdeaLimit(runtime) || (await requireTier(runtime, 'pro', 'ideaLimit'));
}

/** Opens Capture, after any paywall. An unsaved draft always opens: its work is done. */
export async function startCapture(runtime: AppRuntime, options: CaptureOptions): Promise<void> {
  const hasDraft = runtime.store.getState().captureDraft !== null;
  if (hasDraft || (await requireIdeaQuota(runtime))) runtime.navigation.navigate('Capture', options);
}
