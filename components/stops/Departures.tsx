import { Fragment, type ReactElement } from 'react';

import type { Departure } from '@/lib/domain/stops/board';
import { type Currency, standingOf } from '@/lib/domain/stops/standing';
import { formatDay } from '@/lib/format/time';

import { Rows } from '../controls/Menu';
import { ListHeading } from '../screen/ListHeading';
import { DepartureRow } from './DepartureRow';

interface Props {
  departures: readonly Departure[];
  currency: Currency;
  onOpen: (departure: Departure) => void;
}

/** A card for each day, headed with its name unless it is today. */
export function Departures({ departures, currency, onOpen }: Props): ReactElement[] {
  const { nowMs } = currency;
  const dayOf = (departure: Departure): string => {
    const { expectedMs } = standingOf(departure, departure.departAt, departure.reportedAt, currency);
    return formatDay(Math.max(nowMs, expectedMs), nowMs);
  };
  return [...new Set(departures.map(dayOf))].map((day) => (
    <Fragment key={day}>
      {day !== formatDay(nowMs, nowMs) && <ListHeading text={day} />}
      <Rows>
        {departures
          .filter((departure) => dayOf(departure) === day)
          .map((departure) => (
            <DepartureRow
              key={`${departure.operatorId} ${departure.tripId} ${departure.departAt} ${departure.platform}`}
              departure={departure}
              currency={currency}
              onPress={() => onOpen(departure)}
            />
          ))}
      </Rows>
    </Fragment>
  ));
}
