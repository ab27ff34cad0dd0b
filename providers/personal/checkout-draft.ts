import { checkoutFile } from '@/lib/device/kept-files';
import type { CheckoutDraft } from '@/lib/domain/booking/purchase';

import { personal } from './store';

/** The journey in hand. It is kept on the device, since a sign-in link may open a new tab. */
export const checkoutDraft = personal<CheckoutDraft | null>(null, checkoutFile);
