export type AppleIdentity = {
  /** Apple's stable id for the user: the token's `sub` claim. */
  appleUserId: string;
  nonce: string;
  email: string | null;
};

/** Sign in with Apple. Each function throws when Apple is unreachable. */
export type AppleIdentityClient = {
  /** Resolves to null when the signature, issuer, audience or expiry is invalid. */
  verifyIdentityToken: (identityToken: string) => Promise<AppleIdentity | null>;
  /** Resolves to the refresh token, or to null when the code is expired or was already used. */
  exchangeAuthorizationCode: (authorizationCode: string) => Promise<string | null>;
};
