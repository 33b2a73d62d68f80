/** In decimal units, as iOS Settings shows them: "12 KB", "4.5 MB", "310 MB" or "1.2 GB". */
export function formatByteCount(byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / 1e3);
  if (kilobyteCount < 1000) return `${kilobyteCount} KB`;
  const [size, unit] = Math.round(byteCount / 1e6) < 1000 ? [byteCount / 1e6, 'MB'] : [byteCount / 1e9, 'GB'];
  return `${Number(size.toFixed(size < 100 ? 1 : 0))} ${unit}`;
}
