import { STREET_MODES, type StreetMode } from '../../model/streets/street-mode';
import { Obstacle } from '../../model/streets/street-ways';
import type { Tags } from './pbf-blocks';

/** `ends`: only to reach somewhere along it. */
export type Access = 'yes' | 'ends' | 'no';

/** From the most particular to the most general, which is the order in which they count. */
const ACCESS_KEYS: Record<StreetMode, string[]> = {
  walk: ['foot', 'access'],
  cycle: ['bicycle', 'vehicle', 'access'],
  drive: ['motorcar', 'motor_vehicle', 'vehicle', 'access'],
};

const OPEN = new Set(['yes', 'designated', 'permissive', 'official', 'public']);
const TO_REACH_ENDS = new Set(['destination', 'customers', 'discouraged']);

function accessIn(value: string): Access {
  const values = value.split(';').map((each) => each.trim());
  if (values.some((each) => OPEN.has(each))) return 'yes';
  return values.some((each) => TO_REACH_ENDS.has(each)) ? 'ends' : 'no';
}

/** `usual` is what the kind of way or barrier implies. A general `access=yes` does not open a footpath to cars. */
export function accessFor(mode: StreetMode, tags: Tags, usual: boolean): Access {
  for (const key of ACCESS_KEYS[mode]) {
    const value = tags[key];
    if (value === undefined || value === 'unknown') continue;
    return usual || key !== 'access' ? accessIn(value) : 'no';
  }
  return usual ? 'yes' : 'no';
}

const STOPS_EVERYONE = /^(wall|fence|hedge|retaining_wall|ditch|debris)$/;
const TO_CLIMB_OR_SQUEEZE = /^(stile|kissing_gate|turnstile|full-height_turnstile|step)$/;
const LETS_CARS_BY =
  /^(no|gate|lift_gate|swing_gate|sliding_gate|cattle_grid|toll_booth|border_control|entrance|height_restrictor|sally_port|arch|kerb)$/;

/** The `Obstacle` bits of a node. */
export function obstaclesAt(tags: Tags): number {
  const { barrier } = tags;
  let obstacles = tags.highway === 'traffic_signals' ? Obstacle.signals : 0;
  if (barrier === undefined) return obstacles;
  const isAwkward = TO_CLIMB_OR_SQUEEZE.test(barrier);
  const isShut = tags.locked === 'yes' || STOPS_EVERYONE.test(barrier);
  const usual = { walk: !isShut, cycle: !isShut && !isAwkward, drive: !isShut && LETS_CARS_BY.test(barrier) };
  const barsRiders = usual.cycle && tags.bicycle !== undefined;
  for (const mode of STREET_MODES) {
    // Where only riding is banned, a bike can be wheeled through.
    const as = mode === 'cycle' && barsRiders && accessFor('cycle', tags, true) === 'no' ? 'walk' : mode;
    if (accessFor(as, tags, usual[as]) === 'no') obstacles |= Obstacle[mode];
  }
  const stopsWheels = tags.wheelchair === 'no' || tags.kerb === 'raised' || (isAwkward && tags.wheelchair !== 'yes');
  return stopsWheels ? obstacles | Obstacle.steps : obstacles;
}
