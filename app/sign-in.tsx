import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { OfflineNotice } from '@/components/feedback/Notice';
import { Screen } from '@/components/screen/Screen';
import { LinkLanding } from '@/components/sign-in/LinkLanding';
import { LinkForm, PasswordForm, RegisterForm, type SignInMethod } from '@/components/sign-in/SignInForms';
import { useBackToJourney } from '@/providers/checkout/checkout';
import { useGoBack } from '@/providers/navigation/go-back';
import { checkoutDraft } from '@/providers/personal/checkout-draft';
import { useOnline } from '@/providers/server/connection';
import { createAccount, signIn, signInLapsed, userProfile } from '@/providers/session/session';
import { askForLink, expectedLink, followLink } from '@/providers/session/sign-in-link';

const TITLES = {
  password: 'account.signIn.title',
  register: 'account.signIn.register',
  link: 'account.signIn.link.title',
  reset: 'account.signIn.reset.title',
} as const;

export default function SignInScreen(): ReactElement {
  const { code, next, by } = useLocalSearchParams<{ code?: string; next?: string; by?: string }>();
  if (code) return <FromLink key={code} code={code} />;
  return <SignIn toBook={next === 'checkout'} firstMethod={by === 'link' ? 'link' : 'password'} />;
}

function SignIn({ toBook, firstMethod }: { toBook: boolean; firstMethod: SignInMethod }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack('/account');
  const backToJourney = useBackToJourney();
  const online = useOnline();
  const ended = signInLapsed.use();
  const place = checkoutDraft.use()?.toName;
  const [{ method, email }, setForm] = useState({ method: firstMethod, email: '' });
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
    askForLink(address, { screen: toBook ? '/checkout' : '/account', reset: method === 'reset' });
  return (
    <Screen
      title={t(TITLES[method])}
      subtitle={toBook && place ? t('account.signIn.toBook', { place }) : undefined}
      onBack={toBook ? backToJourney : goBack}
    >
      {!online && <OfflineNotice />}
      {ended && <Banner message={t('account.signIn.ended')} />}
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
  const profile = userProfile.use();
  const [errand] = useState(expectedLink);
  const screen = errand?.screen ?? '/account';
  const next = screen === '/checkout' ? 'checkout' : undefined;

  function carryOn(): void {
    const choosePassword = errand?.reset || !userProfile.get()?.hasPassword;
    // On a phone, the screen that asked for the link may still lie beneath this one.
    if (choosePassword && screen !== '/account/delete')
      router.dismissTo({ pathname: '/account/password', params: { next } });
    else router.dismissTo(screen);
  }
  return (
    <Screen title={t('account.link.title')} onBack={goBack}>
      <LinkLanding
        askFirst={Platform.OS === 'web' && !errand && profile?.emailConfirmed !== false}
        email={profile?.email ?? ''}
        onVerify={() => followLink(code)}
        onDone={carryOn}
        onNewLink={() => router.replace({ pathname: '/sign-in', params: { next, by: 'link' } })}
      />
    </Screen>
  );
}
