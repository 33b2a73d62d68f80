/** Earliest first. Stored instants are in UTC, so they sort as strings, without being parsed. */
export function compareInstants(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
