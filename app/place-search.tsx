import { mdiCrosshairsGps, mdiMapOutline } from '@mdi/js';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/controls/ListRow';
import { PlacePicker } from '@/components/places/PlacePicker';
import { Screen } from '@/components/screen/Screen';
import type { PlaceMatch } from '@/lib/domain/places/place';
import { useGoBack } from '@/providers/navigation/go-back';
import { usePlaceSearch } from '@/providers/places/place-search';
import { forgetPlaces, recentPlaces, rememberPlace } from '@/providers/places/recent-places';
import { savedPlaces } from '@/providers/places/saved-places';
import type { PlanEnd } from '@/providers/plan/ends';
import { focusEnd, setEnd } from '@/providers/plan/plan';

export default function PlaceSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const field = params.field === 'from' ? 'from' : 'to';
  const search = usePlaceSearch();
  const saved = savedPlaces.use();
  const recent = recentPlaces.use();
  const goBack = useGoBack();

  function choose(end: PlanEnd): void {
    setEnd(field, end);
    goBack();
  }

  function chooseMatch(place: PlaceMatch): void {
    rememberPlace(place);
    choose({ name: place.name, lat: place.lat, lon: place.lon });
  }

  function chooseOnMap(): void {
    focusEnd(field);
    goBack();
  }

  return (
    <Screen title={t(`plan.${field}.title`)} onBack={goBack}>
      <PlacePicker
        search={search}
        onPick={chooseMatch}
        saved={{ places: saved, onPick: (place) => choose({ saved: place }) }}
        recent={{ places: recent, onForget: forgetPlaces }}
      >
        <ListRow icon={mdiCrosshairsGps} title={t('plan.currentLocation')} onPress={() => choose('here')} />
        <ListRow icon={mdiMapOutline} title={t('plan.places.onMap')} onPress={chooseOnMap} />
      </PlacePicker>
    </Screen>
  );
}
