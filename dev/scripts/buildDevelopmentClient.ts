// `npm run ios`: builds the development client with Xcode and installs it on a connected iPhone.
import { once } from 'node:events';
import path from 'node:path';
import { EXAMPLE_BUILD_SETTINGS } from './exampleBuildSettings.ts';
import { REPOSITORY_DIRECTORY, spawnExpo } from './spawnExpo.ts';

async function runExpoOrExit(cliArguments: string[]): Promise<void> {
  const expoProcess = spawnExpo(cliArguments, {
    cwd: path.join(REPOSITORY_DIRECTORY, 'apps/mobile'),
    env: EXAMPLE_BUILD_SETTINGS,
    stdio: 'inherit',
  });
  await once(expoProcess, 'exit');
  if (expoProcess.exitCode !== 0) process.exit(expoProcess.exitCode ?? 1);
}

// `run:ios` generates the Xcode project only when there is none, and would miss a change to app.config.ts.
await runExpoOrExit(['prebuild', '--platform', 'ios']);
await runExpoOrExit(['run:ios', '--no-bundler', '--device', ...process.argv.slice(2)]);
