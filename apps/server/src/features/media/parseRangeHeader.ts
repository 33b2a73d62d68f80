/** Both indexes are inclusive, as in HTTP. */
type ByteRange = { firstIndex: number; lastIndex: number };

/** Returns null when `rangeHeader` is not a single byte range; HTTP then allows sending the whole file. */
export function parseRangeHeader(
  rangeHeader: string | undefined,
  byteCount: number,
): ByteRange | 'unsatisfiable' | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(rangeHeader ?? '') ?? [];
  if (!first && !last) return null;
  const range = first
    ? { firstIndex: Number(first), lastIndex: Math.min(last ? Number(last) : Infinity, byteCount - 1) }
    : { firstIndex: Math.max(0, byteCount - Number(last)), lastIndex: byteCount - 1 };
  return range.firstIndex <= range.lastIndex ? range : 'unsatisfiable';
}
