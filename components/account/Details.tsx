import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatList } from '@/lib/format/words';
import { space } from '@/lib/theme';

import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { FailureNotice } from '../feedback/Notice';
import { NeedsField, ReachByField } from '../forms/choices';
import { NameField, PhoneField } from '../forms/fields';
import type { PhoneRules } from '../forms/phone-rules';
import { Section } from '../screen/Section';
import type { DetailsForm } from './details-form';

export function DetailsFields({ details, rules }: { details: DetailsForm; rules: PhoneRules }): ReactElement {
  const { t } = useTranslation();
  const { form, run, busy, edited } = details;
  const typing = { readOnly: busy, onSubmitEditing: (): void => (edited ? run() : undefined) };
  return (
    <FormProvider {...form}>
      <Section title={t('account.details.title')}>
        <NameField name="displayName" {...typing} />
        <PhoneField rules={rules} hint={t('account.details.phoneHint')} {...typing} />
      </Section>
      <Section title={t('account.details.reach')}>
        <ReachByField />
        <NeedsField label={t('account.details.needs')} hint={t('account.details.needsHint')} />
      </Section>
    </FormProvider>
  );
}

const OUTCOMES = {
  saved: { tone: 'success', words: 'account.details.saved' },
  told: { tone: 'success', words: 'account.pickups.told' },
  left: { tone: 'info', words: 'account.pickups.left' },
} as const;

interface BarProps {
  details: DetailsForm;
  outcome: keyof typeof OUTCOMES;
  untold: readonly string[];
}

/** Stays in view while there is something to save, for a moment after, and while an operator has yet to hear of it. */
export function SaveBar({ details, outcome, untold }: BarProps): ReactElement {
  const { t } = useTranslation();
  const { run, busy, edited, failure, discard } = details;
  if (!edited && untold.length > 0) {
    return <Banner tone="warning" message={t('account.pickups.untold', { operators: formatList(untold) })} />;
  }
  if (!edited) return <Banner tone={OUTCOMES[outcome].tone} message={t(OUTCOMES[outcome].words)} />;
  return (
    <>
      <FailureNotice title={t('account.details.notSaved')} message={failure} />
      <View style={styles.buttons}>
        <Button label={t('account.details.save')} busy={busy} onPress={run} style={styles.save} />
        <Button
          kind="quiet"
          label={t('account.details.discard')}
          disabled={busy}
          onPress={discard}
          style={styles.discard}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  save: { flexGrow: 3, maxWidth: '100%' },
  discard: { flexGrow: 1, maxWidth: '100%' },
});
