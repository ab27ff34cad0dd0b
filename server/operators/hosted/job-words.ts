import type { AssistanceNeed } from '@/lib/domain/contact/contact';

import { clockTime, dayAndTime, dayOf, facts, momentOf, partyWords, vehicleWord } from '../../pages/words';
import type { HostedOrder, Ride } from './rules';

// A job in the words that its page, its mail and the statement share. None of them names the passenger.

const NEEDS: Record<AssistanceNeed, string> = {
  wheelchair: 'wheelchair',
  assistance_dog: 'assistance dog',
  hearing_loss: 'hearing loss',
  sight_loss: 'sight loss',
};

const ENDINGS: Record<NonNullable<HostedOrder['ending']>, string> = {
  by_firm: 'Turned down by you',
  unanswered: 'Not answered',
  by_passenger: 'Cancelled by the passenger',
  exchanged: 'The passenger’s journey has changed',
  released: 'Withdrawn by Forthway',
  too_late: 'Too late to book',
};

export function whenWords(atMs: number, now: Date): string {
  const [day, today] = [dayOf(atMs), dayOf(now)];
  if (day === today) return `Today ${clockTime(atMs)}`;
  return day === dayOf(momentOf(today, { daysOn: 1 })) ? `Tomorrow ${clockTime(atMs)}` : dayAndTime(atMs);
}

export function routeWords({ offer }: HostedOrder, ride: Ride): string {
  const { fromName, toName } = offer?.rides.find(({ legId }) => legId === ride.id) ?? {};
  return `${fromName || ride.from.name || 'A point on the map'} to ${toName || ride.to.name || 'a point on the map'}`;
}

export function distanceWords({ distanceM }: Ride): string {
  return `${Math.max(1, Math.round(distanceM / 1000))} km`;
}

function needsWords({ traveller, offer }: HostedOrder): string {
  return (traveller?.pickup ?? offer)?.assistance.map((need) => NEEDS[need]).join(', ') ?? '';
}

export function connectionWords({ offer }: HostedOrder, ride: Ride): string | null | undefined {
  return offer?.rides.find(({ legId }) => legId === ride.id)?.connection;
}

export function feederWords({ feederNews }: HostedOrder, ride: Ride): string | null {
  const feeder = feederNews?.feeders.find(({ legId }) => legId === ride.id);
  if (!feeder) return null;
  const service = vehicleWord(feeder);
  if (feeder.status === 'missed') return `They will miss their ${service}`;
  if (!feeder.readyAt) return `Their ${service} is cancelled`;
  const standing = feeder.delayMin > 0 ? `${feeder.delayMin} min late` : 'running as timetabled again';
  return `Their ${service} is ${standing}: expect them at ${clockTime(feeder.readyAt)}`;
}

export function passengersWords(order: HostedOrder): string {
  return facts(order.hold && partyWords(order.hold.party), needsWords(order));
}

export function statusWords({ status, ending }: HostedOrder): string {
  if (status === 'cancelled' && ending === 'by_firm') return 'Cancelled by you';
  if (ending) return ENDINGS[ending];
  return status === 'committed' ? 'Accepted' : status === 'accepted' ? 'Accepted, not yet booked' : 'New';
}
