import { mdiSwapHorizontal } from '@mdi/js';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { LoadingState } from '@/components/feedback/LoadingState';
import { FailureNotice, OfflineNotice } from '@/components/feedback/Notice';
import { OutlookFailure } from '@/components/journey/Cautions';
import { WorkingSheet } from '@/components/journey/WorkingSheet';
import { drawWays } from '@/components/journey/drawing';
import { RegionMap } from '@/components/map/RegionMap';
import { PlaceRefusalCard } from '@/components/plan/PlaceRefusalCard';
import { ReturnSheet } from '@/components/plan/TimeSheet';
import { DamagedLink } from '@/components/results/DamagedLink';
import { FailureState } from '@/components/results/FailureState';
import { MissingServices } from '@/components/results/MissingServices';
import { PickBar } from '@/components/results/PickBar';
import { ResultsBody } from '@/components/results/ResultsBody';
import { ShareButton } from '@/components/results/ShareButton';
import { SortTabs } from '@/components/results/SortTabs';
import type { WayActions } from '@/components/results/card/parts';
import { Screen } from '@/components/screen/Screen';
import { useLayout } from '@/components/ui/layout';
import { useTheme } from '@/components/ui/theme';
import { failureMessage, refusalOf } from '@/lib/api/failure';
import type { Assessment } from '@/lib/domain/comparison/assessment';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import type { Search } from '@/lib/domain/journey/search-link';
import { placeRefusalSchema } from '@/lib/domain/places/refusal';
import { endsTitle, placeName, searchSubtitle } from '@/lib/format/journey';
import { optionLine, sharedOption } from '@/lib/format/share-text';
import { useGoBack } from '@/providers/navigation/go-back';
import { useAtlas, useMapBase } from '@/providers/places/atlas';
import { fillEmptyPlan } from '@/providers/plan/plan';
import { useListing } from '@/providers/results/comparison';
import { openOptions } from '@/providers/results/opened';
import { usePage } from '@/providers/results/pages';
import * as store from '@/providers/results/results';
import { useMessageAbout } from '@/providers/results/sharing';
import { useOnline } from '@/providers/server/connection';
import { useMinute, useSampleNotice, useServiceInfo } from '@/providers/server/service';

const OPTIONS_SHARED = 5;

export default function ResultsRoute(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const results = store.useResults(useLocalSearchParams());
  if (results) return <ResultsScreen results={results} />;
  return (
    <Screen title={t('results.untitled')} onBack={goBack}>
      {results === null ? (
        <DamagedLink onPlan={() => router.dismissTo('/')} />
      ) : (
        <LoadingState label={t('results.searching')} />
      )}
    </Screen>
  );
}

function WaysMap({
  search,
  journeys,
  boldIds,
}: {
  search: Search;
  journeys: JourneyOption[];
  boldIds: string[];
}): ReactElement {
  const { t } = useTranslation();
  const label = t('results.mapLabel', { from: placeName(search.from), to: placeName(search.to) });
  return (
    <RegionMap
      base={useMapBase()}
      accessibilityLabel={label}
      fit="content"

      {...drawWays(journeys, boldIds, useTheme())}
    />
  );
}

function Remedies(props: Omit<ComponentProps<typeof PlaceRefusalCard>, 'atlas'>): ReactElement {
  return <PlaceRefusalCard {...props} atlas={useAtlas()} />;
}

