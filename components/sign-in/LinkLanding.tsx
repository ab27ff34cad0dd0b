import { mdiCheckCircleOutline, mdiEmailCheckOutline, mdiLinkOff } from '@mdi/js';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { failureKind, failureMessage } from '@/lib/api/failure';
import type { LinkResult } from '@/lib/domain/contact/account';

import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingState } from '../feedback/LoadingState';

type Purpose = LinkResult['purpose'];

interface Props {
  /** Nothing shows that a person opened the link, so it waits for a tap: some mail scanners run a page's scripts. */
  askFirst: boolean;
  email: string;
  onVerify: () => Promise<Purpose>;
  onDone: () => void;
  onNewLink: () => void;
}

type Step = { is: 'waiting' | 'checking' | Exclude<Purpose, 'sign_in'> } | { is: 'failed'; error: unknown };

export function LinkLanding({ askFirst, email, onVerify, onDone, onNewLink }: Props): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ is: askFirst ? 'waiting' : 'checking' });
  const check = (): void => setStep({ is: 'checking' });

  const verify = useEffectEvent(() => {
    onVerify().then(
      (purpose) => (purpose === 'sign_in' ? onDone() : setStep({ is: purpose })),
      (error: unknown) => setStep({ is: 'failed', error }),
    );
  });
  useEffect(() => {
    if (step.is === 'checking') verify();
  }, [step.is]);

  switch (step.is) {
    case 'waiting':
      return (
        <EmptyState
          icon={mdiEmailCheckOutline}
          title={t('account.link.ready')}
          message={t('account.link.readyMessage')}
          action={{ label: t('account.link.continue'), onPress: check }}
        />
      );
    case 'checking':
      return <LoadingState label={t('account.link.checking')} />;
    case 'failed':
      return failureKind(step.error) === 'refusal' ? (
        <EmptyState
          icon={mdiLinkOff}
          title={t('account.link.failed')}
          message={failureMessage(step.error)}
          action={{ label: t('account.link.newLink'), onPress: onNewLink }}
        />
      ) : (
        <ErrorState message={failureMessage(step.error)} onRetry={check} />
      );
    default:
      return (
        <EmptyState
          icon={mdiCheckCircleOutline}
          title={t(`account.link.${step.is}`)}
          message={t('account.link.signedInAs', { email })}
          action={{ label: t('account.link.continue'), onPress: onDone }}
        />
      );
  }
}
