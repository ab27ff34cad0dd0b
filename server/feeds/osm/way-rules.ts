import { TOP_KMH, WALK_KMH } from '../../model/streets/speeds';
import { Trait, type WayRules } from '../../model/streets/street-ways';
import { accessFor } from './access';
import type { Tags } from './pbf-blocks';

/** Who may use a kind of way unless its tags say otherwise, and their speeds there in km/h, stops included. */
interface WayKind {
  open: { walk: boolean; cycle: boolean; drive: boolean };
  cycleKmh: number;
  /** Where no limit is mapped. */
  driveKmh: number;
  /** However high the limit. */
  bestDriveKmh: number;
}

const road = (cycleKmh: number, driveKmh: number, bestDriveKmh: number): WayKind => ({
  open: { walk: true, cycle: true, drive: true },
  cycleKmh,
  driveKmh,
  bestDriveKmh,
});
const path = (cycleKmh: number, open: Partial<WayKind['open']>): WayKind => ({
  ...road(cycleKmh, 10, 15),
  open: { walk: true, cycle: false, drive: false, ...open },
});
const MOTORS_ONLY = { walk: false, cycle: false, drive: true };

/** British defaults. Scotland's access rights open paths and tracks to bikes. */
const WAY_KINDS = new Map<string, WayKind>(
  Object.entries({
    motorway: { ...road(10, 100, TOP_KMH.drive), open: MOTORS_ONLY },
    trunk: road(13, 72, 95),
    primary: road(14.5, 60, 76),
    secondary: road(15, 52, 66),
    tertiary: road(16, 44, 56),
    unclassified: road(16, 36, 44),
    road: road(15, 24, 30),
    residential: road(16, 22, 26),
    living_street: road(13, 10, 12),
    service: road(14, 14, 18),
    track: path(14, { cycle: true }),
    path: path(14, { cycle: true }),
    bridleway: path(12, { cycle: true }),
    cycleway: path(TOP_KMH.cycle, { cycle: true }),
    footway: path(13, {}),
    pedestrian: path(11, {}),
    platform: path(8, {}),
    corridor: path(8, {}),
    elevator: path(4, {}),
    steps: path(1, {}),
    busway: path(15, { walk: false }),
  }),
);

const STEPS_KMH = 2.4;
const WHEELING_KMH = 4;
const UNPAVED_CYCLE_KMH = 11;
/** Slow enough that a cyclist is sent another way when there is one. */
const FAST_TRAFFIC_CYCLE_KMH = 10;
const FAST_TRAFFIC_KMH = 80;
/** Slow enough that through traffic goes round. */
const ACCESS_ONLY_KMH = 9;
const SLIP_ROAD_KMH = 55;
const KM_PER_MILE = 1.609344;
const LIT_ROAD_LIMIT_KMH = 30 * KM_PER_MILE;

const PAVED = /^(paved|asphalt|concrete|paving_stones|chipseal|metal|wood|compacted|fine_gravel|bricks)/;
const COBBLED = /^(sett|cobblestone|unhewn_cobblestone)/;
const CLIMBING = /alpine|demanding/;

function kindNameOf(tags: Tags): string | undefined {
  if (tags.highway !== undefined) return tags.highway.replace(/_link$/, '');
  if (tags.railway === 'platform' || tags.public_transport === 'platform') return 'platform';
  return tags.man_made === 'pier' ? 'footway' : undefined;
}

function limitKmh(tags: Tags): number | null {
  const [, figure, miles] = /^(\d+(?:\.\d+)?) *(mph)?/.exec(tags.maxspeed ?? '') ?? [];
  if (Number(figure) > 0) return Number(figure) * (miles ? KM_PER_MILE : 1);
  return tags.lit === 'yes' && !/^(motorway|trunk)/.test(tags.highway ?? '') ? LIT_ROAD_LIMIT_KMH : null;
}

