/** The UTC instant of a local date and time such as "2027-01-21T09:41", so that a test passes in any time zone. */
export function parseLocalTime(localTime) {
  return new Date(localTime).toISOString();
}
