import { mdiKeyboardReturn } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPARED } from '@/lib/domain/comparison/table';
import type { ComparedWay } from '@/lib/domain/comparison/ways';
import { formatClockAfter } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { Note } from '../journey/Note';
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

export function WayList({ ways, pickedIds, ...shared }: Props): ReactElement {
  const { t } = useTranslation();
  const options = ways.map(({ shown }) => shown);
  const axis = axisOf(options);
  // The first to arrive has the most of the day left, so its way back is the last of them all.
  const first = options.reduce((a, b) => (b.arriveMs < a.arriveMs ? b : a));
  const lastBackAt = first.outlook?.lastBackAt;

  return (
    <View>
      <TimeRuler axis={axis} />
      <View role="list" style={styles.list}>
        {ways.map((way) => (
          <WayCard
            key={way.key}
            way={way}
            picked={pickedIds.includes(way.shown.journey.id)}
            canPick={pickedIds.length < MAX_COMPARED}
            {...axis}
            {...shared}
          />
        ))}
      </View>
      {lastBackAt !== undefined && (
        <View style={styles.back}>
          <Note
            icon={mdiKeyboardReturn}
            text={
              lastBackAt
                ? t('results.lastBack', { time: formatClockAfter(first.arriveMs, lastBackAt) })
                : t('results.noneBack')
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm }, back: { padding: space.md } });
