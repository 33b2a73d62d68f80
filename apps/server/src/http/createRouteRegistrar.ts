import type { ApiRoute, RouteAccess, RouteInput, RouteResponse } from '@creator/contracts/apiRoute';
import { includesTier, type Tier } from '@creator/contracts/tiers';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from './ApiError.ts';

export type Session = { sessionId: string; userId: string };

type RouteRequest<Route extends ApiRoute> = RouteInput<Route> & (Route['access'] extends 'public' ? unknown : Session);

/** Registers a contract route. `handleRequest` runs only after access and input have been checked. */
export type RegisterRoute = <Route extends ApiRoute>(
  route: Route,
  handleRequest: (request: RouteRequest<Route>) => Promise<RouteResponse<Route>>,
) => void;

type AccessControl = {
  findSession: (sessionToken: string) => Promise<Session | null>;
  getTier: (userId: string) => Promise<Tier>;
};

export function createRouteRegistrar(server: FastifyInstance, { findSession, getTier }: AccessControl): RegisterRoute {
  server.decorateRequest('session', null);

  async function authorizeRequest(request: FastifyRequest, access: RouteAccess): Promise<void> {
    if (access === 'public') return;
    const sessionToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = sessionToken ? await findSession(sessionToken) : null;
    if (!session) throw new ApiError('unauthorized', 'The session token is missing, expired or revoked');
    if (access !== 'signedIn' && !includesTier(await getTier(session.userId), access)) {
      throw new ApiError('tierRequired', `This route requires the "${access}" tier`);
    }
    request.setDecorator('session', session);
  }

  return (route, handleRequest) => {
    server.route({
      method: route.method,
      url: route.path,
      schema: {
        ...(route.params && { params: route.params }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        response: { 200: route.response },
      },
      // After the rate limit, so that refused requests count too, and before the body is read.
      preParsing: (request) => authorizeRequest(request, route.access),
      handler: (request) => {
        const session = request.getDecorator<Session | null>('session');
        // Fastify has validated each part against the route's schema above.
        const routeRequest: unknown = { params: request.params, query: request.query, body: request.body, ...session };
        return handleRequest(routeRequest as RouteRequest<typeof route>);
      },
    });
  };
}
