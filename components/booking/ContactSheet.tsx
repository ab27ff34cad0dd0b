import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/lib/domain/booking/booking';
import { notesOf, type Passenger } from '@/lib/domain/booking/purchase';
import { pickupsAhead } from '@/lib/domain/booking/trips';
import type { Contact } from '@/lib/domain/contact/contact';

import { Button } from '../controls/Button';
import type { PhoneRules } from '../forms/phone-rules';
import { EditSheet } from '../screen/EditSheet';
import { PassengerFields } from './passenger/PassengerFields';
import { usePassengerForm, type People } from './passenger/passenger-form';

export interface ContactChanger extends People {
  save: (booking: Booking, passenger: Passenger) => Promise<void>;
}

interface Props {
  booking: Booking;
  contact: Contact;
  now: number;
  rules: PhoneRules;
  changer: ContactChanger;
  onClose: () => void;
}

export function ContactSheet({ booking, contact, now, rules, changer, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  // As they were on opening, so that a pickup that passes meanwhile takes no field from under the thumb.
  const [pickups] = useState(() => pickupsAhead(booking, now));
  const passenger = usePassengerForm({
    ...changer,
    rules,
    pickups,
    start: { contact, forSomeoneElse: booking.forSomeoneElse, notes: notesOf(pickups) },
    onSubmit: (typed) => changer.save(booking, typed).then(onClose),
  });
  return (
    <EditSheet title={t('booking.contact.forDriver')} onClose={onClose} {...passenger}>
      <Button kind="secondary" {...passenger.swap} />
      <PassengerFields passenger={passenger} />
    </EditSheet>
  );
}
