import { mdiMapMarker } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import type { Leg } from '@/lib/domain/journey/journey';

import { Icon } from '../ui/Icon';
import { ModeIcon } from '../ui/ModeIcon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { LegDetails } from './LegDetails';
import { Step } from './Step';

interface Props {
  option: Assessment;
  fromName: string;
  toName: string;
  nowMs: number;
  alertsFor: (leg: Leg) => string[];
}

export function Timeline({ option, fromName, toName, nowMs, alertsFor }: Props): ReactElement {
  const { t } = useTranslation();
  const { modes } = useTheme();
  return (
    <View role="list" aria-label={t('journey.legsLabel')}>
      {option.legs.map((timed, index) => {
        const { leg } = timed;
        return (
          <Step
            key={leg.id}
            startMs={option.departMs}
            expectedMs={timed.departMs}
            plannedAt={leg.departAt}
            icon={<ModeIcon mode={leg.mode} vehicle={leg.vehicle} />}
            line={{ color: modes[leg.mode], dotted: leg.mode === 'walk' }}
          >
            <LegDetails
              timed={timed}
              place={leg.fromName || fromName}
              change={option.changes.find((change) => change.leg === leg)}
              goesOn={option.legs.at(index + 1)?.leg.staysAboard ?? false}
              alerts={alertsFor(leg)}
              nowMs={nowMs}
            />
          </Step>
        );
      })}
      <Step
        startMs={option.departMs}
        expectedMs={option.arriveMs}
        plannedAt={option.journey.arriveAt}
        icon={<Icon path={mdiMapMarker} />}
      >
        <Text bold>{toName}</Text>
      </Step>
    </View>
  );
}
