import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import type { DateTimePickerProps } from './SystemServices.ts';

export function DateTimePicker({ colorScheme, onChange, ...pickerProps }: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => {
        onChange(date);
      }}
    />
  );
}
