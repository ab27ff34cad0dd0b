import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { FailureNotice } from '../feedback/Notice';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  edited: boolean;
  /** Saves. */
  run: () => void;
  busy: boolean;
  failure: string | null;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, which asks before it closes on unsaved changes. */
export function EditSheet({ title, edited, run, busy, failure, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState(false);
  const discard = { label: t('account.details.discard'), onPress: onClose };
  const footer = (
    <>
      {asked && <Banner tone="warning" message={t('booking.contact.unsaved')} action={discard} />}
      <FailureNotice title={t('account.details.notSaved')} message={failure} />
      <Button label={t('common.save')} busy={busy} onPress={run} />
    </>
  );
  return (
    <Sheet visible title={title} onClose={() => (edited && !asked ? setAsked(true) : onClose())} footer={footer}>
      {children}
    </Sheet>
  );
}
