import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { newPlaceSchema } from '@/lib/domain/places/saved-place';
import { space } from '@/lib/theme';

import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { Field } from '../forms/fields';
import { useSchemaForm } from '../forms/form';
import { Sheet } from '../screen/Sheet';
import { Text } from '../ui/Text';
import { labelIcon } from './label-icon';

const labelSchema = newPlaceSchema.pick({ label: true });

interface Props {
  title: string;
  place: { name: string; label: string };
  /** Their labels are not suggested again. */
  others: readonly { label: string }[];
  onSave: (label: string) => void;
  onClose: () => void;
}

export function PlaceLabelSheet({ title, place, others, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, run } = useSchemaForm(labelSchema, { label: place.label }, (values) =>
    Promise.resolve(onSave(values.label)),
  );
  const suggestions = [t('account.saved.home'), t('account.saved.work')].filter(
    (each) => !others.some(({ label }) => label === each),
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={<Button label={t('common.save')} onPress={run} />}>
      <Text tone="muted">{place.name}</Text>
      <FormProvider {...form}>
        <Field
          name="label"
          label={t('account.saved.label')}
          autoComplete="off"
          selectTextOnFocus
          onSubmitEditing={() => run()}
        />
      </FormProvider>
      <View style={styles.chips}>
        {suggestions.map((each) => (
          <Chip
            key={each}
            icon={labelIcon(each)}
            label={each}
            onPress={() => form.setValue('label', each, { shouldValidate: true })}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
