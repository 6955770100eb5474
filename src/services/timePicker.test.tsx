import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { createTimePickerAdapter } from './timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the inline picker on iOS, or of the opened dialog on Android. */
function openPicker(onChange = jest.fn()) {
  const { TimeField } = createTimePickerAdapter();
  render(
    <TimeField
      time="20:00"
      label="Reminder 1"
      locale="en"
      testID="time"
      onChange={onChange}
      renderButton={(open) => <Button title="Open" onPress={open} />}
    />,
  );
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test('the picker opens at the given time, in UTC', () => {
  expect(openPicker()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2001-01-01T20:00:00Z'),
  });
});

test('a picked date is reported as HH:MM', () => {
  const onChange = jest.fn();
  openPicker(onChange).onValueChange({}, new Date('2001-01-01T07:05:00Z'));
  expect(onChange).toHaveBeenCalledWith('07:05');
});
