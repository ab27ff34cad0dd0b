import { mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedStop } from '@/lib/domain/stops/stop';

import { IconButton } from '../controls/IconButton';
import { ListRow } from '../controls/ListRow';
import { Rows } from '../controls/Menu';
import { ListHeading } from '../screen/ListHeading';
import { MODE_ICONS } from '../ui/ModeIcon';

interface Props {
  stops: readonly SavedStop[];
  onOpen: (id: string) => void;
  onForget: (id: string) => void;
}

export function SavedStops({ stops, onOpen, onForget }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (stops.length === 0) return null;
  return (
    <>
      <ListHeading text={t('stops.saved')} />
      <Rows>
        {stops.map(({ id, name, towards, mode }) => (
          <ListRow
            key={id}
            icon={MODE_ICONS[mode]}
            title={name}
            detail={towards && t('stops.towards', { place: towards })}
            onPress={() => onOpen(id)}
            trailing={
              <IconButton
                icon={mdiTrashCanOutline}
                label={t('stops.forget', { stop: name })}
                onPress={() => onForget(id)}
              />
            }
          />
        ))}
      </Rows>
    </>
  );
}
