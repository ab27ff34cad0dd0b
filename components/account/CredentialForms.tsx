import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Proving } from '@/lib/api/auth';
import {
  emailChangeSchema,
  passwordChangeSchema,
  proofSchema,
  type EmailChange,
  type PasswordChange,
  type Proof,
} from '@/lib/domain/contact/account';

import { Button } from '../controls/Button';
import { FailureNotice } from '../feedback/Notice';
import { EmailField, PasswordField } from '../forms/fields';
import { useSchemaForm } from '../forms/form';
import { LinkSent } from '../sign-in/LinkSent';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { proofDefaults, ProofField } from './ProofField';

interface Props<Values> {
  proving: Proving;
  onSubmit: (values: Values) => Promise<void>;
}

export function NewPasswordForm({ proving, onSubmit }: Props<PasswordChange>): ReactElement {
  const { t } = useTranslation();
  const blank = { ...proofDefaults(proving), newPassword: '' };
  const { form, run, busy, failure } = useSchemaForm(passwordChangeSchema, blank, onSubmit);
  return (
    <FormProvider {...form}>
      <Card>
        <ProofField proving={proving} onSubmit={() => form.setFocus('newPassword')} />
        <PasswordField
          choosing
          name="newPassword"
          label={t('account.fields.newPassword')}
          onSubmitEditing={() => run()}
        />
        <FailureNotice message={failure} />
        <Button label={t('account.password.submit')} busy={busy} disabled={proving.by === 'link'} onPress={run} />
        <Text variant="label" tone="muted" center>
          {t('account.password.note')}
        </Text>
      </Card>
    </FormProvider>
  );
}

export function NewEmailForm({ proving, onSubmit }: Props<EmailChange>): ReactElement {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const blank = { ...proofDefaults(proving), email: '' };
  const { form, run, busy, failure } = useSchemaForm(emailChangeSchema, blank, async (change) => {
    setSentTo(null);
    await onSubmit(change);
    setSentTo(change.email);
  });
  return (
    <FormProvider {...form}>
      <Card>
        <EmailField label={t('account.email.field')} />
        <ProofField proving={proving} onSubmit={run} />
        <FailureNotice message={failure} />
        {sentTo && <LinkSent purpose="email" email={sentTo} />}
        <Button label={t('account.email.submit')} busy={busy} disabled={proving.by === 'link'} onPress={run} />
      </Card>
    </FormProvider>
  );
}

export function DeletionForm({ proving, onSubmit }: Props<Proof>): ReactElement {
  const { t } = useTranslation();
  const { form, run, busy, failure } = useSchemaForm(proofSchema, proofDefaults(proving), onSubmit);
  return (
    <FormProvider {...form}>
      <Card>
        <ProofField proving={proving} />
        <FailureNotice message={failure} />
        <Button
          kind="danger"
          label={t('account.deletion.submit')}
          busy={busy}
          disabled={proving.by === 'link'}
          onPress={run}
        />
      </Card>
    </FormProvider>
  );
}
