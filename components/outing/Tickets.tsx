import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import type { Member } from '@/lib/domain/journey/members';
import { priceOf } from '@/lib/domain/journey/price';
import { billOf } from '@/lib/domain/outing/bill';
import { formatPence, formatPrice } from '@/lib/format/amounts';
import { costText, ticketsText } from '@/lib/format/outing';
import { holdingsText, travellerName } from '@/lib/format/travellers';
import { modeName } from '@/lib/format/words';
import { legPriceText } from '@/lib/format/working';

import { TextLink } from '../controls/TextLink';
import { ListHeading } from '../screen/ListHeading';
import { Text } from '../ui/Text';
import { Rows, rowStyles } from './Rows';

interface LineProps {
  name: string;
  aside?: string;
  amount: string;
  children: ReactNode;
}

function Line({ name, aside, amount, children }: LineProps): ReactElement {
  return (
    <View style={rowStyles.row}>
      <View style={rowStyles.words}>
        <View accessible style={rowStyles.apart}>
          <Text style={rowStyles.lead}>
            <Text bold>{name}</Text>
            {aside ? ` · ${aside}` : null}
          </Text>
          <Text bold>{amount}</Text>
        </View>
        {children}
      </View>
    </View>
  );
}

function Detail({ text }: { text: string }): ReactElement {
  return (
    <Text variant="label" tone="muted">
      {text}
    </Text>
  );
}

interface Props {
  whole: Assessment;
  members: readonly Member[];
  onShowWorking: () => void;
}

/** Each traveller's tickets with their conditions, what the party pays as one, and the saving against singles. */
export function Tickets({ whole, members, onShowWorking }: Props): ReactElement {
  const { t } = useTranslation();
  const { shares, others, savingPence } = billOf(whole.journey);
  return (
    <>
      <ListHeading text={t(shares.length > 0 ? 'outing.tickets' : 'outing.costs')} />
      <Rows>
        {shares.map((share, index) => (
          <Line
            key={index}
            name={travellerName(members, index)}
            aside={holdingsText(members[index])}
            amount={formatPrice(share.price)}
          >
            <Detail text={ticketsText(share)} />
          </Line>
        ))}
        {others.map((legs) => {
          const [{ mode }, price] = [legs[0], priceOf(legs)];
          const amount = price.kind === 'unknown' ? legPriceText(legs[0]) : formatPrice(price);
          return (
            <Line key={mode} name={modeName(mode)} amount={amount}>
              <Detail text={costText(legs)} />
            </Line>
          );
        })}
        <Line key="total" name={t('journey.working.total')} amount={formatPrice(whole.price)}>
          <View style={[rowStyles.apart, styles.middle]}>
            <Text variant="label" bold tone="brand" style={rowStyles.lead}>
              {savingPence > 0 && t('outing.saving', { amount: formatPence(savingPence) })}
            </Text>
            <View style={styles.link}>
              <TextLink label={t('journey.working.show')} onPress={onShowWorking} />
            </View>
          </View>
        </Line>
      </Rows>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center' },
  // The target is taller than the line that it sits in.
  link: { marginVertical: -10 },
});
