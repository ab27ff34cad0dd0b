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
import type { SavedPlace } from '@/lib/domain/places/saved-place';
import { usePageAccess } from '@/providers/navigation/page-access';
import { isUnsaved, removePlace, renamePlace, savedPlaces, setbacks } from '@/providers/places/saved-places';
import { endOfSaved, setEnd } from '@/providers/plan/plan';

export default function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const access = usePageAccess('saved', t('account.saved.offline'));
  const offline = access.offline !== null;
  const { data: places, ...status } = savedPlaces.useFresh();
  const failed = setbacks.use();
  const [renaming, setRenaming] = useState<SavedPlace | null>(null);
  const [deleting, setDeleting] = useState<SavedPlace | null>(null);

  function planTo(place: SavedPlace): void {
    setEnd('to', endOfSaved(place));
    router.navigate('/');
  }
  return (
    <AccountPage
      inTabs
      title={t('common.tabs.saved')}
      footer={
        <Button
          icon={mdiPlus}
          label={t('account.saved.add')}
          disabled={offline}
          onPress={() => router.push('/add-place')}
        />
      }
      {...access}
    >
      {failed.map(({ what, label, message, retry }) => (
        <FailureNotice key={label} title={t(`account.saved.${what}`, { label })} message={message} onRetry={retry} />
      ))}
      <ListState {...status} offline={offline}>
        {places.length === 0 ? (
          <EmptyState
            icon={mdiBookmarkOutline}
            title={t('account.saved.empty')}
            message={t('account.saved.emptyMessage')}
          />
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
          title={t('account.saved.renameTitle')}
          place={renaming}
          others={places}
          onClose={() => setRenaming(null)}
          onSave={(label) => {
            setRenaming(null);
            renamePlace(renaming, label);
          }}
        />
      )}
      {deleting && (
        <ConfirmDialog
          visible
          destructive
          title={t('account.saved.deleteTitle', { label: deleting.label })}
          message={deleting.name}
          confirmLabel={t('account.saved.deleteConfirm')}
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
