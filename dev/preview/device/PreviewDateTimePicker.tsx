import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../../apps/mobile/src/device/system/SystemServices.ts';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';
const INPUT_KINDS = {
  date: { type: 'date', format: DATE_FORMAT },
  time: { type: 'time', format: TIME_FORMAT },
  datetime: { type: 'datetime-local', format: `${DATE_FORMAT}T${TIME_FORMAT}` },
};

export function PreviewDateTimePicker({
  accessibilityLabel,
  mode,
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
    <input
      aria-label={accessibilityLabel}
      className="system-date-picker"
      style={{ colorScheme }}
      type={INPUT_KINDS[mode].type}
      value={currentValue.format(INPUT_KINDS[mode].format)}
      onChange={(event) => {
        applyText(event.target.value);
      }}
    />
  );
}
