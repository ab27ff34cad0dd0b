import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPARED } from '@/lib/domain/comparison/table';
import type { ComparedWay } from '@/lib/domain/comparison/ways';
import { space } from '@/lib/theme';

import { useLayout } from '../ui/layout';
import { axisOf } from './time-axis';
import { TimeRuler } from './TimeRuler';
import { WayCard, type WayActions } from './WayCard';

interface Props {
  ways: readonly ComparedWay[];
  pickedIds: readonly string[];
  searchedAt: string;
  nowMs: number;
  actions: WayActions;
}

const FIRST_CARDS = 4;

export function WayList({ ways, pickedIds, ...shared }: Props): ReactElement {
  const { roomy } = useLayout();
  // The cards that fill the screen are drawn first, and the rest a moment later.
  const count = useDeferredValue(Infinity, FIRST_CARDS);
  const axis = axisOf(ways.map(({ shown }) => shown));

  return (
    <View>
      <TimeRuler axis={axis} />
      <View role="list" style={styles.list}>
        {ways.slice(0, count).map((way, index) => (
          <WayCard
            key={way.key}
            way={way}
            captioned={index === 0 && roomy}
            picked={pickedIds.includes(way.shown.journey.id)}
            canPick={pickedIds.length < MAX_COMPARED}
            {...axis}
            {...shared}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
