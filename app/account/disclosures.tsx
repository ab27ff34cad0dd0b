import { mdiShieldCheckOutline, mdiShieldLockOutline } from '@mdi/js';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { DisclosureCard } from '@/components/account/DisclosureCard';
import { ListState } from '@/components/account/ListState';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { CONTACT_KEPT_DAYS } from '@/lib/domain/contact/contact';
import { refreshDisclosures, useDisclosures } from '@/providers/disclosures';
import { useGoBack } from '@/providers/go-back';
import { usePageAccess } from '@/providers/page-access';
import { useRefreshWhileShown } from '@/providers/while-shown';

export default function DisclosuresScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const access = usePageAccess('account', t('account.disclosures.offline'));
  const { disclosures, ...status } = useDisclosures();
  const intro = t('account.disclosures.intro', { days: CONTACT_KEPT_DAYS });
  useRefreshWhileShown(refreshDisclosures);
  return (
    <AccountPage title={t('account.disclosures.title')} onBack={useGoBack('/account')} {...access}>
      <ListState {...status} offline={access.offline !== null} onRetry={refreshDisclosures}>
        {disclosures.length === 0 ? (
          <EmptyState icon={mdiShieldCheckOutline} title={t('account.disclosures.empty')} message={intro} />
        ) : (
          <Banner icon={mdiShieldLockOutline} message={intro} />
        )}
        {disclosures.map((disclosure) => (
          <DisclosureCard
            key={disclosure.id}
            disclosure={disclosure}
            onOpenBooking={() => router.push(`/booking/${disclosure.bookingId}`)}
          />
        ))}
      </ListState>
    </AccountPage>
  );
}
