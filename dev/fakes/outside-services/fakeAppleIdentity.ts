import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { exportJWK, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import {
  APPLE_ISSUER,
  type AppleIdentityOptions,
} from '../../../apps/server/src/adapters/apple-identity/createAppleIdentityClient.ts';

export const FAKE_BUNDLE_ID = 'com.example.creatorpipeline';

type Credential = { identityToken: string; authorizationCode: string };
type CredentialRequest = { appleUserId: string; nonce: string; claims?: JWTPayload };

export type FakeAppleIdentity = {
  /** The developer account that this fake accepts. */
  clientOptions: Omit<AppleIdentityOptions, 'baseUrl'>;
  /** What an iPhone returns from the sign-in dialog. `claims` replaces claims of the identity token. */
  issueCredential: (request: CredentialRequest) => Promise<Credential>;
  /** Signs `claims` as Apple does, with its issuer, our audience and a ten-minute lifetime by default. */
  signClaims: (claims: JWTPayload) => Promise<string>;
  /** The Apple user ids whose refresh token has been revoked. */
  listRevokedUserIds: () => string[];
  registerRoutes: (server: FastifyInstance) => void;
};

const clientFormSchema = z.object({ client_id: z.literal(FAKE_BUNDLE_ID), client_secret: z.string() });
const codeFormSchema = z.object({ grant_type: z.literal('authorization_code'), code: z.string() });
const revocationFormSchema = z.object({ token_type_hint: z.literal('refresh_token'), token: z.string() });
const REFRESH_TOKEN_PREFIX = 'apple-refresh-';

/** Speaks the protocol of appleid.apple.com. */
export function createFakeAppleIdentity(): FakeAppleIdentity {
  const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const signingKeyId = randomUUID();
  const developerKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const clientOptions = {
    bundleId: FAKE_BUNDLE_ID,
    teamId: 'FAKETEAMID',
    keyId: 'FAKEKEYID',
    privateKey: developerKeys.privateKey,
  };
  const appleUserIdsByUnusedCode = new Map<string, string>();
  const revokedUserIds: string[] = [];

  function signClaims(claims: JWTPayload): Promise<string> {
    const nowSeconds = Math.floor(Date.now() / 1000);
    return new SignJWT({ iss: APPLE_ISSUER, aud: FAKE_BUNDLE_ID, iat: nowSeconds, exp: nowSeconds + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: signingKeyId })
      .sign(signingKeys.privateKey);
  }

  async function issueCredential({ appleUserId, nonce, claims }: CredentialRequest): Promise<Credential> {
    const email = `${appleUserId}@privaterelay.example`;
    const identityToken = await signClaims({ sub: appleUserId, nonce, email, email_verified: 'true', ...claims });
    const authorizationCode = randomUUID();
    appleUserIdsByUnusedCode.set(authorizationCode, appleUserId);
    return { identityToken, authorizationCode };
  }

  async function isValidClient(form: unknown): Promise<boolean> {
    try {
      const { protectedHeader } = await jwtVerify(clientFormSchema.parse(form).client_secret, developerKeys.publicKey, {
        algorithms: ['ES256'],
        issuer: clientOptions.teamId,
        subject: FAKE_BUNDLE_ID,
        audience: APPLE_ISSUER,
        requiredClaims: ['iat', 'exp'],
      });
      return protectedHeader.kid === clientOptions.keyId;
    } catch {
      return false;
    }
  }

  function registerRoutes(server: FastifyInstance): void {
    server.get('/apple/auth/keys', async () => ({
      keys: [{ ...(await exportJWK(signingKeys.publicKey)), kid: signingKeyId, alg: 'RS256', use: 'sig' }],
    }));

    server.post('/apple/auth/token', async (request, reply) => {
      if (!(await isValidClient(request.body))) return reply.status(400).send({ error: 'invalid_client' });
      const { data: form } = codeFormSchema.safeParse(request.body);
      if (!form) return reply.status(400).send({ error: 'invalid_request' });
      const appleUserId = appleUserIdsByUnusedCode.get(form.code);
      if (!appleUserId) return reply.status(400).send({ error: 'invalid_grant' });
      appleUserIdsByUnusedCode.delete(form.code);
      return {
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3600,
        refresh_token: REFRESH_TOKEN_PREFIX + appleUserId,
      };
    });

    server.post('/apple/auth/revoke', async (request, reply) => {
      if (!(await isValidClient(request.body))) return reply.status(400).send({ error: 'invalid_client' });
      const { data: form } = revocationFormSchema.safeParse(request.body);
      if (!form?.token.startsWith(REFRESH_TOKEN_PREFIX)) return reply.status(400).send({ error: 'invalid_request' });
      revokedUserIds.push(form.token.slice(REFRESH_TOKEN_PREFIX.length));
      return reply.send();
    });

    // Not part of Apple's protocol: the fake sign-in dialog of the app calls it.
    server.post('/apple/device/credentials', (request) =>
      issueCredential(z.object({ appleUserId: z.string(), nonce: z.string() }).parse(request.body)),
    );
  }

  return { clientOptions, issueCredential, signClaims, listRevokedUserIds: () => revokedUserIds, registerRoutes };
}
