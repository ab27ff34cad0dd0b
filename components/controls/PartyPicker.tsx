import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PARTY_SIZE, partySize, type Party } from '@/lib/domain/journey/party';
import { PASSENGER_KINDS } from '@/lib/format/words';
import { space } from '@/lib/theme';

import { Stepper } from './Stepper';

export function PartyPicker({ value, onChange }: { value: Party; onChange: (party: Party) => void }): ReactElement {
  const { t } = useTranslation();
  const size = partySize(value);
  return (
    <View style={styles.picker}>
      {PASSENGER_KINDS.map((kind) => {
        const others = size - value[kind];
        return (
          <Stepper
            key={kind}
            label={t(`common.party.${kind}.label`)}
            detail={t(`common.party.${kind}.detail`)}
            value={value[kind]}
            min={others === 0 ? 1 : 0}
            max={MAX_PARTY_SIZE - others}
            onChange={(count) => onChange({ ...value, [kind]: count })}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.xs } });
