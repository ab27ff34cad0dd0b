import { mdiChevronDown, mdiChevronUp, mdiClose, mdiPlus } from '@mdi/js';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { failureMessage } from '@/lib/api/failure';
import { ME, travellerOf, type Member, type Roster } from '@/lib/domain/journey/members';
import { MAX_PARTY_SIZE } from '@/lib/domain/journey/party';
import { AGES, type Traveller } from '@/lib/domain/journey/travellers';
import { joinFacts } from '@/lib/format/journey';
import { holdingsText, travellerName } from '@/lib/format/travellers';
import { capitalise } from '@/lib/format/words';
import { space } from '@/lib/theme';

import { Checkbox } from '../controls/Checkbox';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { ListRow } from '../controls/ListRow';
import { Touchable } from '../controls/Touchable';
import { FailureNotice } from '../feedback/Notice';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { TravellerFields } from './TravellerFields';

interface Props {
  value: readonly Member[];
  roster: Roster;
  nowMs: number;
  /** Who is going. A change to someone in the roster is made there, and comes back through `value`. */
  onChange: (travellers: Member[]) => void;
}

/** Everyone who is known, ticked if they are going, and then the others. A row opens on what its fares depend on. */
export function TravellerPicker({ value, roster, nowMs, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { known, catalogue, load, remember } = roster;
  const [open, setOpen] = useState<string | number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  useEffect(load, [load]);
  const [isAlone, isFull] = [value.length === 1, value.length >= MAX_PARTY_SIZE];

  function remove(place: number): void {
    if (typeof open === 'number') setOpen(null);
    onChange(value.filter((_, index) => index !== place));
  }

  /** `place` is theirs among those who are going, or -1. */
  function row(member: Member, place: number, knownId?: string): ReactElement {
    const key = knownId ?? place;
    const name = place < 0 ? travellerName([member], 0) : travellerName(value, place);
    const holdings = holdingsText(member) || t('travellers.holdsNothing');
    const detail = capitalise(joinFacts(member.id && t(`travellers.ages.${member.age}`), holdings));
    function change(traveller: Traveller): void {
      setFailure(null);
      if (knownId) remember(knownId, traveller).catch((error: unknown) => setFailure(failureMessage(error)));
      else onChange(value.map((each, index) => (index === place ? travellerOf(traveller) : each)));
    }
    return (
      <View key={key}>
        <View style={styles.row}>
          {knownId ? (
            <Checkbox
              hideLabel
              label={knownId === ME ? t('travellers.goingMe') : t('travellers.going', { name })}
              checked={place >= 0}
              disabled={place >= 0 ? isAlone : isFull}
              onChange={(on) => (on ? onChange([...value, member]) : remove(place))}
            />
          ) : (
            <IconButton
              icon={mdiClose}
              label={t('travellers.remove', { name })}
              disabled={isAlone}
              onPress={() => remove(place)}
            />
          )}
          <Touchable
            aria-label={`${name}: ${detail}`}
            aria-expanded={open === key}
            style={styles.words}
            onPress={() => setOpen(open === key ? null : key)}
          >
            <ListRow
              title={name}
              detail={detail}
              trailing={<Icon path={open === key ? mdiChevronUp : mdiChevronDown} color={colors.muted} />}
            />
          </Touchable>
        </View>
        {open === key && (
          <View style={styles.fields}>
            <TravellerFields value={member} catalogue={catalogue} nowMs={nowMs} onChange={change} />
          </View>
        )}
      </View>
    );
  }

  return (
    <View role="group" aria-label={t('travellers.title')}>
      {known.map((member) =>
        row(
          member,
          value.findIndex(({ id }) => id === member.id),
          member.id,
        ),
      )}
      {value.map((member, place) => !known.some(({ id }) => id === member.id) && row(member, place))}
      <FailureNotice title={t('account.details.notSaved')} message={failure} />
      {isFull ? (
        <Text variant="label" tone="muted">
          {t('travellers.full', { count: MAX_PARTY_SIZE })}
        </Text>
      ) : (
        <View style={styles.adding}>
          {AGES.map((age) => (
            <Chip
              key={age}
              icon={mdiPlus}
              label={t(`travellers.add.${age}`)}
              onPress={() => onChange([...value, { age }])}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -10 },
  words: { flex: 1 },
  fields: { paddingBottom: space.md },
  adding: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
