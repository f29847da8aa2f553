import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeDialog } from './date-time-dialog';

function createDialog(onChange) {
  return <DateTimeDialog mode="time" value="09:00" onChange={onChange} onClose={jest.fn()} />;
}

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    DateTimePickerAndroid.open.mockClear();
    render(createDialog(jest.fn()));
  });

  it('does not reopen the system dialog when its handlers change', () => {
    screen.rerender(createDialog(jest.fn()));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('passes the selected time to the latest handler', () => {
    const onChange = jest.fn();
    screen.rerender(createDialog(onChange));
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;

    onValueChange({}, new Date(2027, 2, 1, 17, 30));

    expect(onChange).toHaveBeenCalledWith('17:30');
  });
});
