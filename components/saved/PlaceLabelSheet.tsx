import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isSameLabel, newPlaceSchema, type SavedPlace } from '@/lib/domain/places/saved-place';
import { space } from '@/lib/theme';

import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { Field } from '../forms/fields';
import { useSchemaForm } from '../forms/form';
import { labelIcon } from '../places/label-icon';
import { Sheet } from '../screen/Sheet';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  place: { name: string; label: string };
  /** Their labels are taken. */
  others: readonly SavedPlace[];
  onSave: (label: string) => void;
  /** Offered where the label is taken: the other place moves to this one's position. */
  onMove?: (other: SavedPlace) => void;
  onClose: () => void;
}

export function PlaceLabelSheet({ title, place, others, onSave, onMove, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const holderOf = (label: string): SavedPlace | undefined => others.find((other) => isSameLabel(other.label, label));
  const schema = newPlaceSchema.pick({ label: true }).superRefine(({ label }, context) => {
    const holder = holderOf(label);
    if (holder) context.addIssue({ code: 'custom', path: ['label'], message: t('saved.taken', { ...holder }) });
  });
  const { form, run } = useSchemaForm(schema, { label: place.label }, ({ label }) => Promise.resolve(onSave(label)));
  const holder = holderOf(useWatch({ control: form.control, name: 'label' }));
  const suggestions = [t('saved.home'), t('saved.work')].filter((each) => !holderOf(each));
  const footer = (
    <>
      {onMove && holder && (
        <Button kind="secondary" label={t('saved.move', { label: holder.label })} onPress={() => onMove(holder)} />
      )}
      <Button label={t('common.save')} onPress={run} />
    </>
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      <Text tone="muted">{place.name}</Text>
      <FormProvider {...form}>
        <Field
          name="label"
          label={t('saved.label')}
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
