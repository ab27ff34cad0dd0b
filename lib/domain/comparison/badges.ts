import { isComplete } from '../journey/price';
import type { JourneyQuery } from '../journey/query';
import { isOnOffer, type Assessment } from './assessment';
import { isDoorToDoor, isPublicTransport } from './kinds';
import { compareOn, orderBy, timelinessFor, type Measure } from './order';
import type { Way } from './ways';

/** Whom a badge is among: everything, all that doesn't need the traveller's car or bike, or a kind of public transport. */
type Field = 'all' | 'noCar' | 'noBike' | 'noCarOrBike' | 'bus' | 'rail' | 'public';

/** No departure in `field`, folded or not, does better than `winner`. */
export interface Badge {
  measure: Measure;
  field: Field;
  winner: Assessment;
  /** On Cheapest: another in the field has a price that is not all known, and might be lower. */
  hasUnknownRival: boolean;
}

function goesBy(mode: 'bus' | 'rail'): (option: Assessment) => boolean {
  // A tram or a ferry is no train or bus to a traveller.
  return ({ journey }) =>
    isPublicTransport(journey) &&
    journey.legs.every((leg) => leg.mode === 'walk' || (leg.mode === mode && (leg.vehicle ?? 'coach') === 'coach'));
}

const needsCar = ({ journey }: Assessment): boolean => journey.needs === 'own_car' || journey.needs === 'parked_car';

const FIELDS: Record<Field, (option: Assessment) => boolean> = {
  all: () => true,
  noCar: (option) => !needsCar(option),
  noBike: ({ journey }) => journey.needs !== 'own_bike',
  noCarOrBike: ({ journey }) => journey.needs === null,
  bus: goesBy('bus'),
  rail: goesBy('rail'),
  public: ({ journey }) => isPublicTransport(journey),
};

/** The three travellers whom the planner finds winners for. */
const CONTESTS = ['all', 'noCarOrBike', 'public'] as const;

/** The plainest field that the winner heads. Public transport goes by one mode where it has no other. */
function fieldOf(winner: Assessment, betters: readonly Assessment[], options: readonly Assessment[]): Field {
  const byPublic = options.filter(FIELDS.public);
  const onlyMode = (['bus', 'rail'] as const).filter((mode) => byPublic.every(FIELDS[mode]));
  const heads = (field: Field): boolean => FIELDS[field](winner) && !betters.some(FIELDS[field]);
  return (['all', 'noCar', ...onlyMode, 'public', 'noBike'] as const).find(heads) ?? 'noCarOrBike';
}

/** Each way's badges by its key, the weightiest first. Only what is on offer competes. */
export function awardBadges(ways: readonly Way[], timeType: JourneyQuery['timeType']): Map<string, Badge[]> {
  const entries = ways.flatMap((way) => way.departures.filter(isOnOffer).map((option) => ({ way, option })));
  const options = entries.map(({ option }) => option);
  const badges = new Map<string, Badge[]>(ways.map(({ key }) => [key, []]));
  const timeliness = timelinessFor(timeType);

  function judge(measure: Measure, contest: Field): void {
    const order = orderBy(measure, timeType);
    const rivals = entries.filter(({ option }) => FIELDS[contest](option)).sort((a, b) => order(a.option, b.option));
    if (rivals.every(({ way }) => way === rivals[0].way)) return;
    const tied = rivals.filter(({ option }) => compareOn(measure, option, rivals[0].option) === 0);
    if (tied.some(({ way }) => badges.get(way.key)?.some((badge) => badge.measure === measure))) return;

    const onShow = tied.filter(({ way, option }) => way.shown === option);
    const { way, option: winner } = onShow.find(({ option }) => !option.journey.marginal) ?? onShow[0] ?? tied[0];
    if (measure === 'cheapest' && !isComplete(winner.price)) return;
    const worn = badges.get(way.key) ?? [];
    // Going from door to door nearly always means no wait, and a way with another badge needs no more.
    if (measure === timeliness && (worn.length > 0 || isDoorToDoor(winner.journey))) return;

    // Many ways are direct, and to single one out would mislead, so there a tie is as bad as a defeat.
    const betters = options.filter((other) => {
      const lead = compareOn(measure, other, winner);
      return lead < 0 || (lead === 0 && measure === 'fewestChanges' && !way.departures.includes(other));
    });
    if (betters.some(FIELDS[contest])) return;

    const field = fieldOf(winner, betters, options);
    const mayCostLess = (other: Assessment): boolean =>
      FIELDS[field](other) && !isComplete(other.price) && other.price.pence < winner.price.pence;
    worn.push({ measure, field, winner, hasUnknownRival: measure === 'cheapest' && options.some(mayCostLess) });
  }

  for (const measure of ['cheapest', 'fastest', timeliness, 'fewestChanges'] as const) {
    for (const contest of CONTESTS) judge(measure, contest);
  }
  judge('greenest', 'all');
  return badges;
}
