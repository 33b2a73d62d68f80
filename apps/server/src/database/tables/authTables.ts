import type { Generated } from 'kysely';

export type AuthTables = {
  users: {
    id: Generated<string>;
    appleUserId: string;
    email: string | null;
    encryptedAppleRefreshToken: string;
    createdAt: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    /** SHA-256 of the session token, which is never stored. */
    tokenHash: Buffer;
    userId: string;
    expiresAt: Date;
  };
  signInNonces: { nonce: string; expiresAt: Date };
};
