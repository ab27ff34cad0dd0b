import { mdiAccountOutline, mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NOBODY } from '@/lib/domain/contact/contact';
import type { ContactInput } from '@/lib/domain/contact/phone';
import type { NewPassenger, SavedPassenger } from '@/lib/domain/contact/profile';
import { areAlike, travellerOf, type Catalogue } from '@/lib/domain/journey/members';
import type { Traveller } from '@/lib/domain/journey/travellers';
import { holdingsText } from '@/lib/format/travellers';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { ListRow } from '../controls/ListRow';
import { Rows } from '../controls/Menu';
import { FailureNotice } from '../feedback/Notice';
import { NeedsField, ReachByField } from '../forms/choices';
import { Field, NameField, PhoneField } from '../forms/fields';
import { useSchemaForm, useTask } from '../forms/form';
import type { PhoneRules } from '../forms/phone-rules';
import { ConfirmDialog } from '../screen/ConfirmDialog';
import { EditSheet } from '../screen/EditSheet';
import { Section } from '../screen/Section';
import { TravellerFields } from '../travellers/TravellerFields';

const ADULT: Traveller = { age: 'adult' };

interface Fares {
  catalogue: Catalogue;
  nowMs: number;
}

interface ListProps extends Fares {
  passengers: readonly SavedPassenger[];
  rules: PhoneRules;
  onEdit: (id: string, passenger: NewPassenger) => Promise<void>;
  onRemove: (id: string) => Promise<void>;
}

export function PassengerList({ passengers, rules, onEdit, onRemove, ...fares }: ListProps): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<SavedPassenger | null>(null);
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
              detail={[
                rules.formatPhone(passenger.phone),
                passenger.reachBy === 'text' && t('account.fields.text'),
                ...passenger.assistance.map((need) => t(`account.needs.${need}`)),
                passenger.note,
                passenger.traveller?.age === 'child' && t('travellers.ages.child'),
                holdingsText(passenger.traveller ?? ADULT),
              ]
                .filter(Boolean)
                .join(' · ')}
              trailing={
                <>
                  <IconButton
                    icon={mdiPencilOutline}
                    label={t('account.passengers.edit', { name: passenger.name })}
                    onPress={() => setEditing(passenger)}
                  />
                  <IconButton
                    icon={mdiTrashCanOutline}
                    label={t('account.passengers.remove', { name: passenger.name })}
                    disabled={removal.busy}
                    onPress={() => setLeaving(passenger)}
                  />
                </>
              }
            />
          ))}
        </Rows>
      )}
      {editing && (
        <PassengerSheet
          {...fares}
          passenger={editing}
          rules={rules}
          onSubmit={(typed) => onEdit(editing.id, typed)}
          onClose={() => setEditing(null)}
        />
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
  const { form, run, busy, failure } = useSchemaForm<ContactInput, NewPassenger>(
    rules.pickupContactSchema,
    { ...NOBODY, phone: '' },
    save,
  );

  async function save(passenger: NewPassenger): Promise<void> {
    await onSubmit(passenger);
    form.reset();
  }
  return (
    <FormProvider {...form}>
      <Section title={t('account.passengers.add')} hint={t('account.passengers.consent')}>
        <PersonFields rules={rules} onSubmit={run} />
        <FailureNotice message={failure} />
        <Button label={t('common.save')} busy={busy} onPress={run} />
      </Section>
    </FormProvider>
  );
}

function PassengerSheet({
  passenger,
  rules,
  onSubmit,
  onClose,
  ...fares
}: FormProps & Fares & { passenger: SavedPassenger; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const saved = passenger.traveller ?? ADULT;
  const [traveller, setTraveller] = useState(saved);
  const { form, ...task } = useSchemaForm<ContactInput, NewPassenger>(
    rules.pickupContactSchema,
    { ...passenger, phone: rules.formatPhone(passenger.phone) },
    (typed) => onSubmit({ ...typed, traveller: travellerOf(traveller) }).then(onClose),
  );
  return (
    <EditSheet
      title={t('account.passengers.edit', { name: passenger.name })}
      edited={form.formState.isDirty || !areAlike([traveller], [saved])}
      onClose={onClose}
      {...task}
    >
      <FormProvider {...form}>
        <PersonFields rules={rules} onSubmit={task.run} />
      </FormProvider>
      <TravellerFields {...fares} value={traveller} onChange={setTraveller} />
    </EditSheet>
  );
}

function PersonFields({ rules, onSubmit }: { rules: PhoneRules; onSubmit: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NameField someoneElse />
      <PhoneField someoneElse rules={rules} onSubmitEditing={() => onSubmit()} />
      <ReachByField someoneElse />
      <NeedsField label={t('booking.contact.needs')} />
      <Field name="note" label={t('booking.contact.note')} hint={t('account.passengers.noteHint')} autoComplete="off" />
    </>
  );
}
