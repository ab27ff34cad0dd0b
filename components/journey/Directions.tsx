import {
  mdiArrowLeftTop,
  mdiArrowRightTop,
  mdiArrowTopLeft,
  mdiArrowTopRight,
  mdiArrowULeftBottom,
  mdiArrowURightBottom,
  mdiArrowUp,
  mdiCompassOutline,
  mdiMapMarkerQuestionOutline,
} from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Leg } from '@/lib/domain/journey/journey';
import { hasSteps, type Step } from '@/lib/domain/journey/step';
import { formatDistance } from '@/lib/format/amounts';
import { instructionsOf } from '@/lib/format/steps';
import { space } from '@/lib/theme';

import { TextLink } from '../controls/TextLink';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { Note } from './Note';

const ICONS: Record<Step['turn'], string> = {
  start: mdiCompassOutline,
  straight: mdiArrowUp,
  slight_left: mdiArrowTopLeft,
  left: mdiArrowLeftTop,
  sharp_left: mdiArrowULeftBottom,
  slight_right: mdiArrowTopRight,
  right: mdiArrowRightTop,
  sharp_right: mdiArrowURightBottom,
};

/** The way to walk or cycle, folded away until asked for. Other legs have none. */
export function Directions({ leg }: { leg: Leg }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const { steps } = leg;
  if (hasSteps(leg.mode) && leg.estimated)
    return <Note icon={mdiMapMarkerQuestionOutline} text={t('directions.none')} />;
  if (steps.length === 0) return null;
  return (
    <View>
      <View style={styles.link}>
        <TextLink label={t('directions.title')} aria-expanded={open} onPress={() => setOpen(!open)} />
      </View>
      {open &&
        instructionsOf(steps).map(({ turn, text, detail, distanceM }, index) => (
          <View key={index} accessible style={styles.step}>
            <Icon path={ICONS[turn]} size={18} color={colors.muted} />
            <View style={styles.words}>
              <Text variant="label">{text}</Text>
              {detail !== '' && (
                <Text variant="caption" tone="muted">
                  {detail}
                </Text>
              )}
            </View>
            <Text variant="label" tone="muted">
              {formatDistance(distanceM)}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -space.sm },
  step: { flexDirection: 'row', gap: 6, paddingVertical: 3 },
  words: { flex: 1 },
});
