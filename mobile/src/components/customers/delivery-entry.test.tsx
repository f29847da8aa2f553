import { render, screen } from '@testing-library/react-native';
import { createDeliveryEntry } from './delivery-entry';

it.each([
  ['Sent', { status: 'sent', receiptStatus: null }],
  ['Delivered', { status: 'sent', receiptStatus: 'delivered' }],
  [
    'Not delivered',
    { status: 'failed', failureReason: 'gateway_error', receiptStatus: 'undelivered' },
  ],
])('labels an SMS "%s" for %j', (expectedLabel, state) => {
  render(createDeliveryEntry({ channel: 'sms', text: 'Ready', ...state }, jest.fn()).footer);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});
