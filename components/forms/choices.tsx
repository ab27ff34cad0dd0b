import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ASSISTANCE_NEEDS, reachBySchema, type AssistanceNeed, type ReachBy } from '@/lib/domain/contact/contact';

import { Checkbox } from '../controls/Checkbox';
import { Segmented } from '../controls/Segmented';
import { Text } from '../ui/Text';
import { errorOf } from './form';

export function ReachByField({ someoneElse }: { someoneElse?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { trigger } = useFormContext();
  const { field, fieldState } = useController<{ reachBy: ReachBy }>({ name: 'reachBy' });
  const labels = {
    call: t(someoneElse ? 'account.fields.callThem' : 'account.fields.call'),
    text: t('account.fields.text'),
  };
  return (
    <View style={styles.field}>
      <Segmented
        label={t('account.fields.reachBy')}
        options={reachBySchema.options.map((value) => ({ value, label: labels[value] }))}
        value={field.value}
        onChange={(reachBy) => {
          field.onChange(reachBy);
          void trigger('reachBy');
        }}
      />
      {fieldState.error && (
        <Text variant="label" tone="danger" role="alert">
          {errorOf(fieldState)}
        </Text>
      )}
    </View>
  );
}

interface NeedsProps {
  label: string;
  hint?: string;
  offered?: readonly AssistanceNeed[];
}

export function NeedsField({ label, hint, offered = ASSISTANCE_NEEDS }: NeedsProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<{ assistance: AssistanceNeed[] }, 'assistance'>({ name: 'assistance' });
  const toggle = (need: AssistanceNeed, on: boolean): void =>
    field.onChange(ASSISTANCE_NEEDS.filter((each) => (each === need ? on : field.value.includes(each))));
  return (
    <View role="group" aria-label={label}>
      <Text variant="label" bold>
        {label}
      </Text>
      {hint ? (
        <Text variant="label" tone="muted">
          {hint}
        </Text>
      ) : null}
      {offered.map((need) => (
        <Checkbox
          key={need}
          label={t(`account.needs.${need}`)}
          checked={field.value.includes(need)}
          onChange={(on) => toggle(need, on)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
