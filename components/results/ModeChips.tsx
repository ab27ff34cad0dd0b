import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { countWaysByMode, type Way } from '@/lib/domain/comparison/ways';
import type { Mode } from '@/lib/domain/mode';
import { modeName } from '@/lib/format/words';
import { space } from '@/lib/theme';

import { Chip } from '../controls/Chip';
import { MODE_ICONS } from '../ui/ModeIcon';
import { useLayout } from '../ui/layout';
import { useTheme } from '../ui/theme';

interface Props {
  ways: readonly Way[];
  hidden: readonly Mode[];
  onChange: (hidden: Mode[]) => void;
}

/** One row that a thumb slides, or several where a mouse could not. */
export function ModeChips({ ways, hidden, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { modes } = useTheme();
  const { wide } = useLayout();
  const chips = (
    <View
      role="group"
      aria-label={t('results.chips.label')}
      style={[styles.chips, wide ? styles.wrapped : styles.inset]}
    >
      {countWaysByMode(ways).map(({ mode, count }) => {
        const shown = !hidden.includes(mode);
        return (
          <Chip
            key={mode}
            icon={MODE_ICONS[mode]}
            iconColor={modes[mode]}
            label={shown ? modeName(mode) : t('results.chips.hidden', { mode: modeName(mode), count })}
            selected={shown}
            onPress={() => onChange(shown ? [...hidden, mode] : hidden.filter((each) => each !== mode))}
          />
        );
      })}
    </View>
  );
  if (wide) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bleed}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.md },
  chips: { flexDirection: 'row', columnGap: 6 },
  inset: { paddingHorizontal: space.md },
  wrapped: { flexWrap: 'wrap' },
});
