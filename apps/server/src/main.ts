import closeWithGrace from 'close-with-grace';
import { APPLE_ROOT_CERTIFICATE } from './adapters/app-store/appleRootCertificate.ts';
import { createAppStoreVerifier } from './adapters/app-store/createAppStoreVerifier.ts';
import { APPLE_ISSUER, createAppleIdentityClient } from './adapters/apple-identity/createAppleIdentityClient.ts';
import { createSecretCipher } from './adapters/createSecretCipher.ts';
import { createSentryErrorReporter } from './adapters/error-reporting/createSentryErrorReporter.ts';
import { createGenerationProvider } from './adapters/generation/createGenerationProvider.ts';
import { createDiskMediaStorage } from './adapters/media-storage/createDiskMediaStorage.ts';
import { createNotificationAdapters } from './adapters/notifications/createNotificationAdapters.ts';
import { createPlatformClients } from './adapters/platforms/createPlatformClients.ts';
import { buildServer, type ServerDependencies } from './buildServer.ts';
import { readSettingsOrExit } from './configuration/parseSettings.ts';
import { serverSettingsSchema } from './configuration/serverSettings.ts';
import { createLogger } from './createLogger.ts';
import { createDatabase } from './database/createDatabase.ts';
import { startJobQueue } from './jobs/startJobQueue.ts';
import { startWorkers } from './startWorkers.ts';

const SHUTDOWN_TIMEOUT_MS = 90_000;
/** Leaves time to release the jobs that are still running. The queue's default is 30 seconds. */
const JOB_SHUTDOWN_TIMEOUT_MS = 80_000;

const settings = readSettingsOrExit(serverSettingsSchema);
const logger = createLogger(settings.LOG_LEVEL);
const errorReporter = createSentryErrorReporter(settings.SENTRY_DSN);

const dependencies: ServerDependencies = {
  logger,
  database: createDatabase(settings.DATABASE_URL, logger),
  jobQueue: await startJobQueue(settings.DATABASE_URL, logger),
  clock: { getCurrentTime: () => new Date() },
  errorReporter,
  secretCipher: createSecretCipher(settings.TOKEN_ENCRYPTION_KEY),
  urlSigningKey: settings.URL_SIGNING_KEY,
  publicUrl: settings.PUBLIC_URL,
  trustedProxies: settings.TRUSTED_PROXIES,
  maxRequestsPerMinute: settings.MAX_REQUESTS_PER_MINUTE,
  ...createNotificationAdapters(settings),
  aiProviderName: settings.AI_PROVIDER_NAME,
  generationProvider: createGenerationProvider(settings),
  mediaStorage: await createDiskMediaStorage(settings.MEDIA_DIRECTORY),
  platformClients: createPlatformClients(settings),
  appleIdentityClient: createAppleIdentityClient({
    baseUrl: APPLE_ISSUER,
    bundleId: settings.APPLE_BUNDLE_ID,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_SIGN_IN_KEY_ID,
    privateKey: settings.APPLE_SIGN_IN_PRIVATE_KEY,
  }),
  appStoreVerifier: createAppStoreVerifier({
    rootCertificates: [APPLE_ROOT_CERTIFICATE],
    shouldCheckRevocation: true,
    bundleId: settings.APPLE_BUNDLE_ID,
    appAppleId: settings.APPLE_APP_ID,
  }),
};

const server = await buildServer(dependencies);
if (settings.RUN_WORKERS) await startWorkers(dependencies);
await server.listen({ host: settings.HOST, port: settings.PORT });

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error }) => {
  if (error) {
    logger.error({ err: error }, 'Shutting down after an uncaught error');
    errorReporter.reportError(error);
  }
  // The workers take no new job while the last requests finish. Those can still send jobs, so the queue closes later.
  await Promise.all([server.close(), dependencies.jobQueue.stop({ close: false, timeout: JOB_SHUTDOWN_TIMEOUT_MS })]);
  await dependencies.jobQueue.stop();
  await dependencies.database.destroy();
  await errorReporter.flushReports();
});
