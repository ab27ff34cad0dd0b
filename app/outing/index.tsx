import { mdiMapSearchOutline, mdiWheelchairAccessibility } from '@mdi/js';
import { useRouter } from 'expo-router';
import { useEffect, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadingState } from '@/components/feedback/LoadingState';
import { FailureNotice } from '@/components/feedback/Notice';
import { Cautions } from '@/components/journey/Cautions';
import { WorkingSheet } from '@/components/journey/WorkingSheet';
import { BothWays } from '@/components/outing/BothWays';
import { Concerns } from '@/components/outing/Concerns';
import { OtherWays } from '@/components/outing/OtherWays';
import { Tickets } from '@/components/outing/Tickets';
import { WayMap } from '@/components/outing/WayMap';
import { ReturnSheet } from '@/components/plan/TimeSheet';
import { DamagedLink } from '@/components/results/DamagedLink';
import { FailureState } from '@/components/results/FailureState';
import { MissingServices } from '@/components/results/MissingServices';
import { PickBar } from '@/components/results/PickBar';
import { ShareButton } from '@/components/results/ShareButton';
import { Screen } from '@/components/screen/Screen';
import { useLayout } from '@/components/ui/layout';
import { failureMessage } from '@/lib/api/failure';
import { canBeBooked, isOnOffer } from '@/lib/domain/comparison/assessment';
import { queryFor, type Search } from '@/lib/domain/journey/search-link';
import type { Outing } from '@/lib/domain/outing/outing';
import { refsOf, refsText } from '@/lib/domain/outing/outing-link';
import { endsTitle, joinFacts, placeName, stepFreeText } from '@/lib/format/journey';
import { bookLabel, sharedLines } from '@/lib/format/outing';
import { formatDay } from '@/lib/format/time';
import { travellersLabel } from '@/lib/format/travellers';
import { useGoBack } from '@/providers/navigation/go-back';
import { bookOuting, useDays } from '@/providers/outing/days';
import { holdOutings, outingPath, useListed, useNamed, useOpenedOutings, type Named } from '@/providers/outing/named';
import { useMapBase } from '@/providers/places/atlas';
import { fillEmptyPlan } from '@/providers/plan/plan';
import { startSearch } from '@/providers/results/results';
import { useMessageAbout } from '@/providers/results/sharing';
import { useOnline } from '@/providers/server/connection';
import { useMinute, useSampleNotice, useServiceInfo } from '@/providers/server/service';

export default function OutingRoute(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const named = useNamed();
  if (named) return <OutingScreen {...named} />;
  return (
    <Screen title={t('outing.title')} onBack={goBack}>
      <DamagedLink onPlan={() => router.dismissTo('/')} />
    </Screen>
  );
}

