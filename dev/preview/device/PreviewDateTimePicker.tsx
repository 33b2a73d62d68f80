import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../../apps/mobile/src/device/system/SystemServices.ts';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';
const INPUT_KINDS = {
  date: { type: 'date', format: DATE_FORMAT, labelFormat: 'MMM D, YYYY' },
  time: { type: 'time', format: TIME_FORMAT, labelFormat: 'h:mm A' },
  datetime: { type: 'datetime-local', format: `${DATE_FORMAT}T${TIME_FORMAT}`, labelFormat: 'ddd MMM D   h:mm A' },
};
/** One for each row that is drawn. */
const MINUTE_OFFSETS = { compact: [0], spinner: [-2, -1, 0, 1, 2] };

/** Has the size of the iOS picker, so that a sheet is as tall as on the phone. A click opens the browser's picker. */
export function PreviewDateTimePicker({
  accessibilityLabel,
  mode,
  display,
  colorScheme,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const currentValue = dayjs(value);

  function applyText(text: string): void {
    const dateTimeTexts = {
      date: `${text}T${currentValue.format(TIME_FORMAT)}`,
      time: `${currentValue.format(DATE_FORMAT)}T${text}`,
      datetime: text,
    };
    if (text) onChange(dayjs(dateTimeTexts[mode]).toDate());
  }

  return (
    <div className={`system-date-picker ${display}`} style={{ colorScheme }}>
      {MINUTE_OFFSETS[display].map((minuteOffset) => (
        <span key={minuteOffset} aria-hidden>
          {currentValue.add(minuteOffset, 'minute').format(INPUT_KINDS[mode].labelFormat)}
        </span>
      ))}
      <input
        aria-label={accessibilityLabel}
        type={INPUT_KINDS[mode].type}
        value={currentValue.format(INPUT_KINDS[mode].format)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => applyText(event.target.value)}
      />
    </div>
  );
}
