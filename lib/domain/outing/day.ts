import { asWayBack } from '../booking/both-ways';
import { assess, type Assessment } from '../comparison/assessment';
import { hasFixedTime } from '../comparison/kinds';
import { DAY_MS } from '../instant';
import { SEARCH_WINDOW_MS } from '../journey/query';
import type { Direction, Outing, When } from './outing';

/** An outing as it stands now. */
export interface Day extends Record<Direction, Assessment> {
  outing: Outing;
  /** Both ways as one option, to price and compare. Its duration leaves out the stay. */
  whole: Assessment;
}

/** The way out is so late that the way back will have left. */
export function missesWayBack({ out, back }: Record<Direction, Assessment>): boolean {
  return out.arriveMs > back.departMs && back.journey.legs.some(hasFixedTime);
}

export function dayOf(outing: Outing, out: Assessment, back: Assessment): Day {
  const { legs, arriveAt, changes } = asWayBack(back.journey);
  const journey = { ...out.journey, id: outing.id, arriveAt, changes: out.journey.changes + changes };
  const whole: Assessment = {
    ...assess({ ...journey, legs: [...journey.legs, ...legs] }),
    legs: [...out.legs, ...back.legs],
    departMs: out.departMs,
    arriveMs: back.arriveMs,
    arrives: out.arrives && back.arrives,
    durationMin: out.durationMin + back.durationMin,
    changes: [...out.changes, ...back.changes],
    disruption: out.disruption ?? back.disruption ?? (missesWayBack({ out, back }) ? 'broken' : null),
    lapse: back.lapse === 'closed' && out.lapse !== 'gone' ? 'closed' : (out.lapse ?? back.lapse),
    missedDeadlineMs: out.missedDeadlineMs ?? back.missedDeadlineMs,
    longestWaitMin: Math.max(out.longestWaitMin, back.longestWaitMin),
    outlook: out.outlook && back.outlook && out.outlook,
  };
  return { outing, out, back, whole };
}

/** It is outside the two hours that were asked about, as the morning's first bus is for someone who has missed the last. */
export function isFarFrom({ time, timeType }: When, { departMs, arriveMs }: Assessment): boolean {
  const askedMs = Date.parse(time);
  return (timeType === 'depart' ? departMs - askedMs : askedMs - arriveMs) >= SEARCH_WINDOW_MS;
}

/** When the day's last way back leaves, where the traveller has asked for just after it and so has a long wait. */
export function lastMissed({ out, back }: Day, asked: When): string | null {
  const last = out.outlook?.lastBackAt;
  if (!last || asked.timeType !== 'depart' || !isFarFrom(asked, back)) return null;
  const [lastMs, askedMs] = [Date.parse(last), Date.parse(asked.time)];
  return lastMs < askedMs && askedMs - lastMs < DAY_MS / 2 ? last : null;
}
