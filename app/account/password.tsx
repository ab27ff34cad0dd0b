import { mdiCheckCircleOutline } from '@mdi/js';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { NewPasswordForm } from '@/components/account/CredentialForms';
import { EmptyState } from '@/components/feedback/EmptyState';
import { changePassword, useProving } from '@/providers/account/account';
import { useGoBack } from '@/providers/navigation/go-back';
import { usePageAccess } from '@/providers/navigation/page-access';

export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const toBook = useLocalSearchParams<{ next?: string }>().next === 'checkout';
  const goBack = useGoBack(toBook ? '/checkout' : '/account');
  const proving = useProving('/account/password');
  const [saved, setSaved] = useState(false);
  const onSaved = (): void => (toBook ? router.replace('/checkout') : setSaved(true));
  return (
    <AccountPage title={t('account.password.choose')} onBack={goBack} {...usePageAccess('account')}>
      {saved ? (
        <EmptyState
          icon={mdiCheckCircleOutline}
          title={t('account.password.saved')}
          message={t('account.password.savedMessage')}
          action={{ label: t('common.done'), onPress: goBack }}
        />
      ) : (
        <NewPasswordForm
          key={proving.by}
          proving={proving}
          onSubmit={(change) => changePassword(change).then(onSaved)}
        />
      )}
    </AccountPage>
  );
}
