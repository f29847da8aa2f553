import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnQuotes } from '@/api/quotes';
import { QuoteStatusCard } from '@/components/quotes/quote-status-card';
import { Button } from '@/components/ui/button';
import { formatMoney } from '@/lib/money';

/** The quotes that await the owner's answer or time. A booked quote appears as its booking. */
export function OpenQuoteCards(): ReactElement[] {
  const navigation = useNavigation();
  const { data: quotes = [] } = useOwnQuotes();
  return quotes
    .filter(({ quote }) => quote.status === 'sent' || quote.status === 'accepted')
    .map(({ id: jobId, quote, vehicle, garageName, total, currency }) => (
      <QuoteStatusCard key={jobId} quote={quote} vehicle={vehicle} description={garageName}>
        {quote.status === 'accepted' && (
          <Button
            label="Pick a time"
            icon="calendar"
            onPress={() => navigation.navigate('OwnerQuoteBooking', { jobId })}
          />
        )}
        <Button
          label={`Review quote · ${formatMoney(total, currency)}`}
          variant={quote.status === 'sent' ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('OwnerJob', { jobId })}
        />
      </QuoteStatusCard>
    ));
}
