import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { makeStyles, useTheme } from '../ui/theme';

interface Props {
  tabs: readonly { name: string; label: string; icon: string }[];
  current: string;
  onSelect: (name: string) => void;
}

/** Four labels of larger text than this would not fit across a phone, so only the icons remain. */
const LABELS_UP_TO_SCALE = 1.5;

export function TabBar({ tabs, current, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { wide, textScale } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const labelled = wide || textScale <= LABELS_UP_TO_SCALE;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const selected = name === current;
          const tone = selected ? 'brand' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={label}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={[styles.marker, selected && styles.selected]}>
                <Icon path={icon} size={24} color={colors[tone]} />
              </View>
              {labelled && (
                <Text variant="caption" bold={selected} tone={tone}>
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', justifyContent: 'center' },
  tab: { flex: 1, maxWidth: 160, alignItems: 'center', paddingVertical: space.xs + 1 },
  marker: { paddingHorizontal: space.lg, paddingVertical: 2, borderRadius: space.lg },
  selected: { backgroundColor: colors.tint },
}));
