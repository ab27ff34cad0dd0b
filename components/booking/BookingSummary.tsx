import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/lib/domain/booking/booking';
import { journeysOf } from '@/lib/domain/booking/both-ways';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { formatPence } from '@/lib/format/amounts';
import { formatTravellers } from '@/lib/format/travellers';

import { Section } from '../screen/Section';
import { Divider } from '../ui/Divider';
import { Facts } from '../ui/Facts';
import { LegRow } from './LegRow';
import { RidesEachWay } from './RidesEachWay';
import { toDriverPence } from './money';
import { quotedPrice, unbookedPrice } from './words';

/** The legs, with their live times, and what was paid for each. */
export function BookingSummary({ booking, live }: { booking: Booking; live?: JourneyOption[] }): ReactElement {
  const { t } = useTranslation();
  const { parts, totalPence, paidPence, refundedPence } = booking;
  const toDriver = toDriverPence(booking);
  const prices = parts.flatMap((part) => part.legs);
  return (
    <Section title={t('booking.result.journey')}>
      <RidesEachWay journeys={live ?? journeysOf(booking)}>
        {(leg) => {
          const quoted = prices.find(({ legId }) => legId === leg.id);
          const isGivenUp = booking.status === 'confirmed' && booking.givenUpLegIds.includes(leg.id);
          const price = isGivenUp ? t('rescue.givenUp') : quoted ? quotedPrice(quoted) : unbookedPrice(leg);
          return (
            <LegRow
              key={leg.id}
              leg={leg}
              ends={booking}
              price={price}
              aside={!quoted || isGivenUp}
              outdated={!live}
              detail={leg.operatorName ?? undefined}
            />
          );
        }}
      </RidesEachWay>
      <Divider />
      <Facts
        facts={[
          { label: t('booking.pickup.passenger'), value: booking.contact?.name },
          { label: t('booking.result.travellers'), value: formatTravellers(booking.travellers) },
          { label: t('booking.checkout.total'), value: formatPence(totalPence) },
          { label: t('booking.result.paid'), value: paidPence > 0 && formatPence(paidPence) },
          { label: t('booking.result.toDriverLabel'), value: toDriver > 0 && formatPence(toDriver) },
          { label: t('booking.result.refundedLabel'), value: refundedPence > 0 && formatPence(refundedPence) },
          { label: t('booking.result.bookingReference'), value: booking.reference },
          // A confirmed part's reference is on its ticket.
          ...parts.map(({ operatorName: operator, reference, status }) => ({
            label: t('booking.result.referenceWith', { operator }),
            value: status !== 'confirmed' && reference !== booking.reference && reference,
          })),
        ]}
      />
    </Section>
  );
}
