import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Without `EXPO_UNSTABLE_HEADLESS`, `expo start` downloads React Native DevTools. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Starts the Expo CLI. `options.env` adds to this process's environment. */
export function spawnExpo(cliArguments: string[], options: SpawnOptions): ChildProcess {
  const cliPath = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  return spawn(process.execPath, [cliPath, ...cliArguments], { ...options, env: { ...process.env, ...options.env } });
}
