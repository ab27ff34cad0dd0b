import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { refusalOf } from '@/lib/api/failure';
import type { CancellationTerms } from '@/lib/domain/booking/booking';
import { formatPence } from '@/lib/format/amounts';
import { t } from '@/lib/i18n';

import { Button } from '../controls/Button';
import { FailureNotice } from '../feedback/Notice';
import { useTask } from '../forms/form';
import { ConfirmDialog } from '../screen/ConfirmDialog';
import { Facts } from '../ui/Facts';

interface Props {
  /** A refusal can end the offer, and its reason must outlast that. */
  offered: boolean;
  /** It is for the way back alone. */
  onlyBack?: boolean;
  /** Or for one part, by its first ride. */
  only?: { time: string; service: string };
  onAskTerms: () => Promise<CancellationTerms>;
  onCancel: (refundPence: number) => Promise<void>;
}

function refundWords({ paidPence, refundPence }: CancellationTerms): string {
  const amounts = { paid: formatPence(paidPence), refund: formatPence(refundPence) };
  if (paidPence === 0) return t('booking.cancel.nothingPaid');
  if (refundPence === 0) return t('booking.cancel.noRefund', amounts);
  return t(refundPence === paidPence ? 'booking.cancel.fullRefund' : 'booking.cancel.refund', amounts);
}

/** Shows the refund first, and cancels for no less than it showed. */
export function Cancellation({ offered, onlyBack, only, onAskTerms, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const [terms, setTerms] = useState<CancellationTerms | null>(null);
  const step = useTask(async (agreed?: CancellationTerms) => {
    if (!agreed) return setTerms(await onAskTerms());
    try {
      await onCancel(agreed.refundPence);
      setTerms(null);
    } catch (error) {
      setTerms(refusalOf(error)?.code === 'refund_changed' ? await onAskTerms() : null);
      throw error;
    }
  });
  const words = only ? 'rescue.cancelPart' : onlyBack ? 'booking.cancel.back' : 'booking.cancel';
  const failure = <FailureNotice message={step.failure} />;
  return (
    <>
      {!terms && failure}
      {offered && (
        <Button
          kind={only ? 'quiet' : 'danger'}
          label={t(`${words}.action`, { ...only })}
          busy={step.busy && !terms}
          onPress={step.run}
        />
      )}
      {terms && (
        <ConfirmDialog
          visible
          destructive
          title={t(`${words}.title`, { ...only })}
          message={refundWords(terms)}
          confirmLabel={t('booking.cancel.confirm')}
          cancelLabel={t(`${words}.keep`)}
          busy={step.busy}
          onConfirm={() => step.run(terms)}
          onCancel={() => setTerms(null)}
        >
          {terms.parts.length > 1 && (
            <Facts
              facts={terms.parts.map((part) => ({ label: part.operatorName, value: formatPence(part.refundPence) }))}
            />
          )}
          {failure}
        </ConfirmDialog>
      )}
    </>
  );
}
