import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { USUAL_LONGEST_WALK_MIN, WALK_SPEEDS, type Preferences } from '@/lib/domain/journey/preferences';
import { space } from '@/lib/theme';

import { Button } from '../controls/Button';
import { Checkbox } from '../controls/Checkbox';
import { Segmented } from '../controls/Segmented';
import { Sheet } from '../screen/Sheet';
import { Text } from '../ui/Text';

interface Props {
  value: Preferences;
  onChange: (change: Preferences) => void;
  onClose: () => void;
}

const LONGEST_WALKS_MIN = [5, 10, 15, 20, 30];
const EXTRA_CHANGES_MIN = [2, 5, 10, 15];

function Choice<Value extends string>(props: ComponentProps<typeof Segmented<Value>>): ReactElement {
  return (
    <View style={styles.choice}>
      <Text aria-hidden variant="label" bold>
        {props.label}
      </Text>
      <Segmented {...props} />
    </View>
  );
}

export function PreferencesSheet({ value, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();

  /** An account may hold a figure that is not among the steps. Zero stands for no choice. */
  function minutes(name: 'maxWalkMin' | 'extraChangeMin', steps: number[], unset: string): ReactElement {
    const chosen = value[name] ?? 0;
    const all = [...new Set([0, ...steps, chosen])].sort((a, b) => a - b);
    return (
      <Choice
        label={t(`preferences.${name}`)}
        options={all.map((step) => ({ value: String(step), label: step === 0 ? unset : String(step) }))}
        value={String(chosen)}
        onChange={(step) => onChange({ [name]: Number(step) || null })}
      />
    );
  }

  return (
    <Sheet
      visible
      title={t('preferences.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View>
        <Checkbox
          label={t('preferences.stepFree')}
          checked={value.stepFree === true}
          onChange={(stepFree) => onChange({ stepFree })}
        />
        <Text variant="caption" tone="muted">
          {t('preferences.stepFreeDetail')}
        </Text>
      </View>
      <View style={styles.choice}>
        {minutes('maxWalkMin', LONGEST_WALKS_MIN, t('preferences.usual'))}
        <Text variant="caption" tone="muted">
          {t('preferences.usualDetail', { count: USUAL_LONGEST_WALK_MIN })}
        </Text>
      </View>
      <Choice
        label={t('preferences.walkSpeed')}
        options={WALK_SPEEDS.map((speed) => ({ value: speed, label: t(`preferences.speeds.${speed}`) }))}
        value={value.walkSpeed ?? 'normal'}
        onChange={(walkSpeed) => onChange({ walkSpeed })}
      />
      {minutes('extraChangeMin', EXTRA_CHANGES_MIN, t('preferences.none'))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.xs } });
