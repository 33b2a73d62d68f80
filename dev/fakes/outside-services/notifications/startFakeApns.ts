import 'reflect-metadata';
import { generateKeyPairSync, KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type Http2ServerRequest, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { jwtVerify } from 'jose';
import type { ApnsOptions } from '../../../../apps/server/src/adapters/notifications/createApnsNotifier.ts';

const HOST = '127.0.0.1';
const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const MAX_PAYLOAD_BYTE_COUNT = 4096;
const APP_IDENTITY = { bundleId: 'com.example.creator', teamId: 'FAKETEAMID', keyId: 'FAKEKEYID0' };

type Refusal = { statusCode: number; reason: string };
type AcceptedPush = { pushToken: string; headers: IncomingHttpHeaders; payload: unknown };

type FakeApns = {
  notifierOptions: ApnsOptions;
  /** Refuses the token's next `requestCount` requests. */
  refusePushToken: (pushToken: string, refusal: Refusal, requestCount?: number) => void;
  listPushes: () => AcceptedPush[];
  stop: () => Promise<void>;
};

async function createLoopbackCertificate(): Promise<{ cert: string; key: string | Buffer }> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=Fake APNs',
    keys,
    signingAlgorithm: ALGORITHM,
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: HOST }])],
  });
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return { cert: certificate.toString('pem'), key };
}

/** An HTTP/2 server on the loopback interface that checks a push's provider token, topic and size as APNs does. */
export async function startFakeApns(): Promise<FakeApns> {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = await createLoopbackCertificate();
  const pendingRefusals = new Map<string, Refusal & { requestCount: number }>();
  const pushes: AcceptedPush[] = [];
  const sessions: Http2Session[] = [];

  async function isAuthorized({ authorization = '' }: IncomingHttpHeaders): Promise<boolean> {
    const options = { algorithms: ['ES256'], issuer: APP_IDENTITY.teamId, maxTokenAge: '1 hour' };
    const token = await jwtVerify(authorization.replace(/^bearer /, ''), publicKey, options).catch(() => null);
    return token?.protectedHeader.kid === APP_IDENTITY.keyId;
  }

  async function receivePush(request: Http2ServerRequest): Promise<Refusal | null> {
    const { method, url, headers } = request;
    const body = await buffer(request);
    const pushToken = /^\/3\/device\/([0-9a-f]+)$/.exec(url)?.[1];
    if (method !== 'POST' || !pushToken) return { statusCode: 404, reason: 'BadPath' };
    if (!(await isAuthorized(headers))) return { statusCode: 403, reason: 'InvalidProviderToken' };
    if (headers['apns-topic'] !== APP_IDENTITY.bundleId) return { statusCode: 400, reason: 'DeviceTokenNotForTopic' };
    if (body.length > MAX_PAYLOAD_BYTE_COUNT) return { statusCode: 413, reason: 'PayloadTooLarge' };
    const refusal = pendingRefusals.get(pushToken);
    if (refusal && refusal.requestCount > 0) {
      refusal.requestCount -= 1;
      return refusal;
    }
    pushes.push({ pushToken, headers, payload: JSON.parse(body.toString()) });
    return null;
  }

  const server = createSecureServer(certificate, (request, response) => {
    void receivePush(request).then((refusal) => {
      response.writeHead(refusal?.statusCode ?? 200).end(refusal ? JSON.stringify({ reason: refusal.reason }) : '');
    });
  });
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    notifierOptions: {
      ...APP_IDENTITY,
      privateKey,
      endpoint: { address: `${HOST}:${port}`, port, ca: [certificate.cert] },
    },
    refusePushToken: (pushToken, refusal, requestCount = Infinity) => {
      pendingRefusals.set(pushToken, { ...refusal, requestCount });
    },
    listPushes: () => [...pushes],
    stop: async () => {
      for (const session of sessions) session.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
