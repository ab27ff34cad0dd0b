import { expect, test } from 'vitest';

import { distanceM } from '@/lib/domain/geo';

import { serviceSettingsSchema } from '../model/services';
import { StreetRouter } from '../routing/streets/street-router';
import { everyJourney } from '../testing/exhaustive-search';
import { expectSoundOptions } from '../testing/option-rules';
import { Dice } from '../testing/random-network';
import { plannerOf } from '../testing/sample-planner';
import { at, clock } from '../testing/text-network';
import { gtfsOf } from '../testing/timetable-text';
import { taxiPrice } from './services/taxi';

/** Five villages. Two have a second stop a short walk from the first. */
const PLACES = {
  A: at(0, 0),
  A2: at(0.3, 0),
  B: at(8, 4),
  C: at(16, -3),
  C2: at(16.3, -3),
  D: at(24, 3),
  E: at(32, 0),
};
const services = serviceSettingsSchema.parse({
  taxis: [{ id: 'cab', name: 'Cab', areas: ['Scottish Borders'], tariff: { basePence: 100, perKmPence: 40 } }],
});

const upToMinute = (seconds) => Math.ceil(seconds / 60) * 60;

/** Every trip starts and ends well inside 10:00 to 12:00, so the window's edges play no part. */
async function randomNetwork(dice) {
  const lines = dice
    .some(6, 10, (index) => {
      const stops = [...new Set(dice.some(2, 4, () => dice.pick(Object.keys(PLACES))))];
      return { name: `L${index}`, stops, kind: dice.pick(['bus', 'bus', 'rail']), pence: 50 * dice.between(0, 20) };
    })
    .filter(({ stops }) => stops.length > 1);
  const trips = lines.flatMap(({ name, stops, kind }) =>
    dice.some(1, 3, () => {
      let minutes = dice.between(630, 675);
      return `${name} [${kind}]  ${stops.map((stop) => `${stop} ${clock((minutes += dice.between(1, 6)))}`).join('  ')}`;
    }),
  );
  const fares = lines.map(({ name, pence }) => ({ routes: [name], adultPence: pence }));
  const network = await plannerOf([{ id: 'test', files: gtfsOf(trips.join('\n'), { places: PLACES }), fares }], {
    services,
  });
  return { ...network, lines };
}

/** Tries every stop at each end, on foot and by taxi, and every ride in every order between them. */
function exhaustive({ data, lines }, from, to, modes, [time, limit]) {
  const { schedule } = data.timetable;
  const streets = new StreetRouter(data.streets);
  const points = schedule.stops.id.map((id) => PLACES[id]);
  const walk = (a, b) => [streets.route('walk', a, b)].find((route) => route.distanceM <= 800);
  const taxi = (a, b) => {
    const route = streets.route('drive', a, b);
    const seconds = upToMinute(route.seconds + 60);
    return {
      seconds,
      pence: taxiPrice(services.taxis[0], { ...route, seconds }, time * 1000, 'UTC').pricePence,
      vehicles: 1,
    };
  };
  const links = (end) =>
    points.flatMap((point, stop) => {
      const [a, b] = end === from ? [from, point] : [point, to];
      const [hereM, crowM] = [distanceM(a, b), distanceM(from, to)];
      const onFoot = walk(a, b);
      if (onFoot) return [{ stop, seconds: upToMinute(onFoot.seconds), pence: 0, vehicles: 0, needs: 0, walkSec: 0 }];
      const isFeeder = hereM <= crowM / 2 && distanceM(from, point) + distanceM(point, to) <= 1.6 * crowM;
      if (!modes.includes('taxi') || !isFeeder) return [];
      const ride = taxi(a, b);
      return [{ stop, ...ride, seconds: ride.seconds + (end === to ? 120 : 0), needs: 4, walkSec: 0 }];
    });

  return everyJourney(
    {
      schedule,
      walkSec: (a, b) => walk(points[a], points[b])?.seconds,
      fare: (rides) =>
        rides.reduce((sum, { route }) => sum + lines.find(({ name }) => name === schedule.routes[route].id).pence, 0),
    },
    {
      timeType: 'depart',
      time,
      limit,
      windowSec: limit - time,
      access: links(from),
      egress: links(to),
      modes,
      maxVehicles: 5,
    },
  ).concat(modes.includes('taxi') ? [{ ...taxi(from, to), isDirect: true }] : []);
}

test('the cheapest, the soonest and the fewest changes equal those of an exhaustive search', async () => {
  const [start, end] = ['10:00', '12:00'].map((time) => `2027-06-01T${time}:00+01:00`);
  const span = [start, end].map((time) => Date.parse(time) / 1000);
  const least = (items, measure) => Math.min(...items.map(measure));
  let combined = 0;

  for (let seed = 1; seed <= 40; seed++) {
    const dice = new Dice(seed);
    const network = await randomNetwork(dice);
    const [from, to] = [dice.pick([PLACES.A, at(-2, 1)]), dice.pick([PLACES.E, PLACES.D, at(34, 1)])];
    const modes = dice.pick([
      ['bus', 'rail'],
      ['bus', 'rail', 'taxi'],
      ['bus', 'rail', 'taxi'],
      ['bus', 'taxi'],
    ]);
    const all = exhaustive(network, from, to, modes, span);

    for (const [timeType, time] of [
      ['depart', start],
      ['arrive', end],
    ]) {
      const options = network.search(from, to, time, { modes, timeType });
      const isDepart = timeType === 'depart';
      expectSoundOptions(options, { from, to, time, timeType, modes });
      combined += options.filter(({ changes }) => changes > 0).length;

      expect({
        seed,
        pence: least(options, (option) => option.totalPricePence),
        changes: least(options, (option) => option.changes),
        seconds: least(
          options,
          (option) => Math.abs(Date.parse(isDepart ? option.arriveAt : option.departAt) - Date.parse(time)) / 1000,
        ),
      }).toEqual({
        seed,
        pence: least(all, (found) => found.pence),
        changes: least(all, (found) => found.vehicles - 1),
        seconds: least(all, (found) =>
          found.isDirect ? found.seconds : isDepart ? found.arriveAt - span[0] : span[1] - found.departAt,
        ),
      });
    }
  }
  expect(combined).toBeGreaterThan(60);
});
