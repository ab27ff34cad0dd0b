import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ends } from '@/lib/domain/booking/both-ways';
import type { Leg } from '@/lib/domain/journey/journey';
import { joinFacts, serviceName } from '@/lib/format/journey';
import { formatTimeRange } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { LiveBadge } from '../journey/LiveBadge';
import { ModePill } from '../ui/ModePill';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { rideName } from './words';

interface Props {
  leg: Leg;
  ends: Ends;
  price?: string;
  /** The price is no part of the total. */
  aside?: boolean;
  detail?: string;
  /** Any delay on the leg is from when it was searched for. */
  outdated?: boolean;
  trailing?: ReactNode;
}

export function LegRow({ leg, ends, price, aside, detail, outdated, trailing }: Props): ReactElement {
  const { roomy } = useLayout();
  const amount = price ? (
    <Text variant={aside ? 'label' : 'body'} bold={!aside} tone={aside ? 'muted' : 'ink'}>
      {price}
    </Text>
  ) : null;
  return (
    <View style={styles.row}>
      <ModePill mode={leg.mode} vehicle={leg.vehicle} />
      <View accessible style={styles.words}>
        <Text>{rideName([leg], ends)}</Text>
        <Text variant="caption" tone="muted">
          {joinFacts(formatTimeRange(leg.departAt, leg.arriveAt), serviceName(leg), detail)}
        </Text>
        {!outdated && <LiveBadge leg={leg} />}
        {!roomy && amount}
      </View>
      {roomy && amount}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1 },
  trailing: { marginTop: -10, marginHorizontal: -space.sm },
});
