import type { Contact } from '@/lib/domain/contact/contact';
import { canBeReached, TEXT_NEEDS_MOBILE } from '@/lib/domain/contact/phone';

import { Refusal } from '../refusal';

type Reach = Pick<Contact, 'phone' | 'reachBy'>;

/** Judges a person as they would be after `change`, and blames the field that it sent. */
export function requireReachable(changed: Reach, change: Partial<Reach>): void {
  if (canBeReached(changed)) return;
  const field = change.reachBy ? 'reachBy' : 'phone';
  throw new Refusal(422, { code: 'text_needs_mobile', message: TEXT_NEEDS_MOBILE, field });
}
