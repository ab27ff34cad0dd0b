import { LabelBit, labelOf, type StreetKind } from '../../model/streets/street-labels';
import type { Tags } from './pbf-blocks';
import { nameIn } from './place-kinds';

const KINDS: [highway: RegExp, kind: StreetKind][] = [
  [/^motorway/, 'motorway'],
  [/^trunk/, 'trunk'],
  [/^primary/, 'primary'],
  [/^secondary/, 'secondary'],
  [/^tertiary/, 'tertiary'],
  [/^(unclassified|residential|living_street|road|busway)$/, 'street'],
  [/^service$/, 'service'],
  [/^steps$/, 'steps'],
];

/** Numbers the ways' names as they come, from 1. A road with no name goes by its number. */
export class WayLabeller {
  readonly names = new Map([['', 0]]);

  labelOf(tags: Tags): number {
    const { highway = '', junction, footway, cycleway } = tags;
    const kind = KINDS.find(([pattern]) => pattern.test(highway))?.[1] ?? 'path';
    const isLink = junction === 'roundabout' || junction === 'circular' || (footway ?? cycleway) === 'crossing';
    // A platform's `ref` is its number, and a path's is a clerk's.
    const isNumbered = kind !== 'path' && kind !== 'steps';
    const name = nameIn(tags.name) ?? (isNumbered ? nameIn(tags.ref?.split(';')[0]) : null) ?? '';
    if (!this.names.has(name)) this.names.set(name, this.names.size);
    return labelOf(kind, isLink ? LabelBit.link : 0, this.names.get(name) ?? 0);
  }
}
