import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/lib/domain/booking/booking';
import { formatPence } from '@/lib/format/amounts';
import { formatClock } from '@/lib/format/time';

import { Button } from '../controls/Button';
import { FailureNotice } from '../feedback/Notice';
import { useTask } from '../forms/form';
import { Section } from '../screen/Section';
import { Text } from '../ui/Text';

interface Props {
  rescue: NonNullable<Booking['rescue']>;
  online: boolean;
  onOpen: (url: string) => Promise<void>;
  onAbandon: () => Promise<void>;
}

/** A new way that is waiting for a card or for a firm's answer. */
export function RescueUnderWay({ rescue, online, onOpen, onAbandon }: Props): ReactElement {
  const { t } = useTranslation();
  const [opening, abandoning] = [useTask(onOpen), useTask(onAbandon)];
  const { parts, checkoutUrl, expiresAt } = rescue;
  const amount = formatPence(parts.reduce((sum, { toPayPence }) => sum + toPayPence, 0));
  const asked = parts.flatMap(({ operatorName: operator, answerBy }) =>
    answerBy ? t('booking.result.asking', { operator, time: formatClock(answerBy) }) : [],
  );
  const waiting = asked.join(' ') || t('booking.result.finishing');
  const trialUrl = parts.find(({ standIn, answerBy }) => standIn && answerBy)?.orderUrl;
  return (
    <Section title={t('rescue.pending.title')} hint={t('rescue.pending.safe')}>
      <Text role="status">
        {checkoutUrl ? t('rescue.pending.toPay', { amount, time: formatClock(expiresAt) }) : waiting}
      </Text>
      <FailureNotice message={opening.failure ?? abandoning.failure} />
      {online && checkoutUrl && (
        <Button label={t('rescue.pending.pay', { amount })} onPress={() => opening.run(checkoutUrl)} />
      )}
      {online && trialUrl && (
        <Button kind="secondary" label={t('booking.result.answerAsFirm')} onPress={() => opening.run(trialUrl)} />
      )}
      {online && (
        <Button kind="quiet" label={t('rescue.pending.abandon')} busy={abandoning.busy} onPress={abandoning.run} />
      )}
    </Section>
  );
}
