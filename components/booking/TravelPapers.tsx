import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/lib/domain/booking/booking';
import { isBackLeg } from '@/lib/domain/booking/both-ways';
import { canEditContact, papersToHand } from '@/lib/domain/booking/trips';

import { Banner } from '../feedback/Banner';
import { usePhoneRules } from '../forms/phone-rules';
import { ContactSheet, type ContactChanger } from './ContactSheet';
import { PickupCard } from './PickupCard';
import { TicketCard } from './TicketCard';

interface Props {
  booking: Booking;
  now: number;
  online: boolean;
  /** The tickets will open without a signal. */
  isKept: boolean;
  changer: ContactChanger | null;
}

/** What the traveller needs on the day. All of it comes from the copy on the device. */
export function TravelPapers({ booking, now, online, isKept, changer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const rules = usePhoneRules();
  const [editing, setEditing] = useState(false);
  if (booking.status !== 'confirmed') return null;

  const onEdit = online && canEditContact(booking, now) ? (): void => setEditing(true) : undefined;
  return (
    <>
      {!isKept && (
        <Banner tone="warning" title={t('booking.ticket.notKept')} message={t('booking.ticket.notKeptMessage')} />
      )}
      {booking.parts.map(({ id, status, operatorName: operator, notice, legs }) =>
        status === 'cancelled' ? (
          <Banner
            key={id}
            tone="danger"
            title={t(
              `booking.result.${legs.every(({ legId }) => isBackLeg(legId)) ? 'backCancelled' : 'partCancelled'}`,
              { operator },
            )}
            message={notice ?? undefined}
          />
        ) : (
          !!notice && (
            <Banner key={id} tone="warning" title={t('booking.result.partNotice', { operator })} message={notice} />
          )
        ),
      )}
      {papersToHand(booking, now).map((paper) =>
        'pickup' in paper ? (
          <PickupCard key={paper.pickup.legId} part={paper.part} pickup={paper.pickup} now={now} onEdit={onEdit} />
        ) : (
          <TicketCard key={paper.ticket.code} {...paper} booking={booking} now={now} />
        ),
      )}
      {editing && rules && changer && booking.contact && (
        <ContactSheet
          {...{ booking, now, rules, changer }}
          contact={booking.contact}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
