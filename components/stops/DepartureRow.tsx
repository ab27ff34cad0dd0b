import { mdiAlertOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Departure } from '@/lib/domain/stops/board';
import { alertsStand, type Currency, standingOf } from '@/lib/domain/stops/standing';
import { joinFacts, legLabel, platformName, serviceName } from '@/lib/format/journey';
import { formatClock } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../ui/Icon';
import { ModePill } from '../ui/ModePill';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { countdownOf, onwardTexts, statusOf } from './words';

interface Props {
  departure: Departure;
  currency: Currency;
  onPress: () => void;
}

export function DepartureRow({ departure, currency, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { largeText } = useLayout();
  const { mode, vehicle, headsign, departAt, boarding, headwayMin } = departure;
  const standing = standingOf(departure, departAt, departure.reportedAt, currency);
  const isLoose = headwayMin !== undefined && standing.kind === 'timetabled';
  const status = statusOf(standing, currency);
  const statusText = isLoose ? t('stops.every', { count: headwayMin }) : status.text;
  const countdown = countdownOf(standing, currency.nowMs);
  const [planned, expected] = [departAt, standing.expectedMs].map(formatClock);
  const facts = joinFacts(
    platformName(departure, departure.platform ?? undefined),
    boarding && t(`stops.boarding.${boarding}`),
    ...onwardTexts(departure),
  );
  const hasAlert = departure.alerts.length > 0 && alertsStand(currency);
  const spoken = [
    t('journey.towards', { vehicle: serviceName(departure), headsign }),
    expected,
    countdown,
    statusText,
    facts,
    hasAlert && t('stops.hasAlert'),
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, largeText && styles.wrapped]}
    >
      <View style={largeText ? styles.above : styles.line}>
        <ModePill mode={mode} vehicle={vehicle} label={legLabel(departure)} />
      </View>
      <View style={styles.words}>
        <Text bold>{headsign}</Text>
        <View style={styles.status}>
          {hasAlert && <Icon path={mdiAlertOutline} size={16} color={colors.warning} />}
          <Text variant="label" tone="muted" style={styles.shrink}>
            <Text variant="label" tone={status.tone} bold={status.tone !== 'muted'}>
              {statusText}
            </Text>
            {facts && ` · ${facts}`}
          </Text>
        </View>
      </View>
      <View style={styles.times}>
        <Text variant="heading" style={standing.kind === 'cancelled' && styles.struck}>
          {countdown ?? expected}
        </Text>
        {(countdown !== null || planned !== expected) && (
          <View style={styles.status}>
            {planned !== expected && (
              <Text variant="label" tone="muted" style={styles.struck}>
                {planned}
              </Text>
            )}
            {countdown !== null && (
              <Text variant="label" tone="muted">
                {expected}
              </Text>
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm, paddingVertical: 6 },
  wrapped: { flexWrap: 'wrap' },
  line: { minWidth: 66, maxWidth: '32%', alignItems: 'flex-start' },
  above: { width: '100%', alignItems: 'flex-start' },
  words: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
  times: { alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
});
