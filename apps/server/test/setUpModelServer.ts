import { afterAll } from '@jest/globals';
import { startFakeModelServer } from '../../../dev/fakes/generation/startFakeModelServer.ts';
import { createGenerationProvider } from '../src/adapters/generation/createGenerationProvider.ts';

const MODEL_IDS = { anthropic: 'claude-sonnet-5-5', 'openai-compatible': 'gpt-5.4-mini' };

/** Starts the fake model server for one test file. `createProvider` connects the real adapter to it. */
export async function setUpModelServer() {
  const modelServer = await startFakeModelServer();
  afterAll(() => modelServer.stop());

  const createProvider = (protocol = 'anthropic') =>
    createGenerationProvider({
      AI_PROTOCOL: protocol,
      AI_BASE_URL: modelServer.baseUrl,
      AI_API_KEY: 'test-key',
      AI_MODEL: MODEL_IDS[protocol],
    });
  return { ...modelServer, createProvider };
}
