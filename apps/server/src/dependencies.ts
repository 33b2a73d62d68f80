import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { SecretCipher } from './adapters/createSecretCipher.ts';
import type { ErrorReporter } from './adapters/error-reporting/ErrorReporter.ts';
import type { Database } from './database/Database.ts';

export type Clock = { getCurrentTime: () => Date };

/** What any feature may need. A feature picks from these and adds its own adapters. */
export type CoreDependencies = {
  database: Database;
  jobQueue: PgBoss;
  clock: Clock;
  logger: Logger;
  errorReporter: ErrorReporter;
  secretCipher: SecretCipher;
  /** Signs expiring URLs. */
  urlSigningKey: Uint8Array;
  /** The origin at which phones and platforms reach this server, without a trailing slash. */
  publicUrl: string;
};

export type JobDependencies = Pick<CoreDependencies, 'jobQueue' | 'logger' | 'errorReporter'>;
