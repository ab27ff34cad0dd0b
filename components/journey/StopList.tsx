import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LegStop } from '@/lib/domain/journey/journey';
import { formatClock } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { TextLink } from '../controls/TextLink';
import { Text } from '../ui/Text';

interface Props {
  stops: readonly LegStop[];
  /** When each is expected. Null for a ride that the traveller will not get. */
  timesMs: readonly number[] | null;
}

/** The calls after boarding, folded away until asked for. */
export function StopList({ stops, timesMs }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const calls = stops.slice(1);
  return (
    <View>
      <View style={styles.link}>
        <TextLink
          label={t('journey.stops', { count: calls.length })}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open &&
        calls.map((stop, index) => (
          <View key={index} accessible style={styles.call}>
            {timesMs && (
              <Text variant="label" tone="muted">
                {formatClock(timesMs[index + 1])}
              </Text>
            )}
            <Text variant="label" style={styles.name}>
              {stop.name}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -space.sm },
  call: { flexDirection: 'row', gap: space.sm, paddingBottom: space.xs },
  name: { flex: 1 },
});
