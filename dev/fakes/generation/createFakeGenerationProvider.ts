import type { GenerationProvider } from '../../../apps/server/src/adapters/generation/GenerationProvider.ts';
import { writeFakePostDrafts, writeFakeScript, writeFakeVideoHooks } from './fakeReplies.ts';

export function createFakeGenerationProvider(): GenerationProvider {
  return {
    generateVideoHooks: async (request) => ({ status: 'succeeded', reply: writeFakeVideoHooks(request) }),
    generateScript: async (request) => ({ status: 'succeeded', reply: writeFakeScript(request) }),
    generatePostDrafts: async (request) => ({ status: 'succeeded', reply: writeFakePostDrafts(request) }),
  };
}
