import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { Cautions } from '@/components/journey/Cautions';
import { JourneyFacts } from '@/components/journey/JourneyFacts';
import { Timeline } from '@/components/journey/Timeline';
import { WorkingSheet } from '@/components/journey/WorkingSheet';
import { drawJourney } from '@/components/journey/drawing';
import { RegionMap } from '@/components/map/RegionMap';
import { ShareButton } from '@/components/results/ShareButton';
import { Unopened } from '@/components/results/Unopened';
import { Screen } from '@/components/screen/Screen';
import { useTheme } from '@/components/ui/theme';
import { canBeBooked } from '@/lib/domain/comparison/assessment';
import { pointOfFailure, replanSearch } from '@/lib/domain/comparison/replan';
import { MINUTE_MS } from '@/lib/domain/instant';
import { formatPrice } from '@/lib/format/amounts';
import { co2Text, durationText, joinFacts, placeName, troubleText } from '@/lib/format/journey';
import { optionLine } from '@/lib/format/share-text';
import { daysLater, formatDay, formatTimeRange } from '@/lib/format/time';
import { bookOption } from '@/providers/checkout/checkout';
import { useMapBase } from '@/providers/places/atlas';
import { useWatched } from '@/providers/results/comparison';
import { useAlerts } from '@/providers/results/live';
import { optionsPath, useOpenedRoute, type Opened } from '@/providers/results/opened';
import { startSearch, type Found } from '@/providers/results/results';
import { useMessageAbout } from '@/providers/results/sharing';
import { useOnline } from '@/providers/server/connection';
import { useNow, useSampleNotice } from '@/providers/server/service';

export default function JourneyRoute(): ReactElement {
  const { t } = useTranslation();
  const { onBack, ...route } = useOpenedRoute();
  const { opened } = route;
  if (opened?.found?.length) return <JourneyScreen {...opened} found={opened.found} onBack={onBack} />;
  return (
    <Screen title={t('journey.untitled')} onBack={onBack}>
      <Unopened {...route} />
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
  const nowMs = useNow(MINUTE_MS);
  const sample = useSampleNotice();
  const messageAbout = useMessageAbout(search);
  const alertsFor = useAlerts();
  const [working, setWorking] = useState(false);

  const { options, retryOutlook } = useWatched(found);
  const [option] = options;
  const signed = found[0].journey;
  const drawing = useMemo(() => drawJourney(signed, theme), [signed, theme]);
  const names = { from: placeName(search.from), to: placeName(search.to) };
  const failure = pointOfFailure(option);

  function replan(): void {
    if (failure) router.navigate(startSearch(replanSearch(search, signed, failure)));
  }

  return (
    <Screen
      title={formatTimeRange(option.departMs, option.arriveMs)}
      subtitle={joinFacts(
        daysLater(nowMs, option.departMs) !== 0 && formatDay(option.departMs, nowMs),
        durationText(option),
        formatPrice(option.price),
        co2Text(signed),
      )}
      onBack={onBack}
      actions={
        <ShareButton message={() => messageAbout(optionsPath(search, found), option.departMs, [optionLine(option)])} />
      }
      sample={sample}
      map={
        <RegionMap
          base={base}
          accessibilityLabel={t('journey.mapLabel', names)}
          fit="content"

          {...drawing}
        />
      }
      footer={
        failure ? (
          <Button label={t('journey.replan')} onPress={replan} />
        ) : (
          canBeBooked(option) && (
            <Button
              label={t('journey.book')}
              disabled={!online}
              onPress={() => void bookOption(search, found[0]).then(router.navigate)}
            />
          )
        )
      }
    >
      <Cautions online={online} changed={changed} retryOutlook={retryOutlook} />
      {failure && <Banner tone="danger" message={troubleText(failure.leg)} />}
      {signed.needs && <Banner message={t(`results.needs.${signed.needs}`)} />}
      <Timeline option={option} fromName={names.from} toName={names.to} nowMs={nowMs} alertsFor={alertsFor} />
      <JourneyFacts option={option} outlookFailed={retryOutlook !== null} onShowWorking={() => setWorking(true)} />
      <WorkingSheet option={working ? option : null} onClose={() => setWorking(false)} />
    </Screen>
  );
}
