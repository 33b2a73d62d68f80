import {
  createReviewLinkRoute,
  listChangedReviewLinksRoute,
  revokeReviewLinkRoute,
} from '@creator/contracts/reviewApi';
import type { FastifyInstance } from 'fastify';
import type { RegisterRoute } from '../../http/createRouteRegistrar.ts';
import { registerAssetRoutes } from './page/registerAssetRoutes.ts';
import { registerReviewerRoutes } from './page/registerReviewerRoutes.ts';
import {
  createReviewLink,
  listChangedReviewLinks,
  REVIEW_PAGE_PREFIX,
  revokeReviewLink,
  type ReviewDependencies,
} from './reviewLinksService.ts';

export function registerReviewRoutes(registerRoute: RegisterRoute, dependencies: ReviewDependencies): void {
  registerRoute(createReviewLinkRoute, ({ userId, body }) => createReviewLink(dependencies, userId, body));
  registerRoute(listChangedReviewLinksRoute, ({ userId, query }) =>
    listChangedReviewLinks(dependencies, userId, query.cursor),
  );
  registerRoute(revokeReviewLinkRoute, async ({ userId, params }) => ({
    reviewLink: await revokeReviewLink(dependencies, userId, params.reviewLinkId),
  }));
}

/** What a reviewer's browser requests, without a session. */
export async function registerReviewPageRoutes(
  server: FastifyInstance,
  dependencies: ReviewDependencies,
): Promise<void> {
  await registerAssetRoutes(server);
  await server.register(
    (scope, _options, done) => {
      registerReviewerRoutes(scope, dependencies);
      done();
    },
    { prefix: REVIEW_PAGE_PREFIX },
  );
}
