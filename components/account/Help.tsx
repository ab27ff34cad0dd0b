import { mdiEmailOutline, mdiPhoneOutline, mdiTicketOutline } from '@mdi/js';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dial, writeTo } from '@/lib/device/dialler';
import type { Booking } from '@/lib/domain/booking/booking';
import type { SupportContact } from '@/lib/domain/service-info';
import { joinFacts } from '@/lib/format/journey';

import { between, dayAndTime } from '../booking/words';
import { Menu } from '../controls/Menu';
import { Banner } from '../feedback/Banner';
import { FailureNotice } from '../feedback/Notice';
import { useFormatPhone } from '../forms/WithPhoneRules';
import { ListHeading } from '../screen/ListHeading';
import { Section } from '../screen/Section';
import { Text } from '../ui/Text';

interface Props {
  /** Undefined until the server has been reached once. */
  support: SupportContact | undefined;
  bookings: readonly Booking[];
  now: number;
  onOpenBooking: (id: string) => void;
}

type Item = ComponentProps<typeof Menu>['items'][number];

const QUESTIONS = ['refund', 'hold', 'day'] as const;

export function Help({ support, bookings, now, onOpenBooking }: Props): ReactElement {
  const { t } = useTranslation();
  const formatPhone = useFormatPhone();
  const [unopened, setUnopened] = useState<string | null>(null);
  const reach = (address: string, opening: Promise<boolean>): void =>
    void opening.then((opened) => setUnopened(opened ? null : address));
  const call = (operator: string, phone: string): Item => ({
    icon: mdiPhoneOutline,
    title: t('booking.pickup.callOperator', { operator }),
    detail: formatPhone(phone),
    onPress: () => reach(formatPhone(phone), dial(phone)),
  });

  const { email, phone } = support ?? {};
  const own: Item[] = [
    ...(email
      ? [
          {
            icon: mdiEmailOutline,
            title: t('booking.help.write'),
            detail: email,
            onPress: () => reach(email, writeTo(email)),
          },
        ]
      : []),
    ...(phone ? [call(t('booking.help.service'), phone)] : []),
  ];
  return (
    <>
      <FailureNotice message={unopened && t('booking.help.unopened', { address: unopened })} />
      <ListHeading text={t('booking.help.aboutPayment')} />
      {own.length > 0 ? (
        <Menu items={own} />
      ) : (
        <Banner tone="neutral" message={t(support ? 'booking.help.noContact' : 'booking.help.unknownContact')} />
      )}
      {bookings.length > 0 && <ListHeading text={t('booking.help.aboutRide')} />}
      {bookings.map((booking) => (
        <Menu
          key={booking.id}
          items={[
            {
              icon: mdiTicketOutline,
              title: between(booking),
              detail: joinFacts(
                dayAndTime(booking.journeySnapshot.departAt, now),
                t('booking.help.reference', { reference: booking.reference }),
              ),
              onPress: () => onOpenBooking(booking.id),
            },
            ...booking.parts.flatMap((part) => (part.operatorPhone ? call(part.operatorName, part.operatorPhone) : [])),
          ]}
        />
      ))}
      {QUESTIONS.map((question) => (
        <Section key={question} title={t(`booking.help.${question}.question`)}>
          <Text>{t(`booking.help.${question}.answer`)}</Text>
        </Section>
      ))}
    </>
  );
}
