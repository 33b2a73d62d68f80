import { z } from 'zod';

export const formHeadersSchema = z.object({
  'content-type': z.string().startsWith('application/x-www-form-urlencoded'),
});

type GrantRequest = { tokenKind: 'code' | 'refresh'; token: string };

/** Reads the code or the refresh token from the form of a token request. */
export function createGrantRequestSchema(redirectUri: string): z.ZodType<GrantRequest> {
  return z.union([
    z
      .object({ grant_type: z.literal('authorization_code'), code: z.string(), redirect_uri: z.literal(redirectUri) })
      .transform((form): GrantRequest => ({ tokenKind: 'code', token: form.code })),
    z
      .object({ grant_type: z.literal('refresh_token'), refresh_token: z.string() })
      .transform((form): GrantRequest => ({ tokenKind: 'refresh', token: form.refresh_token })),
  ]);
}

/** Splits a parameter such as `scope` or `fields`, and refuses a name that is not in `knownNames`. */
export function createNameListSchema(separator: ' ' | ',', knownNames: string[]): z.ZodType<string[]> {
  return z
    .string()
    .transform((names) => names.split(separator))
    .pipe(z.array(z.enum(knownNames)));
}
