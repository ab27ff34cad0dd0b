import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { keyOf, wordsOf } from '@/lib/domain/places/name';

import { ListRow } from '../controls/ListRow';
import { TextField } from '../controls/TextField';

interface Props {
  label: string;
  choices: readonly { id: string; name: string }[];
  /** An id, or empty. */
  value: string;
  onChange: (id: string) => void;
}

const MOST_OFFERED = 4;
const plain = (text: string): string => keyOf(wordsOf(text));

/** One of a long list, found by typing some of its name. */
export function NameChooser({ label, choices, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const chosen = choices.find(({ id }) => id === value);
  const wanted = chosen ? '' : plain(typed);
  const matches = (wanted ? choices : [])
    .map((choice) => ({ ...choice, at: plain(choice.name).indexOf(wanted) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at);
  return (
    <View>
      <TextField
        label={label}
        placeholder={t('travellers.ticket.typeName')}
        value={chosen?.name ?? typed}
        error={wanted && matches.length === 0 ? t('travellers.ticket.noMatch') : null}
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(text) => {
          setTyped(text);
          onChange('');
        }}
      />
      {matches.slice(0, MOST_OFFERED).map(({ id, name }) => (
        <ListRow key={id} title={name} onPress={() => onChange(id)} />
      ))}
    </View>
  );
}
