/** Such as "Feb 20", in the time zone of the machine that calls it. */
export function formatShortDate(date: Date): string {
  return date.toLocaleDateString('en-US', { month: 'short', day: 'numeric' });
}
