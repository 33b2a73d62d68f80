/**
 * A `fetch` for screen and operation tests that answers contract routes from stubs. It validates each
 * body against the contract. A route without a stub is unreachable.
 */
export function createStubApi() {
  const stubs = [];
  const requests = [];

  function addStub(route, statusCode, reply) {
    const pathPattern = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    stubs.unshift({ route, pathPattern, statusCode, reply });
  }

  async function fetch(url, { method, body }) {
    const { pathname, searchParams } = new URL(url);
    const stub = stubs.find(({ route, pathPattern }) => route.method === method && pathPattern.test(pathname));
    if (!stub) throw new TypeError(`No stub matches ${method} ${pathname}`);

    const parsedBody = stub.route.body?.safeParse(JSON.parse(body));
    if (parsedBody?.error)
      console.error(`The body of ${method} ${pathname} violates the contract: ${parsedBody.error.message}`);
    const request = {
      params: { ...stub.pathPattern.exec(pathname).groups },
      query: Object.fromEntries(searchParams),
      body: parsedBody?.data,
    };
    requests.push({ route: stub.route, request });

    const text = JSON.stringify(typeof stub.reply === 'function' ? await stub.reply(request) : stub.reply);
    return {
      ok: stub.statusCode === 200,
      status: stub.statusCode,
      json: async () => JSON.parse(text),
      text: async () => text,
    };
  }

  return {
    fetch,
    /** `reply` is the response, or a function from `{ params, query, body }` to the response or its promise. */
    stubResponse: (route, reply) => addStub(route, 200, reply),
    stubError: (route, code, details = {}) => addStub(route, 400, { code, message: code, ...details }),
    listRequests: (route) => requests.filter((entry) => entry.route === route).map(({ request }) => request),
  };
}
