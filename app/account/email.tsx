import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { NewEmailForm } from '@/components/account/CredentialForms';
import { useTask } from '@/components/account/form';
import { Banner } from '@/components/ui/Banner';
import { FailureNotice } from '@/components/ui/Notice';
import { changeEmail, useProving } from '@/providers/account';
import { useGoBack } from '@/providers/go-back';
import { usePageAccess } from '@/providers/page-access';
import { useSession } from '@/providers/session';

export default function EmailScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useSession((state) => state.profile);
  const proving = useProving(profile, '/account/email');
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
