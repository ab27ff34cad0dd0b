import { mdiAlertCircle, mdiCheckCircle, mdiClockAlert, mdiClockOutline, mdiCloseCircle } from '@mdi/js';

import type { BookingStatus } from '@/lib/domain/booking';

import type { MessageTone } from '../ui/tones';

export const STATUS_LOOKS: Record<BookingStatus, { tone: MessageTone; icon: string }> = {
  pending: { tone: 'warning', icon: mdiClockOutline },
  confirmed: { tone: 'success', icon: mdiCheckCircle },
  failed: { tone: 'danger', icon: mdiAlertCircle },
  cancelled: { tone: 'neutral', icon: mdiCloseCircle },
  expired: { tone: 'neutral', icon: mdiClockAlert },
};
