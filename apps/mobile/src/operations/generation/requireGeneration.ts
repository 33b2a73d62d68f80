import { countRemainingGenerations } from '../../domain/countRemainingGenerations.ts';
import { requireSession, type SignInReason } from '../account/requireSession.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { waitForDismissal } from '../waitForDismissal.ts';

function isQuotaExhausted({ store, services }: AppRuntime): boolean {
  return countRemainingGenerations(store.getState().account, services.clock.getCurrentTime()) === 0;
}

/** Shows the sign-in sheet and the limit sheet when needed. Resolves to whether the caller's action can continue. */
export async function requireGeneration(runtime: AppRuntime, signInReason?: SignInReason): Promise<boolean> {
  if (!(await requireSession(runtime, signInReason))) return false;
  if (!isQuotaExhausted(runtime)) return true;

  const { navigation } = runtime;
  const dismissal = waitForDismissal(navigation, 'GenerationLimit');
  navigation.navigate('GenerationLimit');
  await dismissal;
  // "See plans" replaces the limit sheet with the paywall.
  if (navigation.getCurrentRoute()?.name === 'Paywall') await waitForDismissal(navigation, 'Paywall');
  return !isQuotaExhausted(runtime);
}
