import { mdiCrosshairsGps } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { ListRow } from '@/components/controls/ListRow';
import { FailureNotice } from '@/components/feedback/Notice';
import { useTask } from '@/components/forms/form';
import { PlacePicker } from '@/components/plan/PlacePicker';
import { PlaceLabelSheet } from '@/components/saved/PlaceLabelSheet';
import type { NamedPoint } from '@/lib/domain/places/place';
import { useGoBack } from '@/providers/navigation/go-back';
import { usePageAccess } from '@/providers/navigation/page-access';
import { loadAtlas } from '@/providers/places/atlas';
import { locate, useLocation } from '@/providers/places/location';
import { usePlaceSearch } from '@/providers/places/place-search';
import { addPlace, savedPlaces } from '@/providers/places/saved-places';
import { nameOfPoint } from '@/providers/plan/plan';

export default function AddPlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack('/saved');
  const search = usePlaceSearch();
  const places = savedPlaces.use();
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
