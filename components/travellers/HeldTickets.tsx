import { mdiTicketOutline, mdiTrashCanOutline } from '@mdi/js';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catalogue } from '@/lib/domain/journey/members';
import { MAX_HELD_TICKETS, type HeldTicket } from '@/lib/domain/journey/travellers';
import { heldTicketName, lastDayText } from '@/lib/format/travellers';

import { IconButton } from '../controls/IconButton';
import { ListRow } from '../controls/ListRow';
import { TextLink } from '../controls/TextLink';
import { LoadingState } from '../feedback/LoadingState';
import { FailureNotice } from '../feedback/Notice';
import { NewTicket } from './NewTicket';

interface Props {
  value: readonly HeldTicket[];
  catalogue: Catalogue;
  nowMs: number;
  onChange: (tickets: HeldTicket[]) => void;
}

export function HeldTickets({ value, catalogue, nowMs, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { choices, failure, load } = catalogue;
  const [newPlace, setNewPlace] = useState<number | null>(null);
  const adding = newPlace !== null;
  const listed = value.slice(0, newPlace ?? undefined);
  const needsNames = adding || value.length > 0;
  useEffect(() => {
    if (needsNames) load();
  }, [needsNames, load]);

  function form(): ReactElement {
    if (!choices) return failure ? <FailureNotice message={failure} onRetry={load} /> : <LoadingState />;
    return (
      <NewTicket
        choices={choices}
        nowMs={nowMs}
        onChange={(ticket) => onChange(ticket ? [...listed, ticket] : listed)}
        onClose={() => setNewPlace(null)}
      />
    );
  }

  return (
    <>
      {listed.map((ticket, place) => {
        const name = heldTicketName(ticket, choices);
        return (
          <ListRow
            key={place}
            icon={mdiTicketOutline}
            title={name}
            detail={lastDayText(ticket, nowMs)}
            trailing={
              <IconButton
                icon={mdiTrashCanOutline}
                label={t('travellers.remove', { name })}
                disabled={adding}
                onPress={() => onChange(value.filter((_, index) => index !== place))}
              />
            }
          />
        );
      })}
      {adding
        ? form()
        : value.length < MAX_HELD_TICKETS && (
            <TextLink label={t('travellers.ticket.add')} onPress={() => setNewPlace(value.length)} />
          )}
    </>
  );
}
