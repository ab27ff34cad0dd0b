import { type LatLon, METRES_PER_DEGREE, metresPerDegreeOfLongitude, RADIANS_PER_DEGREE } from '@/lib/domain/geo';

import { type Direction, isPath, kindOf, LabelBit, nameNumberOf, nameOf } from '../../../model/streets/street-labels';
import { E7 } from '../../../model/streets/street-ways';
import type { Snap } from './snap';
import type { ModeGraph, StreetGraph } from './street-graph';
import { trailSpans, valueAt } from './trail-path';

/** What is seen at a glance. A shorter stretch needs no telling, and a turn is measured over this much on each side. */
const GLANCE_M = 20;
/** A crossing or roundabout that is longer than this is a street in its own right. */
const LINK_M = 100;

/** In degrees. Less than `slight` is straight on, and it takes a `full` turn to be told of one within a street. */
const TURN = { slight: 25, full: 50, sharp: 135 };
const HEADINGS = ['north', 'north_east', 'east', 'south_east', 'south', 'south_west', 'west', 'north_west'] as const;

/** A trail on a flat plan, in metres. */
class Course {
  private readonly x: number[] = [];
  private readonly y: number[] = [];
  private readonly alongM: number[] = [];
  lengthM = 0;

  add(x: number, y: number): void {
    const last = this.x.length - 1;
    if (last >= 0) this.lengthM += Math.sqrt((x - this.x[last]) ** 2 + (y - this.y[last]) ** 2);
    this.x.push(x);
    this.y.push(y);
    this.alongM.push(this.lengthM);
  }

  /** In degrees from north, over a glance from `fromM`. */
  bearing(fromM: number): number {
    const [from, to] = [this.placeAt(fromM), this.placeAt(fromM + GLANCE_M)];
    return bearingOf(valueAt(this.x, to) - valueAt(this.x, from), valueAt(this.y, to) - valueAt(this.y, from));
  }

  /** From -180 to 180, and to the right when positive: between the way up to `outM` and the way on from `inM`. */
  turn(outM: number, inM: number): number {
    return ((this.bearing(inM) - this.bearing(outM - GLANCE_M) + 540) % 360) - 180;
  }

  private placeAt(metres: number): number {
    const { alongM } = this;
    if (metres <= 0) return 0;
    if (metres >= this.lengthM) return alongM.length - 1;
    let [before, after] = [0, alongM.length - 1];
    while (after - before > 1) {
      const middle = (before + after) >> 1;
      if (alongM[middle] <= metres) before = middle;
      else after = middle;
    }
    return before + (metres - alongM[before]) / (alongM[after] - alongM[before]);
  }
}

function bearingOf(east: number, north: number): number {
  return Math.atan2(east, north) / RADIANS_PER_DEGREE;
}

function headingOf(bearing: number): Direction['heading'] {
  return HEADINGS[Math.round((bearing + 360) / 45) % HEADINGS.length];
}

function turnOf(degrees: number): Direction['turn'] {
  const [size, side] = [Math.abs(degrees), degrees < 0 ? ('left' as const) : ('right' as const)];
  if (size < TURN.slight) return 'straight';
  return size < TURN.full ? `slight_${side}` : size < TURN.sharp ? side : `sharp_${side}`;
}

/** A part of the course along one street, or along nameless paths, or nameless roads. */
interface Stretch {
  label: number;
  startM: number;
  endM: number;
  /** Where there is a choice of ways, and where there are steps. */
  forksM: number[];
  stepsM: number[];
}

function isSameStreet(a: number, b: number): boolean {
  return nameNumberOf(a) === nameNumberOf(b) && (nameNumberOf(a) !== 0 || isPath(a) === isPath(b));
}

/** Leaves out what only leads from one street to the next, but never so much in a row that the way is lost. */
function worthTelling(stretches: Stretch[]): Stretch[] {
  let untoldM = 0;
  const told = stretches.filter(({ label, startM, endM }) => {
    const lengthM = endM - startM;
    if (label & LabelBit.link) return lengthM >= LINK_M;
    untoldM += lengthM;
    if (lengthM < GLANCE_M && untoldM < 3 * GLANCE_M) return false;
    untoldM = 0;
    return true;
  });
  return told.length > 0 ? told : stretches.slice(0, 1);
}

