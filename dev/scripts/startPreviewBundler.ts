import type { ChildProcess } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { OFFLINE_EXPO_ENVIRONMENT, REPOSITORY_DIRECTORY, spawnExpo } from './spawnExpo.ts';

const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/preview');
const POLLING_INTERVAL_MS = 250;

async function isBundlerServing(url: string): Promise<boolean> {
  const response = await fetch(`${url}/samples/take.words.json`).catch(() => null);
  return response?.headers.get('content-type')?.includes('json') ?? false;
}

/** Resolves when Metro serves the preview on loopback. */
export async function startPreviewBundler(port: number): Promise<{ url: string; bundler: ChildProcess }> {
  copyFileSync(
    new URL(import.meta.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')),
    path.join(PREVIEW_DIRECTORY, 'public/canvaskit.wasm'),
  );
  const bundler = spawnExpo(['start', '--localhost', '--port', String(port)], {
    cwd: PREVIEW_DIRECTORY,
    env: OFFLINE_EXPO_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const url = `http://localhost:${port}`;
  while (!(await isBundlerServing(url))) {
    if (bundler.exitCode !== null)
      throw new Error(`The bundler exited with status ${bundler.exitCode}. Check that port ${port} is free.`);
    await setTimeout(POLLING_INTERVAL_MS);
  }
  return { url, bundler };
}