function ResultsScreen({ results }: { results: store.Results }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { wide } = useLayout();
  const nowMs = useMinute();
  const online = useOnline();
  const sample = useSampleNotice();
  const info = useServiceInfo();
  const [working, setWorking] = useState<Assessment | null>(null);
  const [addingReturn, setAddingReturn] = useState(false);

  const { search, picked } = results;
  const { page, loading, failure } = usePage(search, results.step);
  const messageAbout = useMessageAbout(search);
  const { all, sections, outlooks } = useListing(results, page, nowMs);
  const shown = sections.flatMap(({ ways }) => ways);
  // After a reload, or from a link, Back leads to a Plan that holds this search.
  useEffect(() => fillEmptyPlan(search), [search]);
  // In an order that no sort changes, or each would redraw the map.
  const journeys = shown.map((way) => way.shown.journey).sort((a, b) => (a.id < b.id ? -1 : 1));
  const placeRefusal = failure && placeRefusalSchema.safeParse(refusalOf(failure.error)).data;
  const isReplan = search.replanOf !== undefined || search.replanRef !== undefined;
  const pickedIds = picked.map(({ journey }) => journey.id);

  const actions = useMemo((): WayActions => {
    const signed = ({ journey: { id } }: Assessment): store.Found[] =>
      page
        ? page.options.filter((journey) => journey.id === id).map((journey) => ({ journey, query: page.query }))
        : [];
    return {
      onOpen: (option) => {
        store.chooseDeparture(search, signed(option)[0]);
        router.navigate(openOptions(search, signed(option)));
      },
      onTogglePick: (option) => store.togglePick(search, signed(option)[0]),
      onChoose: (option, insteadOf) => store.chooseDeparture(search, signed(option)[0], insteadOf.journey.id),
      onShowWorking: setWorking,
    };
  }, [search, page, router]);

  const searchInstead = (change: Partial<Search>): void =>
    router.replace(store.startSearch({ ...search, replanOf: undefined, replanRef: undefined, ...change }));
  const changeSearch = (): void => router.dismissTo('/');

  function message(time: string): string {
    const path = store.resultsPath({ ...search, time });
    return messageAbout(
      path,
      time,
      shown.slice(0, OPTIONS_SHARED).map((way) => optionLine(sharedOption(way.shown, search, nowMs), search)),
    );
  }

  return (
    <Screen
      title={endsTitle(search)}
      subtitle={searchSubtitle({ ...search, ...page?.query, travellers: search.travellers }, nowMs)}
      link={isReplan ? undefined : { label: t('plan.back.add'), onPress: () => setAddingReturn(true) }}
      onBack={goBack}
      actions={
        <IconButton
          icon={mdiSwapHorizontal}
          label={t('results.swap')}
          onPress={() => searchInstead({ from: search.to, to: search.from })}
        />
      }
      tabs={all.length > 0 && <SortTabs sort={results.sort} onChange={(sort) => store.setSort(search, sort)} />}
      contentKey={`${page?.query.time} ${results.sort}`}
      sample={sample}
      map={wide && <WaysMap search={search} journeys={journeys} boldIds={pickedIds} />}
      footer={
        picked.length > 0 && (
          <PickBar
            count={picked.length}
            elsewhere={pickedIds.filter((id) => !journeys.some((journey) => journey.id === id)).length}
            onCompare={() => router.navigate(openOptions(search, picked))}
            onClear={() => store.clearPicks(search)}
          />
        )
      }
    >
      {page && !failure && !online && <OfflineNotice message={t('journey.offline')} />}
      {page && failure && <FailureNotice message={failureMessage(failure.error)} onRetry={failure.retry} />}
      {online && <OutlookFailure retry={outlooks.retry} />}
      {page && info && <MissingServices timetables={info.timetables} query={page.query} />}
      {page ? (
        <ResultsBody
          {...{ page, all, sections, pickedIds, nowMs, actions }}
          hiddenModes={results.hiddenModes}
          loading={loading}
          onHideModes={(modes) => store.setHiddenModes(search, modes)}
          onTurn={(direction) => store.turnPage(search, direction)}
          onRefresh={() => store.refreshResults(results)}
          onChangeSearch={changeSearch}
        />
      ) : placeRefusal ? (
        <Remedies
          refusal={placeRefusal}
          ends={search}
          onReplace={(field, place) => searchInstead({ [field]: place })}
        />
      ) : failure ? (
        <FailureState {...failure} onChangeSearch={changeSearch} />
      ) : (
        <LoadingState label={t('results.searching')} />
      )}
      {page && shown.length > 0 && <ShareButton worded message={() => message(page.query.time)} />}
      {addingReturn && (
        <ReturnSheet
          search={search}
          nowMs={nowMs}
          onChange={({ back }) => back && router.push(store.startSearch({ ...search, back }))}
          onClose={() => setAddingReturn(false)}
        />
      )}
      <WorkingSheet travellers={search.travellers} option={working} onClose={() => setWorking(null)} />
    </Screen>
  );
}
