import type { ChildProcess } from 'node:child_process';
import closeWithGrace from 'close-with-grace';
import type { ServerWithFakes } from '../server/startServerWithFakes.ts';

const SHUTDOWN_TIMEOUT_MS = 5000;

/** Stops the server and the bundler on Ctrl-C, on an uncaught error, and when the bundler exits. */
export function registerShutdown(server: ServerWithFakes, bundler: ChildProcess): void {
  const { close } = closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err: error }) => {
    if (error) console.error(error);
    bundler.removeAllListeners('exit').kill();
    await server.stop();
  });
  bundler.once('exit', () => close());
}
