import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { PassengerForm, PassengerList } from '@/components/account/Passengers';
import { Banner } from '@/components/feedback/Banner';
import { ListState } from '@/components/feedback/ListState';
import { WithPhoneRules } from '@/components/forms/WithPhoneRules';
import { editPassenger, removePassenger, savedPassengers, savePassenger } from '@/providers/travellers/passengers';
import { useGoBack } from '@/providers/navigation/go-back';
import { usePageAccess } from '@/providers/navigation/page-access';
import { useMinute } from '@/providers/server/service';
import { useCatalogue } from '@/providers/travellers/roster';

export default function PassengersScreen(): ReactElement {
  const { t } = useTranslation();
  const access = usePageAccess('account');
  const { data: passengers, ...status } = savedPassengers.useFresh();
  const fares = { catalogue: useCatalogue(), nowMs: useMinute() };
  return (
    <AccountPage title={t('account.passengers.title')} onBack={useGoBack('/account')} {...access}>
      <ListState {...status} offline={access.offline !== null}>
        {passengers.length === 0 && (
          <Banner title={t('account.passengers.empty')} message={t('account.passengers.emptyMessage')} />
        )}
        <WithPhoneRules>
          {(rules) => (
            <>
              <PassengerList
                {...fares}
                rules={rules}
                passengers={passengers}
                onEdit={editPassenger}
                onRemove={removePassenger}
              />
              <PassengerForm rules={rules} onSubmit={savePassenger} />
            </>
          )}
        </WithPhoneRules>
      </ListState>
    </AccountPage>
  );
}
