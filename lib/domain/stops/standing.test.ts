import { describe, expect, it } from 'vitest';

import type { Board, Departure } from './board';
import { alertsStand, currencyOf, hasGone, nextPageAt, standingOf } from './standing';

const at = (time: string) => `2027-06-01T${time}Z`;
const ms = (time: string) => Date.parse(at(time));
const late = { departAt: at('08:35:00'), delayMin: 10, cancelled: false } as Departure;

/** Of a board that was fetched, and reported on, at 08:30. */
function standing(departure: Departure, now: string, hasFailed = false): string {
  const currency = currencyOf(at('08:30:00'), hasFailed, ms(now));
  const { kind, expectedMs } = standingOf(departure, departure.departAt, at('08:30:00'), currency);
  return `${kind} ${new Date(expectedMs).toISOString().slice(11, 16)}`;
}

describe('a departure', () => {
  it('is live only while the board is up to date, and its delay lapses after five minutes', () => {
    expect(standing(late, '08:30:40')).toBe('live 08:45');
    expect(standing(late, '08:30:40', true)).toBe('remembered 08:45');
    expect(standing(late, '08:31:30')).toBe('remembered 08:45');
    expect(standing(late, '08:35:01')).toBe('lapsed 08:35');
    expect(standing({ ...late, delayMin: null }, '08:30:00')).toBe('timetabled 08:35');
  });

  it('stays cancelled with no signal, while an alert lapses after ten minutes', () => {
    expect(standing({ ...late, cancelled: true }, '12:00:00', true)).toBe('cancelled 08:35');
    const stands = (now: string) => alertsStand(currencyOf(at('08:30:00'), true, ms(now)));
    expect(['08:40:00', '08:40:01'].map(stands)).toEqual([true, false]);
  });

  it('stays on the board through the minute in which it was last expected', () => {
    expect(['08:45:59', '08:46:00'].map((now) => hasGone(late, ms(now)))).toEqual([false, true]);
  });
});

it('a full board goes on from its last departure, and a short one from the end of its day', () => {
  const boardOf = (length: number) => ({ fetchedAt: at('08:30:00'), departures: Array(length).fill(late) }) as Board;
  expect(nextPageAt(boardOf(20))).toBe(at('08:45:00.000'));
  expect(nextPageAt(boardOf(20), at('08:45:00'))).toBe(at('08:46:00.000'));
  expect(nextPageAt(boardOf(19))).toBe('2027-06-02T08:30:00.000Z');
});
