import type { AppRuntime } from '../AppRuntime.ts';
import { requestGeneration } from './requestGeneration.ts';

/** Requests nine video hooks for the idea, and opens its deck. */
export async function buildVideoHooks(runtime: AppRuntime, ideaId: string): Promise<void> {
  const request = await requestGeneration(runtime, { type: 'generateVideoHooks', ideaId });
  if (request) runtime.navigation.navigate('VideoHookDeck', { ideaId }, { pop: true });
}
