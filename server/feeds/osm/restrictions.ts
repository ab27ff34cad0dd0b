import type { StreetMode } from '../../model/streets/street-mode';
import type { OsmRelation } from './pbf-blocks';

/** A turn restriction, by OSM's ids. */
export interface MappedRestriction {
  mode: StreetMode;
  only: boolean;
  wayIds: number[];
  viaNodeId: number | null;
}

const VEHICLE_NAMES: [StreetMode, string[]][] = [
  ['drive', ['motorcar', 'motor_vehicle']],
  ['cycle', ['bicycle']],
];

/** None for any other relation. "No entry" and "no exit" may name several ways, and give one for each. */
export function restrictionsOf({ tags, members }: OsmRelation): MappedRestriction[] {
  if (tags?.type !== 'restriction') return [];
  const refs = (role: string, type: string): number[] =>
    members.filter((member) => member.role === role && member.type === type).map((member) => member.ref);
  const [viaNodeId = null] = refs('via', 'node');
  const viaWayIds = viaNodeId === null ? refs('via', 'way') : [];
  if (viaNodeId === null && viaWayIds.length === 0) return [];
  const exempt = (tags.except ?? '').split(';').map((name) => name.trim());

  return VEHICLE_NAMES.flatMap(([mode, names]) => {
    const rule = names.map((name) => tags[`restriction:${name}`]).find(Boolean) ?? tags.restriction ?? '';
    if (!/^(no|only)_/.test(rule) || rule.endsWith('_on_red') || names.some((name) => exempt.includes(name))) return [];
    const only = rule.startsWith('only_');
    return refs('from', 'way').flatMap((from) =>
      refs('to', 'way').map((to) => ({ mode, only, wayIds: [from, ...viaWayIds, to], viaNodeId })),
    );
  });
}
