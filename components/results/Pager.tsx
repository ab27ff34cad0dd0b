import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Direction } from '@/lib/domain/comparison/paging';
import { radius, space } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { useTheme } from '../ui/theme';

interface Props {
  /** What is on the page, in a few words. */
  summary: string;
  hasEarlier: boolean;
  loading: boolean;
  onTurn: (direction: Direction) => void;
}

export function Pager({ summary, hasEarlier, loading, onTurn }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { roomy } = useLayout();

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

  const status = (
    <View role="status" aria-live="polite" style={roomy ? styles.between : styles.below}>
      {loading ? (
        <ActivityIndicator aria-label={t('results.searching')} color={colors.brand} />
      ) : (
        <Text variant="caption" tone="muted" center>
          {summary}
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.pager}>
      {button('earlier', mdiChevronLeft, hasEarlier)}
      {roomy && status}
      {button('later', mdiChevronRight, true)}
      {!roomy && status}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  button: { alignItems: 'center', borderRadius: radius.sm },
  earlier: { flexDirection: 'row' },
  later: { flexDirection: 'row-reverse' },
  off: { opacity: 0.5 },
  between: { flex: 1, paddingHorizontal: space.xs },
  below: { width: '100%', marginTop: -space.sm, marginBottom: space.xs },
});
