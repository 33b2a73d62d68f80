// `npm run ios`: builds the development client with Xcode and installs it on a connected iPhone.
import path from 'node:path';
import { EXAMPLE_BUILD_SETTINGS } from './exampleBuildSettings.ts';
import { REPOSITORY_DIRECTORY, spawnExpo } from './spawnExpo.ts';

spawnExpo(['run:ios', '--no-bundler', '--device', ...process.argv.slice(2)], {
  cwd: path.join(REPOSITORY_DIRECTORY, 'apps/mobile'),
  env: EXAMPLE_BUILD_SETTINGS,
  stdio: 'inherit',
}).on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 1;
});
