import { mdiAlertCircleOutline, mdiAlertOutline, mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { worstChange } from '@/lib/domain/comparison/timing';
import * as words from '@/lib/format/card';
import { changesText, co2Text, deadlineText, joinFacts, optionName, timesText } from '@/lib/format/journey';
import { capitalise } from '@/lib/format/words';
import { radius, space, TARGET } from '@/lib/theme';

import { Touchable } from '../../controls/Touchable';
import { Note } from '../../journey/Note';
import { RiskNote } from '../../journey/RiskNote';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { Departures } from './Departures';
import { LegStrip } from './LegStrip';
import { PriceTag } from './PriceTag';
import { briefDuration, Face, looksAlike, OpenButton, PickBox, type WayProps } from './parts';

/** All that lies under the leg strip. The card's button says it aloud. */
function Facts({ way, day, nowMs, withAccess }: WayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shown, tradeOff } = way;
  const [risk, deadline, [alert]] = [words.riskText(shown), deadlineText(shown), words.alertsOf(shown)];
  const weighed = tradeOff && words.tradeOffText(tradeOff);
  // With a sum of money in it, it needs a line of its own.
  const weighedBelow = tradeOff?.price?.pence ? weighed : null;
  const facts = joinFacts(changesText(shown.journey), co2Text(shown), !weighedBelow && weighed);
  const provisos = joinFacts(
    ...words.provisos(shown).map(capitalise),
    withAccess && t(`results.stepFree.${shown.stepFree}`),
    words.justGoneText(way),
  );
  return (
    <View aria-hidden style={styles.facts}>
      <Text variant="caption">
        {words.boardingRuns(way, nowMs).map(({ text, tone }, index) => (
          <Text key={index} variant="caption" tone={tone} bold={tone !== undefined}>
            {index > 0 ? ` ${text}` : text}
          </Text>
        ))}
      </Text>
      {words.delayTexts(shown, words.boardingOf(shown)).map((text) => (
        <Text key={text} variant="caption" bold tone="warning">
          {text}
        </Text>
      ))}
      {risk && (
        <RiskNote change={shown.disruption === 'cancelled' ? null : worstChange(shown.changes)} text={risk} plain />
      )}
      {deadline && <Note icon={mdiAlertCircleOutline} tone="danger" text={deadline} />}
      {alert && <Note icon={mdiAlertOutline} tone="warning" text={alert} numberOfLines={2} />}
      {provisos !== '' && <Text variant="caption">{provisos}</Text>}
      <View style={[styles.foot, way.departures.length > 1 && styles.beforeToggle]}>
        {day && <Badge tone="warning" label={day} />}
        {words.badgeLabels(way).map((label) => (
          <Badge key={label} label={label} />
        ))}
        <Text variant="caption" tone="muted" style={styles.shrink}>
          {facts}
        </Text>
        {weighedBelow && (
          <Text variant="caption" tone="muted" style={styles.line}>
            {capitalise(weighedBelow)}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A way with a bus, train or DRT in it. Memoised, so that a tick or a delay redraws no other. */
export const WayCard = memo(function WayCard(props: WayProps): ReactElement {
  const { way, picked, actions } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [expanded, setExpanded] = useState(false);
  const { shown } = way;
  const hasOthers = way.departures.some((option) => option !== shown && option.lapse !== 'gone');

  return (
    <View role="listitem" style={[styles.card, picked && styles.picked]}>
      <Face way={way} actions={actions} style={styles.face}>
        <View style={styles.head}>
          <OpenButton {...props}>
            <Text variant="heading" tone={shown.arrives && !shown.lapse ? 'ink' : 'muted'}>
              {timesText(shown)}
            </Text>
          </OpenButton>
          <Text aria-hidden tone="muted">
            {briefDuration(shown)}
          </Text>
          <PriceTag option={shown} variant="heading" onPress={() => actions.onShowWorking(shown)} />
        </View>
        <View style={styles.legs}>
          <View aria-hidden style={styles.fill}>
            <LegStrip legs={shown.journey.legs} />
          </View>
          <View style={styles.pick}>
            <PickBox {...props} />
          </View>
        </View>
        <Facts {...props} />
        {hasOthers && (
          <Touchable
            aria-label={t('results.otherTimes', { option: optionName(shown) })}
            aria-expanded={expanded}
            onPress={() => setExpanded(!expanded)}
            style={styles.toggle}
          >
            <Icon path={expanded ? mdiChevronUp : mdiChevronDown} size={24} color={colors.brand} />
          </Touchable>
        )}
      </Face>
      {expanded && hasOthers && <Departures way={way} onChoose={actions.onChoose} />}
    </View>
  );
}, looksAlike);

const useStyles = makeStyles(({ colors }) => ({
  card: { borderRadius: radius.lg, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  picked: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  face: { gap: 6, paddingHorizontal: space.md, paddingVertical: 10, borderRadius: radius.lg },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  legs: { zIndex: 1, flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  pick: { marginVertical: -10, marginRight: -space.md },
  facts: { gap: space.xs },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: space.xs, minHeight: 20 },
  beforeToggle: { paddingRight: TARGET - space.lg },
  line: { width: '100%' },
  shrink: { flexShrink: 1 },
  toggle: { position: 'absolute', right: 0, bottom: 0, alignItems: 'center', borderRadius: radius.lg },
}));
