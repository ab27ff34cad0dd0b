import { mdiFilterOffOutline, mdiMapSearchOutline } from '@mdi/js';
import { Fragment, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { wayBackFrom, type Section } from '@/lib/domain/comparison/listing';
import { adjoiningQuery, type Direction, type Page } from '@/lib/domain/comparison/paging';
import type { Way } from '@/lib/domain/comparison/ways';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { Mode } from '@/lib/domain/mode';
import { lastBackText } from '@/lib/format/table-cells';
import { formatClock } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { ModeChips } from './ModeChips';
import { Pager } from './Pager';
import { SectionHeading } from './SectionHeading';
import { WayList } from './WayList';
import type { WayActions } from './card/parts';

interface Props {
  page: Page;
  all: readonly Way[];
  sections: readonly Section[];
  hiddenModes: readonly Mode[];
  pickedIds: readonly string[];
  loading: boolean;
  nowMs: number;
  actions: WayActions;
  onHideModes: (modes: Mode[]) => void;
  onTurn: (direction: Direction) => void;
  onRefresh: () => void;
  onChangeSearch: () => void;
}

const STALE_AFTER_MS = 10 * MINUTE_MS;

/** The clock has overtaken a card, or, on a list that is no longer new, any departure. */
function isOvertaken(all: readonly Way[], fetchedAt: string, nowMs: number): boolean {
  const isOld = nowMs - Date.parse(fetchedAt) > STALE_AFTER_MS;
  return all.some(({ shown, departures }) => (isOld ? departures : [shown]).some(({ lapse }) => lapse !== null));
}

export function ResultsBody(props: Props): ReactElement {
  const { page, all, sections, hiddenModes, pickedIds, loading, nowMs, actions } = props;
  const { t } = useTranslation();
  const { query, options } = page;
  const fetchedAt = options.at(0)?.fetchedAt;
  // The first section fills the screen, so the rest are drawn a moment later.
  const drawn = useDeferredValue(Infinity, 1);
  const lastBeforePager = sections.find(({ kind }) => kind === 'public') ?? sections.at(-1);

  function lastBack(): string {
    const first = wayBackFrom(all);
    if (!first?.outlook) return '';
    const time = lastBackText(first.outlook, Math.max(Date.parse(query.time), first.departMs));
    return time ? t('results.lastBack', { time }) : t('results.noneBack', { time: formatClock(first.arriveMs) });
  }

  const pager = (
    <Pager
      summary={lastBack()}
      hasEarlier={adjoiningQuery(page, 'earlier', nowMs) !== null}
      loading={loading}
      onTurn={props.onTurn}
    />
  );

  return (
    <>
      {fetchedAt && isOvertaken(all, fetchedAt, nowMs) && (
        <Banner
          message={t('results.stale', { time: formatClock(fetchedAt) })}
          action={{ label: t('results.update'), onPress: props.onRefresh }}
        />
      )}
      {all.length > 0 && (
        <View style={styles.slim}>
          <ModeChips ways={all} hidden={hiddenModes} onChange={props.onHideModes} />
        </View>
      )}
      {sections.slice(0, drawn).map((section) => (
        <Fragment key={section.key}>
          <View>
            <SectionHeading {...{ section, all, query, nowMs }} />
            <WayList {...{ section, query, pickedIds, nowMs, actions }} />
          </View>
          {section === lastBeforePager && <View style={styles.pager}>{pager}</View>}
        </Fragment>
      ))}
      {sections.length === 0 && (
        <>
          {all.length > 0 ? (
            <EmptyState
              icon={mdiFilterOffOutline}
              title={t('results.allHidden')}
              action={{ label: t('results.showAll'), onPress: () => props.onHideModes([]) }}
            />
          ) : (
            <EmptyState
              icon={mdiMapSearchOutline}
              title={t('results.empty')}
              action={{ label: t('results.changeSearch'), onPress: props.onChangeSearch }}
            />
          )}
          {pager}
        </>
      )}
    </>
  );
}

// The targets are taller than what is drawn in them, so they need less of a gap.
const styles = StyleSheet.create({
  slim: { marginVertical: -space.sm },
  pager: { marginVertical: -space.md },
});
