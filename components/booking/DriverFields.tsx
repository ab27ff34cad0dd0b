import { mdiPlus } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ASSISTANCE_NEEDS, type AssistanceNeed, type Contact } from '@/lib/domain/contact/contact';

import { Button } from '../controls/Button';
import { NeedsField, ReachByField } from '../forms/choices';
import { Field, PhoneField } from '../forms/fields';
import type { PhoneRules } from '../forms/phone-rules';

interface Props {
  rules: PhoneRules;
  someoneElse: boolean;
  /** Offered straight away. The rest are a tap further. */
  knownNeeds: readonly AssistanceNeed[];
}

/** A stored contact as a form shows it. */
export function contactAsTyped(contact: Contact, rules: PhoneRules): Contact & { phone: string } {
  return { ...contact, phone: contact.phone ? rules.formatPhone(contact.phone) : '' };
}

/** What a driver needs beyond a name. */
export function DriverFields({ rules, someoneElse, knownNeeds }: Props): ReactElement {
  const { t } = useTranslation();
  const [allNeeds, setAllNeeds] = useState(false);
  const offered = ASSISTANCE_NEEDS.filter((need) => allNeeds || knownNeeds.includes(need));
  return (
    <>
      <PhoneField rules={rules} someoneElse={someoneElse} />
      <ReachByField someoneElse={someoneElse} />
      <Field
        name="note"
        label={t('booking.contact.note')}
        placeholder={t('booking.contact.notePlaceholder')}
        autoComplete="off"
      />
      {offered.length > 0 && <NeedsField label={t('booking.contact.needs')} offered={offered} />}
      {offered.length < ASSISTANCE_NEEDS.length && (
        <Button
          kind="quiet"
          icon={mdiPlus}
          label={t(offered.length > 0 ? 'booking.contact.moreNeeds' : 'booking.contact.addNeeds')}
          onPress={() => setAllNeeds(true)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start', maxWidth: '100%', margin: -8 } });