function OutingScreen(named: Named): ReactElement {
  const { search, refs } = named;
  const { t } = useTranslation();
  const router = useRouter();
  const { wide } = useLayout();
  const [nowMs, online, sample, info] = [useMinute(), useOnline(), useSampleNotice(), useServiceInfo()];
  const base = useMapBase();
  const messageAbout = useMessageAbout(search);
  const [sheet, setSheet] = useState<'working' | 'return' | null>(null);
  const [pickedIds, setPickedIds] = useState<string[]>([]);

  const [listed, opened] = [useListed(search), useOpenedOutings(named)];
  // The one that the link names comes first, or else the best.
  const outings = useMemo(
    () => (opened.found ? [...opened.found.slice(0, 1), ...(listed.found ?? [])] : []),
    [opened.found, listed.found],
  );
  const { days, outlooks } = useDays(search, outings, nowMs, 1);
  const day = days.at(0);
  const others = days.filter(({ outing }) => outing.id !== day?.outing.id);
  const picked = others.map(({ outing }) => outing).filter(({ id }) => pickedIds.includes(id));
  const asked = { out: queryFor(search, nowMs), back: search.back };
  const names = { from: placeName(search.from), to: placeName(search.to) };
  const failure = opened.failure ?? listed.failure;
  useEffect(() => fillEmptyPlan(search), [search]);

  const searchInstead = (change: Partial<Search>): void => router.replace(startSearch({ ...search, ...change }));
  const choose = (outing: Outing): void => router.setParams({ ref: holdOutings(search, [outing]) });
  const header: Omit<ComponentProps<typeof Screen>, 'children'> = {
    title: endsTitle(search),
    subtitle: joinFacts(
      t('outing.subtitle', { day: formatDay(day?.out.departMs ?? asked.out.time, nowMs) }),
      travellersLabel(search.travellers),
    ),
    link: { label: t('plan.back.change'), onPress: () => setSheet('return') },
    onBack: useGoBack(),
    sample,
  };
  const returnSheet = sheet === 'return' && (
    <ReturnSheet search={search} nowMs={nowMs} onChange={searchInstead} onClose={() => setSheet(null)} />
  );
  const missing = info && (
    <MissingServices timetables={info.timetables} query={{ ...search.back, modes: search.modes }} />
  );

  if (!day) {
    return (
      <Screen {...header}>
        {missing}
        {failure ? (
          <FailureState {...failure} onChangeSearch={() => router.dismissTo('/')} />
        ) : listed.found && opened.found ? (
          <EmptyState
            icon={mdiMapSearchOutline}
            title={t('outing.empty')}
            message={t('outing.emptyMessage')}
            action={{ label: t('outing.oneWay'), onPress: () => router.push(startSearch({ ...search, back: null })) }}
          />
        ) : (
          <LoadingState label={t('outing.searching')} />
        )}
        {returnSheet}
      </Screen>
    );
  }

  const { outing, whole } = day;
  const path = outingPath('/outing', search, { ref: refsText([refsOf(outing)]) });

  function mainAction(): ReactElement | null {
    if (picked.length > 0) {
      const compare = (): void =>
        router.navigate(outingPath('/outing/compare', search, { ref: holdOutings(search, [outing, ...picked]) }));
      return <PickBar count={picked.length + 1} elsewhere={0} onCompare={compare} onClear={() => setPickedIds([])} />;
    }
    if (day && canBeBooked(whole)) {
      const book = (): void => void bookOuting(search, outing).then(router.navigate);
      return <Button label={bookLabel(day)} disabled={!online} onPress={book} />;
    }
    return isOnOffer(whole) ? null : <Button label={t('outing.searchAgain')} onPress={() => searchInstead({})} />;
  }

  return (
    <Screen
      {...header}
      actions={<ShareButton message={() => messageAbout(path, whole.departMs, sharedLines(day, search, nowMs))} />}
      contentKey={outing.id}
      map={wide && <WayMap journey={outing.out} names={names} base={base} />}
      footer={mainAction()}
    >
      <Cautions online={online} changed={false} retryOutlook={outlooks.retry} />
      {refs.length > 0 && opened.found?.length === 0 && <Banner message={t('outing.replaced')} />}
      {named.withheld && <Banner message={t('journey.withheld', names)} />}
      {missing}
      <Concerns day={day} asked={asked} nowMs={nowMs} onComeBack={(back) => searchInstead({ back })} />
      <BothWays
        day={day}
        onOpen={(way) =>
          router.navigate(outingPath('/outing/way', search, { ref: holdOutings(search, [outing]), way }))
        }
      />
      <Tickets whole={whole} members={search.travellers} onShowWorking={() => setSheet('working')} />
      {online && failure && <FailureNotice message={failureMessage(failure.error)} onRetry={failure.retry} />}
      <OtherWays
        days={others}
        members={search.travellers}
        asked={{ out: Date.parse(asked.out.time), back: search.back.time }}
        pickedIds={picked.map(({ id }) => id)}
        onChoose={choose}
        onPick={setPickedIds}
      />
      {search.preferences?.stepFree && (
        <Banner
          tone={whole.stepFree === 'no' ? 'warning' : 'info'}
          icon={mdiWheelchairAccessibility}
          message={stepFreeText(whole)}
        />
      )}
      <WorkingSheet
        travellers={search.travellers}
        option={sheet === 'working' ? whole : null}
        onClose={() => setSheet(null)}
      />
      {returnSheet}
    </Screen>
  );
}
