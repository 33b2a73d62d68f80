import { PlatformError } from './PlatformError.ts';

/** Throws a `relinkRequired` error with `platformMessage` unless the user has granted all of `requiredScopes`. */
export function requireScopes(grantedScopes: string[], requiredScopes: string[], platformMessage: string): void {
  const missingScopes = requiredScopes.filter((scope) => !grantedScopes.includes(scope));
  if (missingScopes.length > 0) {
    throw new PlatformError('relinkRequired', `grantedScopes lacks ${missingScopes.join(', ')}`, { platformMessage });
  }
}
