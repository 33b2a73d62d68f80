import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const USER_FOREIGN_KEY_PATTERN = /_(user|buyer)_id_fkey$/;

/** SQLSTATE codes, or the classes that they start with. */
const TRANSIENT_SQL_STATES = Object.values({
  connectionException: '08',
  /** A standby during a failover. */
  readOnlyTransaction: '25006',
  idleTransactionTimeout: '25P03',
  deadlock: '40P01',
  tooManyConnections: '53300',
  connectionsDisallowed: '55000',
  shutdownOrStartup: '57P',
});

const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
const CONNECTING_SYSTEM_CALLS = ['connect', 'getaddrinfo'];

/** The driver gives these errors no code. */
const LOST_CONNECTION_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Whether the same statement can succeed later, as after a restart of PostgreSQL. */
export function isTransientDatabaseError(error: NodeJS.ErrnoException): boolean {
  const { code = '', syscall = '', message } = error;
  if (error instanceof DatabaseError) return TRANSIENT_SQL_STATES.some((prefix) => code.startsWith(prefix));
  return (
    SOCKET_ERROR_CODES.includes(code) ||
    CONNECTING_SYSTEM_CALLS.includes(syscall) ||
    LOST_CONNECTION_PATTERN.test(message)
  );
}

/** Whether a statement failed because it wrote a row for a user who has just been deleted. */
export function isUserForeignKeyViolation(error: Error): boolean {
  return (
    error instanceof DatabaseError &&
    error.code === FOREIGN_KEY_VIOLATION &&
    USER_FOREIGN_KEY_PATTERN.test(error.constraint ?? '')
  );
}
