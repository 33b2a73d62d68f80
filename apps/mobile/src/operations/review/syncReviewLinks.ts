import type { AppRuntime } from '../AppRuntime.ts';

export async function syncReviewLinks(_runtime: AppRuntime): Promise<void> {}
