import { mdiShieldLockOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CONTACT_KEPT_DAYS } from '@/lib/domain/contact/contact';
import { formatList } from '@/lib/format/words';

import { PassengerFields } from '../booking/passenger/PassengerFields';
import { Checkbox } from '../controls/Checkbox';
import { Banner } from '../feedback/Banner';
import { Section } from '../screen/Section';
import type { CheckoutForm } from './checkout-form';

export function PassengerCard({ passenger }: { passenger: CheckoutForm }): ReactElement {
  const { t } = useTranslation();
  const { rules, profile, pickups, typed, swap, remember } = passenger;
  const operators = formatList([...new Set(pickups.map(({ operatorName }) => operatorName))]);
  const ownPhone = !typed.forSomeoneElse && profile.phone;
  const privacy = operators
    ? t('booking.contact.privacy', { operators, days: CONTACT_KEPT_DAYS })
    : ownPhone && t('booking.contact.notShared', { phone: rules.formatPhone(ownPhone) });
  return (
    <Section title={t(operators ? 'booking.contact.forDriver' : 'booking.contact.forTicket')} action={swap}>
      <PassengerFields passenger={passenger} />
      {remember && (
        <Checkbox
          label={t(`booking.contact.remember${remember.whose}`)}
          checked={remember.on}
          onChange={remember.set}
        />
      )}
      {privacy ? <Banner icon={mdiShieldLockOutline} message={privacy} /> : null}
    </Section>
  );
}
