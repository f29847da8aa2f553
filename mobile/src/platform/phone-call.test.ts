import { canOpenURL } from 'expo-linking';
import { showWarningToast } from '@/lib/toasts';
import { startPhoneCall } from './phone-call';

jest.mock('@/lib/toasts', () => ({ showWarningToast: jest.fn() }));
jest.mock('expo-linking', () => ({
  canOpenURL: jest.fn(),
  openURL: () => Promise.reject(new Error('Unable to open URL')),
}));

beforeEach(() => showWarningToast.mockClear());

it('reports nothing when the iOS call prompt is cancelled', async () => {
  canOpenURL.mockResolvedValue(true);

  await startPhoneCall('+14165550110');

  expect(showWarningToast).not.toHaveBeenCalled();
});

it('shows the number on a device without telephony', async () => {
  canOpenURL.mockResolvedValue(false);

  await startPhoneCall('+14165550110');

  expect(showWarningToast).toHaveBeenCalledWith(expect.stringContaining('+14165550110'));
});
