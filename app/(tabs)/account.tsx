import {
  mdiAccountMultipleOutline,
  mdiEmailOutline,
  mdiInformationOutline,
  mdiLockOutline,
  mdiShieldAccountOutline,
  mdiTrashCanOutline,
  mdiTrayArrowDown,
} from '@mdi/js';
import { useRouter, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { DefaultModes } from '@/components/account/DefaultModes';
import { DetailsForm } from '@/components/account/DetailsForm';
import { useTask } from '@/components/account/form';
import { Menu } from '@/components/account/Menu';
import { FailureNotice } from '@/components/account/Notice';
import { ClearPhoneDialog, UpdatePickupsDialog } from '@/components/account/PickupDialog';
import { WithPhoneRules } from '@/components/account/WithPhoneRules';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import type { UserProfile } from '@/lib/domain/profile';
import { downloadData } from '@/providers/account';
import { useOwnDetails } from '@/providers/own-details';
import { usePageAccess } from '@/providers/page-access';
import { serverNow } from '@/providers/service';
import { refreshProfile, signOut, updateProfile, useSession } from '@/providers/session';
import { useRefreshWhileShown } from '@/providers/while-shown';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const profile = useSession((state) => state.profile);
  useRefreshWhileShown(refreshProfile);
  return (
    <AccountPage
      inTabs
      title={t('common.tabs.account')}
      subtitle={profile?.displayName}
      actions={
        <IconButton
          icon={mdiInformationOutline}
          label={t('account.credits.title')}
          onPress={() => router.push('/credits')}
        />
      }
      {...usePageAccess('account')}
    >
      {profile && <Account key={profile.uid} profile={profile} />}
    </AccountPage>
  );
}

function Account({ profile }: { profile: UserProfile }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { save, question } = useOwnDetails();
  const download = useTask(downloadData);
  const [leaving, setLeaving] = useState(false);
  const open = (href: Href) => (): void => router.push(href);
  return (
    <>
      <WithPhoneRules>{(rules) => <DetailsForm profile={profile} rules={rules} onSave={save} />}</WithPhoneRules>
      <DefaultModes modes={profile.defaultModes} onChange={(defaultModes) => updateProfile({ defaultModes })} />
      <Menu
        items={[
          {
            icon: mdiAccountMultipleOutline,
            title: t('account.passengers.title'),
            detail: t('account.menu.passengersHint'),
            onPress: open('/account/passengers'),
          },
          {
            icon: mdiEmailOutline,
            title: t('account.email.title'),
            detail: profile.emailConfirmed ? profile.email : t('account.menu.unconfirmed', { email: profile.email }),
            onPress: open('/account/email'),
          },
          {
            icon: mdiLockOutline,
            title: t('account.password.title'),
            detail: t(profile.hasPassword ? 'account.menu.passwordSet' : 'account.menu.passwordUnset'),
            onPress: open('/account/password'),
          },
        ]}
      />
      <Menu
        items={[
          {
            icon: mdiShieldAccountOutline,
            title: t('account.disclosures.title'),
            detail: t('account.menu.disclosuresHint'),
            onPress: open('/account/disclosures'),
          },
          {
            icon: mdiTrayArrowDown,
            title: t('account.menu.download'),
            detail: t(download.busy ? 'account.menu.downloading' : 'account.menu.downloadHint'),
            onPress: download.run,
          },
          {
            icon: mdiTrashCanOutline,
            title: t('account.deletion.title'),
            detail: t('account.menu.deletionHint'),
            onPress: open('/account/delete'),
          },
        ]}
      />
      <FailureNotice message={download.failure} onRetry={download.run} />
      <Button kind="secondary" label={t('account.signOut.action')} onPress={() => setLeaving(true)} />
      <ConfirmDialog
        visible={leaving}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={signOut}
        onCancel={() => setLeaving(false)}
      />
      {question?.about === 'clearing' && <ClearPhoneDialog {...question} now={serverNow()} />}
      {question?.about === 'updating' && <UpdatePickupsDialog {...question} now={serverNow()} />}
    </>
  );
}
