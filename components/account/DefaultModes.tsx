import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { failureMessage } from '@/lib/api/failure';
import { profileChangeSchema } from '@/lib/domain/contact/profile';
import type { Mode } from '@/lib/domain/mode';
import { translateSentence } from '@/lib/i18n/sentence';

import { ModeToggles } from '../controls/ModeToggles';
import { FailureNotice } from '../feedback/Notice';
import { Section } from '../screen/Section';

interface Props {
  modes: readonly Mode[];
  onChange: (modes: Mode[]) => Promise<void>;
}

/** Each tap is saved as it is made. */
export function DefaultModes({ modes, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<string | null>(null);

  function change(defaultModes: Mode[]): void {
    const { error } = profileChangeSchema.safeParse({ defaultModes });
    setFailure(error ? translateSentence(error.issues[0].message) : null);
    if (!error) onChange(defaultModes).catch((cause: unknown) => setFailure(failureMessage(cause)));
  }
  return (
    <Section title={t('account.modes.title')} hint={t('account.modes.hint')}>
      <ModeToggles value={modes} onChange={change} />
      <FailureNotice title={t('account.details.notSaved')} message={failure} />
    </Section>
  );
}
