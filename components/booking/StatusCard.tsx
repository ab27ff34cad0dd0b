import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import type { Booking } from '@/lib/domain/booking/booking';
import { isUpcoming } from '@/lib/domain/booking/trips';
import { formatClock } from '@/lib/format/time';
import { t } from '@/lib/i18n';
import { translateSentence } from '@/lib/i18n/sentence';
import { radius, space } from '@/lib/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { MESSAGE_TONES } from '../ui/tones';
import { moneyNews, stillToPay } from './money';
import { statusOf } from './status';

interface Props {
  booking: Booking;
  now: number;
  /** The tickets will open without a signal. */
  isKept: boolean;
}

function whatIsAwaited(booking: Booking, now: number): string[] {
  if (now >= Date.parse(booking.expiresAt)) return [t('booking.result.pendingLate')];
  const toPay = stillToPay(booking);
  if (toPay.length > 0) return [...toPay, t('booking.result.unpaid', { time: formatClock(booking.expiresAt) })];
  const asked = booking.parts.flatMap(({ operatorName: operator, answerBy }) =>
    answerBy ? t('booking.result.asking', { operator, time: formatClock(answerBy) }) : [],
  );
  return asked.length > 0 ? asked : [t('booking.result.finishing')];
}

function explanation({ booking, now, isKept }: Props): string[] {
  const { status, failureReason, cancelling, parts } = booking;
  if (cancelling) return [t('booking.cancel.waiting')];
  if (status === 'pending') return whatIsAwaited(booking, now);
  if (status !== 'confirmed') return [failureReason ? translateSentence(failureReason) : t(`booking.result.${status}`)];
  const references = [...new Set(parts.flatMap((part) => (part.status === 'confirmed' && part.reference) || []))];
  if (references.length === 0) references.push(booking.reference);
  const named = t('booking.result.confirmed', { count: references.length, references: references.join(', ') });
  const count = parts.flatMap(({ tickets }) => tickets).length;
  const isChanged =
    booking.rescue?.status === 'made' && booking.formerParts.some((part) => part.status === 'cancelled');
  return [
    ...(isChanged ? [t('rescue.made')] : []),
    isKept && count > 0 && isUpcoming(booking, now) ? `${named} ${t('booking.result.kept', { count })}` : named,
  ];
}

export function StatusCard({ booking, now, isKept }: Props): ReactElement {
  const { colors } = useTheme();
  const { tone, icon, label: title } = statusOf(booking);
  const { text, ground } = MESSAGE_TONES[tone];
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
      {[...explanation({ booking, now, isKept }), ...moneyNews(booking)].map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md, borderRadius: radius.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
