import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import type { Way } from '@/lib/domain/comparison/ways';
import { troubleWord } from '@/lib/format/card';
import { joinFacts, wayName } from '@/lib/format/journey';
import { formatClockAfter } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { Chip } from '../../controls/Chip';

interface Props {
  way: Way;
  onChoose: (option: Assessment, insteadOf: Assessment) => void;
}

/** The other departures of a way, from door to door. Choosing one puts it on the card. */
export function Departures({ way: { shown, departures }, onChoose }: Props): ReactElement {
  const startMs = departures[0].departMs;
  function labelOf(option: Assessment): string {
    const times = [option.departMs, ...(option.arrives ? [option.arriveMs] : [])];
    const name = wayName(option.journey);
    return joinFacts(
      times.map((ms) => formatClockAfter(startMs, ms)).join('–'),
      name !== wayName(shown.journey) && name,
      troubleWord(option),
    );
  }
  return (
    <View style={styles.row}>
      {departures
        .filter((option) => option !== shown && option.lapse !== 'gone')
        .map((option) => (
          <Chip key={option.journey.id} label={labelOf(option)} onPress={() => onChoose(option, shown)} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: space.md, paddingBottom: space.sm },
});
