import { mdiCalculatorVariantOutline } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import type { ComparedWay } from '@/lib/domain/comparison/ways';
import { badgeLabels, provisoText, spokenWay, tradeOffText } from '@/lib/format/comparison';
import { optionName } from '@/lib/format/journey';
import { daysLater, formatDay } from '@/lib/format/time';
import { radius, space, TARGET } from '@/lib/theme';

import { LiveBadge } from '../journey/LiveBadge';
import { Badge } from '../ui/Badge';
import { Checkbox } from '../ui/Checkbox';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { makeStyles, useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { Departures } from './Departures';
import type { TimeAxis } from './time-axis';
import { WayFacts } from './WayFacts';

export interface WayActions {
  onOpen: (option: Assessment) => void;
  onTogglePick: (option: Assessment) => void;
  onChoose: (option: Assessment, insteadOf: Assessment) => void;
  onShowWorking: (option: Assessment) => void;
}

interface Props extends TimeAxis {
  way: ComparedWay;
  /** The time that was searched for. A departure on another day says which. */
  searchedAt: string;
  nowMs: number;
  picked: boolean;
  canPick: boolean;
  /** Says in a word what the tick box is for. */
  captioned: boolean;
  actions: WayActions;
}

/** Memoised, so that a sort moves cards without drawing them again. */
export const WayCard = memo(function WayCard(props: Props): ReactElement {
  const { way, searchedAt, nowMs, picked, canPick, captioned, actions, ...axis } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { shown, tradeOff } = way;
  const { journey } = shown;
  const name = optionName(shown);
  const labels = badgeLabels(way.badges);
  const proviso = provisoText(shown);
  const weighed = tradeOff && tradeOffText(tradeOff);
  // With nothing else to head the card, the trade-off moves up, which saves a line.
  const headline = proviso ?? (labels.length === 0 ? weighed : null);

  return (
    <View role="listitem" style={[styles.card, picked && styles.picked]}>
      <Touchable aria-label={spokenWay(way, nowMs)} onPress={() => actions.onOpen(shown)} style={styles.body}>
        <View style={[styles.top, captioned && styles.beforeCaption]}>
          {daysLater(searchedAt, shown.departMs) !== 0 && (
            <Badge tone="warning" label={formatDay(shown.departMs, nowMs)} />
          )}
          {labels.map((label) => (
            <Badge key={label} label={label} />
          ))}
          {journey.legs.map((leg) => (
            <LiveBadge key={leg.id} leg={leg} />
          ))}
          {headline && (
            <Text variant="caption" tone="muted" style={styles.shrink}>
              {headline}
            </Text>
          )}
        </View>
        <WayFacts option={shown} tradeOff={weighed === headline ? null : weighed} {...axis} />
      </Touchable>
      <View style={styles.pick}>
        <Checkbox
          hideLabel
          caption={captioned ? t('results.pickCaption') : undefined}
          label={t('results.pick', { option: name })}
          checked={picked}
          disabled={!picked && !canPick}
          onChange={() => actions.onTogglePick(shown)}
        />
      </View>
      <View style={styles.foot}>
        <Departures way={way} onChoose={actions.onChoose} />
        <IconButton
          icon={mdiCalculatorVariantOutline}
          size={20}
          color={colors.muted}
          label={t('journey.working.showFor', { option: name })}
          onPress={() => actions.onShowWorking(shown)}
        />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { borderRadius: radius.lg, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  picked: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  body: { gap: 6, paddingHorizontal: space.md, paddingTop: space.md, borderRadius: radius.lg },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: space.xs,
    minHeight: 20,
    paddingRight: TARGET - space.md,
  },
  beforeCaption: { paddingRight: 92 },
  shrink: { flexShrink: 1 },
  pick: { position: 'absolute', top: 0, right: 0 },
  foot: { flexDirection: 'row', alignItems: 'center', marginTop: -space.xs, marginBottom: -2, paddingLeft: space.md },
}));
