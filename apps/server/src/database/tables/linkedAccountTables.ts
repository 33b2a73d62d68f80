import type { Platform } from '@creator/contracts/platforms';
import type { Generated } from 'kysely';

export type LinkedAccountTables = {
  /** An OAuth authorization that a user has started. Completing it deletes the row. */
  linkAuthorizations: {
    state: string;
    userId: string;
    brandId: string;
    platform: Platform;
    encryptedCodeVerifier: string;
    expiresAt: Date;
  };
  /** One row per brand and remote account, so an `id` never comes to mean another handle. */
  linkedAccounts: {
    id: Generated<string>;
    userId: string;
    brandId: string;
    platform: Platform;
    remoteAccountId: string;
    handle: string;
    /** An `unlinked` row has no tokens. Until it is purged, linking the same account again restores its `id`. */
    status: 'active' | 'expired' | 'unlinked';
    encryptedAccessToken: string | null;
    accessTokenExpiresAt: Date;
    encryptedRefreshToken: string | null;
    /** When the tokens can no longer be refreshed; null when the platform names no date. */
    expiresAt: Date | null;
    isRelinkWarningSent: Generated<boolean>;
    /** Set while `status` is `unlinked`. */
    unlinkedAt: Date | null;
  };
};
