import { mdiNavigationVariantOutline } from '@mdi/js';
import { useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dayAndTime } from '@/components/booking/words';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { OfflineNotice } from '@/components/feedback/Notice';
import { ShoreNotice } from '@/components/journey/ShoreNotice';
import { Timeline } from '@/components/journey/Timeline';
import { drawJourney } from '@/components/journey/drawing';
import { RegionMap } from '@/components/map/RegionMap';
import { Screen } from '@/components/screen/Screen';
import { useTheme } from '@/components/ui/theme';
import { StepCard } from '@/components/under-way/StepCard';
import { withVehicles } from '@/components/vehicles/markers';
import { assess } from '@/lib/domain/comparison/assessment';
import { pointOfFailure, replanSearch } from '@/lib/domain/comparison/replan';
import { type Followed, stepInHand } from '@/lib/domain/under-way/step-in-hand';
import { endsTitle, placeName, troubleText } from '@/lib/format/journey';
import { useGoBack } from '@/providers/navigation/go-back';
import { useMapBase } from '@/providers/places/atlas';
import { useLiveJourney } from '@/providers/results/live';
import { startSearch } from '@/providers/results/results';
import { useMinute, useSampleNotice } from '@/providers/server/service';
import { follow, useFollowed } from '@/providers/under-way/followed';
import { useVehicles } from '@/providers/vehicles/vehicles';

export default function UnderWayRoute(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [followed, goBack] = [useFollowed(), useGoBack()];
  if (followed) return <UnderWayScreen followed={followed} onBack={goBack} />;
  return (
    <Screen title={t('journey.underWay.title')} onBack={goBack}>
      <EmptyState
        icon={mdiNavigationVariantOutline}
        title={t('journey.underWay.none')}
        message={t('journey.underWay.noneHint')}
        action={{ label: t('journey.underWay.plan'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

function UnderWayScreen({ followed, onBack }: { followed: Followed; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [theme, base, nowMs] = [useTheme(), useMapBase(), useMinute()];
  const { journey, search } = followed;
  const option = assess(useLiveJourney(journey));
  const vehicles = useVehicles(option.journey);
  const drawing = useMemo(() => drawJourney(journey, theme), [journey, theme]);
  const ends = { from: placeName(search.from), to: placeName(search.to) };
  const isOver = nowMs > option.legs[option.legs.length - 1].arriveMs;
  const failure = pointOfFailure(option);
  const step = stepInHand(option.legs, nowMs, failure?.leg.id);

  function stop(): void {
    onBack();
    follow(null);
  }

  return (
    <Screen
      title={endsTitle(search)}
      subtitle={dayAndTime(journey.departAt, nowMs)}
      onBack={onBack}
      sample={useSampleNotice()}
      map={
        <RegionMap
          base={base}
          accessibilityLabel={t('journey.mapLabel', ends)}
          fit="content"
          {...withVehicles(drawing, vehicles.seen, theme)}
        />
      }
      footer={<Button kind="secondary" label={t('journey.underWay.stop')} onPress={stop} />}
    >
      {failure && (
        <Banner
          tone="danger"
          message={troubleText(failure.leg)}
          action={{
            label: t('journey.replan'),
            onPress: () => router.push(startSearch(replanSearch(search, journey, failure, nowMs))),
          }}
        />
      )}
      {step && <StepCard {...{ step, ends, nowMs }} />}
      {!step && !failure && <Banner message={t(`journey.underWay.${isOver ? 'over' : 'later'}`)} />}
      {!base.online && <OfflineNotice />}
      <ShoreNotice legs={journey.legs} search={search} />
      <Timeline option={option} fromName={ends.from} toName={ends.to} nowMs={nowMs} />
    </Screen>
  );
}
