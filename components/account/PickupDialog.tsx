import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/lib/domain/booking/booking';
import { pickupsAhead } from '@/lib/domain/booking/trips';
import { formatClock, formatDay } from '@/lib/format/time';

import { pickupPlace } from '../booking/words';
import { FailureNotice } from '../feedback/Notice';
import { useFormatPhone } from '../forms/WithPhoneRules';
import { useTask } from '../forms/form';
import { ConfirmDialog } from '../screen/ConfirmDialog';
import { Text } from '../ui/Text';

interface Pickups {
  bookings: readonly Booking[];
  now: number;
}

const MOST_LINES = 5;

function PickupLines({ bookings, now }: Pickups): ReactElement {
  const { t } = useTranslation();
  const pickups = bookings.flatMap((booking) => pickupsAhead(booking, now));
  return (
    <>
      {pickups.slice(0, MOST_LINES).map((pickup, index) => (
        <Text key={index} bold>
          {t('account.pickups.line', {
            day: formatDay(pickup.at, now),
            time: formatClock(pickup.at),
            place: pickupPlace(pickup),
          })}
        </Text>
      ))}
      {pickups.length > MOST_LINES && <Text>{t('account.pickups.later')}</Text>}
    </>
  );
}

export function ClearPhoneDialog({
  answer,
  ...pickups
}: Pickups & { answer: (goAhead: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible
      destructive
      title={t('account.pickups.clearTitle')}
      message={t('account.pickups.clearMessage', { count: pickups.bookings.length })}
      confirmLabel={t('account.pickups.clear')}
      cancelLabel={t('account.pickups.keep')}
      onConfirm={() => answer(true)}
      onCancel={() => answer(false)}
    >
      <PickupLines {...pickups} />
    </ConfirmDialog>
  );
}

interface UpdateProps extends Pickups {
  phone: string;
  update: () => Promise<void>;
  close: () => void;
}

export function UpdatePickupsDialog({ phone, update, close, ...pickups }: UpdateProps): ReactElement {
  const { t } = useTranslation();
  const formatPhone = useFormatPhone();
  const { run, busy, failure } = useTask(update);
  const count = pickups.bookings.length;
  return (
    <ConfirmDialog
      visible
      title={t('account.pickups.updateTitle', { count })}
      message={t('account.pickups.updateMessage', { count, phone: formatPhone(phone) })}
      confirmLabel={t('account.pickups.update', { count })}
      cancelLabel={t('account.pickups.leave')}
      busy={busy}
      onConfirm={run}
      onCancel={close}
    >
      <PickupLines {...pickups} />
      <FailureNotice message={failure} />
    </ConfirmDialog>
  );
}
