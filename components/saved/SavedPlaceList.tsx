import { mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedPlace } from '@/lib/domain/places/saved-place';
import { joinFacts } from '@/lib/format/journey';

import { IconButton } from '../controls/IconButton';
import { ListRow } from '../controls/ListRow';
import { Rows } from '../controls/Menu';
import { labelIcon } from '../places/label-icon';

interface Props {
  places: readonly SavedPlace[];
  canChange: (place: SavedPlace) => boolean;
  onPlan: (place: SavedPlace) => void;
  onRename: (place: SavedPlace) => void;
  onDelete: (place: SavedPlace) => void;
}

export function SavedPlaceList({ places, canChange, onPlan, onRename, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Rows>
      {places.map((place) => (
        <ListRow
          key={place.id}
          icon={labelIcon(place.label)}
          title={place.label}
          detail={joinFacts(place.name, place.area?.name)}
          onPress={() => onPlan(place)}
          trailing={
            <>
              <IconButton
                icon={mdiPencilOutline}
                label={t('saved.rename', { label: place.label })}
                disabled={!canChange(place)}
                onPress={() => onRename(place)}
              />
              <IconButton
                icon={mdiTrashCanOutline}
                label={t('saved.delete', { label: place.label })}
                disabled={!canChange(place)}
                onPress={() => onDelete(place)}
              />
            </>
          }
        />
      ))}
    </Rows>
  );
}
