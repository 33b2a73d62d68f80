import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { FAKE_BUNDLE_ID } from '../../fakes/outside-services/fakeAppleIdentity.ts';
import { EXAMPLE_BUILD_SETTINGS } from '../exampleBuildSettings.ts';
import { OFFLINE_EXPO_ENVIRONMENT, REPOSITORY_DIRECTORY } from '../spawnExpo.ts';

export const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');

/** Runs an installed package's command with example build settings, and resolves to its standard output. */
export async function runAppCommand(
  command: string,
  commandArguments: string[],
  directory = APP_DIRECTORY,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin', command),
    commandArguments,
    {
      cwd: directory,
      env: {
        ...process.env,
        ...OFFLINE_EXPO_ENVIRONMENT,
        ...EXAMPLE_BUILD_SETTINGS,
        APPLE_BUNDLE_ID: FAKE_BUNDLE_ID,
        APP_SENTRY_DSN: 'https://key@sentry.example.com/1',
        CI: '1',
      },
    },
  );
  return stdout;
}
