import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisclosedField, Disclosure } from '@/lib/domain/booking/booking';
import { formatClock, formatDate } from '@/lib/format/time';
import { formatList } from '@/lib/format/words';

import { Button } from '../controls/Button';
import { useFormatPhone } from '../forms/WithPhoneRules';
import { Section } from '../screen/Section';
import { Facts } from '../ui/Facts';
import { Text } from '../ui/Text';

interface Props {
  disclosure: Disclosure;
  onOpenBooking: () => void;
}

export function DisclosureCard({ disclosure, onOpenBooking }: Props): ReactElement {
  const { t } = useTranslation();
  const formatPhone = useFormatPhone();
  const { operatorName, fields, contact, deliveredAt, eraseAt } = disclosure;
  const values: Record<DisclosedField, string | null> | null = contact && {
    name: contact.name,
    phone: contact.phone && formatPhone(contact.phone),
    assistance: formatList(contact.assistance.map((need) => t(`account.needs.${need}`))),
    note: contact.note,
    pickup_point: t('account.disclosures.pickupPoint'),
  };
  const sent = deliveredAt
    ? t('account.disclosures.sent', { day: formatDate(deliveredAt), time: formatClock(deliveredAt) })
    : t('account.disclosures.sending');
  return (
    <Section title={operatorName} hint={sent}>
      <Facts
        facts={fields.map((field) => ({
          label: t(`account.disclosures.fields.${field}`),
          value: values ? values[field] : t('account.disclosures.erased'),
        }))}
      />
      {contact && (
        <Text variant="label" tone="muted">
          {t('account.disclosures.eraseOn', { day: formatDate(eraseAt) })}
        </Text>
      )}
      <Button
        kind="quiet"
        label={t('account.disclosures.booking')}
        spokenLabel={t('account.disclosures.bookingWith', { operator: operatorName })}
        onPress={onOpenBooking}
      />
    </Section>
  );
}
