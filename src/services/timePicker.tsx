import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

export interface TimeFieldProps {
  /** `HH:MM`. */
  time: string;
  label: string;
  locale: string;
  testID: string;
  onChange: (time: string) => void;
  /** Draws the control on a platform whose picker is a dialog. */
  renderButton: (openPicker: () => void) => ReactElement;
}

export interface TimePickerService {
  TimeField: ComponentType<TimeFieldProps>;
}

function TimeField({ time, label, locale, testID, onChange, renderButton }: TimeFieldProps) {
  // The picker works in UTC, because a time of day has no zone and Hermes's local zone can be stale.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2001-01-01T${time}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'android') return renderButton(() => DateTimePickerAndroid.open(pickerProps));
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale={locale}
      accessibilityLabel={label}
      testID={testID}
    />
  );
}

export function createTimePickerAdapter(): TimePickerService {
  return { TimeField };
}
