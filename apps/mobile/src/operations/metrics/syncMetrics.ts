import type { AppRuntime } from '../AppRuntime.ts';

export async function syncMetrics(_runtime: AppRuntime): Promise<void> {}
