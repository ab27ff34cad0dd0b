import { z } from 'zod';

import { latLonSchema, type LatLon } from '../geo';
import { instantSchema } from '../instant';
import { MODES, modeSchema, type Mode } from '../mode';
import type { When } from '../outing/outing';
import type { NamedPoint } from '../places/place';
import { refSchema } from './journey';
import { publicParty, travellerOf, type Member } from './members';
import { partySchema } from './party';
import type { JourneyQuery } from './query';
import { partyOf, travellersOf } from './travellers';

export interface SearchEnd extends NamedPoint {
  /** The point or its name is the traveller's own: their position, a saved place or a pin. It stays out of links. */
  personal?: boolean;
  /** The public place that stands for a personal end in links. */
  near?: NamedPoint;
  /** What a driver is told of a personal end, where that is settled already. */
  describedAs?: string;
  /** A random word that marks a personal end in links. Only the device that made it knows the end by it. */
  key?: string;
}

/** It came in a link, as the public stand-in for someone's own place. */
export function isWithheld({ key, personal }: SearchEnd): boolean {
  return key !== undefined && !personal;
}

/** A search as the traveller made it. */
export interface Search {
  from: SearchEnd;
  to: SearchEnd;
  /** Null is "now". */
  time: string | null;
  timeType: 'depart' | 'arrive';
  /** When to come back. With it, the search is for outings. */
  back?: When | null;
  modes: Mode[];
  /** Links only count them, as a railcard may tell of a disability, and a season ticket of a home. */
  travellers: Member[];
  /** A random word that stands for the rest in links. Only the device that made it knows the travellers by it. */
  partyKey?: string;
  /** Links leave them out, as they may tell of a disability. */
  preferences?: JourneyQuery['preferences'];
  /** The signed journey that this search continues. */
  replanOf?: JourneyQuery['replanOf'];
  /** All that a link holds of that journey. */
  replanRef?: string;
}

/** A time that has passed is searched from now, so an old link still gives something to catch. */
export function queryFor(search: Search, nowMs: number): JourneyQuery {
  const { from, to, time, timeType, modes, travellers, preferences, replanOf } = search;
  const ahead = time !== null && Date.parse(time) > nowMs;
  return {
    from: { lat: from.lat, lon: from.lon },
    to: { lat: to.lat, lon: to.lon },
    time: ahead ? time : new Date(nowMs).toISOString(),
    timeType: ahead ? timeType : 'depart',
    modes,
    party: partyOf(travellers),
    travellers: travellers.map(travellerOf),
    ...(preferences && { preferences }),
    ...(replanOf && { replanOf }),
  };
}

export type LinkParams = Record<string, string | string[] | undefined>;

const MAX_NAME_LENGTH = 200;

/** What others may know of an end. With no public place near it, a personal end is a nameless point within about 1 km. */
export function publicEnd({ name, lat, lon, personal, near }: SearchEnd): NamedPoint {
  if (!personal) return { name, lat, lon };
  if (near) return { name: near.name, lat: near.lat, lon: near.lon };
  return { name: '', lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

function pointText({ lat, lon }: LatLon): string {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(5))).join(',');
}

/** In UTC, as the "+" of an offset does not survive every messaging app. */
function timeText(time: string | null | undefined): string {
  return time ? new Date(time).toISOString().replace('.000Z', 'Z') : '';
}

/** The query string that reopens a search, without what is personal or a default. */
export function searchQueryString(search: Search, extra: Record<string, string> = {}): string {
  const from = publicEnd(search.from);
  const to = publicEnd(search.to);
  const modes = MODES.filter((mode) => search.modes.includes(mode));
  const { adults, children, busPass } = publicParty(search.travellers);
  const party = [adults, children, busPass].join(',');
  const params = {
    from: from.name,
    fromAt: pointText(from),
    fromKey: search.from.key ?? '',
    to: to.name,
    toAt: pointText(to),
    toKey: search.to.key ?? '',
    [search.timeType]: timeText(search.time),
    [search.back?.timeType === 'arrive' ? 'backBy' : 'backAt']: timeText(search.back?.time),
    modes: modes.length === MODES.length ? '' : modes.join(','),
    party: party === '1,0,0' ? '' : party,
    partyKey: search.partyKey ?? '',
    replan: search.replanOf?.ref ?? search.replanRef ?? '',
    ...extra,
  };
  return Object.entries(params)
    .filter(([, value]) => value !== '')
    .map(([key, value]) => `${key}=${encodeURIComponent(value).replace(/%2C/g, ',').replace(/%3A/g, ':')}`)
    .join('&');
}

const numbers = z.string().transform((text) => text.split(',').map((part) => Number.parseFloat(part)));
const name = z.string().max(MAX_NAME_LENGTH).default('');
const point = numbers.transform(([lat, lon]) => ({ lat, lon })).pipe(latLonSchema);
const key = z.string().max(20).optional();

const linkSchema = z.object({
  from: name,
  fromAt: point,
  fromKey: key,
  to: name,
  toAt: point,
  toKey: key,
  partyKey: key,
  replan: refSchema.optional(),
  depart: instantSchema.optional(),
  arrive: instantSchema.optional(),
  backAt: instantSchema.optional(),
  backBy: instantSchema.optional(),
  modes: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(modeSchema))
    .default([...MODES]),
  party: numbers
    .prefault('1')
    .transform(([adults, children, busPass]): unknown => ({ adults, children, busPass }))
    .pipe(partySchema),
});

/** Null when the link is damaged. */
export function searchFromLink(params: LinkParams): Search | null {
  const { data: link } = linkSchema.safeParse(params);
  if (!link) return null;
  const backTime = link.backBy ?? link.backAt;
  return {
    from: { name: link.from, ...link.fromAt, key: link.fromKey || undefined },
    to: { name: link.to, ...link.toAt, key: link.toKey || undefined },
    time: link.arrive ?? link.depart ?? null,
    timeType: link.arrive ? 'arrive' : 'depart',
    back: backTime ? { time: backTime, timeType: link.backBy ? 'arrive' : 'depart' } : undefined,
    modes: link.modes,
    travellers: travellersOf(link.party),
    partyKey: link.partyKey || undefined,
    replanRef: link.replan,
  };
}
