import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import { formatDate } from '@/lib/format/time';

import { Text } from '../ui/Text';
import { ridesOf } from './words';

interface Props {
  /** The way out, and any way back. */
  journeys: readonly JourneyOption[];
  children: (leg: Leg) => ReactElement;
}

/** A row for each ride. Where there are two ways, each has a heading. */
export function RidesEachWay({ journeys, children: row }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {journeys.map((journey, index) => (
        <Fragment key={index}>
          {journeys.length > 1 && ridesOf(journey).length > 0 && (
            <Text variant="label" bold tone="muted">
              {t(index === 0 ? 'booking.outOn' : 'booking.backOn', { date: formatDate(journey.departAt) })}
            </Text>
          )}
          {ridesOf(journey).map(row)}
        </Fragment>
      ))}
    </>
  );
}
