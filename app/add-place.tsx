import { mdiCrosshairsGps, mdiMapOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { ListRow } from '@/components/controls/ListRow';
import { useTask } from '@/components/forms/form';
import { PlacePicker } from '@/components/places/PlacePicker';
import { LocationNotice } from '@/components/plan/LocationNotice';
import { PlaceLabelSheet } from '@/components/saved/PlaceLabelSheet';
import { PointChooser } from '@/components/saved/PointChooser';
import { describePoint } from '@/lib/domain/places/describe';
import type { NamedPoint } from '@/lib/domain/places/place';
import { exactFixOf } from '@/lib/domain/places/position';
import { useGoBack } from '@/providers/navigation/go-back';
import { usePageAccess } from '@/providers/navigation/page-access';
import { loadAtlas, useMapBase } from '@/providers/places/atlas';
import { locate, useLocation } from '@/providers/places/location';
import { usePlaceSearch } from '@/providers/places/place-search';
import { addPlace, changePlace, savedPlaces } from '@/providers/places/saved-places';

export default function AddPlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack('/saved');
  const access = usePageAccess('saved', t('saved.offline'));
  const search = usePlaceSearch();
  const places = savedPlaces.use();
  const base = useMapBase();
  const location = useLocation((state) => state.location);
  const [picked, setPicked] = useState<NamedPoint | null>(null);
  const [onMap, setOnMap] = useState(false);
  const [located, setLocated] = useState(false);
  const pick = ({ name, lat, lon }: NamedPoint): void => setPicked({ name, lat, lon });

  const here = useTask(async () => {
    const [atlas] = await Promise.all([loadAtlas(), locate()]);
    const fix = exactFixOf(useLocation.getState().location);
    setLocated(true);
    if (fix) pick({ ...fix, name: describePoint(fix, atlas) });
  });

  function finish(): void {
    setPicked(null);
    goBack();
  }
  return (
    <>
      {onMap && !access.guest ? (
        <PointChooser base={base} onChoose={pick} onBack={() => setOnMap(false)} />
      ) : (
        <AccountPage title={t('saved.add')} onBack={goBack} {...access}>
          <PlacePicker search={search} onPick={pick}>
            <ListRow
              icon={mdiCrosshairsGps}
              title={t('plan.currentLocation')}
              detail={here.busy ? t('plan.location.finding') : null}
              onPress={here.run}
            />
            {located && !exactFixOf(location) && (
              <LocationNotice location={location} region={base.atlas?.region} onRetry={here.run} />
            )}
            <ListRow icon={mdiMapOutline} title={t('plan.places.onMap')} onPress={() => setOnMap(true)} />
          </PlacePicker>
        </AccountPage>
      )}
      {picked && (
        <PlaceLabelSheet
          title={t('saved.labelTitle')}
          place={{ name: picked.name, label: '' }}
          others={places}
          onClose={() => setPicked(null)}
          onSave={(label) => {
            addPlace({ ...picked, label });
            finish();
          }}
          onMove={(other) => {
            changePlace(other, picked);
            finish();
          }}
        />
      )}
    </>
  );
}
