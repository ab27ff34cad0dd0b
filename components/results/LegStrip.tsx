import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Leg } from '@/lib/domain/journey/journey';
import { needsNoOperator } from '@/lib/domain/mode';
import { formatDistance } from '@/lib/format/amounts';
import { legLabel, legMinutes } from '@/lib/format/journey';
import { space } from '@/lib/theme';

import { ModeIcon } from '../ui/ModeIcon';
import { ModePill } from '../ui/ModePill';
import { Text } from '../ui/Text';

/** The legs in order: a pill for each vehicle, and a figure with its minutes for each walk between. */
export function LegStrip({ legs }: { legs: readonly Leg[] }): ReactElement {
  return (
    <View style={styles.strip}>
      {legs.map((leg) =>
        leg.mode === 'walk' && legs.length > 1 ? (
          <View key={leg.id} style={styles.walk}>
            <ModeIcon mode="walk" size={17} />
            <Text variant="caption" tone="muted">
              {legMinutes(leg)}
            </Text>
          </View>
        ) : (
          <ModePill
            key={leg.id}
            mode={leg.mode}
            vehicle={leg.vehicle}
            label={needsNoOperator(leg.mode) ? formatDistance(leg.distanceM) : legLabel(leg)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  walk: { flexDirection: 'row', alignItems: 'center' },
});
