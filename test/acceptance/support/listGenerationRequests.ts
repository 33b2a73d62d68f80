/** The parsed bodies of the generation requests that a phone has sent. */
export function listGenerationRequests({ sentRequests }) {
  return sentRequests.filter(({ url }) => url.includes('/v1/generations/')).map(({ body }) => JSON.parse(body));
}
