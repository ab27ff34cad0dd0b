import type { Step } from '@/lib/domain/journey/step';

/** To the router, a step is an edge in one direction. */
export type Direction = Step;

/** The most important first. */
export const STREET_KINDS = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'street',
  'service',
  'path',
  'steps',
] as const;
export type StreetKind = (typeof STREET_KINDS)[number];

/**
 * What the streets are called, for directions and maps. A *label* is one number: an index into `STREET_KINDS`, the bits
 * of `LabelBit`, and a name's number, which is 0 for none. Names are bytes, so that all threads share one copy.
 */
export interface StreetLabels {
  /** By point of the ways' geometry: the label of the segment that leaves it. */
  ofPoint: Int32Array;
  /** A way's points are `firstPoint[way]` up to `firstPoint[way + 1]`. */
  firstPoint: Int32Array;
  /** Name `n` is the UTF-8 from `firstByte[n]` up to `firstByte[n + 1]`. */
  firstByte: Int32Array;
  bytes: Uint8Array;
}

export const LabelBit = {
  /** A crossing or a roundabout: a way from one street to the next. */
  link: 16,
  /** A pavement, which goes by the name of the road beside it. */
  borrowedName: 32,
} as const;
const NAME_SHIFT = 6;

export function labelOf(kind: StreetKind, bits: number, name: number): number {
  return STREET_KINDS.indexOf(kind) | bits | (name << NAME_SHIFT);
}

export function kindOf(label: number): StreetKind {
  return STREET_KINDS[label & (LabelBit.link - 1)];
}

export function isPath(label: number): boolean {
  return kindOf(label) === 'path' || kindOf(label) === 'steps';
}

export function nameNumberOf(label: number): number {
  return label >> NAME_SHIFT;
}

const decoder = new TextDecoder();

export function nameOf({ firstByte, bytes }: StreetLabels, label: number): string | null {
  const name = nameNumberOf(label);
  return name === 0 ? null : decoder.decode(bytes.slice(firstByte[name], firstByte[name + 1]));
}
