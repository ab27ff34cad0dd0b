import { mdiCallSplit, mdiClockAlertOutline, mdiClockOutline, mdiHandWaveOutline, mdiPhoneAlertOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dial } from '@/lib/device/dialler';
import type { Departure } from '@/lib/domain/stops/board';
import { alertsStand, type Currency, hasGone, standingOf } from '@/lib/domain/stops/standing';
import { joinFacts } from '@/lib/format/journey';
import { formatWhen } from '@/lib/format/time';

import { TextLink } from '../controls/TextLink';
import { Banner } from '../feedback/Banner';
import { Note } from '../journey/Note';
import { Text } from '../ui/Text';
import { countdownOf, onwardTexts, statusOf } from './words';

const BOARDING_ICONS = { phone: mdiPhoneAlertOutline, ask: mdiHandWaveOutline };

/** How a departure stands, and what it takes to get on it. */
export function DepartureNotes({ departure, currency }: { departure: Departure; currency: Currency }): ReactElement {
  const { t } = useTranslation();
  const { boarding, bookBy, headwayMin, operatorPhone: phone } = departure;
  const standing = standingOf(departure, departure.departAt, departure.reportedAt, currency);
  const status = statusOf(standing, currency);
  const countdown = countdownOf(standing, currency.nowMs);
  const leaving = countdown && countdown !== t('stops.due') ? t('stops.leavesIn', { countdown }) : countdown;
  const isPast = hasGone(departure, currency.nowMs) && !departure.cancelled;
  const isLoose = standing.kind !== 'live' && standing.kind !== 'cancelled';
  return (
    <>
      <Text bold tone={status.tone} role="status">
        {joinFacts(status.text, isPast ? t('stops.gone') : leaving)}
      </Text>
      {alertsStand(currency) && departure.alerts.map((alert) => <Banner key={alert} tone="warning" message={alert} />)}
      {onwardTexts(departure).map((text) => (
        <Note key={text} icon={mdiCallSplit} tone="warning" text={text} />
      ))}
      {boarding && (
        <Note icon={BOARDING_ICONS[boarding]} tone="warning" text={t(`journey.ride.boarding.${boarding}`)} />
      )}
      {bookBy && (
        <Note
          icon={mdiClockAlertOutline}
          tone="warning"
          text={t('journey.bookBy', { time: formatWhen(bookBy, currency.nowMs) })}
        />
      )}
      {boarding === 'phone' && phone && (
        <TextLink label={t('journey.call', { phone })} onPress={() => void dial(phone)} />
      )}
      {isLoose && (headwayMin !== undefined || departure.approximate) && (
        <Note
          icon={mdiClockOutline}
          text={headwayMin ? t('journey.ride.headway', { count: headwayMin }) : t('journey.ride.approximate')}
        />
      )}
    </>
  );
}
