import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteState } from '@/lib/domain/booking/purchase';
import { formatPence } from '@/lib/format/amounts';

import { Banner } from '../feedback/Banner';

/** What the traveller must know about the price before paying. It sits by the button, where it can't be missed. */
export function QuoteNotice({ quoteState }: { quoteState: QuoteState }): ReactElement | null {
  const { t } = useTranslation();
  if (quoteState.is === 'failed') {
    return (
      <Banner
        tone="danger"
        title={t(quoteState.refused ? 'booking.checkout.refused' : 'booking.checkout.noPrice')}
        message={quoteState.message}
      />
    );
  }
  if (quoteState.is === 'booked') {
    return <Banner tone="warning" title={t('booking.checkout.booked')} message={t('booking.checkout.bookedMessage')} />;
  }
  if (quoteState.is !== 'quoted' || quoteState.wasPence === null) return null;
  const amounts = { was: formatPence(quoteState.wasPence), now: formatPence(quoteState.quote.totalPence) };
  return (
    <Banner
      tone="warning"
      title={t('booking.checkout.priceChanged')}
      message={t('booking.checkout.priceChangedMessage', amounts)}
    />
  );
}
