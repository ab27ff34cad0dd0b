import { mdiBookmarkOutline, mdiPlus } from '@mdi/js';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPage } from '@/components/account/AccountPage';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListState } from '@/components/feedback/ListState';
import { FailureNotice } from '@/components/feedback/Notice';
import { PlaceLabelSheet } from '@/components/saved/PlaceLabelSheet';
import { SavedPlaceList } from '@/components/saved/SavedPlaceList';
import { ConfirmDialog } from '@/components/screen/ConfirmDialog';
import { SavedStops } from '@/components/stops/SavedStops';
import type { SavedPlace } from '@/lib/domain/places/saved-place';
import { usePageAccess } from '@/providers/navigation/page-access';
import { changePlace, isUnsaved, removePlace, savedPlaces, useSetbacks } from '@/providers/places/saved-places';
import { setEnd } from '@/providers/plan/plan';
import { boardLink } from '@/providers/stops/links';
import { forgetStop, savedStops } from '@/providers/stops/saved-stops';

export default function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const access = usePageAccess('saved', t('saved.offline'));
  const offline = access.offline !== null;
  const { data: places, ...status } = savedPlaces.useFresh();
  const stops = savedStops.use();
  const failed = useSetbacks();
  const [renaming, setRenaming] = useState<SavedPlace | null>(null);
  const [deleting, setDeleting] = useState<SavedPlace | null>(null);

  function planTo(place: SavedPlace): void {
    setEnd('to', { saved: place });
    router.navigate('/');
  }
  return (
    <AccountPage
      inTabs
      title={t('common.tabs.saved')}
      footer={
        <Button icon={mdiPlus} label={t('saved.add')} disabled={offline} onPress={() => router.push('/add-place')} />
      }
      forAnyone={<SavedStops stops={stops} onOpen={(id) => router.push(boardLink(id))} onForget={forgetStop} />}
      {...access}
    >
      {failed.map(({ key, ...notice }) => (
        <FailureNotice key={key} {...notice} />
      ))}
      <ListState {...status} offline={offline}>
        {places.length === 0 ? (
          <EmptyState icon={mdiBookmarkOutline} title={t('saved.empty')} message={t('saved.emptyMessage')} />
        ) : (
          <SavedPlaceList
            places={places}
            canChange={(place) => !offline && !isUnsaved(place)}
            onPlan={planTo}
            onRename={setRenaming}
            onDelete={setDeleting}
          />
        )}
      </ListState>
      {renaming && (
        <PlaceLabelSheet
          title={t('saved.renameTitle')}
          place={renaming}
          others={places.filter(({ id }) => id !== renaming.id)}
          onClose={() => setRenaming(null)}
          onSave={(label) => {
            setRenaming(null);
            changePlace(renaming, { label });
          }}
        />
      )}
      {deleting && (
        <ConfirmDialog
          visible
          destructive
          title={t('saved.deleteTitle', { label: deleting.label })}
          message={deleting.name}
          confirmLabel={t('saved.deleteConfirm')}
          onCancel={() => setDeleting(null)}
          onConfirm={() => {
            setDeleting(null);
            removePlace(deleting);
          }}
        />
      )}
    </AccountPage>
  );
}
