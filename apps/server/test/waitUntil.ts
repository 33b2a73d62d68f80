import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

export async function waitUntil(isSatisfied, timeoutMs = 20_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) throw new Error(`The condition was not satisfied within timeoutMs (${timeoutMs})`);
    await sleep(POLL_INTERVAL_MS);
  }
}
