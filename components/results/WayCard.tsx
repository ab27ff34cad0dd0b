import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import type { ComparedWay } from '@/lib/domain/comparison/ways';
import { badgeLabels, briefTradeOffText, provisoText, spokenWay } from '@/lib/format/comparison';
import { optionName } from '@/lib/format/journey';
import { daysLater, formatDay } from '@/lib/format/time';
import { radius, space, TARGET } from '@/lib/theme';

import { Checkbox } from '../controls/Checkbox';
import { TextLink } from '../controls/TextLink';
import { Touchable } from '../controls/Touchable';
import { LiveBadge } from '../journey/LiveBadge';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { makeStyles } from '../ui/theme';
import { Departures } from './Departures';
import { WayFacts } from './WayFacts';
import type { TimeAxis } from './time-axis';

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

const TOP_HEIGHT = 20;
const ROW_GAP = 6;
/** The patch that holds the price and the CO₂ under it. */
const FIGURES = { width: 100, height: 52 };

/** Memoised, so that a sort moves cards without drawing them again. */
export const WayCard = memo(function WayCard(props: Props): ReactElement {
  const { way, searchedAt, nowMs, picked, canPick, captioned, actions, ...axis } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { textScale, largeText } = useLayout();
  const [topHeight, setTopHeight] = useState(TOP_HEIGHT);
  const { shown, tradeOff } = way;
  const { journey } = shown;
  const name = optionName(shown);
  const proviso = provisoText(shown);
  const working = {
    'aria-label': t('journey.working.showFor', { option: name }),
    onPress: (): void => actions.onShowWorking(shown),
  };

  return (
    <View role="listitem" style={[styles.card, picked && styles.picked]}>
      <Touchable aria-label={spokenWay(way, nowMs)} onPress={() => actions.onOpen(shown)} style={styles.body}>
        <View
          style={[styles.top, captioned && styles.beforeCaption]}
          onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
        >
          {daysLater(searchedAt, shown.departMs) !== 0 && (
            <Badge tone="warning" label={formatDay(shown.departMs, nowMs)} />
          )}
          {badgeLabels(way.badges).map((label) => (
            <Badge key={label} label={label} />
          ))}
          {journey.legs.map((leg) => (
            <LiveBadge key={leg.id} leg={leg} />
          ))}
          {proviso && (
            <Text variant="caption" style={styles.shrink}>
              {proviso}
            </Text>
          )}
          {tradeOff && (
            <Text variant="caption" tone="muted" style={styles.shrink}>
              {briefTradeOffText(tradeOff)}
            </Text>
          )}
        </View>
        <WayFacts option={shown} {...axis} />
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
      {largeText ? (
        <View style={styles.link}>
          <TextLink label={t('journey.working.show')} {...working} />
        </View>
      ) : (
        // Laid over the price and CO₂, since one button can't hold another. Large text moves them, so it has a link.
        <Touchable
          {...working}
          style={[
            styles.working,
            {
              top: Math.max(TARGET, space.md + topHeight + ROW_GAP),
              width: FIGURES.width * textScale,
              height: FIGURES.height * textScale,
            },
          ]}
        />
      )}
      {way.others.length > 0 && (
        <View style={largeText ? styles.link : styles.foot}>
          <Departures way={way} onChoose={actions.onChoose} />
        </View>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { borderRadius: radius.lg, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  picked: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  body: { gap: ROW_GAP, padding: space.md, borderRadius: radius.lg },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    minHeight: TOP_HEIGHT,
    paddingRight: TARGET - space.md,
  },
  beforeCaption: { paddingRight: 92 },
  shrink: { flexShrink: 1 },
  working: { position: 'absolute', right: 0, borderRadius: radius.sm },
  link: { marginTop: -space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  pick: { position: 'absolute', top: 0, right: 0 },
  foot: { marginTop: -18, marginBottom: -space.xs, paddingHorizontal: space.md },
}));
