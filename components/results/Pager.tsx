import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Direction } from '@/lib/domain/comparison/paging';
import { joinFacts } from '@/lib/format/journey';
import { radius } from '@/lib/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props {
  shownCount: number;
  hiddenCount: number;
  hasEarlier: boolean;
  loading: boolean;
  onTurn: (direction: Direction) => void;
}

export function Pager({ shownCount, hiddenCount, hasEarlier, loading, onTurn }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const button = (direction: Direction, icon: string, enabled: boolean): ReactElement => (
    <Touchable
      disabled={!enabled}
      onPress={() => onTurn(direction)}
      style={[styles.button, styles[direction], !enabled && styles.off]}
    >
      <Icon path={icon} size={20} color={colors[enabled ? 'brand' : 'muted']} />
      <Text variant="label" bold tone={enabled ? 'brand' : 'muted'}>
        {t(`results.${direction}`)}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.pager}>
      {button('earlier', mdiChevronLeft, hasEarlier)}
      <View role="status" aria-live="polite" style={styles.middle}>
        {loading ? (
          <ActivityIndicator aria-label={t('results.searching')} color={colors.brand} />
        ) : (
          <Text variant="caption" tone="muted" center>
            {joinFacts(
              t('results.ways', { count: shownCount }),
              hiddenCount > 0 && t('results.hiddenWays', { count: hiddenCount }),
            )}
          </Text>
        )}
      </View>
      {button('later', mdiChevronRight, true)}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  button: { alignItems: 'center', borderRadius: radius.sm },
  earlier: { flexDirection: 'row' },
  later: { flexDirection: 'row-reverse' },
  off: { opacity: 0.5 },
  middle: { flex: 1 },
});
