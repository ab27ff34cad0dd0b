import { mdiHelpCircleOutline, mdiInformationOutline } from '@mdi/js';
import { useRouter } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountMenus } from '@/components/account/AccountMenus';
import { AccountPage } from '@/components/account/AccountPage';
import { DefaultModes } from '@/components/account/DefaultModes';
import { DetailsFields, SaveBar } from '@/components/account/Details';
import { ClearPhoneDialog, UpdatePickupsDialog } from '@/components/account/PickupDialog';
import { useDetailsForm } from '@/components/account/details-form';
import { IconButton } from '@/components/controls/IconButton';
import { LoadingState } from '@/components/feedback/LoadingState';
import { usePhoneRules, type PhoneRules } from '@/components/forms/phone-rules';
import { NotificationOffer } from '@/components/notifications/NotificationOffer';
import type { UserProfile } from '@/lib/domain/contact/profile';
import { downloadData } from '@/providers/account/account';
import { useOwnDetails } from '@/providers/account/own-details';
import { usePageAccess } from '@/providers/navigation/page-access';
import { askForNotifications, useNotificationPermission } from '@/providers/notifications/notifications';
import { serverNow } from '@/providers/server/service';
import { signOut, updateProfile, userProfile } from '@/providers/session/session';

type Page = Omit<ComponentProps<typeof AccountPage>, 'children'>;

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const profile = userProfile.useFresh().data;
  const rules = usePhoneRules();
  const page: Page = {
    ...usePageAccess('account'),
    inTabs: true,
    title: t('common.tabs.account'),
    subtitle: profile?.displayName,
    actions: (
      <>
        {!profile && (
          <IconButton
            icon={mdiHelpCircleOutline}
            label={t('booking.help.title')}
            onPress={() => router.push('/account/help')}
          />
        )}
        <IconButton
          icon={mdiInformationOutline}
          label={t('account.credits.title')}
          onPress={() => router.push('/credits')}
        />
      </>
    ),
  };
  if (profile && rules) return <Account key={profile.uid} page={page} profile={profile} rules={rules} />;
  return (
    <AccountPage {...page}>
      <LoadingState />
    </AccountPage>
  );
}

function Account({ page, profile, rules }: { page: Page; profile: UserProfile; rules: PhoneRules }): ReactElement {
  const router = useRouter();
  const { save, question, ...news } = useOwnDetails();
  const details = useDetailsForm(profile, rules, save);
  return (
    <AccountPage
      {...page}
      footer={
        (details.edited || details.justSaved || news.untold.length > 0) && <SaveBar details={details} {...news} />
      }
    >
      <DetailsFields details={details} rules={rules} />
      <DefaultModes modes={profile.defaultModes} onChange={(defaultModes) => updateProfile({ defaultModes })} />
      <NotificationOffer permission={useNotificationPermission()} onAsk={askForNotifications} />
      <AccountMenus
        profile={profile}
        onOpen={(name) => router.push(`/account/${name}`)}
        onDownload={downloadData}
        onSignOut={signOut}
      />
      {question?.about === 'clearing' && <ClearPhoneDialog {...question} now={serverNow()} />}
      {question?.about === 'updating' && <UpdatePickupsDialog {...question} now={serverNow()} />}
    </AccountPage>
  );
}
