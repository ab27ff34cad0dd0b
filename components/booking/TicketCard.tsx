import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Booking, BookingPart, Ticket } from '@/lib/domain/booking/booking';
import { journeysOf } from '@/lib/domain/booking/both-ways';
import type { Leg } from '@/lib/domain/journey/journey';
import { joinFacts } from '@/lib/format/journey';
import { formatTravellers } from '@/lib/format/travellers';
import { ticketTerms } from '@/lib/format/working';
import { radius, space } from '@/lib/theme';

import { Section } from '../screen/Section';
import { Badge } from '../ui/Badge';
import { Facts } from '../ui/Facts';
import { Text } from '../ui/Text';
import { useQrLibrary } from './qr-code';
import { dayAndTime, rideName, unbrokenRides } from './words';

const QR_SIZE = 184;

interface Props {
  booking: Booking;
  part: BookingPart;
  ticket: Ticket;
  legs: Leg[];
  now: number;
}

export function TicketCard({ booking, part, ticket, legs, now }: Props): ReactElement {
  const { t } = useTranslation();
  const qr = useQrLibrary();
  const [out, back = []] = journeysOf(booking).map((journey) => unbrokenRides(journey, legs));
  const leaves = ([{ id, departAt }]: Leg[]): string =>
    dayAndTime(part.pickups.find(({ legId }) => legId === id)?.at ?? departAt, now);
  const inTurn = (rides: Leg[][], word: (ride: Leg[]) => string): string =>
    rides.map(word).join(t('booking.ticket.then'));
  const isReturn = out.length > 0 && back.length > 0;
  const name = inTurn(out.length > 0 ? out : back, (ride) => rideName(ride, booking)) || part.operatorName;
  const title = isReturn || legs.some(({ hire }) => hire) ? t('booking.andBack', { out: name }) : name;
  const times = isReturn
    ? t('booking.ticket.outAndBack', { out: inTurn(out, leaves), back: inTurn(back, leaves) })
    : inTurn([...out, ...back], leaves);
  const bought = part.legs
    .flatMap(({ legId, priceLines }) => (ticket.legIds.includes(legId) ? priceLines : []))
    .flatMap(({ name, ticket }) => (ticket?.use === 'bought' ? { name, terms: ticketTerms(ticket) } : []));
  const terms = [...new Set(bought.flatMap((each) => each.terms))].join(' ');
  const until = legs.find(({ hire }) => hire)?.hire?.until;
  return (
    <Section title={title} hint={joinFacts(times, part.operatorName)}>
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
          {
            label: t('booking.ticket.kind'),
            value: [...new Set(bought.flatMap((each) => each.name ?? []))].join(', '),
          },
          { label: t('booking.ticket.hireUntil'), value: until && dayAndTime(until, now) },
          { label: t('booking.result.reference'), value: part.reference },
          { label: t('booking.result.travellers'), value: formatTravellers(booking.travellers) },
        ]}
      />
      {terms !== '' && (
        <Text variant="label" tone="muted">
          {terms}
        </Text>
      )}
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
