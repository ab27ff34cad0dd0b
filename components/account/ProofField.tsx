import { mdiEmailFastOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Proving } from '@/lib/api/auth';

import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { FailureNotice } from '../feedback/Notice';
import { PasswordField } from '../forms/fields';
import { useTask } from '../forms/form';
import { Text } from '../ui/Text';

/** The form's `password` is left out of the request while it is blank and not asked for. */
export function proofDefaults({ by }: Proving): { password?: string } {
  return { password: by === 'password' ? '' : undefined };
}

export function ProofField({ proving, onSubmit }: { proving: Proving; onSubmit?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const [sent, setSent] = useState(false);
  const link = useTask(() => proving.sendLink().then(() => setSent(true)));
  if (proving.by === 'given') return null;
  return (
    <>
      {proving.by === 'password' ? (
        <PasswordField label={t('account.fields.currentPassword')} onSubmitEditing={() => onSubmit?.()} />
      ) : (
        <Text>{t('account.proof.needsLink')}</Text>
      )}
      <FailureNotice message={link.failure} />
      {sent ? (
        <Banner tone="success" icon={mdiEmailFastOutline} message={t('account.proof.sent', { email: proving.email })} />
      ) : (
        <Button
          kind={proving.by === 'password' ? 'quiet' : 'secondary'}
          label={t(proving.by === 'password' ? 'account.proof.byLink' : 'account.proof.sendLink')}
          busy={link.busy}
          onPress={link.run}
        />
      )}
    </>
  );
}
