const COMPACT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'K' },
];

/** Such as "950", "1.2K", "19.6K" or "284K". Hermes has no compact number notation. */
export function formatCompactCount(count: number): string {
  // Rounding to three digits first turns 999,500 into "1M" instead of "1000K".
  const unit = COMPACT_UNITS.find(({ size }) => Number(count.toPrecision(3)) >= size);
  if (!unit) return String(Math.round(count));
  const value = count / unit.size;
  return `${value < 100 ? Math.round(value * 10) / 10 : Math.round(value)}${unit.suffix}`;
}

/** Such as "1 view" or "19.6K views". */
export function formatViewCount(viewCount: number): string {
  return `${formatCompactCount(viewCount)} ${viewCount === 1 ? 'view' : 'views'}`;
}
