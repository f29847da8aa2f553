import { render, screen } from '@testing-library/react-native';
import { DoubleTapProvider } from '@/components/ui/double-tap-guard';
import { colors } from '@/constants/theme';
import { ChoiceTile } from './choice-tile';

it.each([
  [false, colors.accent],
  [true, colors.textMuted],
])('with isDisabled %s, draws a highlighted label in %s', (isDisabled, expectedColor) => {
  render(
    <ChoiceTile
      label="10"
      isSelected={false}
      isHighlighted
      isUnavailable
      isDisabled={isDisabled}
      onPress={jest.fn()}
    />,
    { wrapper: DoubleTapProvider },
  );

  expect(screen.getByText('10')).toHaveStyle({ color: expectedColor });
});
