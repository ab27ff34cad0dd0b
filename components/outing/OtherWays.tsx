import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPARED } from '@/lib/domain/comparison/table';
import type { Member } from '@/lib/domain/journey/members';
import type { Day } from '@/lib/domain/outing/day';
import type { Outing } from '@/lib/domain/outing/outing';
import { formatPrice } from '@/lib/format/amounts';
import { troubleWord } from '@/lib/format/card';
import { mainLegs } from '@/lib/format/journey';
import { outingFacts, outingName, outingNotes } from '@/lib/format/outing';
import { daysLater, formatDate } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { Button } from '../controls/Button';
import { Checkbox } from '../controls/Checkbox';
import { Touchable } from '../controls/Touchable';
import { ListHeading } from '../screen/ListHeading';
import { Badge } from '../ui/Badge';
import { ModeIcon } from '../ui/ModeIcon';
import { Text } from '../ui/Text';
import { Rows, rowStyles } from './Rows';

interface Props {
  days: readonly Day[];
  members: readonly Member[];
  /** The days asked about. A way that is on another is marked. */
  asked: { out: number; back: string };
  /** To compare with the outing on show. */
  pickedIds: readonly string[];
  onChoose: (outing: Outing) => void;
  onPick: (ids: string[]) => void;
}

export function OtherWays({ days, members, asked, pickedIds, onChoose, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (days.length === 0) return null;
  const likely = days.filter(({ outing }) => !outing.marginal);
  const shown = showsAll || likely.length === 0 ? days : likely;

  function row(day: Day): ReactElement {
    const { outing, out, back, whole } = day;
    const [{ mode, vehicle }] = mainLegs(out.journey);
    const [name, trouble, isPicked] = [outingName(day), troubleWord(whole), pickedIds.includes(outing.id)];
    const otherDays = [
      daysLater(asked.out, out.departMs) !== 0 && t('booking.outOn', { date: formatDate(out.departMs) }),
      daysLater(asked.back, back.departMs) !== 0 && t('booking.backOn', { date: formatDate(back.departMs) }),
    ];
    return (
      <View key={outing.id} style={styles.pair}>
        <Touchable onPress={() => onChoose(outing)} style={[rowStyles.row, rowStyles.words]}>
          <ModeIcon mode={mode} vehicle={vehicle} size={24} />
          <View style={rowStyles.words}>
            <View style={rowStyles.apart}>
              <View style={[rowStyles.lead, styles.name]}>
                <Text bold style={styles.shrink}>
                  {name}
                </Text>
                <Text variant="caption" tone="muted" style={styles.shrink}>
                  {outingNotes(day).at(0)}
                </Text>
              </View>
              <Text bold>{formatPrice(whole.price)}</Text>
            </View>
            <Text variant="caption" tone="muted">
              {outingFacts(day, members)}
            </Text>
            {otherDays.map((label) => label && <Badge key={label} tone="warning" label={label} />)}
            {trouble && <Badge tone="danger" label={trouble} />}
          </View>
        </Touchable>
        <Checkbox
          hideLabel
          label={t('outing.pick', { way: `${name}, ${formatPrice(whole.price)}` })}
          checked={isPicked}
          disabled={!isPicked && pickedIds.length + 1 >= MAX_COMPARED}
          onChange={(on) => onPick(on ? [...pickedIds, outing.id] : pickedIds.filter((id) => id !== outing.id))}
        />
      </View>
    );
  }

  return (
    <>
      <ListHeading text={t('outing.others')} />
      <Rows>{shown.map(row)}</Rows>
      {shown.length < days.length && (
        <Button
          kind="quiet"
          label={t('outing.more', { count: days.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  shrink: { flexShrink: 1 },
  pair: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
});
