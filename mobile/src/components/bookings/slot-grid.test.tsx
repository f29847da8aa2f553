import { render, screen } from '@testing-library/react-native';
import { DoubleTapProvider } from '@/components/ui/double-tap-guard';
import { SlotGrid } from './slot-grid';

it.each(['2027-03-26T09:00:00.000Z', '2027-03-29T08:00:00.000Z'])(
  'displays %s as 09:00 in Europe/London',
  (start) => {
    render(<SlotGrid slots={{ items: [{ start }] }} timeZone="Europe/London" />, {
      wrapper: DoubleTapProvider,
    });

    expect(screen.getByRole('radio', { name: /^(09:00|9:00\sAM)$/ })).toBeVisible();
  },
);

it('offers a call to the garage when no date has a slot', () => {
  render(<SlotGrid slots={{ items: [], nextOpenDate: null }} phone="+14165550110" />, {
    wrapper: DoubleTapProvider,
  });

  expect(screen.getByRole('button', { name: 'Call the garage' })).toBeVisible();
});
