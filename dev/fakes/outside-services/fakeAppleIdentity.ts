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
  registerRoutes: (server: FastifyInstance) => void;
};

const clientFormSchema = z.object({ client_id: z.literal(FAKE_BUNDLE_ID), client_secret: z.string() });
const codeFormSchema = z.object({ grant_type: z.literal('authorization_code'), code: z.string() });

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
  const unusedCodes = new Set<string>();

  async function issueCredential({ appleUserId, nonce, claims }: CredentialRequest): Promise<Credential> {
    const nowSeconds = Math.floor(Date.now() / 1000);
    const identityToken = await new SignJWT({
      iss: APPLE_ISSUER,
      aud: FAKE_BUNDLE_ID,
      sub: appleUserId,
      iat: nowSeconds,
      exp: nowSeconds + 600,
      nonce,
      email: `${appleUserId}@privaterelay.example`,
      email_verified: 'true',
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: signingKeyId })
      .sign(signingKeys.privateKey);
    const authorizationCode = randomUUID();
    unusedCodes.add(authorizationCode);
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
      if (!unusedCodes.delete(form.code)) return reply.status(400).send({ error: 'invalid_grant' });
      return {
        access_token: randomUUID(),
        token_type: 'Bearer',
        expires_in: 3600,
        refresh_token: `apple-refresh-${randomUUID()}`,
      };
    });

    // Not part of Apple's protocol: the fake sign-in dialog of the app calls it.
    server.post('/apple/device/credentials', (request) =>
      issueCredential(z.object({ appleUserId: z.string(), nonce: z.string() }).parse(request.body)),
    );
  }

  return { clientOptions, issueCredential, registerRoutes };
}
