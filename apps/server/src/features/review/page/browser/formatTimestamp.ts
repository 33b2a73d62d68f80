/** Minutes and whole elapsed seconds, such as "0:05". */
export function formatTimestamp(timeMs: number): string {
  const secondCount = Math.floor(timeMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
