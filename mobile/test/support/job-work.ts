import { screen, waitFor } from '@testing-library/react-native';
import { LABOUR_LINE, PART_LINE } from '../../../server/test/factories/estimates';
import { fillFields, pressButton, waitUntilAbsent } from './interactions';

export const TAX_RATE_PCT = 8.25;

/** They total 378.88 at `TAX_RATE_PCT`. */
export const BRAKE_LINES = [
  { ...LABOUR_LINE, qty: 3, unitPrice: 100 },
  { ...PART_LINE, unitPrice: 50 },
];

export const WIPER_LINE = { ...PART_LINE, description: 'Wiper blades', unitPrice: 20 };

export async function editLabourLine(textByLabel) {
  await pressButton(/^Labour/);
  await fillFields(textByLabel);
  await pressButton('Save');
  await waitUntilAbsent('Edit labour');
}

export function waitForAmount(label, amount) {
  const pattern = new RegExp(`^${label} \\D*${amount}$`);
  return waitFor(() => expect(screen.queryByLabelText(pattern)).toBeVisible());
}
