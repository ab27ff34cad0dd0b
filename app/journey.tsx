import { mdiNavigationVariantOutline } from '@mdi/js';
import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { Cautions } from '@/components/journey/Cautions';
import { JourneyFacts } from '@/components/journey/JourneyFacts';
import { ShoreNotice } from '@/components/journey/ShoreNotice';
import { Standing } from '@/components/journey/Standing';
import { Timeline } from '@/components/journey/Timeline';
import { WorkingSheet } from '@/components/journey/WorkingSheet';
import { drawJourney } from '@/components/journey/drawing';
import { RegionMap } from '@/components/map/RegionMap';
import { ShareButton } from '@/components/results/ShareButton';
import { Unopened } from '@/components/results/Unopened';
import { Screen } from '@/components/screen/Screen';
import { useTheme } from '@/components/ui/theme';
import { VehicleNotes } from '@/components/vehicles/VehicleNotes';
import { withVehicles } from '@/components/vehicles/markers';
import { canBeBooked } from '@/lib/domain/comparison/assessment';
import { searchOf } from '@/lib/domain/comparison/option-link';
import { pointOfFailure, replanSearch, searchFromDoor } from '@/lib/domain/comparison/replan';
import type { LatLon } from '@/lib/domain/geo';
import { isWithheld, type Search } from '@/lib/domain/journey/search-link';
import { canBeFollowed } from '@/lib/domain/under-way/step-in-hand';
import { formatPrice } from '@/lib/format/amounts';
import { co2Text, durationText, joinFacts, placeName, timesText } from '@/lib/format/journey';
import { optionLine, sharedOption } from '@/lib/format/share-text';
import { daysLater, formatDay } from '@/lib/format/time';
import { bookOption } from '@/providers/checkout/checkout';
import { useMapBase } from '@/providers/places/atlas';
import { useWatched } from '@/providers/results/comparison';
import { optionsPath, useOpenedRoute, type Opened } from '@/providers/results/opened';
import { startSearch, type Found } from '@/providers/results/results';
import { useMessageAbout } from '@/providers/results/sharing';
import { useOnline } from '@/providers/server/connection';
import { useMinute, useSampleNotice } from '@/providers/server/service';
import { follow } from '@/providers/under-way/followed';
import { useVehicles } from '@/providers/vehicles/vehicles';

export default function JourneyRoute(): ReactElement {
  const { t } = useTranslation();
  const { onBack, ...route } = useOpenedRoute();
  const { opened } = route;
  if (opened?.found?.length) return <JourneyScreen {...opened} found={opened.found} onBack={onBack} />;
  return (
    <Screen title={t('journey.untitled')} onBack={onBack}>
      <Unopened {...route} gone={t('journey.gone')} />
    </Screen>
  );
}

function JourneyScreen({
  search,
  found,
  changed,
  onBack,
}: Opened & { found: Found[]; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useTheme();
  const base = useMapBase();
  const online = useOnline();
  const nowMs = useMinute();
  const sample = useSampleNotice();
  const messageAbout = useMessageAbout(search);
  const [working, setWorking] = useState(false);

  const { options, outlooks } = useWatched(search, found, nowMs);
  const [option] = options;
  const signed = found[0].journey;
  const drawing = useMemo(() => drawJourney(signed, theme), [signed, theme]);
  const vehicles = useVehicles(option.journey);
  const [closeUp, setCloseUp] = useState<LatLon[]>();
  const own = searchOf(search, signed);
  const names = { from: placeName(own.from), to: placeName(own.to) };
  const failure = pointOfFailure(option);
  const searchFor = (next: Search): void => router.push(startSearch(next));

  function message(): string {
    const shared = sharedOption(option, search, nowMs);
    return messageAbout(optionsPath(search, found), shared.departMs, [optionLine(shared, search)]);
  }

  function startFollowing(): void {
    follow({ journey: signed, search: own });
    router.push('/under-way');
  }

  function mainAction(): ReactElement | null {
    if (failure) {
      return (
        <Button label={t('journey.replan')} onPress={() => searchFor(replanSearch(own, signed, failure, nowMs))} />
      );
    }
    if (canBeBooked(option)) {
      const book = (): void => void bookOption(own, found[0]).then(router.navigate);
      return <Button label={t('journey.book')} disabled={!online} onPress={book} />;
    }
    const fromNow = (): void => searchFor(own.timeType === 'arrive' ? own : { ...own, time: null });
    return option.lapse && <Button label={t('journey.fromNow')} onPress={fromNow} />;
  }

  return (
    <Screen
      title={timesText(option)}
      subtitle={joinFacts(
        daysLater(nowMs, option.departMs) !== 0 && formatDay(option.departMs, nowMs),
        option.arrives && durationText(option),
        formatPrice(option.price),
        co2Text(option),
      )}
      onBack={onBack}
      actions={<ShareButton message={message} />}
      sample={sample}
      map={
        <RegionMap
          base={base}
          accessibilityLabel={t('journey.mapLabel', names)}
          fit="content"
          {...withVehicles(drawing, vehicles.seen, theme)}
          closeUp={closeUp}
        />
      }
      footer={mainAction()}
    >
      <Cautions online={online} changed={changed} retryOutlook={outlooks.retry} />
      {[search.from, search.to].some(isWithheld) && <Banner message={t('journey.withheld', names)} />}
      <ShoreNotice legs={signed.legs} search={own} />
      <Standing
        option={option}
        withAccess={search.preferences?.stepFree === true}
        onReplan={option.lapse ? null : () => searchFor(searchFromDoor(own, signed))}
      />
      <VehicleNotes {...vehicles} onShow={setCloseUp} />
      <Timeline option={option} fromName={names.from} toName={names.to} nowMs={nowMs} />
      {!failure && canBeFollowed(signed, nowMs) && (
        <Button
          kind="secondary"
          icon={mdiNavigationVariantOutline}
          label={t('journey.underWay.follow')}
          onPress={startFollowing}
        />
      )}
      <JourneyFacts option={option} outlookPending={outlooks.pending} onShowWorking={() => setWorking(true)} />
      <WorkingSheet travellers={search.travellers} option={working ? option : null} onClose={() => setWorking(false)} />
    </Screen>
  );
}
