import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DAY_MS, MINUTE_MS } from '@/lib/domain/instant';
import { isTimeInRange, MAX_DAYS_AHEAD } from '@/lib/domain/journey/query-check';
import type { Search } from '@/lib/domain/journey/search-link';
import { formatClock, formatDate } from '@/lib/format/time';

import { Button } from '../controls/Button';
import { Segmented } from '../controls/Segmented';
import { Banner } from '../feedback/Banner';
import { Sheet } from '../screen/Sheet';
import { Text } from '../ui/Text';
import { DateTimeFields } from './DateTimeFields';

type When = Pick<Search, 'time' | 'timeType'>;

interface Props {
  value: When;
  nowMs: number;
  onChange: (when: When) => void;
  onClose: () => void;
}

const CHOICES = ['now', 'depart', 'arrive'] as const;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export function TimeSheet({ value, nowMs, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [choice, setChoice] = useState(value.timeType);
  const [initialMs] = useState(() => {
    const chosenMs = Date.parse(value.time ?? '');
    return chosenMs >= nowMs ? chosenMs : Math.ceil(nowMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  });
  const [ms, setMs] = useState(initialMs);
  const [refused, setRefused] = useState(false);

  function finish(when: When): void {
    onChange(when);
    onClose();
  }

  function choose(chosen: (typeof CHOICES)[number]): void {
    if (chosen === 'now') finish({ time: null, timeType: 'depart' });
    else setChoice(chosen);
  }

  function confirm(): void {
    if (isTimeInRange(ms, nowMs)) finish({ time: new Date(ms).toISOString(), timeType: choice });
    else setRefused(true);
  }

  return (
    <Sheet
      visible
      title={t('plan.time.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirm} />}
    >
      <Segmented
        label={t('plan.time.title')}
        options={CHOICES.map((each) => ({ value: each, label: t(`plan.time.${each}`) }))}
        value={choice}
        onChange={choose}
      />
      <DateTimeFields
        initialMs={initialMs}
        minMs={nowMs}
        maxMs={nowMs + MAX_DAYS_AHEAD * DAY_MS}
        onChange={(changed) => {
          setMs(changed);
          setRefused(false);
        }}
      />
      <Text variant="label" tone="muted">
        {Number.isNaN(ms) ? '' : t('plan.time.chosen', { date: formatDate(ms), time: formatClock(ms) })}
      </Text>
      {refused && <Banner tone="danger" message={t('plan.errors.time_out_of_range')} />}
    </Sheet>
  );
}
