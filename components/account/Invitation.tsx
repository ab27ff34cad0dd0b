import { mdiAccountOutline, mdiBookmarkOutline, mdiTicketOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../feedback/EmptyState';

const ICONS = {
  trips: mdiTicketOutline,
  checkout: mdiTicketOutline,
  saved: mdiBookmarkOutline,
  account: mdiAccountOutline,
};

/** What a guest sees in place of a screen that needs an account. */
export function Invitation({ to, onSignIn }: { to: keyof typeof ICONS; onSignIn: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[to]}
      title={t(`account.invite.${to}.title`)}
      message={t(`account.invite.${to}.message`)}
      action={{ label: t('account.invite.action'), onPress: onSignIn }}
    />
  );
}
