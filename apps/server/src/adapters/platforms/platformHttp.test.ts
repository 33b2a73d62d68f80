import { afterAll, expect, it } from '@jest/globals';
import Fastify from 'fastify';
import { z } from 'zod';
import { parseResponseBody, readRetryAfterMs, sendPlatformRequest } from './platformHttp.ts';

const server = Fastify({ forceCloseConnections: true });
server.get('/ids', async () => '{"ids":[7451234567890123457],"count":3,"ratio":0.5}');
server.get('/html', async (_request, reply) => reply.status(503).header('Retry-After', '30').send('<h1>Down</h1>'));
server.get('/silent', (_request, reply) => void reply.hijack());
const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => server.close());

const sendRequest = (path, fields) => sendPlatformRequest({ method: 'GET', url: baseUrl + path, ...fields });

it('reads an integer above 2^53 exactly, as a string', async () => {
  expect((await sendRequest('/ids')).body).toEqual({ ids: ['7451234567890123457'], count: 3, ratio: 0.5 });
});

it('reads Retry-After', async () => {
  expect(readRetryAfterMs(await sendRequest('/html'))).toBe(30_000);
});

it('treats a body of another shape as transient', async () => {
  const response = await sendRequest('/html');
  expect(() => parseResponseBody(response, z.object({}))).toThrow(expect.objectContaining({ kind: 'transient' }));
});

it('treats a timeout as transient, and names only the host', async () => {
  await expect(sendRequest('/silent?upload_id=secret', { timeoutMs: 50 })).rejects.toMatchObject({
    kind: 'transient',
    message: `GET to ${new URL(baseUrl).host} got no response`,
  });
});
