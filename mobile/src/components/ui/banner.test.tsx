import { render } from '@testing-library/react-native';
import { colors } from '@/constants/theme';
import { announceMessage } from '@/platform/screen-reader';
import { Banner } from './banner';

jest.mock('@/platform/screen-reader', () => ({ announceMessage: jest.fn() }));

it.each([
  [true, [['Not sent']]],
  [false, []],
])('with isAnnounced %s, announces %j', (isAnnounced, expectedCalls) => {
  announceMessage.mockClear();

  render(<Banner icon="info" color={colors.danger} message="Not sent" isAnnounced={isAnnounced} />);

  expect(announceMessage.mock.calls).toEqual(expectedCalls);
});
