import { mdiCallSplit, mdiClockOutline, mdiHandWaveOutline, mdiPhoneAlertOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Leg } from '@/lib/domain/journey/journey';

import { Note } from './Note';

interface Props {
  leg: Leg;
  /** The traveller stays aboard at its end. */
  goesOn: boolean;
}

/** What the traveller must do to get on and off a timetabled vehicle, and how far to trust its times. */
export function RideNotes({ leg, goesOn }: Props): ReactElement {
  const { t } = useTranslation();
  const boarding = leg.staysAboard ? undefined : leg.boarding;
  const alighting = goesOn ? undefined : leg.alighting;
  const icons = { phone: mdiPhoneAlertOutline, ask: mdiHandWaveOutline };
  return (
    <>
      {boarding && <Note icon={icons[boarding]} tone="warning" text={t(`journey.ride.boarding.${boarding}`)} />}
      {alighting && <Note icon={icons[alighting]} tone="warning" text={t(`journey.ride.alighting.${alighting}`)} />}
      {leg.headwayMin !== undefined ? (
        <Note icon={mdiClockOutline} text={t('journey.ride.headway', { count: leg.headwayMin })} />
      ) : (
        leg.approximate && !leg.staysAboard && <Note icon={mdiClockOutline} text={t('journey.ride.approximate')} />
      )}
      {goesOn && leg.mode === 'rail' && leg.vehicle === null && (
        <Note icon={mdiCallSplit} tone="warning" text={t('journey.ride.divides', { stop: leg.toName })} />
      )}
    </>
  );
}
