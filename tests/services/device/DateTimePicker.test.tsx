import { render } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { DateTimePicker } from '@/services/device/native/DateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const onConfirm = jest.fn();

/** Returns the props that the library receives. Its dates are in the phone's zone. */
function renderPicker(mode, value) {
  render(<DateTimePicker mode={mode} value={value} onConfirm={onConfirm} />);
  return DateTimePickerModal.mock.lastCall[0];
}

test('opens at noon of the given date', () => {
  expect(renderPicker('date', '2026-04-05').date).toEqual(new Date('2026-04-05T12:00'));
});

test.each(['00:20', '23:40'])('returns the picked date when the time of day is %s', (time) => {
  renderPicker('date', '2026-07-01').onConfirm(new Date(`2026-04-05T${time}`));

  expect(onConfirm).toHaveBeenCalledWith('2026-04-05');
});

test('dismisses the keyboard when it opens', () => {
  jest.spyOn(Keyboard, 'dismiss');

  renderPicker('time', '09:00');

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

test('returns the picked time as HH:mm', () => {
  renderPicker('time', '09:00').onConfirm(new Date('2020-01-15T00:20'));

  expect(onConfirm).toHaveBeenCalledWith('00:20');
});
