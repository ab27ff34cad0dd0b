import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JourneyOption } from '@/lib/domain/journey/journey';
import { legLabel, mainLegs } from '@/lib/format/journey';
import { space } from '@/lib/theme';

import { LiveBadge } from '../journey/LiveBadge';
import { ModePill } from '../ui/ModePill';
import { Text } from '../ui/Text';

export function OptionHeading({ letter, journey }: { letter: string; journey: JourneyOption }): ReactElement {
  const legs = mainLegs(journey);
  return (
    <View style={styles.heading}>
      <Text bold>{letter}</Text>
      {legs.map((leg) => (
        <ModePill
          key={leg.id}
          mode={leg.mode}
          vehicle={leg.vehicle}
          label={leg.mode === 'bus' || legs.length === 1 ? legLabel(leg) : null}
        />
      ))}
      {journey.legs.map((leg) => (
        <LiveBadge key={leg.id} leg={leg} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
