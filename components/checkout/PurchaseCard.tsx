import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Quote, QuotedLeg } from '@/lib/domain/booking/booking';
import { journeysOf, legsBothWays, type Ends } from '@/lib/domain/booking/both-ways';
import { isSearchedParty, purchasedLegs, type Purchase, type QuoteState } from '@/lib/domain/booking/purchase';
import type { Leg, PriceLine } from '@/lib/domain/journey/journey';
import type { Roster } from '@/lib/domain/journey/members';
import { priceOf } from '@/lib/domain/journey/price';
import { formatPence, formatPrice } from '@/lib/format/amounts';
import { joinFacts } from '@/lib/format/journey';
import { formatParty } from '@/lib/format/words';
import { t } from '@/lib/i18n';

import { LegRow } from '../booking/LegRow';
import { RidesEachWay } from '../booking/RidesEachWay';
import { quotedPrice, rideName, unbookedPrice } from '../booking/words';
import { Checkbox } from '../controls/Checkbox';
import { TravellerPicker } from '../travellers/TravellerPicker';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';

interface Props {
  purchase: Purchase & Ends;
  quoteState: QuoteState;
  roster: Roster;
  nowMs: number;
  onChange: (change: Partial<Purchase>) => void;
}

/** "Single: 2 adults, 1 child". */
function fareTypes({ priceLines }: QuotedLeg): string {
  const fares = [...new Set(priceLines.map((line) => line.name))].map((name) => {
    const count = (kind: PriceLine['kind']): number =>
      priceLines.reduce((sum, line) => sum + (line.name === name && line.kind === kind ? line.quantity : 0), 0);
    const party = formatParty({ adults: count('adult'), children: count('child'), busPass: count('bus_pass') });
    return party && name ? t('booking.checkout.fareLine', { name, party }) : party;
  });
  return joinFacts(...fares);
}

export function PurchaseCard({ purchase, quoteState, roster, nowMs, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  // The last fares stay until the next arrive, so that the travellers don't jump under the thumb.
  const [quote, setQuote] = useState<Quote | null>(null);
  const firm = quoteState.is === 'quoted' ? quoteState.quote : null;
  if (quoteState.is !== 'waiting' && firm !== quote) setQuote(firm);

  const purchased = purchasedLegs(purchase);
  const canSkip = legsBothWays(purchase).filter((leg) => leg.bookable).length > 1;

  function include(leg: Leg, on: boolean): void {
    const others = purchase.skippedLegIds.filter((id) => id !== leg.id);
    onChange({ skippedLegIds: on ? others : [...others, leg.id] });
  }

  function row(leg: Leg): ReactElement {
    const booked = purchased.some(({ id }) => id === leg.id);
    const quoted = quote?.legs.find(({ legId }) => legId === leg.id);
    const price = priceOf([leg]);
    const guide = isSearchedParty(purchase) && price.pence > 0 ? formatPrice(price) : undefined;
    return (
      <LegRow
        key={leg.id}
        leg={leg}
        ends={purchase}
        price={booked ? quoted && quotedPrice(quoted) : unbookedPrice(leg)}
        aside={!booked}
        detail={booked ? quoted && fareTypes(quoted) : guide}
        trailing={
          canSkip &&
          leg.bookable && (
            <Checkbox
              hideLabel
              label={t('booking.checkout.include', { leg: rideName([leg], purchase) })}
              checked={booked}
              disabled={booked && purchased.length === 1}
              onChange={(on) => include(leg, on)}
            />
          )
        }
      />
    );
  }

  return (
    <Card>
      <RidesEachWay journeys={journeysOf(purchase)}>{row}</RidesEachWay>
      <Divider />
      <TravellerPicker
        value={purchase.travellers}
        roster={roster}
        nowMs={nowMs}
        onChange={(travellers) => onChange({ travellers })}
      />
      <Divider />
      <View accessible role="status" aria-live="polite" style={styles.total}>
        <Text variant="heading">{t('booking.checkout.total')}</Text>
        <Text variant="heading">{firm ? formatPence(firm.totalPence) : '…'}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
