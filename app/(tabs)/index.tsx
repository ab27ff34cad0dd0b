import { mdiNavigationVariantOutline } from '@mdi/js';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { OfflineNotice } from '@/components/feedback/Notice';
import { whereaboutsOf, whereaboutsOfFix } from '@/components/places/whereabouts';
import { EndFields, type ShownEnd } from '@/components/plan/EndFields';
import { LocationNotice } from '@/components/plan/LocationNotice';
import { PlaceRefusalCard } from '@/components/plan/PlaceRefusalCard';
import { PlanLayout } from '@/components/plan/PlanLayout';
import { PlanMap } from '@/components/plan/PlanMap';
import { RecentJourneys } from '@/components/plan/RecentJourneys';
import { StepFreeOffer } from '@/components/plan/StepFreeOffer';
import { TripOptions } from '@/components/plan/TripOptions';
import { StopCards } from '@/components/stops/StopCards';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/layout';
import { holdKeys } from '@/lib/device/type-ahead';
import type { LatLon } from '@/lib/domain/geo';
import type { SearchEnd } from '@/lib/domain/journey/search-link';
import type { EndField } from '@/lib/domain/places/refusal-help';
import { endsTitle } from '@/lib/format/journey';
import { useMapBase } from '@/providers/places/atlas';
import { locate, useLocating } from '@/providers/places/location';
import { isBlank, resolveEnd, type PlanEnd } from '@/providers/plan/ends';
import * as actions from '@/providers/plan/plan';
import { forgetJourneys, useRecentJourneys } from '@/providers/plan/recent-journeys';
import { useMinute, useSampleNotice } from '@/providers/server/service';
import { changePreferences, usePreferences } from '@/providers/session/preferences';
import { userProfile } from '@/providers/session/session';
import { boardLink } from '@/providers/stops/links';
import { useMapStops, useNearbyStops } from '@/providers/stops/nearby';
import { savedStops } from '@/providers/stops/saved-stops';
import { useRoster } from '@/providers/travellers/roster';
import { useFollowed } from '@/providers/under-way/followed';

export default function PlanScreen(): ReactElement {
  useLocating();
  const { t } = useTranslation();
  const router = useRouter();
  const plan = actions.usePlan();
  const around = actions.useSurroundings();
  const [profile, preferences] = [userProfile.use(), usePreferences()];
  const sample = useSampleNotice();
  const nowMs = useMinute();
  const { wide, largeText } = useLayout();
  const base = useMapBase();
  const followed = useFollowed();
  const { atlas, location } = around;
  const refusal = actions.standingRefusal(plan, around);
  const fix = location.status === 'found' ? location.fix : null;
  const [from, to, replaced] = [plan.from, plan.to, plan.replaced?.end ?? null].map((end) => resolveEnd(end, around));
  const tapped = actions.tappedField(plan, around);
  const [closeView, setCloseView] = useState<LatLon | null>(null);
  const [saved, nearby, mapStops] = [savedStops.use(), useNearbyStops(from), useMapStops(closeView)];
  const [roster, recent] = [useRoster(), useRecentJourneys(plan, around)];
  const openBoard = (id: string): void => router.push(boardLink(id));

  function shown(end: PlanEnd, at: SearchEnd | null): ShownEnd | null {
    if (end !== 'here')
      return at && { name: at.name, detail: atlas ? whereaboutsOf(at, atlas.region, !at.personal) : '', isHere: false };
    if (isBlank(end, around)) return null;
    const detail = fix && atlas ? whereaboutsOfFix(fix, atlas.region) : t('plan.location.finding');
    return { name: t('plan.currentLocation'), detail, isHere: true };
  }

  function open(field: EndField, typed?: string): void {
    actions.focusEnd(field);
    holdKeys(typed);
    router.navigate({ pathname: '/place-search', params: { field } });
  }

  async function search(): Promise<void> {
    const link = await actions.submitPlan();
    if (link) router.push(link);
  }

  const refusalCard = refusal?.code === 'outside_region' && from && to && (
    <PlaceRefusalCard
      refusal={{ code: refusal.code, message: refusal.message }}
      ends={{ from, to }}
      atlas={atlas}
      onReplace={(field, place) => {
        actions.setEnd(field, place);
        void search();
      }}
    />
  );

  // It comes after the fields where large text would push them out of sight.
  const notice = !refusalCard && (plan.from === 'here' || plan.to === 'here') && (
    <LocationNotice location={location} region={atlas?.region} onRetry={() => void locate()} />
  );

  // The sheet grows upwards and the panel downwards, so the fields stay put when the stops come.
  const stopsLead = !wide && !largeText;
  const shortcuts = !refusalCard && (
    <>
      <StopCards saved={saved} nearby={nearby} onOpen={openBoard} />
      <RecentJourneys
        journeys={recent}
        onChoose={({ ends }) => {
          actions.setEnds(ends);
          void search();
        }}
        onClear={forgetJourneys}
      />
    </>
  );

  return (
    <PlanLayout
      alert={refusalCard}
      map={(covered) => (
        <PlanMap
          base={base}
          covered={covered}
          position={fix}
          pins={{ from: plan.from === 'here' ? null : from, to: plan.to === 'here' ? null : to }}
          inviting={plan.focused || isBlank(plan[tapped], around) ? tapped : null}
          undo={replaced && { name: replaced.name, onPress: actions.undoPin }}
          onPress={actions.dropPin}
          stops={mapStops}
          nearby={from && nearby.length > 0 ? [from, ...nearby.slice(0, 3)] : []}
          onStopPress={openBoard}
          onCloseView={setCloseView}
          onCredits={() => router.push('/credits')}
        />
      )}
      footer={
        <>
          {refusal && !refusalCard && <Banner tone="danger" message={t(`plan.errors.${refusal.code}`)} />}
          <Button label={t('plan.search')} busy={plan.submitting} onPress={() => void search()} />
          {sample && (
            <Text variant="caption" tone="warning" center>
              {sample}
            </Text>
          )}
        </>
      }
    >
      {!base.online && <OfflineNotice message={t('plan.offline')} />}
      {followed && (
        <Banner
          icon={mdiNavigationVariantOutline}
          title={t('journey.underWay.title')}
          message={endsTitle(followed.search)}
          action={{ label: t('journey.underWay.open'), onPress: () => router.push('/under-way') }}
        />
      )}
      {stopsLead && shortcuts}
      {!largeText && notice}
      <EndFields
        ends={{ from: shown(plan.from, from), to: shown(plan.to, to) }}
        onOpen={open}
        onSwap={actions.swapEnds}
      />
      {largeText && notice}
      <StepFreeOffer assistance={profile?.assistance} preferences={preferences} onAnswer={changePreferences} />
      <TripOptions
        value={plan}
        preferences={preferences}
        roster={roster}
        nowMs={nowMs}
        onChange={actions.setOptions}
        onPrefer={changePreferences}
      />
      {!stopsLead && shortcuts}
    </PlanLayout>
  );
}
