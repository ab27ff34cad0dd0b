import type { ReactElement } from 'react';

import type { Price } from '@/lib/domain/price';
import { formatPence, formatPrice } from '@/lib/format/amounts';

import { Text } from '../ui/Text';

/** The figure large, and any word that qualifies it small, so that the figures of a list line up. */
export function PriceTag({ price }: { price: Price }): ReactElement {
  const figure = formatPence(price.pence);
  const [before, after] = formatPrice(price).split(figure);
  return (
    <Text variant="title">
      <Text variant="label" bold>
        {before}
      </Text>
      {after !== undefined && figure + after}
    </Text>
  );
}
