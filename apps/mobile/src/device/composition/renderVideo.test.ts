import { AppState } from 'react-native';
import { videoCompositionModule } from '../../../modules/video-composition/index.ts';
import { renderVideo } from './renderVideo.ts';

jest.mock('../../../modules/video-composition/index.ts', () => ({
  videoCompositionModule: { renderVideo: jest.fn(), cancelRender: jest.fn(), addListener: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function startRender(controller = new AbortController()) {
  const nativeRender = {};
  const subscription = { remove: jest.fn() };
  const onProgress = jest.fn();
  videoCompositionModule.renderVideo.mockReturnValue(
    new Promise((resolve, reject) => Object.assign(nativeRender, { resolve, reject })),
  );
  videoCompositionModule.addListener.mockReturnValue(subscription);
  jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
  const outcomePromise = renderVideo({}, { onProgress, signal: controller.signal });
  return { nativeRender, subscription, onProgress, controller, outcomePromise };
}

it('forwards progress events', () => {
  const { onProgress } = startRender();
  videoCompositionModule.addListener.mock.lastCall[1]({ progress: 0.4 });
  expect(onProgress).toHaveBeenCalledWith(0.4);
});

it('cancels the native render when the signal aborts', () => {
  startRender().controller.abort();
  expect(videoCompositionModule.cancelRender).toHaveBeenCalledTimes(1);
});

it('does not start with an aborted signal', async () => {
  const controller = new AbortController();
  controller.abort();
  expect(await startRender(controller).outcomePromise).toBe('cancelled');
  expect(videoCompositionModule.renderVideo).not.toHaveBeenCalled();
});

it('removes its listeners after the render', async () => {
  const { nativeRender, subscription, controller, outcomePromise } = startRender();
  nativeRender.resolve('completed');
  await outcomePromise;
  controller.abort();
  expect(subscription.remove).toHaveBeenCalledTimes(2);
  expect(videoCompositionModule.cancelRender).not.toHaveBeenCalled();
});

it('reports a failure after backgrounding as an interruption', async () => {
  const { nativeRender, outcomePromise } = startRender();
  for (const appState of ['background', 'active']) AppState.addEventListener.mock.lastCall[1](appState);
  nativeRender.reject(new Error('Cannot encode'));
  expect(await outcomePromise).toBe('interrupted');
});

it('rejects for a failure in the foreground', async () => {
  const { nativeRender, outcomePromise } = startRender();
  nativeRender.reject(new Error('Cannot encode'));
  await expect(outcomePromise).rejects.toThrow('Cannot encode');
});
