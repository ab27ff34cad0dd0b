import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/lib/domain/contact/contact';

import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { FailureNotice } from '../feedback/Notice';
import { NameField } from '../forms/fields';
import { useSchemaForm } from '../forms/form';
import type { PhoneRules } from '../forms/phone-rules';
import { Sheet } from '../screen/Sheet';
import { contactAsTyped, DriverFields } from './DriverFields';

interface Props {
  contact: Contact;
  someoneElse: boolean;
  rules: PhoneRules;
  onSave: (contact: Contact) => Promise<void>;
  onClose: () => void;
}

export function ContactSheet({ contact, someoneElse, rules, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(false);
  const { form, run, busy, failure } = useSchemaForm(
    rules.pickupContactSchema,
    contactAsTyped(contact, rules),
    (typed) => onSave(typed).then(onClose),
  );
  const { isDirty } = form.formState;
  const footer = (
    <>
      {asked && (
        <Banner
          tone="warning"
          message={t('booking.contact.unsaved')}
          action={{ label: t('account.details.discard'), onPress: onClose }}
        />
      )}
      <FailureNotice title={t('account.details.notSaved')} message={failure} />
      <Button label={t('common.save')} busy={busy} onPress={run} />
    </>
  );
  return (
    <Sheet
      visible
      title={t('booking.contact.forDriver')}
      onClose={() => (isDirty && !asked ? setAsked(true) : onClose())}
      footer={footer}
    >
      <FormProvider {...form}>
        <NameField someoneElse={someoneElse} />
        <DriverFields rules={rules} someoneElse={someoneElse} knownNeeds={contact.assistance} />
      </FormProvider>
    </Sheet>
  );
}
