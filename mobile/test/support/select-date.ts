import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { parseISO } from 'date-fns';
import { Platform } from 'react-native';
import { pressButton } from './interactions';

/** Chooses a `YYYY-MM-DD` date in the system picker that the named button opens. */
export async function selectDate(buttonName, date) {
  await pressButton(buttonName);
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    act(() => onValueChange({}, parseISO(date)));
    return;
  }
  const picker = await waitFor(() => screen.UNSAFE_getByType('DateTimePicker'));
  fireEvent(picker, 'valueChange', {}, parseISO(date));
  await pressButton('Done');
}
