import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Passenger } from '@/lib/domain/booking/purchase';
import type { Contact } from '@/lib/domain/contact/contact';
import type { ContactInput } from '@/lib/domain/contact/phone';
import type { UserProfile } from '@/lib/domain/contact/profile';

import { contactAsTyped } from '../booking/DriverFields';
import { useSchemaForm, type SchemaForm } from '../forms/form';
import type { PhoneRules } from '../forms/phone-rules';

interface Options {
  rules: PhoneRules;
  profile: UserProfile;
  /** What was typed before, to start from. */
  earlier: Passenger | null;
  /** A taxi or DRT leg is being booked. */
  pickup: boolean;
  onLeave: (typed: Passenger) => void;
  onSubmit: (passenger: Passenger) => Promise<void>;
}

export interface PassengerForm extends SchemaForm<ContactInput, Contact> {
  someoneElse: boolean;
  swapPerson: () => void;
  /** Null when there is nothing new to save. */
  remember: boolean | null;
  setRemember: (remember: boolean) => void;
}

const NOBODY: Contact = { name: '', phone: null, reachBy: 'call', assistance: [], note: '' };

/** Who is travelling. Assistance needs start unticked: an operator gets them only on the traveller's say-so. */
export function usePassengerForm({ rules, profile, earlier, pickup, onLeave, onSubmit }: Options): PassengerForm {
  const [someoneElse, setSomeoneElse] = useState(earlier?.forSomeoneElse ?? false);
  const [keeps, setKeeps] = useState({ mine: true, theirs: false });
  const myself = { ...NOBODY, name: profile.displayName, phone: profile.phone, reachBy: profile.reachBy };
  const otherPerson = useRef<ContactInput>(contactAsTyped(someoneElse ? myself : NOBODY, rules));

  const whose = someoneElse ? 'theirs' : 'mine';
  const remember = pickup && (someoneElse || profile.phone === null) ? keeps[whose] : null;
  const fields = useSchemaForm<ContactInput, Contact>(
    pickup ? rules.pickupContactSchema : rules.nameOnlySchema,
    contactAsTyped(earlier?.contact ?? myself, rules),
    (contact) => onSubmit({ contact, forSomeoneElse: someoneElse, remember: remember === true }),
  );

  const { isDirty } = fields.form.formState;
  const leave = useEffectEvent(() => {
    if (isDirty || someoneElse || earlier) {
      onLeave({ contact: { ...NOBODY, ...fields.form.getValues() }, forSomeoneElse: someoneElse });
    }
  });
  useEffect(() => () => leave(), []);

  // What was typed for each person is kept, and the note is about the place, so it stays for both.
  function swapPerson(): void {
    const typed = fields.form.getValues();
    fields.form.reset({ ...otherPerson.current, note: typed.note });
    otherPerson.current = typed;
    setSomeoneElse(!someoneElse);
  }
  return { ...fields, someoneElse, swapPerson, remember, setRemember: (on) => setKeeps({ ...keeps, [whose]: on }) };
}
