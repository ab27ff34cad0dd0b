import { mdiEmailOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  credentialsSchema,
  linkRequestSchema,
  registrationSchema,
  type Credentials,
  type Registration,
} from '@/lib/domain/contact/account';

import { Button } from '../controls/Button';
import { FailureNotice } from '../feedback/Notice';
import { EmailField, NameField, PasswordField } from '../forms/fields';
import { useSchemaForm } from '../forms/form';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { LinkSent } from './LinkSent';

export type SignInMethod = 'password' | 'register' | 'link' | 'reset';

interface Props<Values> {
  /** Typed under another way of signing in, and carried over. */
  email: string;
  onSubmit: (values: Values) => Promise<void>;
  onSwitch: (method: SignInMethod, email: string) => void;
}

export function PasswordForm({ email, onSubmit, onSwitch }: Props<Credentials>): ReactElement {
  const { t } = useTranslation();
  const { form, run, busy, failure } = useSchemaForm(credentialsSchema, { email, password: '' }, onSubmit);
  const switchTo = (method: SignInMethod) => (): void => onSwitch(method, form.getValues('email'));
  return (
    <FormProvider {...form}>
      <Card>
        <EmailField
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField enterKeyHint="go" onSubmitEditing={() => run()} />
        <FailureNotice message={failure} />
        <Button label={t('account.signIn.submit')} busy={busy} onPress={run} />
        <Button kind="quiet" label={t('account.signIn.forgot')} onPress={switchTo('reset')} />
      </Card>
      <Button kind="secondary" icon={mdiEmailOutline} label={t('account.signIn.byLink')} onPress={switchTo('link')} />
      <Button kind="secondary" label={t('account.signIn.register')} onPress={switchTo('register')} />
    </FormProvider>
  );
}

export function RegisterForm({ email, onSubmit, onSwitch }: Props<Registration>): ReactElement {
  const { t } = useTranslation();
  const blank = { displayName: '', email, password: '' };
  const { form, run, busy, failure } = useSchemaForm(registrationSchema, blank, onSubmit);
  return (
    <FormProvider {...form}>
      <Card>
        <NameField
          name="displayName"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField enterKeyHint="next" submitBehavior="submit" onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField choosing enterKeyHint="go" onSubmitEditing={() => run()} />
        <FailureNotice message={failure} />
        <Button label={t('account.signIn.register')} busy={busy} onPress={run} />
        <Text variant="label" tone="muted" center>
          {t('account.signIn.registerNote')}
        </Text>
      </Card>
      <Button
        kind="quiet"
        label={t('account.signIn.haveAccount')}
        onPress={() => onSwitch('password', form.getValues('email'))}
      />
    </FormProvider>
  );
}

export function LinkForm({
  method,
  email,
  onSubmit,
  onSwitch,
}: Omit<Props<string>, 'onSwitch'> & Partial<Props<string>> & { method: 'link' | 'reset' }): ReactElement {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { form, run, busy, failure } = useSchemaForm(linkRequestSchema, { email }, async (values) => {
    setSentTo(null);
    await onSubmit(values.email);
    setSentTo(values.email);
  });
  return (
    <FormProvider {...form}>
      <Card>
        <Text>{t(`account.signIn.${method}.intro`)}</Text>
        <EmailField enterKeyHint="send" onSubmitEditing={() => run()} />
        <FailureNotice message={failure} />
        {sentTo && <LinkSent purpose="signIn" email={sentTo} />}
        <Button
          kind={sentTo ? 'secondary' : 'primary'}
          label={t(sentTo ? 'account.signIn.sendAgain' : 'account.signIn.sendLink')}
          busy={busy}
          onPress={run}
        />
      </Card>
      {onSwitch && (
        <Button
          kind="quiet"
          label={t('account.signIn.usePassword')}
          onPress={() => onSwitch('password', form.getValues('email'))}
        />
      )}
    </FormProvider>
  );
}
