import { mdiAlertOutline, mdiClockAlertOutline, mdiPhoneOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { dial } from '@/lib/device/dialler';
import type { Change, TimedLeg } from '@/lib/domain/comparison/timing';
import { hasPickup, isTimetabled } from '@/lib/domain/mode';
import { formatDistance } from '@/lib/format/amounts';
import { changeText, joinFacts, legMinutes, serviceName } from '@/lib/format/journey';
import { formatClock, formatDuration, formatWhen } from '@/lib/format/time';
import { legPriceText } from '@/lib/format/working';
import { space } from '@/lib/theme';

import { TextLink } from '../controls/TextLink';
import { Text } from '../ui/Text';
import { LiveBadge } from './LiveBadge';
import { Note } from './Note';
import { RiskNote } from './RiskNote';
import { StopList } from './StopList';

interface Props {
  timed: TimedLeg;
  place: string;
  change: Change | undefined;
  alerts: readonly string[];
  nowMs: number;
}

export function LegDetails({ timed: { leg, arriveMs }, place, change, alerts, nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  const timetabled = isTimetabled(leg.mode);
  const service = leg.headsign
    ? t('journey.towards', { vehicle: serviceName(leg), headsign: leg.headsign })
    : serviceName(leg);
  const duration = formatDuration(legMinutes(leg));
  const phone = leg.operatorPhone;

  return (
    <>
      <View style={styles.head}>
        <View style={styles.place}>
          <Text bold style={styles.shrink}>
            {place}
          </Text>
          <LiveBadge leg={leg} />
        </View>
        <Text tone={leg.pricePence === 0 ? 'muted' : 'ink'}>{legPriceText(leg)}</Text>
      </View>
      {change && !leg.cancelled && <RiskNote change={change} text={changeText(change, { withTime: true })} />}
      <Text variant="label">
        {joinFacts(
          leg.staysAboard && t('journey.stayAboard'),
          service,
          !timetabled && formatDistance(leg.distanceM),
          leg.estimated && !timetabled ? t('results.precision.about', { amount: duration }) : duration,
        )}
      </Text>
      {leg.operatorName && (
        <Text variant="label" tone="muted">
          {joinFacts(leg.operatorName, leg.vehicleRef)}
        </Text>
      )}
      {timetabled && (
        <Text variant="label" tone="muted">
          {t('journey.getOff', { stop: leg.toName || leg.stops.at(-1)?.name || '', time: formatClock(arriveMs) })}
        </Text>
      )}
      {leg.stops.length > 2 && <StopList stops={leg.stops} />}
      {alerts.map((alert) => (
        <Note key={alert} icon={mdiAlertOutline} tone="warning" text={alert} />
      ))}
      {leg.mode === 'drt' && leg.bookBy && (
        <Note
          icon={mdiClockAlertOutline}
          tone="warning"
          text={t('journey.bookBy', { time: formatWhen(leg.bookBy, nowMs) })}
        />
      )}
      {hasPickup(leg.mode) && <Note icon={mdiPhoneOutline} text={t('journey.needsPhone')} />}
      {hasPickup(leg.mode) && phone && (
        <TextLink label={t('journey.call', { phone })} onPress={() => void dial(phone)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  place: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  shrink: { flexShrink: 1 },
});
