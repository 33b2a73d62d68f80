/** Such as "23%" for 0.231. */
export function formatPercentage(ratio: number): string {
  return `${Math.round(ratio * 100).toLocaleString('en-US')}%`;
}
