import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/lib/domain/booking/booking';
import { canEditContact, partsToHand } from '@/lib/domain/booking/trips';

import { Banner } from '../feedback/Banner';
import { usePhoneRules } from '../forms/phone-rules';
import { ContactSheet, type ContactChanger } from './ContactSheet';
import { PickupCard } from './PickupCard';
import { TicketCard } from './TicketCard';

interface Props {
  booking: Booking;
  now: number;
  online: boolean;
  changer: ContactChanger | null;
}

/** What the traveller needs on the day. All of it comes from the copy on the device. */
export function TravelPapers({ booking, now, online, changer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const rules = usePhoneRules();
  const [editing, setEditing] = useState(false);
  if (booking.status !== 'confirmed') return null;

  const onEdit = online && canEditContact(booking, now) ? (): void => setEditing(true) : undefined;
  return (
    <>
      {partsToHand(booking, now).map((part) => {
        const { operatorName: operator, notice } = part;
        if (part.status === 'cancelled') {
          return (
            <Banner
              key={part.id}
              tone="danger"
              title={t('booking.result.partCancelled', { operator })}
              message={notice ?? undefined}
            />
          );
        }
        return (
          <Fragment key={part.id}>
            {notice ? (
              <Banner tone="warning" title={t('booking.result.partNotice', { operator })} message={notice} />
            ) : null}
            {part.pickups.map((pickup) => (
              <PickupCard key={pickup.legId} part={part} pickup={pickup} now={now} onEdit={onEdit} />
            ))}
            {part.tickets.map((ticket) => (
              <TicketCard key={ticket.code} booking={booking} part={part} ticket={ticket} now={now} />
            ))}
          </Fragment>
        );
      })}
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
