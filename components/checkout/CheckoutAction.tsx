import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteState, Ways } from '@/lib/domain/booking/purchase';
import { formatPence } from '@/lib/format/amounts';

import { Button } from '../controls/Button';

interface Props {
  quoteState: QuoteState;
  online: boolean;
  paying: boolean;
  onPay: () => void;
  onAccept: (ways: Ways) => void;
  onPriceAgain: (searchAgain: boolean) => void;
  onFindAnother: () => void;
  onOpenBooking: (id: string) => void;
  onBookAgain: () => void;
}

/** Checkout's one main button. It offers to pay only beside a firm price. */
export function CheckoutAction({
  quoteState,
  online,
  paying,
  onPay,
  onAccept,
  onPriceAgain,
  onFindAnother,
  onOpenBooking,
  onBookAgain,
}: Props): ReactElement {
  const { t } = useTranslation();
  if (!online) return <Button disabled label={t('booking.checkout.payUnpriced')} onPress={onPay} />;
  switch (quoteState.is) {
    case 'waiting':
      return <Button busy label={t('booking.checkout.pricing')} onPress={onPay} />;
    case 'changed':
      return <Button label={t('booking.checkout.accept')} onPress={() => onAccept(quoteState.ways)} />;
    case 'gone':
      return <Button label={t('booking.checkout.findAnother')} onPress={onFindAnother} />;
    case 'booked':
      return (
        <>
          <Button label={t('booking.checkout.seeBooking')} onPress={() => onOpenBooking(quoteState.bookingId)} />
          <Button kind="quiet" label={t('booking.checkout.bookAgain')} onPress={onBookAgain} />
        </>
      );
    case 'failed':
      return (
        <Button
          label={t(quoteState.refused ? 'booking.checkout.checkAgain' : 'common.retry')}
          onPress={() => onPriceAgain(quoteState.refused)}
        />
      );
    case 'quoted': {
      const { totalPence, inVehiclePence } = quoteState.quote;
      const nowPence = totalPence - inVehiclePence;
      const label =
        nowPence > 0
          ? t('booking.checkout.pay', { amount: formatPence(nowPence) })
          : t(inVehiclePence > 0 ? 'booking.checkout.bookInVehicle' : 'booking.checkout.bookFree', {
              amount: formatPence(totalPence),
            });
      return <Button label={label} busy={paying} onPress={onPay} />;
    }
  }
}
