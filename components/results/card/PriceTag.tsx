import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import { formatPence, formatPrice } from '@/lib/format/amounts';
import { optionName } from '@/lib/format/journey';
import { radius } from '@/lib/theme';

import { Touchable } from '../../controls/Touchable';
import { Text } from '../../ui/Text';

interface Props {
  option: Assessment;
  variant: 'heading' | 'body';
  onPress: () => void;
}

/** The figure large, and any word that qualifies it small, so that the figures line up. A tap shows the working. */
export function PriceTag({ option, variant, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const [price, figure] = [formatPrice(option.price), formatPence(option.price.pence)];
  const [before, after] = price.split(figure);
  return (
    <Touchable
      aria-label={`${price}. ${t('journey.working.showFor', { option: optionName(option) })}`}
      onPress={onPress}
      style={styles.target}
    >
      <Text variant={variant} bold>
        <Text variant="label" bold>
          {before}
        </Text>
        {after !== undefined && figure + after}
      </Text>
    </Touchable>
  );
}

// The target is taller than the line that it sits in.
const styles = StyleSheet.create({
  target: { marginLeft: 'auto', marginVertical: -10, alignItems: 'flex-end', borderRadius: radius.sm },
});
