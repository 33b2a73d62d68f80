import type { RenderPlan } from '@creator/video-editing';
import { AppState } from 'react-native';
import { videoCompositionModule } from '../../../modules/video-composition/index.ts';
import type { RenderOptions, RenderOutcome } from './CompositionServices.ts';

export async function renderVideo(plan: RenderPlan, { onProgress, signal }: RenderOptions): Promise<RenderOutcome> {
  if (signal.aborted) return 'cancelled';
  const appStates = new Set([AppState.currentState]);
  const cancelRender = (): void => void videoCompositionModule.cancelRender();
  const subscriptions = [
    videoCompositionModule.addListener('onRenderProgress', ({ progress }) => onProgress(progress)),
    AppState.addEventListener('change', (appState) => appStates.add(appState)),
  ];
  signal.addEventListener('abort', cancelRender);
  try {
    return await videoCompositionModule.renderVideo(plan);
  } catch (error) {
    // In the background iOS withdraws the codecs and the GPU, which fails an export with several different codes.
    if (appStates.has('background')) return 'interrupted';
    throw error;
  } finally {
    signal.removeEventListener('abort', cancelRender);
    for (const subscription of subscriptions) subscription.remove();
  }
}
