import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { journeysOf, legsBothWays, type Ends } from '@/lib/domain/booking/both-ways';
import type { Ways } from '@/lib/domain/booking/purchase';
import { priceOf } from '@/lib/domain/journey/price';
import { formatPrice } from '@/lib/format/amounts';
import { joinFacts } from '@/lib/format/journey';
import { formatDay, formatTimeRange } from '@/lib/format/time';
import { formatTravellers } from '@/lib/format/travellers';

import { LegRow } from '../booking/LegRow';
import { RidesEachWay } from '../booking/RidesEachWay';
import { Banner } from '../feedback/Banner';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Facts } from '../ui/Facts';

interface Props {
  held: Ways;
  offered: Ways;
  /** It is offered because a firm declined. */
  nextFirm?: boolean;
  ends: Ends;
  now: number;
}

/** The journey as it was and as it is now, to agree to before anything is booked. */
export function JourneyChange({ held, offered, nextFirm, ends, now }: Props): ReactElement {
  const { t } = useTranslation();
  const parties = [held, offered].map(({ journey }) => formatTravellers(journey.travellers));
  const summary = (ways: Ways): string =>
    joinFacts(
      ...journeysOf(ways).map(
        ({ departAt, arriveAt }) => `${formatDay(departAt, now)} ${formatTimeRange(departAt, arriveAt)}`,
      ),
      formatPrice(priceOf(legsBothWays(ways))),
      parties[0] !== parties[1] && formatTravellers(ways.journey.travellers),
    );
  return (
    <>
      <Banner
        tone={nextFirm ? 'info' : 'warning'}
        title={t(nextFirm ? 'booking.checkout.nextFirm' : 'booking.checkout.changed')}
        message={t(nextFirm ? 'booking.checkout.nextFirmMessage' : 'booking.checkout.changedMessage')}
      />
      <Card>
        <Facts
          facts={[
            { label: t('booking.checkout.was'), value: summary(held) },
            { label: t('booking.checkout.now'), value: summary(offered) },
          ]}
        />
        <Divider />
        <RidesEachWay journeys={journeysOf(offered)}>
          {(leg) => (
            <LegRow
              key={leg.id}
              leg={leg}
              ends={ends}
              price={formatPrice(priceOf([leg]))}
              detail={leg.operatorName ?? undefined}
            />
          )}
        </RidesEachWay>
      </Card>
    </>
  );
}
