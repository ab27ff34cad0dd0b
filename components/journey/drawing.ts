import { findOverlap } from '@/lib/domain/comparison/overlap';
import { isSketched, pathOf } from '@/lib/domain/comparison/path';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import { optionLetter } from '@/lib/format/comparison';
import type { Theme } from '@/lib/theme';

import type { MapLine, MapMarker } from '../map/map-props';

export interface Drawing {
  lines: MapLine[];
  markers: MapMarker[];
}

/** Where a later route lies over it, a route is drawn `coveredWidth` wide, so that it shows at each side. */
export const ROUTE_STYLES = [
  { pattern: 'solid', color: 'routeA', coveredWidth: 15 },
  { pattern: 'dashed', color: 'routeB', coveredWidth: 9.5 },
  { pattern: 'dotted', color: 'routeC', coveredWidth: 0 },
] as const;

const ROUTE_WIDTH = 3.5;

function endsOf({ legs }: JourneyOption): MapMarker[] {
  return [
    { id: 'from', kind: 'from', at: legs[0].from },
    { id: 'to', kind: 'to', at: legs[legs.length - 1].to },
  ];
}

function linesOf(journey: JourneyOption, { modes }: Theme, style?: Partial<MapLine>): MapLine[] {
  return journey.legs.map((leg) => ({
    id: `${journey.id} ${leg.id}`,
    points: pathOf(leg),
    color: modes[leg.mode],
    pattern: leg.mode === 'walk' ? 'dotted' : leg.estimated ? 'dashed' : 'solid',
    ...style,
  }));
}

/** Each leg in its mode's colour, with a ring wherever a vehicle is boarded. */
export function drawJourney(journey: JourneyOption, theme: Theme): Drawing {
  const boardings = journey.legs.filter((leg, index) => index > 0 && leg.mode !== 'walk' && !leg.staysAboard);
  return {
    lines: linesOf(journey, theme),
    markers: [
      ...boardings.map((leg): MapMarker => ({ id: leg.id, kind: 'waypoint', at: leg.from })),
      ...endsOf(journey),
    ],
  };
}

/** Every way thinly, with the ticked ones bold on top. */
export function drawWays(journeys: readonly JourneyOption[], boldIds: readonly string[], theme: Theme): Drawing {
  const isBold = ({ id }: JourneyOption): boolean => boldIds.includes(id);
  return {
    lines: [
      ...journeys.filter((journey) => !isBold(journey)).flatMap((journey) => linesOf(journey, theme, { width: 2.5 })),
      ...journeys.filter(isBold).flatMap((journey) => linesOf(journey, theme, { width: 6 })),
    ],
    markers: journeys.length > 0 ? endsOf(journeys[0]) : [],
  };
}

/** Routes told apart by letter, colour and pattern, with a ring where they part. */
export function drawComparison(journeys: readonly JourneyOption[], theme: Theme): Drawing {
  const paths = journeys.map(({ legs }) => legs.flatMap(pathOf));
  const { covered, partings, labels } = findOverlap(paths, journeys.map(isSketched));
  const colorOf = (index: number): string => theme.colors[ROUTE_STYLES[index].color];
  return {
    lines: journeys.flatMap(({ id }, index): MapLine[] => {
      const { pattern, coveredWidth } = ROUTE_STYLES[index];
      const color = colorOf(index);
      return [
        { id, points: paths[index], color, pattern, width: ROUTE_WIDTH },
        ...covered[index].map((points, at): MapLine => ({
          id: `${id} ${at}`,
          points,
          color,
          pattern: 'solid',
          width: coveredWidth,
        })),
      ];
    }),
    markers: [
      ...partings.map((at, index): MapMarker => ({ id: `parting ${index}`, kind: 'waypoint', at })),
      ...endsOf(journeys[0]),
      ...labels.map((at, index): MapMarker => ({
        id: optionLetter(index),
        kind: 'letter',
        label: optionLetter(index),
        color: colorOf(index),
        at,
      })),
    ],
  };
}
