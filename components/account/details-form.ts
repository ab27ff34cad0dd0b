import { useEffect, useState } from 'react';

import type { ProfileChange, UserProfile } from '@/lib/domain/contact/profile';

import { useSchemaForm, type SchemaForm } from '../forms/form';
import type { PhoneRules } from '../forms/phone-rules';

const SAVED_SHOWN_MS = 5000;

type Details = Pick<UserProfile, 'displayName' | 'phone' | 'reachBy' | 'assistance'>;

export interface DetailsForm extends SchemaForm<Details, Details> {
  edited: boolean;
  justSaved: boolean;
  discard: () => void;
}

function asTyped({ displayName, phone, reachBy, assistance }: Details, rules: PhoneRules): Details {
  return { displayName, phone: phone ? rules.formatPhone(phone) : '', reachBy, assistance };
}

/** `onSave` gets only the fields that were edited. It resolves to false when the traveller thinks better of it. */
export function useDetailsForm(
  profile: UserProfile,
  rules: PhoneRules,
  onSave: (change: ProfileChange) => Promise<boolean>,
): DetailsForm {
  const [justSaved, setJustSaved] = useState(false);
  const fields = useSchemaForm<Details, Details>(rules.detailsSchema, asTyped(profile, rules), save);
  const { form, busy } = fields;
  const { reset, formState } = form;

  async function save(details: Details): Promise<void> {
    const edits = Object.entries(details).filter(([name]) => form.getFieldState(name as keyof Details).isDirty);
    if (!(await onSave(Object.fromEntries(edits)))) return;
    reset(asTyped(details, rules));
    setJustSaved(true);
  }

  // An edit from another device arrives in the fields that are not being edited here.
  useEffect(() => {
    if (!busy) reset(asTyped(profile, rules), { keepDirtyValues: true, keepErrors: true, keepDirty: true });
  }, [profile, rules, busy, reset]);

  useEffect(() => {
    const timer = justSaved ? setTimeout(() => setJustSaved(false), SAVED_SHOWN_MS) : undefined;
    return () => clearTimeout(timer);
  }, [justSaved]);

  const edited = Object.keys(formState.dirtyFields).length > 0;
  return { ...fields, edited, justSaved, discard: () => reset(asTyped(profile, rules)) };
}
