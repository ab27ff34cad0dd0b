import { mdiAccountOutline, mdiTrashCanOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NewPassenger, SavedPassenger } from '@/lib/domain/contact/profile';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { ListRow } from '../controls/ListRow';
import { Rows } from '../controls/Menu';
import { FailureNotice } from '../feedback/Notice';
import { useFormatPhone } from '../forms/WithPhoneRules';
import { NameField, PhoneField } from '../forms/fields';
import { useSchemaForm, useTask } from '../forms/form';
import type { PhoneRules } from '../forms/phone-rules';
import { ConfirmDialog } from '../screen/ConfirmDialog';
import { Section } from '../screen/Section';

interface ListProps {
  passengers: readonly SavedPassenger[];
  onRemove: (id: string) => Promise<void>;
}

export function PassengerList({ passengers, onRemove }: ListProps): ReactElement {
  const { t } = useTranslation();
  const formatPhone = useFormatPhone();
  const [leaving, setLeaving] = useState<SavedPassenger | null>(null);
  const removal = useTask(onRemove);
  return (
    <>
      <FailureNotice message={removal.failure} />
      {passengers.length > 0 && (
        <Rows>
          {passengers.map((passenger) => (
            <ListRow
              key={passenger.id}
              icon={mdiAccountOutline}
              title={passenger.name}
              detail={formatPhone(passenger.phone)}
              trailing={
                <IconButton
                  icon={mdiTrashCanOutline}
                  label={t('account.passengers.remove', { name: passenger.name })}
                  disabled={removal.busy}
                  onPress={() => setLeaving(passenger)}
                />
              }
            />
          ))}
        </Rows>
      )}
      {leaving && (
        <ConfirmDialog
          visible
          destructive
          title={t('account.passengers.removeTitle', { name: leaving.name })}
          message={t('account.passengers.removeMessage')}
          confirmLabel={t('account.passengers.removeConfirm')}
          onCancel={() => setLeaving(null)}
          onConfirm={() => {
            setLeaving(null);
            removal.run(leaving.id);
          }}
        />
      )}
    </>
  );
}

interface FormProps {
  rules: PhoneRules;
  onSubmit: (passenger: NewPassenger) => Promise<void>;
}

export function PassengerForm({ rules, onSubmit }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { form, run, busy, failure } = useSchemaForm(rules.passengerSchema, { name: '', phone: '' }, save);

  async function save(passenger: NewPassenger): Promise<void> {
    await onSubmit(passenger);
    form.reset();
  }
  return (
    <FormProvider {...form}>
      <Section title={t('account.passengers.add')} hint={t('account.passengers.consent')}>
        <NameField someoneElse />
        <PhoneField someoneElse rules={rules} onSubmitEditing={() => run()} />
        <FailureNotice message={failure} />
        <Button label={t('common.save')} busy={busy} onPress={run} />
      </Section>
    </FormProvider>
  );
}
