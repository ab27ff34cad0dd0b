import { useEffect, useEffectEvent, useState } from 'react';

import { endsFor } from '@/lib/domain/booking/both-ways';
import { purchasedPickups, type CheckoutDraft, type Passenger } from '@/lib/domain/booking/purchase';
import { namesSamePerson } from '@/lib/domain/contact/contact';
import { t } from '@/lib/i18n';

import { usePassengerForm, type PassengerForm, type People } from '../booking/passenger/passenger-form';
import type { PhoneRules } from '../forms/phone-rules';

const TYPING_PAUSE_MS = 300;

interface Choice {
  on: boolean;
  set: (on: boolean) => void;
}

interface Options extends People {
  rules: PhoneRules;
  draft: CheckoutDraft;
  savesOwn: Choice;
  /** After each pause in typing, and on leaving. */
  onType: (typed: Passenger) => void;
  onSubmit: (passenger: Passenger) => Promise<void>;
}

export interface CheckoutForm extends PassengerForm {
  /** Null when there is nothing new to save. */
  remember: (Choice & { whose: 'Mine' | 'Theirs' }) | null;
}

/** The passenger's form, with the choice to save them for next time. */
export function useCheckoutForm({ draft, savesOwn, onType, onSubmit, ...options }: Options): CheckoutForm {
  const { profile, saved, rules } = options;
  const pickups = purchasedPickups(draft).map((leg) => ({
    place: leg.from,
    placeName: leg.fromName || endsFor(leg.id, draft).fromName,
    placeLabel: leg.fromName ? '' : endsFor(leg.id, draft).fromLabel,
    operatorName: leg.operatorName ?? t('booking.contact.operator'),
  }));
  const [start] = useState(draft.earlier);
  const passenger = usePassengerForm({ ...options, pickups, start, onSubmit: submit });
  const { who, typed, edited } = passenger;
  const [toSave, setToSave] = useState(start?.remember ? who : null);

  // Another's name, typed over the holder's, must not put their number on the account.
  const { name, phone, reachBy, assistance, note } = typed.contact;
  const isTheirs = typed.forSomeoneElse || (name.trim() !== '' && !namesSamePerson(name, profile.displayName));
  const isSaved = saved.some(
    (each) =>
      JSON.stringify([each.name, rules.formatPhone(each.phone), each.reachBy, each.assistance, each.note]) ===
      JSON.stringify([name, phone, reachBy, assistance, note]),
  );
  const theirs = { whose: 'Theirs', on: toSave === who, set: (on: boolean) => setToSave(on ? who : null) } as const;
  const isNew = pickups.length > 0 && (isTheirs ? !isSaved : profile.phone === null);
  const remember = isNew ? (isTheirs ? theirs : ({ whose: 'Mine', ...savesOwn } as const)) : null;

  function submit(checked: Passenger): Promise<void> {
    return onSubmit({ ...checked, forSomeoneElse: isTheirs, remember: remember?.on });
  }

  const latest = JSON.stringify({ ...typed, remember: theirs.on });
  const keep = useEffectEvent(() => (edited || start) && onType(JSON.parse(latest) as Passenger));
  useEffect(() => {
    const timer = setTimeout(keep, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [latest]);
  useEffect(() => () => void keep(), []);

  return { ...passenger, remember };
}
