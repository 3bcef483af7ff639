import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '@/i18n';
import { controls } from './controls';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DayPicker, ClockPicker } = controls;
const handlers = { label: 'From', onPick: jest.fn(), onCancel: jest.fn() };
const onIos = Platform.OS === 'ios';
const shown = () =>
  jest.mocked(onIos ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];

function choose(date) {
  act(() => shown().onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
  if (onIos) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test.each(['00:15', '23:45'])("1 February at %s in the phone's zone is 1 February", (clock) => {
  render(<DayPicker {...handlers} value="2027-01-10" />);
  expect(shown().value.toDateString()).toBe('Sun Jan 10 2027');
  choose(new Date(`2027-02-01T${clock}:00`));
  expect(handlers.onPick.mock.calls).toEqual([['2027-02-01']]);
});

test('the limits reach the picker, and a day beyond them opens at the nearest one', () => {
  render(<DayPicker {...handlers} value="2027-04-11" earliest="2027-01-10" latest="2027-04-10" />);
  expect(shown().minimumDate.toDateString()).toBe('Sun Jan 10 2027');
  expect(shown().maximumDate.toDateString()).toBe('Sat Apr 10 2027');
  expect(shown().value).toEqual(shown().maximumDate);
});

test('a clock time is read in the zone in which it is shown', () => {
  render(<ClockPicker {...handlers} value="07:30" />);
  const { value, timeZoneName } = shown();
  expect(value.toLocaleTimeString('en-GB', { timeZone: timeZoneName })).toBe('07:30:00');
  choose(new Date(value.getTime() + 47 * 60_000));
  expect(handlers.onPick.mock.calls).toEqual([['08:17']]);
});

test('cancelling picks nothing', () => {
  render(<DayPicker {...handlers} value="2027-01-10" />);
  if (onIos) fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else shown().onDismiss();
  expect(handlers.onCancel).toHaveBeenCalledTimes(1);
  expect(handlers.onPick).not.toHaveBeenCalled();
});

test("a redraw does not reopen Android's dialog, and the latest handler gets the day", () => {
  const onPick = jest.fn();
  render(<DayPicker {...handlers} value="2027-01-10" />);
  screen.rerender(<DayPicker {...handlers} value="2027-01-10" onPick={onPick} />);
  choose(new Date('2027-01-12T12:00:00'));
  expect(onPick).toHaveBeenCalledWith('2027-01-12');
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(onIos ? 0 : 1);
});
