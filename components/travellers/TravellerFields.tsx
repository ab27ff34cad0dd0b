import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Catalogue } from '@/lib/domain/journey/members';
import { AGES, railcardsFor, type Age, type Railcard, type Traveller } from '@/lib/domain/journey/travellers';
import { radius, space } from '@/lib/theme';

import { Checkbox } from '../controls/Checkbox';
import { Segmented } from '../controls/Segmented';
import { Touchable } from '../controls/Touchable';
import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';
import { HeldTickets } from './HeldTickets';

interface Props {
  value: Traveller;
  catalogue: Catalogue;
  nowMs: number;
  onChange: (traveller: Traveller) => void;
}

/** All that one person's fares depend on. */
export function TravellerFields({ value, catalogue, nowMs, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const card = value.railcard ?? null;

  function setAge(age: Age): void {
    onChange({ ...value, age, railcard: card && railcardsFor(age).includes(card) ? card : null });
  }

  function cardChoice(railcard: Railcard | null): ReactElement {
    const chosen = railcard === card;
    return (
      <Touchable
        key={railcard ?? 'none'}
        role="radio"
        aria-checked={chosen}
        style={styles.target}
        onPress={() => onChange({ ...value, railcard })}
      >
        <View style={[styles.card, chosen && styles.chosen]}>
          <Text variant="label" tone={chosen ? 'onBrand' : 'ink'}>
            {t(`travellers.cards.${railcard ?? 'none'}`)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.fields}>
      <Segmented
        label={t('travellers.age')}
        options={AGES.map((age) => ({ value: age, label: t(`travellers.bands.${age}`) }))}
        value={value.age}
        onChange={setAge}
      />
      <Checkbox
        label={t('travellers.hasPass')}
        checked={value.busPass === true}
        onChange={(busPass) => onChange({ ...value, busPass })}
      />
      <Text variant="label" bold aria-hidden>
        {t('travellers.railcard')}
      </Text>
      <View role="radiogroup" aria-label={t('travellers.railcard')} style={styles.cards}>
        {[null, ...railcardsFor(value.age)].map(cardChoice)}
      </View>
      {(card === '2TR' || card === 'FAM' || card === 'VET' || card === 'DIS') && (
        <Text variant="caption" tone="muted">
          {t(`travellers.sharing.${card}`)}
        </Text>
      )}
      <HeldTickets
        value={value.tickets ?? []}
        catalogue={catalogue}
        nowMs={nowMs}
        onChange={(tickets) => onChange({ ...value, tickets })}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fields: { gap: space.xs },
  cards: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { maxWidth: '100%', borderRadius: radius.pill },
  card: {
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
