import { mdiBookmark } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { NearbyStop, SavedStop } from '@/lib/domain/stops/stop';
import { formatDistance } from '@/lib/format/amounts';
import { radius, space } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../ui/Icon';
import { ModeIcon } from '../ui/ModeIcon';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { makeStyles, useTheme } from '../ui/theme';

interface Props {
  saved: readonly SavedStop[];
  nearby: readonly NearbyStop[];
  onOpen: (id: string) => void;
}

const NEAREST = 6;

/** The saved stops and then the nearest others, in a row that a thumb slides. A mouse can't, so there they wrap. */
export function StopCards({ saved, nearby, onOpen }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { wide } = useLayout();
  const isSaved = (id: string): boolean => saved.some((stop) => stop.id === id);
  const stops = [...saved, ...nearby.filter(({ id }) => !isSaved(id)).slice(0, NEAREST)];
  if (stops.length === 0) return null;
  return (
    <ScrollView
      horizontal={!wide}
      role="group"
      aria-label={t('stops.list')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.cards, wide && styles.wrapped]}
    >
      {stops.map(({ id, name, towards, mode, vehicle }) => {
        const metres = nearby.find((stop) => stop.id === id)?.distanceM;
        const facts = [
          metres !== undefined && formatDistance(metres),
          towards && t('stops.towards', { place: towards }),
        ].filter(Boolean);
        return (
          <Touchable
            key={id}
            aria-label={[t('stops.open', { stop: name }), ...facts].join(', ')}
            style={styles.card}
            onPress={() => onOpen(id)}
          >
            <ModeIcon mode={mode} vehicle={vehicle} size={20} />
            <View style={styles.words}>
              <Text variant="label" bold numberOfLines={1}>
                {name}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {facts.join(' · ') || t('stops.title')}
              </Text>
            </View>
            {isSaved(id) && <Icon path={mdiBookmark} size={16} color={colors.brand} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -space.md },
  cards: { gap: space.sm, paddingHorizontal: space.md },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: 280,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.ground,
  },
  words: { flexShrink: 1 },
}));
