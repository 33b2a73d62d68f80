import { EXAMPLE_LEGAL_URLS } from '../fakes/exampleLegalUrls.ts';

/** Satisfies app.config.ts for builds that never run the production entry point against a server. */
export const EXAMPLE_BUILD_SETTINGS = {
  PUBLIC_URL: 'https://api.example.com',
  TERMS_URL: EXAMPLE_LEGAL_URLS.termsUrl,
  PRIVACY_URL: EXAMPLE_LEGAL_URLS.privacyUrl,
};
