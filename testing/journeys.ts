import { encode } from '@mapbox/polyline';

import type { JourneyOption, Leg } from '@/lib/domain/journey/journey';
import type { Outlook } from '@/lib/domain/journey/outlook';
import { ONE_ADULT } from '@/lib/domain/journey/party';
import { co2Grams, countChanges, totalPricePence } from '@/lib/domain/journey/totals';
import { isTimetabled, modeSchema } from '@/lib/domain/mode';

/** A UK clock time on Tuesday 1 June 2027. Hours past 24 fall on the next day. */
export function at(clock: string): string {
  const [hours, minutes] = clock.split(':').map(Number);
  return new Date(Date.UTC(2027, 5, 1, hours - 1, minutes)).toISOString();
}

const STOP_NAMES = ['Waverley', 'Galashiels', 'Tweedbank', 'Newstead', 'Eildon', 'Dingleton', 'Darnick', 'Gattonside'];
const LEG =
  /^(\w+)(?: ([A-Z\d]+))? (\d+:\d+)-(\d+:\d+)(?: (~?)£([\d.]+|\?))?(?: ([\d.]+)km)?(?: \+(\d+))?( cancelled)?$/;

function legOf(text: string, index: number, all: readonly string[]): Leg {
  const match = LEG.exec(text.trim());
  if (!match) throw new Error(`Not a leg: "${text}"`);
  const [, modeText, line = null, leaves, arrives, about, pounds = '0', km = '1', late, cancelled] = match;
  const mode = modeSchema.parse(modeText);
  const timetabled = isTimetabled(mode);
  const operated = !['walk', 'cycle', 'car'].includes(mode);
  const pricePence = pounds === '?' ? null : Math.round(Number(pounds) * 100);
  const [from, to] = [index, index + 1].map((place) => ({
    stopId: `stop-${place}`,
    name: place === 0 || place === all.length ? '' : STOP_NAMES[place - 1],
    lat: 55.95 - (0.35 * place) / all.length,
    lon: -3.19 + (0.47 * place) / all.length,
    arriveAt: at(place === index ? leaves : arrives),
    departAt: at(place === index ? leaves : arrives),
  }));
  return {
    id: `leg-${index}`,
    mode,
    vehicle: null,
    fromPence: null,
    availabilityUnknown: false,
    operatorId: operated ? `sample:${mode}` : null,
    operatorName: operated ? 'Tweed Travel' : null,
    operatorPhone: null,
    from: { lat: from.lat, lon: from.lon },
    to: { lat: to.lat, lon: to.lon },
    fromName: from.name,
    toName: to.name,
    departAt: from.departAt,
    arriveAt: to.arriveAt,
    delayMin: late ? Number(late) : null,
    arrivalDelayMin: late ? Number(late) : null,
    cancelled: Boolean(cancelled),
    distanceM: Math.round(Number(km) * 1000),
    polyline: encode([from, to].map(({ lat, lon }) => [lat, lon])),
    estimated: false,
    stepFree: 'unknown',
    bookable: operated,
    bookBy: null,
    vehicleRef: null,
    stationId: null,
    tripId: timetabled ? `${line ?? mode}@${leaves}` : null,
    serviceDate: timetabled ? '2027-06-01' : null,
    routeId: timetabled ? (line ?? mode) : null,
    line,
    headsign: timetabled ? 'Melrose' : null,
    steps: [],
    staysAboard: false,
    changeSec: timetabled ? (mode === 'rail' ? 300 : 120) : 0,
    stops: timetabled ? [from, to] : [],
    pricePence,
    priceKind: pricePence === null ? 'unknown' : about ? 'estimate' : 'exact',
    priceLines: pricePence
      ? [{ kind: 'adult', name: null, quantity: 1, unitPence: pricePence, pence: pricePence }]
      : [],
  };
}

/**
 * A journey from Edinburgh to Melrose, in one line:
 * `walk 09:06-09:11 | rail 09:11-10:08 £14.10 56km +4 | bus 67 10:14-10:25 £? cancelled | taxi 10:30-10:40 ~£8`.
 */
export function journeyOf(text: string, changes: Partial<JourneyOption> = {}): JourneyOption {
  const legs = text.split('|').map(legOf);
  const departAt = legs[0].departAt;
  const arriveAt = legs[legs.length - 1].arriveAt;
  const wayId = legs.map((leg) => leg.line ?? leg.mode).join('-');
  const id = `${wayId}@${departAt}`;
  const modes = legs.map((leg) => leg.mode);
  return {
    id,
    ref: id,
    wayId,
    marginal: false,
    askedFor: departAt,
    legs,
    departAt,
    arriveAt,
    durationMin: (Date.parse(arriveAt) - Date.parse(departAt)) / 60_000,
    totalPricePence: totalPricePence(legs),
    changes: countChanges(legs),
    co2Grams: co2Grams(legs),
    party: ONE_ADULT,
    travellers: [{ age: 'adult' }],
    needs: modes.includes('car') ? 'own_car' : modes.includes('cycle') ? 'own_bike' : null,
    areas: [
      { code: 'S12000036', name: 'City of Edinburgh' },
      { code: 'S12000026', name: 'Scottish Borders' },
    ],
    fetchedAt: at('09:00'),
    signature: `signed:${id}`,
    ...changes,
  };
}

/** `missed` gives, for each leg by its place, the arrival after missing it. */
export function outlookOf(
  { id }: Pick<JourneyOption, 'id'>,
  missed: Record<number, string | null> = {},
  changes: Partial<Outlook> = {},
): Outlook {
  return {
    journeyId: id,
    missedChanges: Object.entries(missed).map(([leg, clock]) => ({
      legId: `leg-${leg}`,
      arriveAt: clock && at(clock),
      extraPence: 0,
      walkMin: 0,
    })),
    everyMin: 60,
    lastBackAt: null,
    lastBackTo: null,
    lastBackBy: [],
    lastBackWalkMin: 0,
    tripIds: [],
    ...changes,
  };
}
