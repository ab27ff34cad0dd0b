import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JourneyOption } from '@/lib/domain/journey/journey';
import { optionLetter } from '@/lib/format/comparison';
import { legLabel, mainLegs } from '@/lib/format/journey';
import { space } from '@/lib/theme';

import { LiveBadge } from '../journey/LiveBadge';
import { ROUTE_STYLES } from '../journey/drawing';
import { ModePill } from '../ui/ModePill';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';

export function OptionHeading({ index, journey }: { index: number; journey: JourneyOption }): ReactElement {
  const { colors } = useTheme();
  const legs = mainLegs(journey);
  return (
    <View style={styles.heading}>
      <Text bold style={{ color: colors[ROUTE_STYLES[index].color] }}>
        {optionLetter(index)}
      </Text>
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
