import { hash, randomUUID } from 'node:crypto';

/** A 19-digit id that is the same for the same `seed`. It is odd, so parsing it as a number always changes it. */
export function createLargeId(seed: string = randomUUID()): string {
  const offset = BigInt(`0x${hash('sha256', seed).slice(0, 14)}`);
  return String(7_000_000_000_000_000_001n + 2n * offset);
}

/** Like `JSON.stringify`, but writes a bigint as a JSON number. */
export function serializeJson(body: object): string {
  const json = JSON.stringify(body, (_key, value: unknown) =>
    typeof value === 'bigint' ? { bigint: String(value) } : value,
  );
  return json.replace(/\{"bigint":"(\d+)"\}/g, '$1');
}
