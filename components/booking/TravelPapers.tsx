import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/lib/domain/booking/booking';
import { canEditContact, partsToHand } from '@/lib/domain/booking/trips';
import type { Contact } from '@/lib/domain/contact/contact';

import { Banner } from '../feedback/Banner';
import { usePhoneRules } from '../forms/phone-rules';
import { ContactSheet } from './ContactSheet';
import { PickupCard } from './PickupCard';
import { TicketCard } from './TicketCard';

interface Props {
  booking: Booking;
  now: number;
  online: boolean;
  onChangeContact: (contact: Contact) => Promise<void>;
}

/** What the traveller needs on the day. All of it comes from the copy on the device. */
export function TravelPapers({ booking, now, online, onChangeContact }: Props): ReactElement | null {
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
      {editing && rules && booking.contact && (
        <ContactSheet
          contact={booking.contact}
          someoneElse={booking.forSomeoneElse}
          rules={rules}
          onSave={onChangeContact}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
