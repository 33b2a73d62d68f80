import type { z } from 'zod';

/** Who may call a route: anyone, any signed-in user, or a signed-in user of at least that tier. */
export type RouteAccess = 'public' | 'signedIn' | 'pro' | 'studio';

/** One JSON route. The server registers it and the app calls it from this same definition. */
export type ApiRoute = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** A Fastify path; each `:name` segment is a key of `params`. */
  path: string;
  access: RouteAccess;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
};

type InputPart = 'params' | 'query' | 'body';

/** The validated `params`, `query` and `body` of a route; only the parts that it declares. */
export type RouteInput<Route extends ApiRoute> = {
  [Part in InputPart & keyof Route]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends ApiRoute> = z.output<Route['response']>;

export type RouteUrlParts = {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
};

/** The path and query string of a request to `route`. */
export function buildRouteUrl(route: ApiRoute, { params = {}, query = {} }: RouteUrlParts): string {
  const path = route.path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = params[name];
    if (value === undefined) throw new TypeError(`params.${name} is required by ${route.path}`);
    return encodeURIComponent(value);
  });
  const searchParams = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) searchParams.append(name, value);
  }
  const queryString = searchParams.toString();
  return queryString ? `${path}?${queryString}` : path;
}
