import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { gapInWindow, type Section } from '@/lib/domain/comparison/listing';
import type { Way } from '@/lib/domain/comparison/ways';
import { SEARCH_WINDOW_MS, type JourneyQuery } from '@/lib/domain/journey/query';
import { dateOf, formatClock, formatDay } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { Text } from '../ui/Text';

interface Props {
  section: Section;
  /** With those that the chips hide. */
  all: readonly Way[];
  query: JourneyQuery;
  nowMs: number;
}

/** Door to door has a name, and what lies beyond the window has its day and the reason. */
export function SectionHeading({ section, all, query: { time, timeType }, nowMs }: Props): ReactElement | null {
  const { t } = useTranslation();
  const gap = gapInWindow(all);
  const hasBeyond = section.ways.some(({ beyondOn }) => beyondOn !== null);

  function title(): string | null {
    if (section.kind !== 'beyond') return section.kind === 'doorToDoor' ? t('results.doorToDoor') : null;
    const { departMs, arriveMs } = section.ways[0].shown;
    const atMs = timeType === 'depart' ? departMs : arriveMs;
    if (dateOf(atMs) !== dateOf(time)) return formatDay(atMs, nowMs);
    return t(`results.beyond.${dateOf(time) === dateOf(nowMs) ? 'today' : 'sameDay'}.${timeType}`);
  }

  function reason(): string | null {
    if (!hasBeyond || (section.kind === 'sorted' && !gap)) return null;
    const fromMs = Date.parse(time) - (timeType === 'depart' ? 0 : SEARCH_WINDOW_MS);
    const [from, to] = [formatClock(fromMs), formatClock(fromMs + SEARCH_WINDOW_MS)];
    return t(`results.beyond.${timeType}.${gap ?? 'other'}`, { from, to });
  }

  const [heading, why] = [title(), reason()];
  if (!heading && !why) return null;
  return (
    <View style={styles.heading}>
      {heading && (
        <Text heading bold>
          {heading}
        </Text>
      )}
      {why && (
        <Text variant="label" tone="muted">
          {why}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: space.sm, paddingHorizontal: space.xs } });
