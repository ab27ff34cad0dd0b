import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Leg } from '@/lib/domain/journey/journey';
import { needsNoOperator } from '@/lib/domain/mode';
import { formatDistance } from '@/lib/format/amounts';
import { legLabel, legMinutes } from '@/lib/format/journey';

import { ModeIcon } from '../../ui/ModeIcon';
import { ModePill } from '../../ui/ModePill';
import { Text } from '../../ui/Text';

function labelOf(leg: Leg): string {
  return needsNoOperator(leg.mode) ? formatDistance(leg.distanceM) : legLabel(leg);
}

/** The legs in order: a pill for each vehicle, and a figure with its minutes for each walk between. */
export function LegStrip({ legs }: { legs: readonly Leg[] }): ReactElement {
  const boarded = legs.filter((leg) => !leg.staysAboard);
  return (
    <View style={styles.strip}>
      {boarded.map((leg, index) => (
        <View key={leg.id} style={styles.leg}>
          {leg.mode === 'walk' ? (
            <View style={styles.walk}>
              <ModeIcon mode="walk" size={16} />
              <Text variant="caption" tone="muted">
                {legMinutes(leg)}
              </Text>
            </View>
          ) : (
            <ModePill mode={leg.mode} vehicle={leg.vehicle} label={labelOf(leg)} />
          )}
          {index < boarded.length - 1 && (
            <Text variant="label" tone="muted">
              ›
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  leg: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  walk: { flexDirection: 'row', alignItems: 'center', marginLeft: -2 },
});
