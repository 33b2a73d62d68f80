import type { KeyObject } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import { AppleUnavailableError, type AppleAccountEvent, type AppleIdentityClient } from './AppleIdentityClient.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const KEY_SET_PATH = '/auth/keys';
const REQUEST_TIMEOUT_MS = 10_000;

/** The jose errors that describe the token. Any other error means that the key set was not loaded. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const identityClaimsSchema = z.object({ sub: z.string(), nonce: z.string(), email: z.string().optional() });
const tokenResponseSchema = z.union([z.object({ refresh_token: z.string() }), z.object({ error: z.string() })]);

/** Apple sends `events` as a JSON string, and documents it as an object. */
const notificationClaimsSchema = z.object({
  iat: z.number(),
  events: z.preprocess(
    (events): unknown => (typeof events === 'string' ? JSON.parse(events) : events),
    z.object({ type: z.string(), sub: z.string(), email: z.string().optional() }),
  ),
});

/** Apple's documentation has used both spellings of the deletion event. */
const EVENT_TYPES = new Map<string, AppleAccountEvent['type']>([
  ['email-enabled', 'emailEnabled'],
  ['email-disabled', 'emailDisabled'],
  ['consent-revoked', 'consentRevoked'],
  ['account-deleted', 'accountDeleted'],
  ['account-delete', 'accountDeleted'],
]);

export type AppleIdentityOptions = {
  baseUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
};

export function createAppleIdentityClient(options: AppleIdentityOptions): AppleIdentityClient {
  // jose caches the key set, and fetches it again when a token names an unknown key.
  const keySet = createRemoteJWKSet(new URL(options.baseUrl + KEY_SET_PATH));

  async function verifyToken(token: string): Promise<JWTPayload | null> {
    try {
      const { payload } = await jwtVerify(token, keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience: options.bundleId,
      });
      return payload;
    } catch (error) {
      if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
      throw new AppleUnavailableError(KEY_SET_PATH, error);
    }
  }

  async function postClientForm(path: string, fields: Record<string, string>): Promise<Response> {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
      .setIssuer(options.teamId)
      .setSubject(options.bundleId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(options.privateKey);
    const response = await fetch(options.baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: options.bundleId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch((error: unknown) => {
      throw new AppleUnavailableError(path, error);
    });
    if (response.status >= 500) throw new AppleUnavailableError(path, `status ${response.status}`);
    return response;
  }

  return {
    verifyIdentityToken: async (identityToken) => {
      const { data: claims } = identityClaimsSchema.safeParse(await verifyToken(identityToken));
      return claims ? { appleUserId: claims.sub, nonce: claims.nonce, email: claims.email ?? null } : null;
    },

    exchangeAuthorizationCode: async (authorizationCode) => {
      const response = await postClientForm('/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      const body = tokenResponseSchema.parse(await response.json());
      if ('refresh_token' in body) return body.refresh_token;
      if (body.error === 'invalid_grant') return null;
      throw new Error(`Apple's token endpoint returned status ${response.status} with error "${body.error}"`);
    },

    revokeRefreshToken: async (token) => {
      const response = await postClientForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      if (!response.ok) throw new Error(`Apple's revocation endpoint returned status ${response.status}`);
    },

    verifyAccountNotification: async (signedPayload) => {
      const { data: claims } = notificationClaimsSchema.safeParse(await verifyToken(signedPayload));
      if (!claims) return null;
      const { type, sub: appleUserId, email = null } = claims.events;
      return { type: EVENT_TYPES.get(type) ?? 'unknown', appleUserId, email, issuedAt: new Date(claims.iat * 1000) };
    },
  };
}
