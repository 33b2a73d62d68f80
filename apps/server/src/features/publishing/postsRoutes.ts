import {
  cancelPostRoute,
  confirmPostRoute,
  listChangedPostsRoute,
  markPostPublishedRoute,
  retryPostRoute,
} from '@creator/contracts/postsApi';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { confirmPost } from './confirmPost.ts';
import { cancelPost, listChangedPosts, markPostPublished, retryPost } from './postsService.ts';
import type { PublishingDependencies } from './postTransitions.ts';

export function registerPostsRoutes(registerRoute: RegisterRoute, dependencies: PublishingDependencies): void {
  registerRoute(confirmPostRoute, ({ userId, params, body }) =>
    confirmPost(dependencies, { ...body, ...params, userId }),
  );

  registerRoute(cancelPostRoute, async ({ userId, params, body }) => ({
    post: await cancelPost(dependencies, { ...body, ...params, userId }),
  }));

  registerRoute(retryPostRoute, ({ userId, params, body }) => retryPost(dependencies, { ...body, ...params, userId }));

  registerRoute(markPostPublishedRoute, ({ userId, params, body }) =>
    markPostPublished(dependencies, { ...body, ...params, userId }),
  );

  registerRoute(listChangedPostsRoute, ({ userId, query }) => listChangedPosts(dependencies, userId, query.cursor));
}
