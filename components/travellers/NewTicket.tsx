import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAY_MS } from '@/lib/domain/instant';
import type { HeldTicket, TicketChoices } from '@/lib/domain/journey/travellers';
import { dateOf } from '@/lib/format/time';
import { space } from '@/lib/theme';

import { Button } from '../controls/Button';
import { Segmented } from '../controls/Segmented';
import { Banner } from '../feedback/Banner';
import { DateTimeFields } from '../controls/DateTimeFields';
import { NameChooser } from './NameChooser';

interface Props {
  choices: TicketChoices;
  nowMs: number;
  /** Null when it is no longer whole, or is given up. */
  onChange: (ticket: HeldTicket | null) => void;
  onClose: () => void;
}

const KINDS = ['operator', 'rail_season'] as const;
/** An annual ticket, bought a little ahead. */
const LONGEST_MS = 400 * DAY_MS;

interface Draft {
  kind: HeldTicket['kind'];
  operatorId: string;
  fromStationId: string;
  toStationId: string;
  lastMs: number;
}

/** The ticket, or what is wrong with it. It always has a last day, so that it can't go on making rides look free. */
function ticketOf(
  { kind, operatorId, fromStationId, toStationId, lastMs }: Draft,
  nowMs: number,
): HeldTicket | 'operator' | 'stations' | 'day' {
  if (kind === 'operator' && !operatorId) return 'operator';
  if (kind === 'rail_season' && (!fromStationId || !toStationId || fromStationId === toStationId)) return 'stations';
  const until = lastMs <= nowMs + LONGEST_MS ? dateOf(lastMs) : '';
  if (until < dateOf(nowMs)) return 'day';
  return kind === 'operator' ? { kind, operatorId, until } : { kind, fromStationId, toStationId, until };
}

/** A ticket that someone holds already. It counts as soon as it is whole, so closing the sheet loses nothing. */
export function NewTicket({ choices, nowMs, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Draft>({
    kind: 'operator',
    operatorId: '',
    fromStationId: '',
    toStationId: '',
    lastMs: nowMs,
  });
  const [isTried, setTried] = useState(false);
  const { kind } = draft;
  const ticket = ticketOf(draft, nowMs);
  const wrong = typeof ticket === 'string' && ticket;

  function edit(change: Partial<Draft>): void {
    setDraft({ ...draft, ...change });
    const changed = ticketOf({ ...draft, ...change }, nowMs);
    if (typeof changed !== 'string') onChange(changed);
    else if (!wrong) onChange(null);
  }

  function cancel(): void {
    if (!wrong) onChange(null);
    onClose();
  }

  const chooser = (field: keyof Draft & `${string}Id`, among: keyof TicketChoices): ReactElement => (
    <NameChooser
      key={field}
      label={t(`travellers.ticket.${field}`)}
      choices={choices[among]}
      value={draft[field]}
      onChange={(id) => edit({ [field]: id })}
    />
  );

  return (
    <View style={styles.form}>
      {choices.stations.length > 0 && (
        <Segmented
          label={t('travellers.ticket.kind')}
          options={KINDS.map((each) => ({ value: each, label: t(`travellers.ticket.kinds.${each}`) }))}
          value={kind}
          onChange={(chosen) => edit({ kind: chosen })}
        />
      )}
      {kind === 'operator'
        ? chooser('operatorId', 'operators')
        : [chooser('fromStationId', 'stations'), chooser('toStationId', 'stations')]}
      <DateTimeFields
        dayLabel={t('travellers.ticket.lastDay')}
        initialMs={nowMs}
        minMs={nowMs}
        maxMs={nowMs + LONGEST_MS}
        onChange={(lastMs) => edit({ lastMs })}
      />
      {isTried && wrong && <Banner tone="danger" message={t(`travellers.ticket.errors.${wrong}`)} />}
      <View style={styles.actions}>
        <Button kind="quiet" label={t('common.cancel')} onPress={cancel} />
        <Button
          kind="secondary"
          label={t('travellers.ticket.confirm')}
          onPress={wrong ? () => setTried(true) : onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm, paddingTop: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
