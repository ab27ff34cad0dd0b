import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Booking, BookingPart, Ticket } from '@/lib/domain/booking/booking';
import { joinFacts } from '@/lib/format/journey';
import { formatParty } from '@/lib/format/words';
import { radius, space } from '@/lib/theme';

import { Section } from '../screen/Section';
import { Badge } from '../ui/Badge';
import { Facts } from '../ui/Facts';
import { Text } from '../ui/Text';
import { useQrLibrary } from './qr-code';
import { dayAndTime, rideName } from './words';

const QR_SIZE = 184;

interface Props {
  booking: Booking;
  part: BookingPart;
  ticket: Ticket;
  now: number;
}

export function TicketCard({ booking, part, ticket, now }: Props): ReactElement {
  const { t } = useTranslation();
  const qr = useQrLibrary();
  const legs = booking.journeySnapshot.legs.filter((leg) => ticket.legIds.includes(leg.id));
  const leaves = part.pickups.find(({ legId }) => legId === legs[0]?.id)?.at ?? legs[0]?.departAt;
  return (
    <Section title={rideName(legs, booking)} hint={joinFacts(leaves && dayAndTime(leaves, now), part.operatorName)}>
      <View style={styles.middle}>
        {part.standIn && (
          <View>
            <Badge tone="danger" label={t('booking.ticket.notValid')} />
          </View>
        )}
        <View accessible role="img" aria-label={t('booking.ticket.qr', { code: ticket.code })} style={styles.paper}>
          {qr && (
            <qr.default
              value={ticket.code}
              size={QR_SIZE}
              ecl={ticket.code.length > 200 ? 'L' : 'M'}
              onError={() => undefined}
            />
          )}
        </View>
        <Text bold center selectable numberOfLines={3} style={styles.code}>
          {ticket.code}
        </Text>
      </View>
      <Facts
        facts={[
          { label: t('booking.result.reference'), value: part.reference },
          { label: t('booking.result.travellers'), value: formatParty(booking.party) },
        ]}
      />
    </Section>
  );
}

const PAPER_SIZE = QR_SIZE + 2 * space.xl;

const styles = StyleSheet.create({
  middle: { alignItems: 'center', gap: space.xs },
  // Scanners need black on white with a clear margin, in the dark theme too.
  paper: {
    width: PAPER_SIZE,
    height: PAPER_SIZE,
    padding: space.xl,
    borderRadius: radius.md,
    backgroundColor: 'white',
  },
  code: { maxWidth: '100%', letterSpacing: 1 },
});
