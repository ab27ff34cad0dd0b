import { mdiAlertCircle, mdiCheckCircle, mdiClockAlert, mdiClockOutline, mdiCloseCircle } from '@mdi/js';

import type { Booking, BookingStatus } from '@/lib/domain/booking/booking';
import { t } from '@/lib/i18n';

import type { MessageTone } from '../ui/tones';

interface Look {
  tone: MessageTone;
  icon: string;
}

const LOOKS: Record<BookingStatus | 'partly', Look> = {
  partly: { tone: 'warning', icon: mdiAlertCircle },
  pending: { tone: 'warning', icon: mdiClockOutline },
  confirmed: { tone: 'success', icon: mdiCheckCircle },
  failed: { tone: 'danger', icon: mdiAlertCircle },
  cancelled: { tone: 'neutral', icon: mdiCloseCircle },
  expired: { tone: 'neutral', icon: mdiClockAlert },
};

export function statusOf({ status, parts, givenUpLegIds }: Booking): Look & { label: string } {
  const shown = status === 'confirmed' && parts.some((part) => part.status === 'cancelled') ? 'partly' : status;
  const isGivenUp = shown === 'partly' && parts.every((part) => part.status === 'cancelled');
  if (isGivenUp && givenUpLegIds.length > 0) return { ...LOOKS.cancelled, label: t('rescue.givenUp') };
  return { ...LOOKS[shown], label: t(`booking.status.${shown}`) };
}
