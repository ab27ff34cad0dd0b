import { mdiMapMarkerOffOutline, mdiTimetable, mdiWaves } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UNNAMED_POINT } from '@/lib/domain/places/describe';
import type { NamedPoint } from '@/lib/domain/places/place';
import type { PlaceRefusal } from '@/lib/domain/places/refusal';
import { remediesFor, type EndField } from '@/lib/domain/places/refusal-help';
import type { Atlas } from '@/lib/domain/region/atlas';
import { formatDistance } from '@/lib/format/amounts';
import { joinFacts } from '@/lib/format/journey';
import { translateSentence } from '@/lib/i18n/sentence';
import { radius, space } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, useTheme } from '../ui/theme';

interface Props {
  refusal: PlaceRefusal;
  ends: Record<EndField, NamedPoint>;
  atlas: Atlas | null;
  /** Search again with this place at one end. */
  onReplace: (field: EndField, place: NamedPoint) => void;
}

const ICONS = { outside_region: mdiMapMarkerOffOutline, outside_coverage: mdiTimetable, unreachable: mdiWaves };

export function PlaceRefusalCard({ refusal, ends, atlas, onReplace }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { code } = refusal;
  const remedies = atlas ? remediesFor(refusal, ends, atlas) : [];
  const nameOf = (field: EndField): string => ends[field].name || UNNAMED_POINT;
  const distances = remedies
    .filter(({ outsideM }) => code === 'outside_region' && outsideM > 0)
    .map(({ field, outsideM, doubtM }) =>
      t(`plan.refusal.${doubtM > 0 ? 'unsure' : 'where'}.${field}`, {
        place: nameOf(field),
        distance: formatDistance(Math.max(10, doubtM || outsideM)),
      }),
    );

  return (
    <View style={styles.card}>
      <View accessible role="alert" aria-live="polite" style={styles.head}>
        <Icon path={ICONS[code]} size={20} color={colors.warning} />
        <View style={styles.words}>
          <Text bold tone="warning">
            {code === 'outside_region' ? t('plan.errors.outside_region') : t(`plan.refusal.${code}`)}
          </Text>
          <Text variant="label">
            {distances.join(' ') || (code === 'outside_region' ? '' : translateSentence(refusal.message))}
          </Text>
        </View>
      </View>
      {remedies.map(({ field, instead }) => {
        if (!instead) return null;
        const { awayM, ...place } = instead;
        const away = t(`plan.refusal.away.${field}`, { distance: formatDistance(awayM) });
        return (
          <Touchable key={field} style={styles.offer} onPress={() => onReplace(field, place)}>
            <Text bold tone="brand">
              {t(`plan.refusal.${field}`, { place: place.name })}
            </Text>
            <Text variant="caption" tone="muted">
              {joinFacts(atlas?.region.locate(place)?.name, away)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.sm, padding: space.md, borderRadius: radius.md, backgroundColor: colors.warningTint },
  head: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
  offer: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
}));
