import { openAuthSessionAsync } from 'expo-web-browser';
import type { OAuthBrowser } from './AccountServices.ts';

/**
 * Linking can follow the sign-in sheet or the paywall at once. iOS cannot present the browser from a screen that is
 * still closing, and the navigator sends no event when a removed screen has closed.
 */
const MODAL_DISMISSAL_MS = 600;

export const oauthBrowser: OAuthBrowser = {
  openAuthorization: async (authorizationUrl, redirectUrl) => {
    await new Promise<void>((resolve) => setTimeout(resolve, MODAL_DISMISSAL_MS));
    const result = await openAuthSessionAsync(authorizationUrl, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },
};
