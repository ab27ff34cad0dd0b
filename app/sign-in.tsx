import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { LinkLanding } from '@/components/account/LinkLanding';
import { LinkForm, PasswordForm, RegisterForm, type SignInWay } from '@/components/account/SignInForms';
import { Banner } from '@/components/ui/Banner';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useBackToJourney, useCheckout } from '@/providers/checkout';
import { useOnline } from '@/providers/connection';
import { useGoBack } from '@/providers/go-back';
import { createAccount, signIn, useSession } from '@/providers/session';
import { askForLink, expectedLink, followLink } from '@/providers/sign-in-link';

const TITLES = {
  password: 'account.signIn.title',
  register: 'account.signIn.register',
  link: 'account.signIn.link.title',
  reset: 'account.signIn.reset.title',
} as const;

export default function SignInScreen(): ReactElement {
  const { code, next, by } = useLocalSearchParams<{ code?: string; next?: string; by?: string }>();
  if (code) return <FromLink key={code} code={code} />;
  return <SignIn toBook={next === 'checkout'} firstWay={by === 'link' ? 'link' : 'password'} />;
}

function SignIn({ toBook, firstWay }: { toBook: boolean; firstWay: SignInWay }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack('/account');
  const backToJourney = useBackToJourney();
  const online = useOnline();
  const { profile, ended } = useSession();
  const place = useCheckout((state) => state.draft?.toName);
  const [{ way, email }, setForm] = useState({ way: firstWay, email: '' });
  const onSwitch = (way: SignInWay, email: string): void => setForm({ way, email });

  // By a form here, or by a link in another tab. Checkout takes this screen's place, so Back is the journey.
  const signedIn = profile !== null;
  useFocusEffect(
    useCallback(() => {
      if (!signedIn) return;
      if (!toBook && router.canGoBack()) router.back();
      else router.replace(toBook ? '/checkout' : '/account');
    }, [signedIn, toBook, router]),
  );

  const sendLink = (address: string): Promise<void> =>
    askForLink(address, { screen: toBook ? '/checkout' : '/account', reset: way === 'reset' });
  return (
    <Screen
      title={t(TITLES[way])}
      subtitle={toBook && place ? t('account.signIn.toBook', { place }) : undefined}
      onBack={toBook ? backToJourney : goBack}
    >
      {!online && <OfflineNotice />}
      {ended && <Banner message={t('account.signIn.ended')} />}
      {way === 'password' && <PasswordForm email={email} onSubmit={signIn} onSwitch={onSwitch} />}
      {way === 'register' && <RegisterForm email={email} onSubmit={createAccount} onSwitch={onSwitch} />}
      {(way === 'link' || way === 'reset') && (
        <LinkForm way={way} email={email} onSubmit={sendLink} onSwitch={onSwitch} />
      )}
    </Screen>
  );
}

function FromLink({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack('/account');
  const profile = useSession((state) => state.profile);
  const [errand] = useState(expectedLink);
  const screen = errand?.screen ?? '/account';
  const next = screen === '/checkout' ? 'checkout' : undefined;

  function carryOn(): void {
    const choosePassword = errand?.reset || !useSession.getState().profile?.hasPassword;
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
