import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { badgeLabels, provisos, troubleWord } from '@/lib/format/card';
import { changesText, co2Text, legMinutes, mainLegs, timesText, wayName } from '@/lib/format/journey';
import { formatDuration } from '@/lib/format/time';
import { radius, space } from '@/lib/theme';

import { Badge } from '../../ui/Badge';
import { ModeIcon } from '../../ui/ModeIcon';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { PriceTag } from './PriceTag';
import { briefDuration, Face, looksAlike, OpenButton, PickBox, type WayProps } from './parts';

/** Rows that follow each other share one card. */
interface Props extends WayProps {
  joinsAbove: boolean;
  joinsBelow: boolean;
}

/** A way from door to door, in two lines. */
export const WayRow = memo(function WayRow({ joinsAbove, joinsBelow, ...props }: Props): ReactElement {
  const { way, day, withAccess, actions } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { shown } = way;
  const { journey } = shown;
  const [{ mode }] = mainLegs(journey);
  const walkMin = journey.legs.reduce((sum, leg) => sum + (leg.mode === 'walk' ? legMinutes(leg) : 0), 0);
  const notes = [
    ...provisos(shown),
    mode !== 'walk' && walkMin > 0 && t('results.provisos.walking', { duration: formatDuration(walkMin) }),
    withAccess && t(`results.stepFree.${shown.stepFree}`).toLowerCase(),
  ];
  const [[badge], trouble] = [badgeLabels(way, 1), troubleWord(shown)];

  return (
    <View role="listitem" style={[styles.row, joinsAbove && styles.joinsAbove, joinsBelow && styles.joinsBelow]}>
      {joinsAbove && <View style={styles.rule} />}
      <Face way={way} actions={actions} style={styles.face}>
        <ModeIcon mode={mode} size={24} />
        <View style={styles.words}>
          <View style={styles.head}>
            <View aria-hidden style={styles.name}>
              <Text bold style={styles.shrink}>
                {wayName(journey)}{' '}
                <Text variant="caption" tone="muted">
                  {notes.filter(Boolean).join(', ')}
                </Text>
              </Text>
              {day && <Badge tone="warning" label={day} />}
              {trouble && <Badge tone="danger" label={trouble} />}
              {badge && <Badge label={badge} />}
            </View>
            <PriceTag option={shown} variant="body" onPress={() => actions.onShowWorking(shown)} />
          </View>
          <View style={styles.facts}>
            <OpenButton {...props}>
              <Text variant="caption" tone="muted">
                {timesText(shown)}
              </Text>
            </OpenButton>
            {[briefDuration(shown), changesText(journey), co2Text(shown)].map((fact) => (
              <Text key={fact} aria-hidden variant="caption" tone="muted">
                {` · ${fact}`}
              </Text>
            ))}
          </View>
        </View>
        <PickBox {...props} />
      </Face>
    </View>
  );
}, looksAlike);

const useStyles = makeStyles(({ colors }) => ({
  row: { borderRadius: radius.lg, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  joinsAbove: { marginTop: -space.sm, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinsBelow: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  rule: { height: 1, marginHorizontal: space.md, backgroundColor: colors.line },
  face: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10, paddingVertical: space.sm },
  words: { flex: 1, marginLeft: space.sm },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 6 },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xs,
  },
  shrink: { flexShrink: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: 1,
    marginBottom: -4,
    marginRight: -space.sm,
  },
}));
