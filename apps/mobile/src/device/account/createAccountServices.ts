import type { AccountServices } from './AccountServices.ts';
import { appleSignIn } from './appleSignIn.tsx';
import { createPurchases } from './createPurchases.ts';
import { oauthBrowser } from './oauthBrowser.ts';

export function createAccountServices(): AccountServices {
  return { appleSignIn, purchases: createPurchases(), oauthBrowser };
}
