import type { GenerationProvider } from '../../../apps/server/src/adapters/generation/GenerationProvider.ts';
import { writeFakePostDrafts } from './writeFakePostDrafts.ts';
import { writeFakeScript } from './writeFakeScript.ts';
import { writeFakeVideoHooks } from './writeFakeVideoHooks.ts';

/** Builds valid replies from the request's own text with English templates. A repeated request gets another variant. */
export function createFakeGenerationProvider(): GenerationProvider {
  const requestCounts = new Map<string, number>();

  function getNextVariantIndex(requestKey: string): number {
    const requestCount = requestCounts.get(requestKey) ?? 0;
    requestCounts.set(requestKey, requestCount + 1);
    return requestCount;
  }

  return {
    generateVideoHooks: async (request) => ({
      status: 'succeeded',
      reply: writeFakeVideoHooks(request, getNextVariantIndex(`videoHooks:${request.summary}`)),
    }),
    generateScript: async (request) => ({
      status: 'succeeded',
      reply: writeFakeScript(request, getNextVariantIndex(`script:${request.summary}`)),
    }),
    generatePostDrafts: async (request) => ({ status: 'succeeded', reply: writeFakePostDrafts(request) }),
  };
}
