import { mdiMapMarker } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import { pointOfFailure } from '@/lib/domain/comparison/replan';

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
}

export function Timeline({ option, fromName, toName, nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  const { modes } = useTheme();
  const failure = pointOfFailure(option);
  const firstLost = failure ? option.journey.legs.indexOf(failure.leg) : Infinity;
  return (
    <View role="list" aria-label={t('journey.legsLabel')}>
      {option.legs.map((timed, index) => {
        const { leg } = timed;
        return (
          <Step
            key={leg.id}
            startMs={option.departMs}
            expectedMs={index < firstLost ? timed.departMs : null}
            plannedAt={leg.departAt}
            icon={<ModeIcon mode={leg.mode} vehicle={leg.vehicle} />}
            line={{ color: modes[leg.mode], dotted: leg.mode === 'walk' }}
          >
            <LegDetails
              timed={timed}
              place={leg.fromName || fromName}
              change={option.changes.find((change) => change.leg === leg)}
              goesOn={option.legs.at(index + 1)?.leg.staysAboard ?? false}
              lost={index >= firstLost}
              nowMs={nowMs}
            />
          </Step>
        );
      })}
      <Step
        startMs={option.departMs}
        expectedMs={option.arrives ? option.arriveMs : null}
        plannedAt={option.journey.arriveAt}
        icon={<Icon path={mdiMapMarker} />}
      >
        <Text bold>{toName}</Text>
        {!option.arrives && (
          <Text variant="label" tone="danger">
            {t('journey.noArrival')}
          </Text>
        )}
      </Step>
    </View>
  );
}
