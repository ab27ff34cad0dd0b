import { mdiChevronRight } from '@mdi/js';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Booking } from '@/lib/domain/booking/booking';
import { isBackCancelled, journeysOf } from '@/lib/domain/booking/both-ways';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { legLabel } from '@/lib/format/journey';
import { formatDay, formatTimeRange } from '@/lib/format/time';
import { radius, space } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { LiveBadge } from '../journey/LiveBadge';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ModePill } from '../ui/ModePill';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { moneyInBrief } from './money';
import { statusOf } from './status';
import { between, ridesOf } from './words';

interface Props {
  booking: Booking;
  /** Each way with its live delays. Those in the booking's own copy are from the day it was searched for. */
  live?: JourneyOption[];
  /** Its journey can't be made as it stands. */
  isDisrupted?: boolean;
  now: number;
  onPress: () => void;
}

export function TripRow({ booking, live, isDisrupted, now, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { headline, detail } = moneyInBrief(booking);
  const [out, back] = live ?? journeysOf(booking);
  const when = ({ departAt, arriveAt }: JourneyOption): string =>
    `${formatDay(departAt, now)} ${formatTimeRange(departAt, arriveAt)}`;
  const pills = (journey: JourneyOption): ReactElement[] =>
    ridesOf(journey).map((leg) => (
      <Fragment key={leg.id}>
        <ModePill mode={leg.mode} vehicle={leg.vehicle} label={legLabel(leg)} />
        {live && (
          <View>
            <LiveBadge leg={leg} />
          </View>
        )}
      </Fragment>
    ));
  return (
    <Touchable onPress={onPress} style={styles.target}>
      <Card style={styles.card}>
        <View style={styles.words}>
          <View style={[styles.line, styles.apart]}>
            <Text variant="heading">{when(out)}</Text>
            <Text bold>{headline}</Text>
          </View>
          <Text>{between(booking)}</Text>
          {detail && (
            <Text variant="label" tone="muted">
              {detail}
            </Text>
          )}
          <View style={styles.line}>
            {pills(out)}
            <View style={styles.status}>
              {isDisrupted && booking.status === 'confirmed' ? (
                <Badge tone="danger" label={t('rescue.disrupted')} />
              ) : (
                <Badge {...statusOf(booking)} />
              )}
            </View>
          </View>
          {isBackCancelled(booking) && <Badge tone="danger" label={t('booking.trips.backCancelled')} />}
          {back && !isBackCancelled(booking) && (
            <View style={styles.line}>
              <Text variant="label">{t('booking.trips.back', { when: when(back) })}</Text>
              {pills(back)}
            </View>
          )}
        </View>
        <Icon path={mdiChevronRight} color={colors.muted} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.lg },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.xs },
  words: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  apart: { justifyContent: 'space-between' },
  status: { marginLeft: 'auto', maxWidth: '100%' },
});
