import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileChange, UserProfile } from '@/lib/domain/profile';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { NeedsField, ReachByField } from './choices';
import { NameField, PhoneField } from './fields';
import { useSchemaForm } from './form';
import { FailureNotice } from './Notice';
import type { PhoneRules } from './phone-rules';
import { Section } from './Section';

type Details = Pick<UserProfile, 'displayName' | 'phone' | 'reachBy' | 'assistance'>;

interface Props {
  profile: UserProfile;
  rules: PhoneRules;
  /** Gets only what was edited. Resolves to false when the traveller thinks better of it. */
  onSave: (change: ProfileChange) => Promise<boolean>;
}

function asTyped({ displayName, phone, reachBy, assistance }: Details, rules: PhoneRules): Details {
  return { displayName, phone: phone ? rules.formatPhone(phone) : '', reachBy, assistance };
}

export function DetailsForm({ profile, rules, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const [saved, setSaved] = useState(false);
  const { form, run, busy, failure } = useSchemaForm(rules.detailsSchema, asTyped(profile, rules), save);
  const { isDirty, dirtyFields } = form.formState;

  async function save(details: Details): Promise<void> {
    setSaved(false);
    const edited = Object.entries(details).filter(([name]) => form.getFieldState(name as keyof Details).isDirty);
    if (!(await onSave(Object.fromEntries(edited)))) return;
    form.reset(asTyped(details, rules));
    setSaved(true);
  }

  // An edit from another device arrives in the fields that are not being edited here.
  const { reset } = form;
  useEffect(() => {
    if (!busy) reset(asTyped(profile, rules), { keepDirtyValues: true, keepErrors: true, keepDirty: true });
  }, [profile, rules, busy, reset]);

  const edited = isDirty && Object.keys(dirtyFields).length > 0;
  return (
    <FormProvider {...form}>
      <Section title={t('account.details.title')}>
        <NameField name="displayName" readOnly={busy} onSubmitEditing={() => run()} />
        <PhoneField rules={rules} hint={t('account.details.phoneHint')} readOnly={busy} onSubmitEditing={() => run()} />
        <Divider />
        <Text variant="heading" heading>
          {t('account.details.reach')}
        </Text>
        <ReachByField />
        <NeedsField label={t('account.details.needs')} hint={t('account.details.needsHint')} />
        {edited && <FailureNotice title={t('account.details.notSaved')} message={failure} />}
        {saved && !edited && <Banner tone="success" message={t('account.details.saved')} />}
        <Button label={t('account.details.save')} busy={busy} disabled={!edited} onPress={run} />
        {edited && !busy && (
          <Button kind="quiet" label={t('account.details.discard')} onPress={() => reset(asTyped(profile, rules))} />
        )}
      </Section>
    </FormProvider>
  );
}
