import type { ReactElement } from 'react';

import type { Price } from '@/lib/domain/journey/price';
import { formatPence, formatPrice } from '@/lib/format/amounts';

import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { makeStyles } from '../ui/theme';

/** The figure large, and any word that qualifies it small, so that the figures of a list line up. */
export function PriceTag({ price }: { price: Price }): ReactElement {
  const styles = useStyles();
  const { largeText } = useLayout();
  const figure = formatPence(price.pence);
  const [before, after] = formatPrice(price).split(figure);
  return (
    <Text variant="title" style={styles.price}>
      <Text variant="label" bold>
        {before}
      </Text>
      {after !== undefined && (
        <Text variant="title" style={!largeText && styles.figure}>
          {figure + after}
        </Text>
      )}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  price: { marginLeft: 'auto' },
  // The dots say that a tap shows the working.
  figure: { textDecorationLine: 'underline', textDecorationStyle: 'dotted', textDecorationColor: colors.outline },
}));
