import { mdiEmailFastOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LINK_LASTS_MINUTES } from '@/lib/domain/contact/account';

import { Banner } from '../feedback/Banner';

export function LinkSent({ purpose, email }: { purpose: 'signIn' | 'email'; email: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="success"
      icon={mdiEmailFastOutline}
      title={t('account.signIn.sent')}
      message={t(`account.${purpose}.sentTo`, { email, minutes: LINK_LASTS_MINUTES })}
    />
  );
}
