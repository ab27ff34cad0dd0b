import { fetchDisclosures } from '@/lib/api/bookings';
import type { Disclosure } from '@/lib/domain/booking/booking';

import { ownRecord } from '../session/own-record';

export const disclosures = ownRecord<Disclosure[]>({ name: 'disclosures', blank: [], fetch: fetchDisclosures });
