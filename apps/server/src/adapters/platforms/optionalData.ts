import type { PostMetrics } from './PlatformClient.ts';
import { isPlatformError } from './PlatformError.ts';

export const MISSING_METRICS: PostMetrics = { viewCount: null, averageWatchMs: null, retentionCurve: null };

/**
 * Resolves to null when the platform withholds the data: the post was deleted, or the user declined a scope that
 * publishing does not need. Neither may expire the account's link.
 */
export async function readOptionalData<Data>(request: Promise<Data>): Promise<Data | null> {
  try {
    return await request;
  } catch (error) {
    if (isPlatformError(error, 'rejected') || isPlatformError(error, 'relinkRequired')) return null;
    throw error;
  }
}
