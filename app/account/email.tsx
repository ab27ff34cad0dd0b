import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { NewEmailForm } from '@/components/account/CredentialForms';
import { Banner } from '@/components/feedback/Banner';
import { FailureNotice } from '@/components/feedback/Notice';
import { useTask } from '@/components/forms/form';
import { changeEmail, useProving } from '@/providers/account/account';
import { useGoBack } from '@/providers/navigation/go-back';
import { usePageAccess } from '@/providers/navigation/page-access';
import { userProfile } from '@/providers/session/session';

export default function EmailScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = userProfile.use();
  const proving = useProving('/account/email');
  const [sent, setSent] = useState(false);
  const confirm = useTask(() => proving.sendLink().then(() => setSent(true)));
  return (
    <AccountPage
      title={t('account.email.title')}
      subtitle={profile?.email}
      onBack={useGoBack('/account')}
      {...usePageAccess('account')}
    >
      {profile?.emailConfirmed === false && (
        <Banner
          message={sent ? t('account.email.confirmSent', { email: profile.email }) : t('account.email.unconfirmed')}
          action={sent ? undefined : { label: t('account.email.confirm'), onPress: confirm.run }}
        />
      )}
      <FailureNotice message={confirm.failure} />
      <NewEmailForm key={proving.by} proving={proving} onSubmit={changeEmail} />
    </AccountPage>
  );
}
