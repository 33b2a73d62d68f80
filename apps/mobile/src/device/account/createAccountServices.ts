import { openAuthSessionAsync } from 'expo-web-browser';
import type { AccountServices } from './AccountServices.ts';
import { appleSignIn } from './appleSignIn.tsx';
import { createPurchases } from './createPurchases.ts';

export function createAccountServices(): AccountServices {
  return {
    appleSignIn,
    purchases: createPurchases(),
    oauthBrowser: {
      openAuthorization: async (authorizationUrl, redirectUrl) => {
        const result = await openAuthSessionAsync(authorizationUrl, redirectUrl);
        return result.type === 'success' ? result.url : null;
      },
    },
  };
}
