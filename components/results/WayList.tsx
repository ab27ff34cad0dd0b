import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isDoorToDoor } from '@/lib/domain/comparison/kinds';
import type { ComparedWay, Section } from '@/lib/domain/comparison/listing';
import { MAX_COMPARED } from '@/lib/domain/comparison/table';
import type { JourneyQuery } from '@/lib/domain/journey/query';
import { badgeLabels } from '@/lib/format/card';
import { daysLater, formatDay } from '@/lib/format/time';
import { radius, space } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { WayCard } from './card/WayCard';
import { WayRow } from './card/WayRow';
import type { WayActions } from './card/parts';

interface Props {
  section: Section;
  query: JourneyQuery;
  pickedIds: readonly string[];
  nowMs: number;
  actions: WayActions;
}

function isRow(way: ComparedWay | undefined): boolean {
  return way !== undefined && isDoorToDoor(way.shown.journey);
}

/** One section's ways. Its marginal ones are folded under a line that says what they win. */
export function WayList({ section, query, pickedIds, nowMs, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ways, marginal, kind } = section;
  const isPicked = ({ shown }: ComparedWay): boolean => pickedIds.includes(shown.journey.id);
  const [expanded, setExpanded] = useState(() => marginal.some(isPicked));

  const more = t('results.marginal', { count: marginal.length });
  const wins = marginal
    .flatMap((way) => badgeLabels(way, 1))
    .sort()
    .join('; ')
    .toLowerCase();

  const listOf = (listed: readonly ComparedWay[]): ReactElement => (
    <View role="list" style={styles.list}>
      {listed.map((way, index) => {
        const { departMs } = way.shown;
        const props = {
          ...{ way, nowMs, actions },
          day: kind !== 'beyond' && daysLater(query.time, departMs) !== 0 ? formatDay(departMs, nowMs) : null,
          picked: isPicked(way),
          canPick: pickedIds.length < MAX_COMPARED,
          withAccess: query.preferences?.stepFree === true,
        };
        if (!isRow(way)) return <WayCard key={way.key} {...props} />;
        return (
          <WayRow
            key={way.key}
            {...props}
            joinsAbove={isRow(listed[index - 1])}
            joinsBelow={isRow(listed[index + 1])}
          />
        );
      })}
    </View>
  );

  return (
    <View>
      {listOf(ways)}
      {marginal.length > 0 && (
        <Touchable
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
          style={[styles.more, !expanded && styles.last]}
        >
          <Text variant="label" tone="muted" style={styles.words}>
            {wins ? t('results.marginalWins', { ways: more, wins }) : more}
          </Text>
          <Icon path={expanded ? mdiChevronUp : mdiChevronDown} size={24} color={colors.brand} />
        </Touchable>
      )}
      {expanded && marginal.length > 0 && listOf(marginal)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: 11,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  last: { marginBottom: -space.sm },
  words: { flex: 1 },
});
