import type { Post } from '../../domain/post.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { requireTier } from '../billing/requireTier.ts';
import { requireWritableBrand } from '../brands/requireWritableBrand.ts';
import { requirePostOwner } from './postRequests.ts';

/** Shows the sign-in sheet or the paywall when needed. Resolves to whether the user can edit or move a confirmed post. */
export async function requirePostChange(runtime: AppRuntime, post: Post): Promise<boolean> {
  return (
    (await requirePostOwner(runtime, post)) &&
    (await requireWritableBrand(runtime, post.brandId)) &&
    (await requireTier(runtime, 'pro', 'publishing'))
  );
}
