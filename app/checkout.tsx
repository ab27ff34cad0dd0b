import { mdiMapSearchOutline } from '@mdi/js';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { dayAndTime } from '@/components/booking/words';
import { CheckoutAction } from '@/components/checkout/CheckoutAction';
import { JourneyChange } from '@/components/checkout/JourneyChange';
import { PassengerCard } from '@/components/checkout/PassengerCard';
import { PaymentNotes } from '@/components/checkout/PaymentNotes';
import { PurchaseCard } from '@/components/checkout/PurchaseCard';
import { QuoteNotice } from '@/components/checkout/QuoteNotice';
import { useCheckoutForm } from '@/components/checkout/checkout-form';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { FailureNotice, OfflineNotice } from '@/components/feedback/Notice';
import { usePhoneRules, type PhoneRules } from '@/components/forms/phone-rules';
import { Screen } from '@/components/screen/Screen';
import { purchasedLegs, type CheckoutDraft, type QuoteState } from '@/lib/domain/booking/purchase';
import { alreadyHeld } from '@/lib/domain/booking/same-ride';
import type { UserProfile } from '@/lib/domain/contact/profile';
import { ME } from '@/lib/domain/journey/members';
import { holdingsText } from '@/lib/format/travellers';
import { savedPassengers } from '@/providers/travellers/passengers';
import { changePurchase, keepTyped, savesOwnNumber, useBackToJourney } from '@/providers/checkout/checkout';
import { pay } from '@/providers/checkout/payment';
import { requote, useQuote } from '@/providers/checkout/quote';
import { useCheckoutRoster } from '@/providers/checkout/travellers';
import { usePageAccess } from '@/providers/navigation/page-access';
import { checkoutDraft } from '@/providers/personal/checkout-draft';
import { useOnline } from '@/providers/server/connection';
import { useNow, useSampleNotice } from '@/providers/server/service';
import { userProfile } from '@/providers/session/session';
import { trips } from '@/providers/trips/trips';

export default function CheckoutScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useBackToJourney();
  const access = usePageAccess('checkout', t('booking.checkout.offline'));
  const profile = userProfile.use();
  const draft = checkoutDraft.use();
  const rules = usePhoneRules();
  const quoteState = useQuote();

  if (profile && draft && rules)
    return <Checkout key={profile.uid} {...{ profile, draft, quoteState, rules }} onBack={goBack} />;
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
  quoteState: QuoteState;
  rules: PhoneRules;
  onBack: () => void;
}

function Checkout({ profile, draft, quoteState, rules, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const online = useOnline();
  const sample = useSampleNotice();
  const now = useNow(60_000);
  const saved = savedPassengers.useFresh().data;
  const roster = useCheckoutRoster(draft);
  const quote = quoteState.is === 'quoted' ? quoteState.quote : null;
  const held = alreadyHeld(trips.use(), purchasedLegs(draft));
  const openBooking = (id: string): void => router.replace(`/booking/${id}`);
  const passenger = useCheckoutForm({
    rules,
    profile,
    saved,
    draft,
    savesOwn: { on: savesOwnNumber.use(), set: savesOwnNumber.set },
    onType: (typed) => keepTyped(profile.uid, typed),
    async onSubmit(who) {
      const id = await pay(who);
      if (id) openBooking(id);
    },
  });

  const me = draft.travellers.find(({ id }) => id === ME);
  const holdings = passenger.typed.forSomeoneElse && me && holdingsText(me);

  const footer = (
    <>
      {online ? <QuoteNotice quoteState={quoteState} /> : <OfflineNotice message={t('booking.checkout.offline')} />}
      {online && quote && <FailureNotice title={t('booking.checkout.notCharged')} message={passenger.failure} />}
      <CheckoutAction
        quoteState={quoteState}
        online={online}
        paying={passenger.busy}
        onPay={passenger.run}
        onAccept={changePurchase}
        onPriceAgain={(again) => void requote({ again })}
        onOpenBooking={openBooking}
        onBookAgain={() => changePurchase({ bookAgain: true })}
        onFindAnother={() => router.dismissTo('/')}
      />
    </>
  );
  const to = draft.toLabel || draft.toName;
  const when = dayAndTime(draft.journey.departAt, now);
  const out = to ? t('booking.between', { from: when, to }) : when;
  return (
    <Screen
      title={t('booking.checkout.title')}
      subtitle={draft.back ? t('booking.andBack', { out }) : out}
      onBack={onBack}
      sample={sample}
      footer={footer}
    >
      {quoteState.is === 'gone' && (
        <EmptyState
          icon={mdiMapSearchOutline}
          title={t(quoteState.nextFirm ? 'booking.checkout.noFirm' : 'booking.checkout.gone')}
          message={t(quoteState.nextFirm ? 'booking.checkout.noFirmMessage' : 'booking.checkout.goneMessage')}
        />
      )}
      {quoteState.is === 'changed' && (
        <JourneyChange held={draft} offered={quoteState.ways} nextFirm={quoteState.nextFirm} ends={draft} now={now} />
      )}
      {quoteState.is !== 'gone' && quoteState.is !== 'changed' && (
        <>
          {held && quoteState.is !== 'booked' && (
            <Banner
              tone="warning"
              title={t('booking.checkout.booked')}
              action={{ label: t('booking.checkout.seeBooking'), onPress: () => openBooking(held.id) }}
            />
          )}
          <PurchaseCard
            purchase={draft}
            quoteState={quoteState}
            roster={roster}
            nowMs={now}
            onChange={(change) => !passenger.busy && changePurchase(change)}
          />
          {holdings ? <Banner tone="warning" message={t('travellers.notYours', { holdings })} /> : null}
          <PassengerCard passenger={passenger} />
          {quote && <PaymentNotes quote={quote} />}
        </>
      )}
    </Screen>
  );
}
