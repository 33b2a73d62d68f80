import dayjs from 'dayjs';

// Like the time zone, the clock format applies to the whole process, so callers do not pass it.
let uses24HourClock = (): boolean => false;

/** `source` is called for each formatted time, so a changed device setting applies without a restart. */
export function setClockFormatSource(source: () => boolean): void {
  uses24HourClock = source;
}

/** In the phone's time zone and clock format: "6:00 PM" or "18:00". */
export function formatClockTime(time: dayjs.ConfigType): string {
  return dayjs(time).format(uses24HourClock() ? 'HH:mm' : 'h:mm A');
}
