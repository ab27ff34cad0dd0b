import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { ListState } from '@/components/account/ListState';
import { PassengerForm, PassengerList } from '@/components/account/Passengers';
import { WithPhoneRules } from '@/components/account/WithPhoneRules';
import { Banner } from '@/components/ui/Banner';
import { useGoBack } from '@/providers/go-back';
import { usePageAccess } from '@/providers/page-access';
import { refreshPassengers, removePassenger, savePassenger, usePassengers } from '@/providers/passengers';
import { useRefreshWhileShown } from '@/providers/while-shown';

export default function PassengersScreen(): ReactElement {
  const { t } = useTranslation();
  const access = usePageAccess('account');
  const { passengers, ...status } = usePassengers();
  useRefreshWhileShown(refreshPassengers);
  return (
    <AccountPage title={t('account.passengers.title')} onBack={useGoBack('/account')} {...access}>
      <ListState {...status} offline={access.offline !== null} onRetry={refreshPassengers}>
        {passengers.length === 0 && (
          <Banner title={t('account.passengers.empty')} message={t('account.passengers.emptyMessage')} />
        )}
        <PassengerList passengers={passengers} onRemove={removePassenger} />
        <WithPhoneRules>{(rules) => <PassengerForm rules={rules} onSubmit={savePassenger} />}</WithPhoneRules>
      </ListState>
    </AccountPage>
  );
}
