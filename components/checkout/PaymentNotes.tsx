import { mdiCash, mdiCreditCardOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quote } from '@/lib/domain/booking/booking';
import { formatPence } from '@/lib/format/amounts';

import { Banner } from '../feedback/Banner';

/** How this purchase is paid for, where that is not simply once, by card. */
export function PaymentNotes({ quote: { payments, inVehiclePence, standIn } }: { quote: Quote }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {payments > 1 && (
        <Banner
          tone="neutral"
          icon={mdiCreditCardOutline}
          message={t('booking.checkout.payments', { count: payments })}
        />
      )}
      {inVehiclePence > 0 && (
        <Banner
          tone="neutral"
          icon={mdiCash}
          message={t('booking.checkout.inVehicle', { amount: formatPence(inVehiclePence) })}
        />
      )}
      {standIn && <Banner tone="warning" message={t('booking.checkout.standIn')} />}
    </>
  );
}
