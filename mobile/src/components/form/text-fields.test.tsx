import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';
import { InputOrderProvider } from './input-order';
import { TextField } from './text-fields';

// The labels of these tests are in alphabetical tree order. 4 is following, and 2 is preceding.
TextInput.prototype.compareDocumentPosition = function (other) {
  return other.props['aria-label'] > this.props['aria-label'] ? 4 : 2;
};

function Fields({ labels }) {
  const { control } = useForm();
  return (
    <InputOrderProvider>
      {labels.map((label) => (
        <TextField key={label} control={control} name={label} label={label} />
      ))}
    </InputOrderProvider>
  );
}

function listEnterKeyHints() {
  return screen.UNSAFE_getAllByType(TextInput).map((input) => input.props.enterKeyHint);
}

it('gives only the last input the Done key', () => {
  render(<Fields labels={['A', 'B']} />);

  expect(listEnterKeyHints()).toEqual(['next', 'done']);
});

it('keeps the Done key when an earlier input mounts later', () => {
  render(<Fields labels={['A', 'C']} />);

  screen.rerender(<Fields labels={['A', 'B', 'C']} />);

  expect(listEnterKeyHints()).toEqual(['next', 'next', 'done']);
});

it('moves the Done key when the last input unmounts', () => {
  render(<Fields labels={['A', 'B']} />);

  screen.rerender(<Fields labels={['A']} />);

  expect(listEnterKeyHints()).toEqual(['done']);
});
