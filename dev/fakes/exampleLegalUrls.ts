export const EXAMPLE_LEGAL_URLS = { termsUrl: 'https://example.com/terms', privacyUrl: 'https://example.com/privacy' };
