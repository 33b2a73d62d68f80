import type { AppRuntime } from '../AppRuntime.ts';

export function startNotificationTasks(_runtime: AppRuntime): () => void {
  return () => undefined;
}
