import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pricing } from '@/lib/domain/booking/order';
import { formatPence } from '@/lib/format/amounts';

import { Banner } from '../ui/Banner';

/** What the traveller must know about the price before paying. It sits by the button, where it can't be missed. */
export function PricingNotice({ pricing }: { pricing: Pricing }): ReactElement | null {
  const { t } = useTranslation();
  if (pricing.is === 'failed') {
    return (
      <Banner
        tone="danger"
        title={t(pricing.refused ? 'booking.checkout.refused' : 'booking.checkout.noPrice')}
        message={pricing.message}
      />
    );
  }
  if (pricing.is !== 'quoted' || pricing.wasPence === null) return null;
  const amounts = { was: formatPence(pricing.wasPence), now: formatPence(pricing.quote.totalPence) };
  return (
    <Banner
      tone="warning"
      title={t('booking.checkout.priceChanged')}
      message={t('booking.checkout.priceChangedMessage', amounts)}
    />
  );
}
