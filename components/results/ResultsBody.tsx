import { mdiFilterOffOutline, mdiMapSearchOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SORTS, type Sort } from '@/lib/domain/comparison/order';
import { adjoiningQuery, looksBeyondWindow, type Direction, type Page } from '@/lib/domain/comparison/paging';
import type { ComparedWay, Way } from '@/lib/domain/comparison/ways';
import { MINUTE_MS } from '@/lib/domain/instant';
import type { Mode } from '@/lib/domain/mode';
import { lastBackText, yardstickText } from '@/lib/format/comparison';
import { joinFacts } from '@/lib/format/journey';
import { formatClock } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { Segmented } from '../controls/Segmented';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { ModeChips } from './ModeChips';
import { Pager } from './Pager';
import type { WayActions } from './WayCard';
import { WayList } from './WayList';

interface Props {
  page: Page;
  all: readonly Way[];
  shown: readonly ComparedWay[];
  sort: Sort;
  hiddenModes: readonly Mode[];
  pickedIds: readonly string[];
  loading: boolean;
  nowMs: number;
  actions: WayActions;
  onSort: (sort: Sort) => void;
  onHideModes: (modes: Mode[]) => void;
  onTurn: (direction: Direction) => void;
  onRefresh: () => void;
  onChangeSearch: () => void;
}

const STALE_AFTER_MS = 10 * MINUTE_MS;

export function ResultsBody(props: Props): ReactElement {
  const { page, all, shown, sort, hiddenModes, pickedIds, loading, nowMs, actions } = props;
  const { t } = useTranslation();
  const { query, options } = page;
  const fetchedAt = options.at(0)?.fetchedAt;
  const overtaken =
    fetchedAt && nowMs - Date.parse(fetchedAt) > STALE_AFTER_MS && shown.some((way) => way.shown.departMs < nowMs);
  const summary = joinFacts(
    t('results.ways', { count: shown.length }),
    all.length > shown.length && t('results.hiddenWays', { count: all.length - shown.length }),
    lastBackText(all.map((way) => way.shown)),
  );

  return (
    <>
      {overtaken && (
        <Banner
          message={t('results.stale', { time: formatClock(fetchedAt) })}
          action={{ label: t('results.update'), onPress: props.onRefresh }}
        />
      )}
      {looksBeyondWindow(page) && <Banner tone="warning" message={t(`results.beyondWindow.${query.timeType}`)} />}
      <View style={styles.controls}>
        {all.length > 0 && (
          <View style={styles.filters}>
            <Segmented
              label={t('results.sortLabel')}
              options={SORTS.map((value) => ({ value, label: t(`results.measures.${value}`) }))}
              value={sort}
              onChange={props.onSort}
            />
            <ModeChips ways={all} hidden={hiddenModes} onChange={props.onHideModes} />
          </View>
        )}
        <Pager
          summary={[summary, yardstickText(shown)].filter(Boolean).join('\n')}
          hasEarlier={adjoiningQuery(page, 'earlier', nowMs) !== null}
          loading={loading}
          onTurn={props.onTurn}
        />
      </View>
      {shown.length > 0 ? (
        <WayList ways={shown} pickedIds={pickedIds} searchedAt={query.time} nowMs={nowMs} actions={actions} />
      ) : all.length > 0 ? (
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
    </>
  );
}

// The targets are taller than what is drawn in them, so they need no gap of their own.
const styles = StyleSheet.create({
  controls: { marginBottom: -space.md },
  filters: { gap: space.xs },
});
