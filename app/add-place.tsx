import { mdiCrosshairsGps } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { PlaceLabelSheet } from '@/components/account/PlaceLabelSheet';
import { useTask } from '@/components/account/form';
import { PlacePicker } from '@/components/plan/PlacePicker';
import { ListRow } from '@/components/ui/ListRow';
import { FailureNotice } from '@/components/ui/Notice';
import type { NamedPoint } from '@/lib/domain/places/place';
import { useGoBack } from '@/providers/go-back';
import { locate, useLocation } from '@/providers/location';
import { usePageAccess } from '@/providers/page-access';
import { usePlaceSearch } from '@/providers/place-search';
import { nameOfPoint } from '@/providers/plan';
import { loadAtlas } from '@/providers/region-store';
import { addPlace, useSavedPlaces } from '@/providers/saved-places';

export default function AddPlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack('/saved');
  const search = usePlaceSearch();
  const places = useSavedPlaces((state) => state.places);
  const [picked, setPicked] = useState<NamedPoint | null>(null);
  const [lost, setLost] = useState(false);

  const here = useTask(async () => {
    const [atlas] = await Promise.all([loadAtlas(), locate()]);
    const { location } = useLocation.getState();
    setLost(location.status !== 'found');
    if (location.status !== 'found') return;
    setPicked({ ...location.fix, name: nameOfPoint(location.fix, atlas) });
  });

  function save({ name, lat, lon }: NamedPoint, label: string): void {
    setPicked(null);
    addPlace({ label, name, lat, lon });
    goBack();
  }
  return (
    <AccountPage title={t('account.saved.add')} onBack={goBack} {...usePageAccess('saved', t('account.saved.offline'))}>
      <PlacePicker search={search} onPick={setPicked}>
        <ListRow
          icon={mdiCrosshairsGps}
          title={t('plan.currentLocation')}
          detail={here.busy ? t('plan.location.finding') : null}
          onPress={here.run}
        />
        <FailureNotice message={lost ? t('account.saved.noPosition') : null} />
      </PlacePicker>
      {picked && (
        <PlaceLabelSheet
          title={t('account.saved.labelTitle')}
          place={{ name: picked.name, label: '' }}
          others={places}
          onClose={() => setPicked(null)}
          onSave={(label) => save(picked, label)}
        />
      )}
    </AccountPage>
  );
}
