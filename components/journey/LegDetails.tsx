import { mdiAlertOutline, mdiClockAlertOutline, mdiPhoneOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openWebsite } from '@/lib/device/browser';
import { dial } from '@/lib/device/dialler';
import { timeStops, type Change, type TimedLeg } from '@/lib/domain/comparison/timing';
import { hasPickup, isTimetabled } from '@/lib/domain/mode';
import { formatDistance } from '@/lib/format/amounts';
import { changeText, joinFacts, legMinutes, platformName, serviceName } from '@/lib/format/journey';
import { formatClock, formatDuration, formatWhen } from '@/lib/format/time';
import { legPriceText } from '@/lib/format/working';
import { space } from '@/lib/theme';

import { TextLink } from '../controls/TextLink';
import { Text } from '../ui/Text';
import { Directions } from './Directions';
import { LiveBadge } from './LiveBadge';
import { Note } from './Note';
import { RideNotes } from './RideNotes';
import { RiskNote } from './RiskNote';
import { StopList } from './StopList';

interface Props {
  timed: TimedLeg;
  place: string;
  change: Change | undefined;
  /** The traveller stays aboard at its end. */
  goesOn: boolean;
  /** The traveller will not get this leg, so its times are withdrawn. */
  lost?: boolean;
  nowMs: number;
}

export function LegDetails({ timed, place, change, goesOn, lost, nowMs }: Props): ReactElement {
  const { leg, arriveMs } = timed;
  const { t } = useTranslation();
  const timetabled = isTimetabled(leg.mode);
  const service = leg.headsign
    ? t('journey.towards', { vehicle: serviceName(leg), headsign: leg.headsign })
    : serviceName(leg);
  const duration = formatDuration(legMinutes(leg));
  const mustPhone = (leg.boarding === 'phone' && !leg.staysAboard) || (leg.alighting === 'phone' && !goesOn);
  const { operatorPhone: phone, infoUrl, bookingUrl } = leg;
  const operator = joinFacts(leg.operatorName, leg.vehicleRef, leg.tripName);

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
      {change && (!lost || change.state === 'broken') && !leg.cancelled && (
        <RiskNote change={change} text={changeText(change, { withTime: true })} />
      )}
      <Text variant="label">
        {joinFacts(
          leg.staysAboard && t('journey.stayAboard'),
          service,
          !leg.staysAboard && platformName(leg, leg.platform),
          !timetabled && formatDistance(leg.distanceM),
          leg.estimated && !timetabled ? t('results.precision.about', { amount: duration }) : duration,
        )}
      </Text>
      {infoUrl ? (
        <View style={styles.link}>
          <TextLink
            label={operator}
            aria-label={t('journey.ride.website', { operator })}
            onPress={() => openWebsite(infoUrl)}
          />
        </View>
      ) : (
        leg.operatorName && (
          <Text variant="label" tone="muted">
            {operator}
          </Text>
        )
      )}
      {timetabled && !goesOn && (
        <Text variant="label" tone="muted">
          {joinFacts(
            t(lost ? 'journey.getOffLost' : 'journey.getOff', {
              stop: leg.toName || leg.stops.at(-1)?.name || '',
              time: formatClock(arriveMs),
            }),
            platformName(leg, leg.arrivalPlatform),
          )}
        </Text>
      )}
      {leg.stops.length > 2 && <StopList stops={leg.stops} timesMs={lost ? null : timeStops(timed)} />}
      <Directions leg={leg} />
      {leg.isPlatformChanged && (
        <Note
          icon={mdiAlertOutline}
          tone="warning"
          text={t('journey.live.platform', { platform: platformName(leg, leg.platform) ?? '' })}
        />
      )}
      {leg.alerts?.map((alert) => (
        <Note key={alert} icon={mdiAlertOutline} tone="warning" text={alert} />
      ))}
      {timetabled && <RideNotes leg={leg} goesOn={goesOn} />}
      {(leg.mode === 'drt' || timetabled) && leg.bookBy && (
        <Note
          icon={mdiClockAlertOutline}
          tone="warning"
          text={t('journey.bookBy', { time: formatWhen(leg.bookBy, nowMs) })}
        />
      )}
      {hasPickup(leg.mode) && <Note icon={mdiPhoneOutline} text={t('journey.needsPhone')} />}
      {(hasPickup(leg.mode) || mustPhone) && phone && (
        <TextLink label={t('journey.call', { phone })} onPress={() => void dial(phone)} />
      )}
      {bookingUrl && <TextLink label={t('journey.bookOnSite', { operator })} onPress={() => openWebsite(bookingUrl)} />}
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
  link: { marginVertical: -space.sm },
  shrink: { flexShrink: 1 },
});
