import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { Pickup } from '@/lib/domain/booking/booking';
import { pickupKey, type Passenger } from '@/lib/domain/booking/purchase';
import { NOBODY, type Contact } from '@/lib/domain/contact/contact';
import type { TypedPassenger } from '@/lib/domain/contact/phone';
import type { SavedPassenger, UserProfile } from '@/lib/domain/contact/profile';
import { t } from '@/lib/i18n';

import { useSchemaForm, type SchemaForm } from '../../forms/form';
import type { PhoneRules } from '../../forms/phone-rules';

export interface People {
  profile: UserProfile;
  saved: readonly SavedPassenger[];
}

interface Options extends People {
  rules: PhoneRules;
  /** In the order of travel. With none, only a name is asked for. */
  pickups: readonly (Pick<Pickup, 'place' | 'placeName' | 'placeLabel'> & { operatorName: string })[];
  start: Passenger | null;
  onSubmit: (passenger: Passenger) => Promise<void>;
}

export interface PassengerForm extends SchemaForm<TypedPassenger, TypedPassenger>, Omit<Options, 'start' | 'onSubmit'> {
  /** `HOLDER`, `NEWCOMER` or a saved passenger's id. */
  who: string;
  choose: (who: string) => void;
  swap: { label: string; onPress: () => void };
  /** What the fields hold now, unchecked. */
  typed: Passenger;
  edited: boolean;
}

export const HOLDER = 'holder';
export const NEWCOMER = 'newcomer';

/**
 * Who is travelling. Every field belongs to one person, so nothing passes from one to the next, and nothing typed is
 * lost by switching. The holder's needs start unticked: an operator gets them only on their say-so.
 */
export function usePassengerForm({ start, onSubmit, ...options }: Options): PassengerForm {
  const { rules, profile, saved, pickups } = options;
  const keys = pickups.map(({ place }) => pickupKey(place));
  const holder = { ...NOBODY, name: profile.displayName, phone: profile.phone, reachBy: profile.reachBy };

  function asTyped({ name, phone, reachBy, assistance, note }: Contact, notes?: Passenger['notes']): TypedPassenger {
    const first = keys.slice(0, 1).map((key) => [key, note]);
    return {
      name,
      phone: rules.formatPhone(phone ?? ''),
      reachBy,
      assistance,
      notes: notes ?? Object.fromEntries(first),
    };
  }

  const isSaved = ({ name, phone }: SavedPassenger): boolean =>
    name === start?.contact.name && rules.formatPhone(phone) === rules.formatPhone(start.contact.phone ?? '');
  const [chosen, setChosen] = useState<string | null>(null);
  const who = chosen ?? (start?.forSomeoneElse ? (saved.find(isSaved)?.id ?? NEWCOMER) : HOLDER);

  function passengerOf({ notes, ...contact }: TypedPassenger): Passenger {
    return { contact: { ...contact, note: notes[keys[0]] ?? '' }, notes, forSomeoneElse: who !== HOLDER };
  }
  const fields = useSchemaForm(
    rules.travellingSchema(keys),
    asTyped(start?.contact ?? holder, start?.notes),
    (checked) => onSubmit(passengerOf(checked)),
  );
  const { form } = fields;

  const setAside = useRef({ typed: new Map<string, TypedPassenger>(), lastOther: NEWCOMER });
  function choose(next: string): void {
    const { typed } = setAside.current;
    // Choosing the same person again brings back what is saved for them.
    if (next === who) typed.delete(who);
    else typed.set(who, { ...form.getValues(), notes: { ...form.getValues('notes') } });
    if (who !== HOLDER) setAside.current.lastOther = who;
    form.reset(typed.get(next) ?? asTyped(next === HOLDER ? holder : (saved.find(({ id }) => id === next) ?? NOBODY)));
    setChosen(next);
  }

  const swap = {
    label: t(who === HOLDER ? 'booking.contact.someoneElse' : 'booking.contact.myself'),
    onPress: () => choose(who === HOLDER ? setAside.current.lastOther : HOLDER),
  };
  const typed = passengerOf(useWatch({ control: form.control }) as TypedPassenger);
  return { ...options, ...fields, who, choose, swap, typed, edited: form.formState.isDirty || chosen !== null };
}
