import { minutesBetween, type TimedLeg } from '@/lib/domain/comparison/timing';
import type { Leg } from '@/lib/domain/journey/journey';
import { hasPickup, isTimetabled } from '@/lib/domain/mode';
import type { Trouble } from '@/lib/domain/rescue/trouble';

import { clockTime, dayOf, local, vehicleWord } from '../pages/words';
import { type Change, type News, REAL_DELAY_MIN } from './news';
import type { Reminder } from './reminders';

// A notification passes through other companies, and shows on a locked screen. So these words name services and their
// stops, and never the journey's ends, a pickup's place, or anything that a person has typed.

export interface Message {
  title: string;
  body: string;
}

type Sentences = [headline: string, ...details: string[]];

function capitalised(text: string): string {
  return text[0].toUpperCase() + text.slice(1);
}

/** "the 10:13 train from Edinburgh Waverley", or "your taxi". */
function rideWords(leg: Leg): string {
  if (!isTimetabled(leg.mode)) return `your ${vehicleWord(leg)}`;
  const line = leg.mode === 'bus' && leg.line ? ` ${leg.line}` : '';
  return `the ${clockTime(leg.departAt)} ${vehicleWord(leg)}${line} from ${leg.stops[0].name}`;
}

/** Some feeds give the word with the number, as in "Bay 3". */
function platformWords({ mode, platform = '' }: Leg): string {
  return /[a-z]{3}/i.test(platform) ? platform : `${mode === 'rail' ? 'platform' : 'stance'} ${platform}`;
}

function delayWords({ leg, departMs, arriveMs }: TimedLeg, nowMs: number): Sentences {
  const lateMin = minutesBetween(Date.parse(leg.arriveAt), arriveMs);
  const leavesLateMin = nowMs < departMs ? (leg.delayMin ?? 0) : 0;
  const shownMin = leavesLateMin >= REAL_DELAY_MIN ? leavesLateMin : Math.max(lateMin, leavesLateMin);
  const arrival = `reach ${leg.stops.at(-1)?.name} at ${clockTime(arriveMs)}`;
  return [
    `${rideWords(leg)} is ${shownMin > 0 ? `${shownMin} min late` : 'back on time'}`,
    nowMs < departMs ? `It should leave at ${clockTime(departMs)}, and ${arrival}` : `It should ${arrival}`,
  ];
}

function troubleWords({ kind, leg }: Trouble): string {
  if (kind === 'cancelled') return `${rideWords(leg)} is cancelled`;
  if (kind === 'missed') return `you are likely to miss ${rideWords(leg)}`;
  const what = hasPickup(leg.mode) ? rideWords(leg) : `your ticket for ${rideWords(leg)}`;
  return `${leg.operatorName ?? 'The operator'} has cancelled ${what}`;
}

function changeWords(change: Change, nowMs: number): Sentences {
  if (change.kind === 'trouble') return [troubleWords(change.trouble)];
  if (change.kind === 'mended') return ['your journey works as booked again'];
  const { leg } = change.ride;
  switch (change.kind) {
    case 'cancelled':
      return [`${rideWords(leg)} is cancelled`];
    case 'running':
      return [`${rideWords(leg)} is no longer cancelled`];
    case 'delay':
      return delayWords(change.ride, nowMs);
    case 'platform':
      return [`${rideWords(leg)} now leaves from ${platformWords(leg)}`];
    case 'pickup':
      return [`${rideWords(leg)} now comes at ${clockTime(leg.departAt)}`];
  }
}

function messageOf([title, ...rest]: string[]): Message {
  return { title: capitalised(title), body: rest.map((sentence) => `${capitalised(sentence)}.`).join(' ') };
}

/** One message for all that has changed. There must be a change. */
export function newsMessage({ changes, trouble }: News, nowMs: number): Message {
  const legs = changes.flatMap((each) => ('ride' in each ? each.ride.leg : 'trouble' in each ? each.trouble.leg : []));
  const otherDay = legs.find(({ departAt }) => Date.parse(departAt) > nowMs && dayOf(departAt) !== dayOf(nowMs));
  const sentences = [
    ...changes.flatMap((change) => changeWords(change, nowMs)),
    ...(otherDay ? [`This is on ${local(otherDay.departAt, 'EEEE d MMMM')}`] : []),
    ...(trouble ? [troubleWords(trouble), 'Open your trip to see other ways'] : []),
  ];
  return messageOf([...new Set(sentences)]);
}

export function reminderMessage({ leaveMs, ride: { leg }, hasAccess }: Reminder): Message {
  const notes = [
    ...(leg.platform ? [`It leaves from ${platformWords(leg)}`] : []),
    ...((leg.delayMin ?? 0) >= REAL_DELAY_MIN ? [`It was last ${leg.delayMin} min late, and may make up time`] : []),
  ];
  if (hasAccess) return messageOf([`Leave at ${clockTime(leaveMs)}`, `That is for ${rideWords(leg)}`, ...notes]);
  const title = `Be ready for ${rideWords(leg)}${isTimetabled(leg.mode) ? '' : ` at ${clockTime(leaveMs)}`}`;
  return messageOf([title, ...notes, 'Your trip has the details']);
}
