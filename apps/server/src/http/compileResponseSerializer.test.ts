import { expect, it } from '@jest/globals';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { compileResponseSerializer } from './compileResponseSerializer.ts';

const schema = z.object({ accounts: z.array(z.object({ handle: z.string() })) });
const serializeResponse = compileResponseSerializer({ schema, method: 'GET', url: '/accounts' });

it('omits a field that the schema lacks', () => {
  expect(serializeResponse({ accounts: [{ handle: '@maya', accessToken: 'secret' }] })).toBe(
    '{"accounts":[{"handle":"@maya"}]}',
  );
});

it('refuses a body that does not match the schema', () => {
  expect(() => serializeResponse({ accounts: [{ handle: null }] })).toThrow(ResponseSerializationError);
});
