import { mdiCreditCardOutline, mdiMapSearchOutline } from '@mdi/js';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { usePhoneRules, type PhoneRules } from '@/components/account/phone-rules';
import { CheckoutAction } from '@/components/booking/CheckoutAction';
import { JourneyChange } from '@/components/booking/JourneyChange';
import { OrderCard } from '@/components/booking/OrderCard';
import { PassengerCard } from '@/components/booking/PassengerCard';
import { PricingNotice } from '@/components/booking/PricingNotice';
import { usePassengerForm } from '@/components/booking/passenger-form';
import { dayAndTime } from '@/components/booking/words';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { FailureNotice, OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { orderedLegs } from '@/lib/domain/booking/order';
import type { UserProfile } from '@/lib/domain/contact/profile';
import { hasPickup } from '@/lib/domain/mode';
import { keepTyped, useBackToJourney, useCheckout, type CheckoutDraft } from '@/providers/checkout';
import { useOnline } from '@/providers/connection';
import { usePageAccess } from '@/providers/page-access';
import { refreshPassengers, usePassengers } from '@/providers/passengers';
import { pay } from '@/providers/payment';
import { changeOrder, ensurePriced, priceOrder, usePricing } from '@/providers/pricing';
import { useNow } from '@/providers/service';
import { useSession } from '@/providers/session';
import { useSampleNotice } from '@/providers/sharing';
import { useRefreshWhileShown } from '@/providers/while-shown';

export default function CheckoutScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useBackToJourney();
  const access = usePageAccess('checkout', t('booking.checkout.offline'));
  const profile = useSession((state) => state.profile);
  const draft = useCheckout((state) => state.draft);
  const rules = usePhoneRules();
  useRefreshWhileShown(ensurePriced);
  useRefreshWhileShown(refreshPassengers);

  if (profile && draft && rules)
    return <Checkout key={profile.uid} profile={profile} draft={draft} rules={rules} onBack={goBack} />;
  return (
    <AccountPage title={t('booking.checkout.title')} onBack={goBack} {...access}>
      {draft ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={mdiMapSearchOutline}
          title={t('booking.checkout.empty')}
          message={t('booking.checkout.emptyMessage')}
          action={{ label: t('common.planJourney'), onPress: () => router.dismissTo('/') }}
        />
      )}
    </AccountPage>
  );
}

interface Props {
  profile: UserProfile;
  draft: CheckoutDraft;
  rules: PhoneRules;
  onBack: () => void;
}

function Checkout({ profile, draft, rules, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const online = useOnline();
  const sample = useSampleNotice();
  const now = useNow(60_000);
  const { pricing } = usePricing();
  const { passengers } = usePassengers();
  const quote = pricing.is === 'quoted' ? pricing.quote : null;
  const pickups = orderedLegs(draft).filter((leg) => hasPickup(leg.mode));
  const passenger = usePassengerForm({
    rules,
    profile,
    earlier: draft.earlier,
    pickup: pickups.length > 0,
    onLeave: (typed) => keepTyped(profile.uid, typed),
    async onSubmit(who) {
      const id = await pay(who);
      if (id) router.replace(`/booking/${id}`);
    },
  });

  const footer = (
    <>
      {online ? <PricingNotice pricing={pricing} /> : <OfflineNotice message={t('booking.checkout.offline')} />}
      {online && quote && <FailureNotice title={t('booking.checkout.notCharged')} message={passenger.failure} />}
      <CheckoutAction
        pricing={pricing}
        online={online}
        paying={passenger.busy}
        onPay={passenger.run}
        onAccept={(journey) => changeOrder({ journey })}
        onPriceAgain={(again) => void priceOrder({ again })}
        onFindAnother={() => router.dismissTo('/')}
      />
    </>
  );
  const when = dayAndTime(draft.journey.departAt, now);
  return (
    <Screen
      title={t('booking.checkout.title')}
      subtitle={draft.toName ? t('booking.between', { from: when, to: draft.toName }) : when}
      onBack={onBack}
      sample={sample}
      footer={footer}
    >
      {pricing.is === 'gone' && (
        <EmptyState
          icon={mdiMapSearchOutline}
          title={t('booking.checkout.gone')}
          message={t('booking.checkout.goneMessage')}
        />
      )}
      {pricing.is === 'changed' && (
        <JourneyChange held={draft.journey} offered={pricing.journey} ends={draft} now={now} />
      )}
      {pricing.is !== 'gone' && pricing.is !== 'changed' && (
        <>
          <OrderCard order={draft} pricing={pricing} onChange={(change) => !passenger.busy && changeOrder(change)} />
          <PassengerCard
            passenger={passenger}
            rules={rules}
            profile={profile}
            saved={passengers}
            pickupOperators={[...new Set(pickups.map((leg) => leg.operatorName ?? t('booking.contact.operator')))]}
          />
          {quote && quote.payments > 1 && (
            <Banner
              tone="neutral"
              icon={mdiCreditCardOutline}
              message={t('booking.checkout.payments', { count: quote.payments })}
            />
          )}
          {quote?.standIn && <Banner tone="warning" message={t('booking.checkout.standIn')} />}
        </>
      )}
    </Screen>
  );
}
