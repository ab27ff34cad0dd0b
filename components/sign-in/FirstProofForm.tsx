import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { credentialsSchema } from '@/lib/domain/contact/account';

import { Button } from '../controls/Button';
import { FailureNotice } from '../feedback/Notice';
import { PasswordField } from '../forms/fields';
import { useSchemaForm } from '../forms/form';
import { Section } from '../screen/Section';
import { Text } from '../ui/Text';

interface Props {
  email: string;
  onSubmit: (password: string) => Promise<void>;
  onForget: () => void;
}

const schema = credentialsSchema.pick({ password: true });

/** For an account that was never confirmed, on a device that is not signed in to it. */
export function FirstProofForm({ email, onSubmit, onForget }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, run, busy, failure } = useSchemaForm(schema, { password: '' }, ({ password }) => onSubmit(password));
  return (
    <FormProvider {...form}>
      <Section title={t('account.link.proof.title')}>
        <Text>{t('account.link.proof.why', { email })}</Text>
        <PasswordField enterKeyHint="go" onSubmitEditing={() => run()} />
        <FailureNotice message={failure} />
        <Button label={t('account.link.continue')} busy={busy} onPress={run} />
      </Section>
      <Section title={t('account.link.proof.unknown')}>
        <Text>{t('account.link.proof.otherwise')}</Text>
        <Button kind="secondary" label={t('account.password.choose')} disabled={busy} onPress={onForget} />
      </Section>
    </FormProvider>
  );
}
