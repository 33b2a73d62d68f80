import { ApiError } from '../../http/ApiError.ts';

export class AppleUnavailableError extends ApiError {
  constructor(path: string, reason: unknown) {
    super('unavailable', `The request to Apple's path (${path}) failed: ${String(reason)}`, {
      userMessage: 'Apple isn’t answering right now. Try again in a moment.',
    });
    this.name = 'AppleUnavailableError';
  }
}

export type AppleIdentity = {
  /** Apple's stable id for the user: the token's `sub` claim. */
  appleUserId: string;
  nonce: string;
  email: string | null;
};

export type AppleAccountEvent = {
  type: 'emailEnabled' | 'emailDisabled' | 'consentRevoked' | 'accountDeleted' | 'unknown';
  appleUserId: string;
  email: string | null;
  issuedAt: Date;
};

/** Sign in with Apple. Each function throws `AppleUnavailableError` when Apple is unreachable. */
export type AppleIdentityClient = {
  /** Resolves to null when the signature, issuer, audience or expiry is invalid. */
  verifyIdentityToken: (identityToken: string) => Promise<AppleIdentity | null>;
  /** Resolves to the refresh token, or to null when the code is expired or was already used. */
  exchangeAuthorizationCode: (authorizationCode: string) => Promise<string | null>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
  /** Resolves to null when the signature, issuer or audience is invalid. */
  verifyAccountNotification: (signedPayload: string) => Promise<AppleAccountEvent | null>;
};
