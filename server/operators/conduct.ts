import { randomBytes } from 'node:crypto';

import { MINUTE_MS } from '@/lib/domain/instant';
import { isTimetabled } from '@/lib/domain/mode';

import { type FeederNews, leavesAtMs, type Order, type OrderLeg, type Traveller } from './protocol';

// What the protocol asks of any operator, and so of both the hosted ones and the stand-ins.

export const HAS_LEFT = 'That service has already left.';
export const NOT_FOR_TRAVEL = 'NOT-VALID-FOR-TRAVEL-';
const PICKUP_NOTICE_MS = 10 * MINUTE_MS;
/** No vowels, so that it spells nothing, and nothing that looks like a digit. */
const LETTERS = 'BCDFGHJKMNPQRTVWXZ2346789';

/** Eight letters that can be read out over a bad line. */
export function lettersOf(bytes: Buffer): string {
  return Array.from({ length: 8 }, (_, index) => LETTERS[bytes.readUInt16BE(2 * index) % LETTERS.length]).join('');
}

export function newReference(): string {
  return lettersOf(randomBytes(16));
}

export function hasLeft(legs: OrderLeg[], now: Date): boolean {
  return legs.some((leg) => isTimetabled(leg.mode) && leavesAtMs(leg) < now.getTime());
}

export function movePassedPickups(order: Pick<Order, 'movedPickups' | 'notice'>, legs: OrderLeg[], now: Date): void {
  const at = new Date(Math.ceil((now.getTime() + PICKUP_NOTICE_MS) / MINUTE_MS) * MINUTE_MS).toISOString();
  const passed = legs.filter((leg) => !isTimetabled(leg.mode) && leavesAtMs(leg) < now.getTime());
  order.movedPickups = passed.map((leg) => ({ legId: leg.id, at }));
  if (passed.length > 0) order.notice = 'The time you chose had passed, so we have moved it later.';
}

export function setTraveller(
  order: { status: string; erased: boolean; traveller: Traveller | null },
  traveller: Traveller,
): void {
  const isNewer = traveller.version > (order.traveller?.version ?? 0);
  if (order.status === 'committed' && !order.erased && isNewer) order.traveller = traveller;
}

export function setFeederNews(
  order: { status: string; erased: boolean; feederNews: FeederNews | null },
  news: FeederNews,
): void {
  const isNewer = news.version > (order.feederNews?.version ?? 0);
  if (order.status === 'committed' && !order.erased && isNewer) order.feederNews = news;
}
