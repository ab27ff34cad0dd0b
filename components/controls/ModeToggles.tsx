import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MODES, type Mode } from '@/lib/domain/mode';
import { modeName } from '@/lib/format/words';
import { radius, space } from '@/lib/theme';

import { ModeIcon } from '../ui/ModeIcon';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { makeStyles, useTheme } from '../ui/theme';
import { Touchable } from './Touchable';

interface Props {
  value: readonly Mode[];
  onChange: (modes: Mode[]) => void;
}

export function ModeToggles({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { roomy } = useLayout();
  return (
    <View role="group" aria-label={t('common.modesLabel')} style={styles.grid}>
      {MODES.map((mode) => {
        const on = value.includes(mode);
        return (
          <Touchable
            key={mode}
            role="checkbox"
            aria-checked={on}
            onPress={() => onChange(MODES.filter((each) => (each === mode ? !on : value.includes(each))))}
            style={[styles.cell, roomy ? styles.fifth : styles.third]}
          >
            <View style={[styles.tile, !on && styles.off]}>
              <ModeIcon mode={mode} color={on ? undefined : colors.outline} />
              <Text variant="caption" center tone={on ? 'ink' : 'muted'} style={[styles.name, !on && styles.struck]}>
                {modeName(mode)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { padding: 2, borderRadius: radius.md },
  fifth: { width: '20%' },
  third: { width: '33.33%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.tint,
    backgroundColor: colors.tint,
  },
  off: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: 'transparent' },
  name: { letterSpacing: -0.3 },
  struck: { textDecorationLine: 'line-through' },
}));
