import { hasActiveSession } from '../../domain/account.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { waitForDismissal } from '../waitForDismissal.ts';

/** Selects the sign-in sheet's title. */
export type SignInReason = 'videoHooks' | 'purchase' | 'other';

/** Shows the sign-in sheet when needed. Resolves to whether the caller's action can continue. */
export async function requireSession(
  { store, navigation }: AppRuntime,
  reason: SignInReason = 'other',
): Promise<boolean> {
  if (hasActiveSession(store.getState().account)) return true;
  const dismissal = waitForDismissal(navigation, 'SignIn');
  navigation.navigate('SignIn', { reason });
  await dismissal;
  return hasActiveSession(store.getState().account);
}
