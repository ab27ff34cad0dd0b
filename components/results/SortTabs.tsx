import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SORTS, type Sort } from '@/lib/domain/comparison/order';
import { space } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';

export function SortTabs({ sort, onChange }: { sort: Sort; onChange: (sort: Sort) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('results.sortLabel')} style={styles.tabs}>
      {SORTS.map((each) => (
        <Touchable
          key={each}
          role="radio"
          aria-checked={each === sort}
          onPress={() => onChange(each)}
          style={[styles.tab, each === sort && styles.chosen]}
        >
          <Text variant="label" center bold={each === sort} tone={each === sort ? 'brand' : 'muted'}>
            {t(`results.measures.${each}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', width: '100%', marginBottom: -space.sm, paddingHorizontal: space.xs },
  tab: { flexGrow: 1, paddingHorizontal: 2, paddingTop: 3, borderBottomWidth: 3, borderBottomColor: 'transparent' },
  chosen: { borderBottomColor: colors.brand },
}));
