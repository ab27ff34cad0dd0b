import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { OfflineNotice } from '@/components/feedback/Notice';
import { Screen } from '@/components/screen/Screen';
import { LinkLanding } from '@/components/sign-in/LinkLanding';
import { LinkForm, PasswordForm, RegisterForm, type SignInMethod } from '@/components/sign-in/SignInForms';
import { openInApp } from '@/lib/device/browser';
import { CODE_PREFIXES, isResetCode } from '@/lib/domain/contact/account';
import { useBackToJourney } from '@/providers/checkout/checkout';
import { useGoBack } from '@/providers/navigation/go-back';
import { checkoutDraft } from '@/providers/personal/checkout-draft';
import { useOnline } from '@/providers/server/connection';
import { useWhySignedOut } from '@/providers/session/lapse';
import { createAccount, signIn, userProfile } from '@/providers/session/session';
import { askForLink, expectedLink, followLink, openLink } from '@/providers/session/sign-in-link';

const TITLES = {
  password: 'account.signIn.title',
  register: 'account.signIn.register',
  link: 'account.signIn.link.title',
  reset: 'account.signIn.reset.title',
} as const;

export default function SignInScreen(): ReactElement {
  const { code, next } = useLocalSearchParams<{ code?: string; next?: string }>();
  return code ? <FromLink key={code} code={code} /> : <SignIn toBook={next === 'checkout'} />;
}

function SignIn({ toBook }: { toBook: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack('/account');
  const backToJourney = useBackToJourney();
  const online = useOnline();
  const ended = useWhySignedOut();
  const place = checkoutDraft.use()?.toName;
  const [{ method, email }, setForm] = useState({ method: 'password' as SignInMethod, email: '' });
  const onSwitch = (method: SignInMethod, email: string): void => setForm({ method, email });

  // By a form here, or by a link in another tab. Checkout takes this screen's place, so Back is the journey.
  const signedIn = userProfile.use() !== null;
  useFocusEffect(
    useCallback(() => {
      if (!signedIn) return;
      if (!toBook && router.canGoBack()) router.back();
      else router.replace(toBook ? '/checkout' : '/account');
    }, [signedIn, toBook, router]),
  );

  const sendLink = (address: string): Promise<void> =>
    askForLink({ screen: toBook ? '/checkout' : '/account', email: address }, method === 'reset');
  return (
    <Screen
      title={t(TITLES[method])}
      subtitle={toBook && place ? t('account.signIn.toBook', { place }) : undefined}
      onBack={toBook ? backToJourney : goBack}
    >
      {!online && <OfflineNotice />}
      {ended && <Banner message={t(`account.signIn.ended.${ended}`)} />}
      {method === 'password' && <PasswordForm email={email} onSubmit={signIn} onSwitch={onSwitch} />}
      {method === 'register' && <RegisterForm email={email} onSubmit={createAccount} onSwitch={onSwitch} />}
      {(method === 'link' || method === 'reset') && (
        <LinkForm method={method} email={email} onSubmit={sendLink} onSwitch={onSwitch} />
      )}
    </Screen>
  );
}

function FromLink({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack('/account');
  const ownEmail = userProfile.use()?.email;
  const [errand] = useState(expectedLink);
  const [renewing, setRenewing] = useState(false);
  const reset = isResetCode(code);

  function carryOn(): void {
    const profile = userProfile.get();
    const screen = errand && errand.email === profile?.email ? errand.screen : '/account';
    const next = screen === '/checkout' ? 'checkout' : undefined;
    const choosePassword = reset || (!profile?.hasPassword && screen !== '/account/delete');
    // On a phone, the screen that asked for the link may still lie beneath this one.
    router.dismissTo(choosePassword ? { pathname: '/account/password', params: { next } } : screen);
  }

  if (renewing) {
    const method = reset ? 'reset' : 'link';
    return (
      <Screen title={t(TITLES[method])} onBack={goBack}>
        <LinkForm
          method={method}
          email={errand?.email ?? ownEmail ?? ''}
          onSubmit={(email) => askForLink({ screen: errand?.screen ?? '/account', email }, reset)}
          onSwitch={ownEmail ? undefined : () => router.replace('/sign-in')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('account.link.title')} onBack={goBack}>
      <LinkLanding
        email={ownEmail ?? ''}
        onOpen={() => openLink(code)}
        onFollow={(password) => followLink({ code, password })}
        onOpenInApp={openInApp && (() => openInApp?.(`/sign-in?code=${encodeURIComponent(code)}`))}
        onDone={carryOn}
        onStay={() => router.dismissTo('/account')}
        // Only the account's holder can ask for another link to a new address.
        onNewLink={() =>
          code.startsWith(CODE_PREFIXES.change_email) ? router.replace('/account/email') : setRenewing(true)
        }
      />
    </Screen>
  );
}
