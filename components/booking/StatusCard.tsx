import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import type { Booking } from '@/lib/domain/booking/booking';
import { formatPence } from '@/lib/format/amounts';
import { formatClock } from '@/lib/format/time';
import { t } from '@/lib/i18n';
import { translateSentence } from '@/lib/i18n/sentence';
import { radius, space } from '@/lib/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { MESSAGE_TONES } from '../ui/tones';
import { statusOf } from './status';

function explanation({ status, failureReason, expiresAt, cancelling, parts }: Booking, now: number): string {
  if (cancelling) return t('booking.cancel.waiting');
  if (status === 'pending') {
    return now < Date.parse(expiresAt)
      ? t('booking.result.pending', { time: formatClock(expiresAt) })
      : t('booking.result.pendingLate');
  }
  if (status !== 'confirmed') return failureReason ? translateSentence(failureReason) : t(`booking.result.${status}`);
  const references = parts.flatMap((part) => (part.status === 'confirmed' && part.reference) || []);
  return t('booking.result.confirmed', { count: references.length, references: references.join(', ') });
}

function money({ status, paidPence, refundedPence, refundDuePence }: Booking): string | null {
  if (refundDuePence > 0) return t('booking.result.refundDue', { amount: formatPence(refundDuePence) });
  if (refundedPence > 0) return t('booking.result.refunded', { amount: formatPence(refundedPence) });
  if (paidPence > 0 || status === 'pending' || status === 'confirmed') return null;
  return t('booking.result.notCharged');
}

export function StatusCard({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const { colors } = useTheme();
  const { tone, icon, label: title } = statusOf(booking);
  const { text, ground } = MESSAGE_TONES[tone];
  const aboutMoney = money(booking);
  // VoiceOver has no live regions.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View accessible role="status" aria-live="polite" style={[styles.card, { backgroundColor: colors[ground] }]}>
      <View style={styles.head}>
        <Icon path={icon} size={28} color={colors[text]} />
        <Text variant="title" heading tone={text} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text>{explanation(booking, now)}</Text>
      {aboutMoney && <Text>{aboutMoney}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md, borderRadius: radius.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
