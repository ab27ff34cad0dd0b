import { mdiPhoneOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dial } from '@/lib/device/dialler';
import type { BookingPart, Pickup } from '@/lib/domain/booking/booking';
import { formatClock, formatDay } from '@/lib/format/time';
import { formatList } from '@/lib/format/words';

import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { FailureNotice } from '../feedback/Notice';
import { useFormatPhone } from '../forms/WithPhoneRules';
import { Section } from '../screen/Section';
import { Facts } from '../ui/Facts';
import { feederTold, pickupPlace } from './words';

interface Props {
  part: BookingPart;
  pickup: Pickup;
  now: number;
  /** Left out when the contact can't be changed. */
  onEdit?: () => void;
}

/** Shows what the driver has, which may be older than what the traveller last asked for. */
export function PickupCard({ part, pickup, now, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const formatPhone = useFormatPhone();
  const [dialled, setDialled] = useState(true);
  const { operatorName: operator, operatorPhone, driverContact: contact } = part;
  const shownPhone = formatPhone(operatorPhone ?? '');
  return (
    <Section
      title={t('booking.pickup.title', { time: formatClock(pickup.at) })}
      hint={t('booking.pickup.place', { day: formatDay(pickup.at, now), place: pickupPlace(pickup) })}
    >
      {pickup.moved && <Banner tone="warning" message={t('booking.pickup.moved')} />}
      {pickup.feeder && <Banner message={feederTold(pickup.feeder, operator)} />}
      <Facts
        facts={[
          { label: t('booking.pickup.passenger'), value: contact?.name },
          {
            label: t(`booking.pickup.${contact?.reachBy ?? 'call'}`),
            value: contact?.phone && formatPhone(contact.phone),
          },
          { label: t('booking.pickup.toldPlace'), value: contact && pickup.placeLabel && pickup.placeName },
          { label: t('booking.pickup.note'), value: pickup.driverNote },
          {
            label: t('booking.pickup.needs'),
            value: contact && formatList(contact.assistance.map((need) => t(`account.needs.${need}`))),
          },
          { label: t('booking.pickup.operatorPhone'), value: shownPhone },
        ]}
      />
      {part.contactUndelivered && <Banner tone="warning" message={t('booking.pickup.undelivered', { operator })} />}
      {operatorPhone ? (
        <Button
          kind="secondary"
          icon={mdiPhoneOutline}
          label={t('booking.pickup.callOperator', { operator })}
          onPress={() => void dial(operatorPhone).then(setDialled)}
        />
      ) : null}
      <FailureNotice message={dialled ? null : t('booking.pickup.cannotCall', { phone: shownPhone })} />
      {onEdit && <Button kind="quiet" label={t('booking.pickup.edit')} onPress={onEdit} />}
    </Section>
  );
}
