import { mdiCircle, mdiCircleOutline, mdiCloseCircleOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DepartureCalls } from '@/lib/domain/stops/board';
import { type Currency, standingOf } from '@/lib/domain/stops/standing';
import { joinFacts, platformName } from '@/lib/format/journey';
import { formatClock, formatClockAfter } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { TextLink } from '../controls/TextLink';
import { Touchable } from '../controls/Touchable';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { useTheme } from '../ui/theme';

interface Props {
  reply: DepartureCalls;
  currency: Currency;
  onOpen: (stopId: string) => void;
}

const TIME_WIDTH = 48;

/** A trip's calls from the traveller's stop on. Those before it are folded away. */
export function Calls({ reply: { calls, position, departure }, currency, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, modes } = useTheme();
  const { textScale } = useLayout();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const isOff = calls.slice(position).every(({ cancelled }) => cancelled);
  const line = { backgroundColor: modes[departure.mode] };

  return (
    <Card style={styles.card}>
      {position > 0 && (
        <TextLink
          label={t('stops.earlier', { count: position })}
          aria-expanded={showsEarlier}
          onPress={() => setShowsEarlier(!showsEarlier)}
        />
      )}
      <View role="list" aria-label={t('stops.calls')}>
        {calls.map((call, index) => {
          if (index < position && !showsEarlier) return null;
          const { expectedMs } = standingOf(call, call.at, departure.reportedAt, currency);
          const tone = index < position || call.cancelled ? 'muted' : 'ink';
          const facts = joinFacts(
            call.cancelled && !isOff && t('stops.skipped'),
            platformName(departure, call.platform ?? undefined),
            call.alighting && t(`stops.alighting.${call.alighting}`),
          );
          const mark = call.cancelled ? mdiCloseCircleOutline : index === position ? mdiCircle : mdiCircleOutline;
          return (
            <View key={index} role="listitem">
              <Touchable style={styles.call} onPress={() => onOpen(call.stopId)}>
                <View style={[styles.times, { width: TIME_WIDTH * textScale }]}>
                  <Text bold tone={tone} style={call.cancelled && styles.struck}>
                    {formatClockAfter(departure.departAt, expectedMs)}
                  </Text>
                  {formatClock(expectedMs) !== formatClock(call.at) && (
                    <Text
                      variant="label"
                      tone="muted"
                      role="img"
                      aria-label={t('journey.planned', { time: formatClock(call.at) })}
                      style={styles.struck}
                    >
                      {formatClock(call.at)}
                    </Text>
                  )}
                </View>
                <View style={styles.rail}>
                  <View style={[styles.line, index > (showsEarlier ? 0 : position) && line]} />
                  <Icon path={mark} size={16} color={call.cancelled ? colors.muted : modes[departure.mode]} />
                  <View style={[styles.line, index < calls.length - 1 && line]} />
                </View>
                <View style={styles.words}>
                  <Text bold={index === position} tone={tone}>
                    {call.name}
                  </Text>
                  {facts !== '' && (
                    <Text variant="label" tone={call.cancelled ? 'danger' : 'muted'}>
                      {facts}
                    </Text>
                  )}
                </View>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  call: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  times: { paddingVertical: space.xs },
  struck: { textDecorationLine: 'line-through' },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 3 },
  words: { flex: 1, paddingVertical: space.xs },
});