/** Traffic keeps to about three quarters of a town's limit, and nearer to the open road's. */
function driveKmh(kind: WayKind, tags: Tags): number {
  const limit = limitKmh(tags);
  const flowing = limit === null ? kind.driveKmh : Math.round(limit * (limit > 65 ? 0.88 : 0.72));
  return Math.max(3, Math.min(flowing, kind.bestDriveKmh, tags.highway?.endsWith('_link') ? SLIP_ROAD_KMH : Infinity));
}

function cycleKmh(kind: WayKind, tags: Tags, isUnpaved: boolean): number {
  const isFast = kind.bestDriveKmh > 70 && (limitKmh(tags) ?? 0) >= FAST_TRAFFIC_KMH;
  return Math.min(kind.cycleKmh, isUnpaved ? UNPAVED_CYCLE_KMH : Infinity, isFast ? FAST_TRAFFIC_CYCLE_KMH : Infinity);
}

function directed(kmh: number, oneWay: string | undefined): [forward: number, backward: number] {
  if (oneWay === 'reversible') return [0, 0];
  if (oneWay === '-1' || oneWay === 'reverse') return [0, kmh];
  return oneWay === 'yes' || oneWay === 'true' || oneWay === '1' ? [kmh, 0] : [kmh, kmh];
}

function cycleOneWay(tags: Tags, oneWay: string | undefined): string | undefined {
  const sides = ['cycleway', 'cycleway:left', 'cycleway:right'];
  const hasContraflow = sides.some(
    (side) => tags[side]?.startsWith('opposite') || ['no', '-1'].includes(tags[`${side}:oneway`] ?? ''),
  );
  return tags['oneway:bicycle'] ?? (hasContraflow ? 'no' : oneWay);
}

/** Null for a way that nobody may use. */
export function wayRulesOf(tags: Tags): WayRules | null {
  const name = kindNameOf(tags) ?? '';
  const kind = WAY_KINDS.get(name);
  if (!kind || CLIMBING.test(tags.sac_scale ?? '') || tags.impassable === 'yes') return null;
  const isRoad = kind.open.drive;
  const open = tags.motorroad === 'yes' ? MOTORS_ONLY : kind.open;
  const isSteps = name === 'steps';
  const isUnpaved = tags.surface ? !PAVED.test(tags.surface) : /^(track|path|bridleway)$/.test(name);
  const isCircle = tags.junction === 'roundabout' || tags.junction === 'circular';
  const oneWay = tags.oneway ?? (isCircle || tags.highway === 'motorway' ? 'yes' : undefined);

  // A road whose pavement is mapped apart can still be walked along.
  const walks = accessFor('walk', tags, open.walk) !== 'no' || tags.foot === 'use_sidepath';
  const walkKmh = walks ? (isSteps ? STEPS_KMH : WALK_KMH) : 0;
  const wheelingKmh = walks ? Math.min(WHEELING_KMH, kind.cycleKmh) : 0;
  const rides = accessFor('cycle', tags, open.cycle) !== 'no';
  const wheels = !isRoad || tags.bicycle === 'dismount';
  const ridingKmh = cycleKmh(kind, tags, isUnpaved && !COBBLED.test(tags.surface ?? ''));
  const driving = isSteps || tags.area === 'yes' ? 'no' : accessFor('drive', tags, open.drive);
  const drivingKmh = { yes: driveKmh(kind, tags), ends: ACCESS_ONLY_KMH, no: 0 }[driving];
  if (!walks && !rides && driving === 'no') return null;

  const stopsWheels = tags.wheelchair === 'no' || (isSteps && tags['ramp:wheelchair'] !== 'yes');
  const isRough = tags.wheelchair === 'limited' || (isUnpaved && tags.wheelchair !== 'yes');
  const isEnclosed = open === MOTORS_ONLY || (isRoad && tags.tunnel === 'yes');
  return {
    kmh: {
      walk: directed(walkKmh, tags['oneway:foot']),
      cycle: rides ? directed(ridingKmh, cycleOneWay(tags, oneWay)) : directed(wheels ? wheelingKmh : 0, 'no'),
      drive: directed(drivingKmh, oneWay),
    },
    traits: (stopsWheels ? Trait.steps : 0) | (isRough ? Trait.rough : 0) | (isEnclosed ? Trait.noJoining : 0),
  };
}
