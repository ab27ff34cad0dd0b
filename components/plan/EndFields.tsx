import { mdiCircleOutline, mdiCrosshairsGps, mdiMapMarker, mdiSwapVertical } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { EndField } from '@/lib/domain/places/refusal-help';
import { radius, space } from '@/lib/theme';

import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, useTheme } from '../ui/theme';

export interface ShownEnd {
  name: string;
  detail: string;
  isHere: boolean;
}

interface Props {
  ends: Record<EndField, ShownEnd | null>;
  /** `typed` is the key that opened the field, where a key did. */
  onOpen: (field: EndField, typed?: string) => void;
  onSwap: () => void;
}

function EndRow({
  field,
  end,
  onOpen,
}: { field: EndField; end: ShownEnd | null } & Pick<Props, 'onOpen'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [label, prompt] = [t(`plan.${field}.label`), t(`plan.${field}.prompt`)];
  const icon = end?.isHere ? mdiCrosshairsGps : field === 'from' ? mdiCircleOutline : mdiMapMarker;
  const onKeyDown = (event: KeyboardEvent): void => {
    const { key, ctrlKey, metaKey, altKey } = event;
    if (!/^[\p{L}\d]$/u.test(key) || ctrlKey || metaKey || altKey) return;
    // The next screen's field may have the focus before the browser types the key, and would get it twice.
    event.preventDefault();
    onOpen(field, key);
  };
  return (
    <Touchable
      aria-label={
        end
          ? t('plan.spokenEnd', { field: label, place: end.name, detail: end.detail })
          : t('plan.spokenBlankEnd', { field: label, prompt })
      }
      onPress={() => onOpen(field)}
      {...(Platform.OS === 'web' && { onKeyDown })}
      style={styles.row}
    >
      <Icon path={icon} color={end?.isHere ? colors.position : colors.ink} />
      <View style={styles.words}>
        <Text bold numberOfLines={2}>
          {end?.name ?? label}
        </Text>
        <Text variant="label" tone="muted">
          {end ? end.detail || ' ' : prompt}
        </Text>
      </View>
    </Touchable>
  );
}

export function EndFields({ ends, onOpen, onSwap }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.first}>
        <View style={styles.words}>
          <EndRow field="from" end={ends.from} onOpen={onOpen} />
        </View>
        <IconButton icon={mdiSwapVertical} label={t('plan.swap')} onPress={onSwap} />
      </View>
      <Divider />
      <EndRow field="to" end={ends.to} onOpen={onOpen} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderRadius: radius.lg, borderWidth: 1, borderColor: colors.line },
  first: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderRadius: radius.lg,
  },
  words: { flex: 1 },
}));