/** For two points with no street between them. */
export function straightDirections(from: LatLon, to: LatLon, distanceM: number): Direction[] {
  const east = (to.lon - from.lon) * metresPerDegreeOfLongitude(from.lat);
  const heading = headingOf(bearingOf(east, (to.lat - from.lat) * METRES_PER_DEGREE));
  return [{ street: null, turn: 'start', distanceM, heading }];
}

/** Short directions along a trail, or none if it has no length. With the gaps at its ends, they add up to `totalM`. */
export function trailDirections(
  { geometry, labels }: StreetGraph,
  { edges, exits }: ModeGraph,
  steps: number[],
  ends: { start: Snap; end: Snap },
  totalM: number,
): Direction[] {
  const course = new Course();
  const stretches: Stretch[] = [];
  const xScale = metresPerDegreeOfLongitude(geometry.latE7[edges.point[2 * ends.start.edge]] / E7) / E7;
  const reach = (place: number): void =>
    course.add(valueAt(geometry.lonE7, place) * xScale, (valueAt(geometry.latE7, place) * METRES_PER_DEGREE) / E7);

  trailSpans(edges, geometry, steps, ends.start, ends.end).forEach(([enters, leaves], index) => {
    const junction = edges.tail[steps[index]];
    if (index === 0) reach(enters);
    else if (exits.first[junction + 1] - exits.first[junction] > 2) stretches.at(-1)?.forksM.push(course.lengthM);
    for (let place = enters; place !== leaves;) {
      const next = leaves > place ? Math.min(leaves, Math.floor(place) + 1) : Math.max(leaves, Math.ceil(place) - 1);
      const label = labels.ofPoint[Math.floor(Math.min(place, next))];
      let stretch = stretches[stretches.length - 1];
      if (!stretch || !isSameStreet(stretch.label, label) || (stretch.label ^ label) & LabelBit.link) {
        stretches.push((stretch = { label, startM: course.lengthM, endM: 0, forksM: [], stepsM: [] }));
      }
      if (kindOf(label) === 'steps') stretch.stepsM.push(course.lengthM);
      reach((place = next));
      stretch.endM = course.lengthM;
    }
  });

  const turns: { atM: number; label: number; degrees: number }[] = [];
  worthTelling(stretches).forEach(({ label, startM, endM, forksM }, index, told) => {
    const before = index > 0 ? told[index - 1] : null;
    const degrees = before ? course.turn(before.endM, startM) : 0;
    if (!before || !isSameStreet(before.label, label) || Math.abs(degrees) >= TURN.full) {
      turns.push({ atM: startM, label, degrees });
    }
    for (const atM of forksM) {
      if (atM - Math.max(startM, turns[turns.length - 1].atM) < GLANCE_M || endM - atM < GLANCE_M) continue;
      const degrees = course.turn(atM, atM);
      if (Math.abs(degrees) >= TURN.full) turns.push({ atM, label, degrees });
    }
  });

  const stepsM = stretches.flatMap((stretch) => stretch.stepsM);
  const startOf = (index: number): number => (index === 0 ? 0 : (turns[index]?.atM ?? Infinity));
  const passedM = (index: number): number => index && Math.min(totalM, Math.round(ends.start.gapM + startOf(index)));
  return turns.map(({ atM, label, degrees }, index) => {
    const street = nameOf(labels, label);
    const direction: Direction = { street, turn: turnOf(degrees), distanceM: passedM(index + 1) - passedM(index) };
    if (index === 0) Object.assign(direction, { turn: 'start', heading: headingOf(course.bearing(atM)) });
    if (street === null && isPath(label)) direction.path = true;
    if (stepsM.some((metres) => metres >= startOf(index) && metres < startOf(index + 1))) direction.stairs = true;
    return direction;
  });
}
