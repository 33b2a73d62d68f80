import { hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import type { CoreDependencies } from '../../dependencies.ts';
import type { Session } from '../../http/createRouteRegistrar.ts';
import { insertSession, listSessions, updateSessionExpiry } from './authRepository.ts';

const DAY_MS = 24 * 3_600_000;
/** A session expires after this many days without a request. */
const SESSION_IDLE_TIMEOUT_DAYS = 90;

type SessionDependencies = Pick<CoreDependencies, 'database' | 'clock'>;

function hashToken(sessionToken: string): Buffer {
  return hash('sha256', sessionToken, 'buffer');
}

function calculateSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_DAYS * DAY_MS);
}

export async function issueSessionToken({ database, clock }: SessionDependencies, userId: string): Promise<string> {
  const sessionToken = randomBytes(32).toString('base64url');
  const expiresAt = calculateSessionExpiry(clock.getCurrentTime());
  await insertSession(database, { tokenHash: hashToken(sessionToken), userId, expiresAt });
  return sessionToken;
}

/**
 * The returned function also extends the session, at most once a day. Requests that arrive in the same turn of the
 * event loop share one query. Nothing is cached, so a session that any process has deleted is refused at once.
 */
export function createSessionFinder({
  database,
  clock,
}: SessionDependencies): (sessionToken: string) => Promise<Session | null> {
  const sessionLoader = new DataLoader(
    async (tokenHashes: readonly Buffer[]) => {
      const sessions = await listSessions(database, { tokenHashes });
      return tokenHashes.map((tokenHash) => sessions.find((session) => session.tokenHash.equals(tokenHash)));
    },
    { cache: false, batchScheduleFn: (runBatch) => setImmediate(runBatch) },
  );

  return async (sessionToken) => {
    const session = await sessionLoader.load(hashToken(sessionToken));
    const now = clock.getCurrentTime();
    if (!session || session.expiresAt <= now) return null;
    const expiresAt = calculateSessionExpiry(now);
    const isExtensionDue = expiresAt.getTime() - session.expiresAt.getTime() >= DAY_MS;
    if (isExtensionDue) await updateSessionExpiry(database, session.id, expiresAt);
    return { sessionId: session.id, userId: session.userId };
  };
}
