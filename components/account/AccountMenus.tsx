import {
  mdiAccountMultipleOutline,
  mdiEmailOutline,
  mdiHelpCircleOutline,
  mdiLockOutline,
  mdiShieldAccountOutline,
  mdiTrashCanOutline,
  mdiTrayArrowDown,
} from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserProfile } from '@/lib/domain/contact/profile';

import { Button } from '../controls/Button';
import { Menu } from '../controls/Menu';
import { FailureNotice } from '../feedback/Notice';
import { useTask } from '../forms/form';
import { ConfirmDialog } from '../screen/ConfirmDialog';

interface Props {
  profile: UserProfile;
  onOpen: (page: 'passengers' | 'email' | 'password' | 'disclosures' | 'delete' | 'help') => void;
  onDownload: () => Promise<void>;
  onSignOut: () => void;
}

export function AccountMenus({ profile, onOpen, onDownload, onSignOut }: Props): ReactElement {
  const { t } = useTranslation();
  const download = useTask(onDownload);
  const [leaving, setLeaving] = useState(false);
  return (
    <>
      <Menu
        items={[
          {
            icon: mdiHelpCircleOutline,
            title: t('booking.help.title'),
            detail: t('booking.help.hint'),
            onPress: () => onOpen('help'),
          },
        ]}
      />
      <Menu
        items={[
          {
            icon: mdiAccountMultipleOutline,
            title: t('account.passengers.title'),
            detail: t('account.menu.passengersHint'),
            onPress: () => onOpen('passengers'),
          },
          {
            icon: mdiEmailOutline,
            title: t('account.email.title'),
            detail: profile.emailConfirmed ? profile.email : t('account.menu.unconfirmed', { email: profile.email }),
            onPress: () => onOpen('email'),
          },
          {
            icon: mdiLockOutline,
            title: t('account.password.title'),
            detail: t(profile.hasPassword ? 'account.menu.passwordSet' : 'account.menu.passwordUnset'),
            onPress: () => onOpen('password'),
          },
        ]}
      />
      <Menu
        items={[
          {
            icon: mdiShieldAccountOutline,
            title: t('account.disclosures.title'),
            detail: t('account.menu.disclosuresHint'),
            onPress: () => onOpen('disclosures'),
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
            onPress: () => onOpen('delete'),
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
        onConfirm={onSignOut}
        onCancel={() => setLeaving(false)}
      />
    </>
  );
}
