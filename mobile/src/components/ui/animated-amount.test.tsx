import { act, render, screen } from '@testing-library/react-native';
import { AnimatedAmount } from './animated-amount';

beforeEach(() => {
  jest.useFakeTimers();
  render(<AnimatedAmount amount={100} currency="USD" />);
  screen.rerender(<AnimatedAmount amount={200} currency="USD" />);
  act(() => jest.advanceTimersByTime(180));
});

afterEach(() => jest.useRealTimers());

it('renders an intermediate amount during the animation', () => {
  expect(screen.getByText(/175\.00/)).toBeVisible();
});

it('ends at the latest amount when it changes during the animation', () => {
  screen.rerender(<AnimatedAmount amount={61.24} currency="USD" />);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText(/61\.24/)).toBeVisible();
});
