import { gap, type Journey, type Point } from './journeys';

/** One journey as it was really driven. */
export interface Drive {
  journey: Journey;
  /** When the driver put it into the ticket machine. */
  signedOn: number;
  calls: { arrive: number; depart: number }[];
}

export interface Bus {
  id: string;
  drives: Drive[];
  hasCompass: boolean;
  /** Where it stands between journeys, from the stop. */
  stand: Point;
}

export interface Fix {
  point: Point;
  bearing: number | null;
  /** What its ticket machine says, which before a terminus may be the journey after the one that it is on. */
  drive: Drive;
  driven: Drive;
}

type Random = () => number;

const WAITING_SEC = 8 * 60;

function normal(random: Random): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}

/** Most set off within a few minutes, and one in ten is up to 25 minutes late. The delay then wanders from stop to stop. */
function drive(journey: Journey, freeAt: number, random: Random): Drive {
  const [{ depart: startAt }] = journey.calls;
  let leftAt = Math.max(freeAt + 30, startAt + (random() < 0.1 ? 1500 * random() : 240 * random() ** 2));
  let delay = leftAt - startAt;
  const calls = journey.calls.map(({ arrive, depart, at }, index) => {
    if (index === 0) return { arrive: freeAt, depart: leftAt };
    delay = Math.max(-180, delay + 2 + 12 * normal(random));
    const drivingSec = (at - journey.calls[index - 1].at) / 3.5;
    const dwellSec = random() < 0.5 ? 30 * random() : 0;
    const reachedAt = Math.max(leftAt + drivingSec, arrive + delay - dwellSec / 2);
    leftAt = Math.max(reachedAt + dwellSec, depart > arrive ? depart : 0);
    delay = leftAt - depart;
    return { arrive: reachedAt, depart: leftAt };
  });
  const signedOn = random() < 0.15 ? freeAt - 180 * random() : freeAt + (calls[0].depart - freeAt) * random() ** 2;
  return { journey, signedOn, calls };
}

/** Each journey is worked by a bus that has finished one of its line nearby, or else by a new one. */
export function busesFor(journeys: readonly Journey[], random: Random): Bus[] {
  const buses: Bus[] = [];
  const byLine = new Map<string, Bus[]>();
  for (const journey of journeys) {
    const [{ depart, at }] = journey.calls;
    const fleet = byLine.get(journey.routeId) ?? [];
    byLine.set(journey.routeId, fleet);
    const free = fleet.find(({ drives }) => {
      const last = drives[drives.length - 1].journey;
      const end = last.calls[last.calls.length - 1];
      return (
        depart - end.arrive >= 120 && depart - end.arrive <= 1800 && gap(last.road[end.at], journey.road[at]) < 300
      );
    });
    const freeAt = free?.drives.at(-1)?.calls.at(-1)?.arrive ?? depart - WAITING_SEC;
    const bus = free ?? {
      id: `bus-${buses.length}`,
      drives: [],
      hasCompass: random() < 0.5,
      stand: [40 * normal(random), 40 * normal(random)],
    };
    if (!free) for (const list of [fleet, buses]) list.push(bus);
    bus.drives.push(drive(journey, freeAt, random));
  }
  return buses;
}

/** Null while it is off duty. A fix is some 15 m out, and one in fifty is hundreds. */
export function fixOf({ drives, hasCompass, stand }: Bus, time: number, random: Random): Fix | null {
  const driven = drives.findLast(({ calls }) => calls[0].arrive <= time);
  const named = drives.findLast(({ signedOn }) => signedOn <= time);
  if (!driven || !named || time > driven.calls[driven.calls.length - 1].arrive + WAITING_SEC) return null;

  const { road, calls: planned } = driven.journey;
  const next = driven.calls.findIndex(({ depart }) => depart > time);
  let at = planned.at(next)!.at;
  if (next > 0 && time < driven.calls[next].arrive) {
    const share = (time - driven.calls[next - 1].depart) / (driven.calls[next].arrive - driven.calls[next - 1].depart);
    at = Math.round(planned[next - 1].at + share * (at - planned[next - 1].at));
  }
  const [from, to] = [road[Math.max(0, at - 1)], road[Math.min(road.length - 1, at + 1)]];
  const heading = (Math.atan2(to[0] - from[0], to[1] - from[1]) * 180) / Math.PI + 15 * normal(random);
  const errorM = random() < 0.02 ? 250 : 15;
  const isOnStand = next === 0 && time < driven.calls[0].depart - 60;
  const point = road[at].map(
    (metres, axis) => metres + errorM * normal(random) + (isOnStand ? stand[axis] : 0),
  ) as Point;
  return { point, bearing: hasCompass ? (heading + 720) % 360 : null, drive: named, driven };
}

/** The call that a drive is at or making for, and its true delay there. Null once it is over. */
export function truthOf(
  { journey, calls }: Drive,
  time: number,
): { call: number; event: 'arrive' | 'depart'; delaySec: number } | null {
  if (time >= calls[calls.length - 1].arrive) return null;
  const call = calls.findIndex(({ depart }) => depart > time);
  // Nobody can know how much longer a bus will sit at its first stop.
  if (call === 0) return { call, event: 'depart', delaySec: Math.max(0, time - journey.calls[0].depart) };
  const event = time < calls[call].arrive ? 'arrive' : 'depart';
  return { call, event, delaySec: calls[call][event] - journey.calls[call][event] };
}
