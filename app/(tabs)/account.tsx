import { mdiInformationOutline } from '@mdi/js';
import { useRouter } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountMenus } from '@/components/account/AccountMenus';
import { AccountPage } from '@/components/account/AccountPage';
import { DefaultModes } from '@/components/account/DefaultModes';
import { DetailsFields, SaveBar } from '@/components/account/Details';
import { ClearPhoneDialog, UpdatePickupsDialog } from '@/components/account/PickupDialog';
import { useDetailsForm } from '@/components/account/details-form';
import { usePhoneRules, type PhoneRules } from '@/components/account/phone-rules';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import type { UserProfile } from '@/lib/domain/contact/profile';
import { downloadData } from '@/providers/account';
import { useOwnDetails } from '@/providers/own-details';
import { usePageAccess } from '@/providers/page-access';
import { serverNow } from '@/providers/service';
import { refreshProfile, signOut, updateProfile, useSession } from '@/providers/session';
import { useRefreshWhileShown } from '@/providers/while-shown';

type Page = Omit<ComponentProps<typeof AccountPage>, 'children'>;

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const profile = useSession((state) => state.profile);
  const rules = usePhoneRules();
  useRefreshWhileShown(refreshProfile);
  const page: Page = {
    ...usePageAccess('account'),
    inTabs: true,
    title: t('common.tabs.account'),
    subtitle: profile?.displayName,
    actions: (
      <IconButton
        icon={mdiInformationOutline}
        label={t('account.credits.title')}
        onPress={() => router.push('/credits')}
      />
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
  const { save, question } = useOwnDetails();
  const details = useDetailsForm(profile, rules, save);
  return (
    <AccountPage {...page} footer={(details.edited || details.justSaved) && <SaveBar details={details} />}>
      <DetailsFields details={details} rules={rules} />
      <DefaultModes modes={profile.defaultModes} onChange={(defaultModes) => updateProfile({ defaultModes })} />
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
