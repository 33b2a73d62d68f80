import { randomUUID } from 'node:crypto';
import type { Platform } from '@creator/contracts/platforms';
import { z } from 'zod';
import type { Clock } from '../../../../apps/server/src/dependencies.ts';

const tokenKindSchema = z.enum(['code', 'access', 'refresh']);
type TokenKind = z.infer<typeof tokenKindSchema>;

/** What a user has authorized. `scope` is space-separated, and `codeChallenge` is set where the platform uses PKCE. */
const grantSchema = z.object({ username: z.string(), scope: z.string(), codeChallenge: z.string().optional() });
export type Grant = z.infer<typeof grantSchema>;

const claimsSchema = z.object({
  tokenId: z.string(),
  platform: z.string(),
  kind: tokenKindSchema,
  grant: grantSchema,
  /** In system time, which unlike the fake clock never goes back. */
  issuedAtMs: z.number(),
  expiresAtMs: z.number().nullable(),
});
type Claims = z.infer<typeof claimsSchema>;

export type FakeTokenIssuer = {
  /** With a null `lifetimeSeconds`, the token never expires. */
  issueToken: (kind: TokenKind, grant: Grant, lifetimeSeconds: number | null) => string;
  /** Returns null for a token that is malformed, of another kind, expired, consumed or revoked. */
  verifyToken: (kind: TokenKind, token: string) => Grant | null;
  /** Verifies a single-use token, and invalidates it. */
  consumeToken: (kind: TokenKind, token: string) => Grant | null;
  /** Invalidates the tokens of `kinds` that `username` holds now. */
  revokeTokens: (username: string, kinds: TokenKind[]) => void;
};

function readSystemTimeMs(): number {
  return performance.timeOrigin + performance.now();
}

function decodeToken(token: string): Claims | null {
  try {
    return claimsSchema.parse(JSON.parse(Buffer.from(token, 'base64url').toString()));
  } catch {
    return null;
  }
}

/** A token carries its own claims and only invalidations are kept in memory, so tokens survive a restart. */
export function createFakeTokenIssuer(platform: Platform, clock: Clock): FakeTokenIssuer {
  const consumedTokens = new Set<string>();
  const revocationTimesMs = new Map<`${TokenKind}:${string}`, number>();

  function verifyToken(kind: TokenKind, token: string): Grant | null {
    const claims = decodeToken(token);
    if (claims?.platform !== platform || claims.kind !== kind || consumedTokens.has(token)) return null;
    const isExpired = claims.expiresAtMs !== null && claims.expiresAtMs <= clock.getCurrentTime().getTime();
    const isRevoked = claims.issuedAtMs <= (revocationTimesMs.get(`${kind}:${claims.grant.username}`) ?? 0);
    return isExpired || isRevoked ? null : claims.grant;
  }

  return {
    verifyToken,
    issueToken: (kind, grant, lifetimeSeconds) => {
      const expiresAtMs = lifetimeSeconds === null ? null : clock.getCurrentTime().getTime() + lifetimeSeconds * 1000;
      const claims: Claims = {
        tokenId: randomUUID(),
        platform,
        kind,
        grant,
        issuedAtMs: readSystemTimeMs(),
        expiresAtMs,
      };
      return Buffer.from(JSON.stringify(claims)).toString('base64url');
    },
    consumeToken: (kind, token) => {
      const grant = verifyToken(kind, token);
      if (grant) consumedTokens.add(token);
      return grant;
    },
    revokeTokens: (username, kinds) => {
      for (const kind of kinds) revocationTimesMs.set(`${kind}:${username}`, readSystemTimeMs());
    },
  };
}
