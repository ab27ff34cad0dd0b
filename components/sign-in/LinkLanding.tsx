import { mdiAccountSwitchOutline, mdiCheckCircleOutline, mdiEmailCheckOutline, mdiLinkOff } from '@mdi/js';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenedLink } from '@/lib/api/auth';
import { failureKind, failureMessage, refusalOf } from '@/lib/api/failure';
import type { LinkResult } from '@/lib/domain/contact/account';

import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingState } from '../feedback/LoadingState';
import { Text } from '../ui/Text';
import { FirstProofForm } from './FirstProofForm';

type Purpose = LinkResult['purpose'];
type Unused = Extract<OpenedLink, { is: 'unused' }>;

interface Props {
  /** Of the account that is signed in. */
  email: string;
  onOpen: () => Promise<OpenedLink>;
  onFollow: (password?: string) => Promise<void>;
  /** In a browser: passes the link on, unspent. */
  onOpenInApp: (() => void) | null;
  onDone: () => void;
  onStay: () => void;
  onNewLink: () => void;
}

type Step =
  | { is: 'checking' }
  | { is: 'asking' | 'proving'; link: Unused }
  | { is: 'done'; purpose: Exclude<Purpose, 'sign_in'> }
  | { is: 'failed'; error: unknown; retry: () => void };

/** A link that this device did not ask for waits for a tap: it may be someone else's, or a mail scanner may be here. */
export function LinkLanding({ email, onOpen, onFollow, onOpenInApp, onDone, onStay, onNewLink }: Props): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ is: 'checking' });
  const finish = (purpose: Purpose): void => (purpose === 'sign_in' ? onDone() : setStep({ is: 'done', purpose }));

  function attempt(work: () => Promise<void>): void {
    function retry(): void {
      setStep({ is: 'checking' });
      attempt(work);
    }
    work().catch((error: unknown) => setStep({ is: 'failed', error, retry }));
  }
  function follow({ purpose }: Unused): void {
    setStep({ is: 'checking' });
    attempt(() => onFollow().then(() => finish(purpose)));
  }
  const accept = (link: Unused): void => (link.asksPassword ? setStep({ is: 'proving', link }) : follow(link));

  async function prove({ purpose }: Unused, password: string): Promise<void> {
    try {
      await onFollow(password);
      finish(purpose);
    } catch (error) {
      if (refusalOf(error)?.code !== 'link_invalid') throw error;
      setStep({ is: 'failed', error, retry: onNewLink });
    }
  }

  const open = useEffectEvent(() =>
    attempt(async () => {
      const link = await onOpen();
      if (link.is === 'used') finish(link.purpose);
      else if (link.expected || (link.asksPassword && !link.replaces)) accept(link);
      else setStep({ is: 'asking', link });
    }),
  );
  useEffect(() => open(), []);

  const inApp = onOpenInApp && (
    <>
      <Text center tone="muted">
        {t('account.link.haveApp')}
      </Text>
      <Button kind="secondary" label={t('account.link.openInApp')} onPress={onOpenInApp} />
    </>
  );
  switch (step.is) {
    case 'checking':
      return <LoadingState label={t('account.link.checking')} />;
    case 'asking':
      return (
        <>
          <Question link={step.link} onAccept={() => accept(step.link)} onStay={onStay} />
          {inApp}
        </>
      );
    case 'proving':
      return (
        <>
          <FirstProofForm
            email={step.link.accountEmail}
            onSubmit={(password) => prove(step.link, password)}
            onForget={() => follow(step.link)}
          />
          {inApp}
        </>
      );
    case 'failed':
      return failureKind(step.error) === 'refusal' ? (
        <EmptyState
          icon={mdiLinkOff}
          title={t('account.link.failed')}
          message={failureMessage(step.error)}
          action={{ label: t('account.link.newLink'), onPress: onNewLink }}
        />
      ) : (
        <ErrorState message={failureMessage(step.error)} onRetry={step.retry} />
      );
    case 'done':
      return (
        <EmptyState
          icon={mdiCheckCircleOutline}
          title={t(`account.link.${step.purpose}`)}
          message={t(`account.link.after.${step.purpose}`, { email })}
          action={{ label: t('account.link.continue'), onPress: onDone }}
        />
      );
  }
}

function Question({
  link,
  onAccept,
  onStay,
}: {
  link: Unused;
  onAccept: () => void;
  onStay: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { purpose, email, accountEmail, replaces } = link;
  const effect = t(purpose === 'change_email' ? 'account.link.moves' : 'account.link.signsIn', { email, accountEmail });
  if (!replaces) {
    const action = { label: t('account.link.continue'), onPress: onAccept };
    return <EmptyState icon={mdiEmailCheckOutline} title={t('account.link.ready')} message={effect} action={action} />;
  }
  return (
    <>
      <EmptyState
        icon={mdiAccountSwitchOutline}
        title={t('account.link.another')}
        message={`${effect} ${t('account.link.replaces', { email: replaces })}`}
      />
      <Button label={t('account.link.stay')} onPress={onStay} />
      <Button kind="secondary" label={t('account.link.switch')} onPress={onAccept} />
    </>
  );
}
