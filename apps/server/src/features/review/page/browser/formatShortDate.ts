const SHORT_DATE_FORMAT = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric' });

/** Such as "Feb 20", in the time zone of the machine that calls it. */
export function formatShortDate(date: Date): string {
  return SHORT_DATE_FORMAT.format(date);
}
