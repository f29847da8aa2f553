import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './interactions';

/** Selects `value` in a `SelectField`, whose picker is inside a sheet on iOS. */
export async function selectPickerValue(label, value) {
  const hasSheet = Platform.OS === 'ios';
  if (hasSheet) {
    await pressButton(label);
  }
  const picker = await waitFor(() =>
    screen.UNSAFE_root.find((node) => node.type === Picker && node.props.prompt === label),
  );
  fireEvent(picker, 'valueChange', value);
  if (hasSheet) {
    await pressButton('Done');
  }
}
