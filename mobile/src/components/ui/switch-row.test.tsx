import { fireEvent, render, screen } from '@testing-library/react-native';
import { SwitchRow } from './switch-row';

function createRow(value) {
  return <SwitchRow title="Shared" value={value} onChange={() => new Promise(() => undefined)} />;
}

beforeEach(() => {
  render(createRow(false));
  fireEvent(screen.getByLabelText('Shared'), 'valueChange', true);
});

it('shows the requested value while onChange is pending', () => {
  expect(screen.getByLabelText('Shared')).toBeChecked();
});

it('keeps the requested value when it is stored before onChange settles', () => {
  screen.rerender(createRow(true));

  expect(screen.getByLabelText('Shared')).toBeChecked();
});
