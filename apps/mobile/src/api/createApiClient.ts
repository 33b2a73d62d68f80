import { apiErrorBodySchema, type ApiErrorBody } from '@creator/contracts/apiError';
import {
  buildRouteUrl,
  type ApiRoute,
  type RouteInput,
  type RouteResponse,
  type RouteUrlParts,
} from '@creator/contracts/apiRoute';
import type { Services } from '../device/Services.ts';

const DEFAULT_TIMEOUT_MS = 20_000;

export type ApiFailure =
  /** No answer from our server, so the request may or may not have taken effect. */
  { status: 'unreachable' } | { status: 'failed'; error: ApiErrorBody };

export type ApiResult<Data> = { status: 'succeeded'; data: Data } | ApiFailure;

type RequestOptions = { signal?: AbortSignal; timeoutMs?: number };
type RequestParts = RouteUrlParts & RequestOptions & { body?: unknown };

export type ApiClient = {
  sendRequest: <Route extends ApiRoute>(
    route: Route,
    input: RouteInput<Route> & RequestOptions,
  ) => Promise<ApiResult<RouteResponse<Route>>>;
};

type ApiClientOptions = {
  apiUrl: string;
  fetch: Services['fetch'];
  readSessionToken: () => Promise<string | null>;
  onSessionExpired: () => void;
};

export function createApiClient({ apiUrl, fetch, readSessionToken, onSessionExpired }: ApiClientOptions): ApiClient {
  /** Resolves to null on a network error, timeout or abort, and for a body that is not JSON, such as a captive portal's. */
  async function fetchJson(
    route: ApiRoute,
    { body, signal, timeoutMs = DEFAULT_TIMEOUT_MS, ...urlParts }: RequestParts,
    sessionToken: string | null,
  ): Promise<{ isOk: boolean; json: unknown } | null> {
    const url = apiUrl + buildRouteUrl(route, urlParts);
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const init: RequestInit = {
      method: route.method,
      headers: {
        ...(sessionToken !== null && { Authorization: `Bearer ${sessionToken}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: body === undefined ? undefined : JSON.stringify(body),
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    };
    try {
      const response = await fetch(url, init);
      return { isOk: response.ok, json: await response.json() };
    } catch {
      return null;
    }
  }

  return {
    sendRequest: async (route, input) => {
      const needsSession = route.access !== 'public';
      const sessionToken = needsSession ? await readSessionToken() : null;
      const response = await fetchJson(route, input as RequestParts, sessionToken);
      // A reply to an earlier session must not be applied to the account that is signed in now.
      const hasSessionChanged = needsSession && sessionToken !== (await readSessionToken());
      if (!response || hasSessionChanged) return { status: 'unreachable' };
      if (response.isOk)
        return { status: 'succeeded', data: route.response.parse(response.json) as RouteResponse<typeof route> };

      const { data: error } = apiErrorBodySchema.safeParse(response.json);
      if (!error) return { status: 'unreachable' };
      if (needsSession && error.code === 'unauthorized') onSessionExpired();
      return { status: 'failed', error };
    },
  };
}
