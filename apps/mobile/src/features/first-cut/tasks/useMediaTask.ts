import { useEffect, useEffectEvent, useState } from 'react';
import { useActionRunner } from '../../../design-system/useActionRunner.ts';
import { useServices } from '../../../device/useServices.ts';
import type { MediaTaskResult } from '../../../operations/first-cut/runMediaTask.ts';

type MediaTaskState<Progress, Value> = { status: 'running'; progress: Progress | null } | MediaTaskResult<Value>;

type MediaTaskCallbacks<Progress, Value> = {
  runTask: (options: {
    signal: AbortSignal;
    onProgress: (progress: Progress) => void;
  }) => Promise<MediaTaskResult<Value>>;
  onSuccess: (value: Value) => unknown;
};

/** Starts a task when the component mounts, and cancels it when the component unmounts. */
export function useMediaTask<Progress, Value>({
  runTask,
  onSuccess,
}: MediaTaskCallbacks<Progress, Value>): { state: MediaTaskState<Progress, Value>; retryTask: () => void } {
  const { playHaptic } = useServices();
  const runAction = useActionRunner();
  const [state, setState] = useState<MediaTaskState<Progress, Value>>({ status: 'running', progress: null });
  const [attemptIndex, setAttemptIndex] = useState(0);

  const runAttempt = useEffectEvent(async (signal: AbortSignal) => {
    const result = await runTask({
      signal,
      onProgress: (progress) =>
        setState((current) => (current.status === 'running' ? { status: 'running', progress } : current)),
    });
    if (signal.aborted) return;
    setState(result);
    playHaptic(result.status === 'succeeded' ? 'success' : 'error');
    if (result.status === 'succeeded') await onSuccess(result.value);
  });

  useEffect(() => {
    const controller = new AbortController();
    runAction(() => runAttempt(controller.signal));
    return () => controller.abort();
  }, [runAction, attemptIndex]);

  function retryTask(): void {
    setState({ status: 'running', progress: null });
    setAttemptIndex(attemptIndex + 1);
  }

  return { state, retryTask };
}
