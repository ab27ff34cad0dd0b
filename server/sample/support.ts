import type { SupportContact } from '@/lib/domain/service-info';

/** Both are reserved, and reach nobody. */
export const SAMPLE_SUPPORT: SupportContact = { email: 'help@sample.invalid', phone: '0131 496 0199' };
