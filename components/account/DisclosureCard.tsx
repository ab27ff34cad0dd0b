import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisclosedField, Disclosure } from '@/lib/domain/booking/booking';
import type { Contact } from '@/lib/domain/contact/contact';
import { formatClock, formatDate } from '@/lib/format/time';
import { formatList } from '@/lib/format/words';
import { t as translate } from '@/lib/i18n';

import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { useFormatPhone } from '../forms/WithPhoneRules';
import { Section } from '../screen/Section';
import { Facts } from '../ui/Facts';
import { Text } from '../ui/Text';

interface Props {
  disclosure: Disclosure;
  onOpenBooking: () => void;
}

const ROWS_OF_FIELD = {
  name: ['name'],
  phone: ['phone', 'reachBy'],
  assistance: ['assistance'],
  note: ['note'],
  pickup_point: ['pickup', 'destination'],
} as const satisfies Record<DisclosedField, string[]>;
type Row = [(typeof ROWS_OF_FIELD)[DisclosedField][number], string | null];

function rowsSent(contact: Contact, { rides }: Disclosure, formatPhone: (phone: string) => string): Row[] {
  const point = (place: string): string =>
    translate(place ? 'account.disclosures.point' : 'account.disclosures.unnamedPoint', { place });
  return [
    ['name', contact.name],
    ['phone', contact.phone && formatPhone(contact.phone)],
    ['reachBy', contact.phone && translate(`account.disclosures.reachBy.${contact.reachBy}`)],
    ['assistance', formatList(contact.assistance.map((need) => translate(`account.needs.${need}`)))],
    ...rides.flatMap(({ fromName, toName, note }): Row[] => [
      ['pickup', point(fromName)],
      ['note', note],
      ['destination', point(toName)],
    ]),
  ];
}

export function DisclosureCard({ disclosure, onOpenBooking }: Props): ReactElement {
  const { t } = useTranslation();
  const formatPhone = useFormatPhone();
  const { operatorName, contact, sentAt, deliveredAt, retrying, replaced, eraseAt, erasedByOperator } = disclosure;
  const at = deliveredAt ?? sentAt;
  const state = deliveredAt ? 'sent' : retrying ? 'sending' : 'unconfirmed';
  const gone = t(erasedByOperator ? 'account.disclosures.erased' : 'account.disclosures.unerased');
  const rows = contact
    ? rowsSent(contact, disclosure, formatPhone)
    : disclosure.fields.flatMap((field) => ROWS_OF_FIELD[field]).map((row): Row => [row, gone]);
  return (
    <Section
      title={operatorName}
      hint={t(`account.disclosures.${state}`, { day: formatDate(at), time: formatClock(at) })}
    >
      <Facts facts={rows.map(([row, value]) => ({ label: t(`account.disclosures.fields.${row}`), value }))} />
      {contact && (
        <Text variant="label" tone="muted">
          {replaced
            ? t('account.disclosures.replaced')
            : t('account.disclosures.eraseOn', { day: formatDate(eraseAt) })}
        </Text>
      )}
      {!contact && !erasedByOperator && (
        <Banner tone="warning" message={t('account.disclosures.erasing', { operator: operatorName })} />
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
