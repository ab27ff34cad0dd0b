import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/instant';
import { isTimeInRange, MAX_DAYS_AHEAD } from '@/lib/domain/journey/query-check';
import type { Search } from '@/lib/domain/journey/search-link';
import { formatClock, formatDate } from '@/lib/format/time';

import { Button } from '../controls/Button';
import { Segmented } from '../controls/Segmented';
import { Banner } from '../feedback/Banner';
import { Sheet } from '../screen/Sheet';
import { Text } from '../ui/Text';
import { DateTimeFields } from '../controls/DateTimeFields';

type When = Pick<Search, 'time' | 'timeType'>;

interface Props {
  value: When;
  nowMs: number;
  /** Makes it the time to come back, for a way out at this time. A null time is then no return. */
  outMs?: number;
  onChange: (when: When) => void;
  onClose: () => void;
}

const CHOICES = ['now', 'depart', 'arrive'] as const;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const USUAL_STAY_MS = 4 * HOUR_MS;

export function TimeSheet({ value, nowMs, outMs, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const words = outMs === undefined ? 'plan.time' : 'plan.back';
  const minMs = outMs ?? nowMs;
  const [choice, setChoice] = useState(value.timeType);
  const [initialMs] = useState(() => {
    const chosenMs = Date.parse(value.time ?? '');
    const usualMs = outMs === undefined ? nowMs : outMs + USUAL_STAY_MS;
    return chosenMs >= minMs ? chosenMs : Math.ceil(usualMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  });
  const [ms, setMs] = useState(initialMs);
  const [refused, setRefused] = useState<'time_out_of_range' | 'back_too_soon' | null>(null);

  function finish(when: When): void {
    onChange(when);
    onClose();
  }

  function choose(chosen: (typeof CHOICES)[number]): void {
    if (chosen === 'now') finish({ time: null, timeType: 'depart' });
    else setChoice(chosen);
  }

  function confirm(): void {
    if (outMs !== undefined && ms <= outMs) setRefused('back_too_soon');
    else if (!isTimeInRange(ms, nowMs)) setRefused('time_out_of_range');
    else finish({ time: new Date(ms).toISOString(), timeType: choice });
  }

  return (
    <Sheet
      visible
      title={t(`${words}.title`)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirm} />}
    >
      <Segmented
        label={t(`${words}.title`)}
        options={CHOICES.map((each) => ({ value: each, label: t(`${words}.${each}`) }))}
        value={choice}
        onChange={choose}
      />
      <DateTimeFields
        initialMs={initialMs}
        minMs={minMs}
        maxMs={nowMs + MAX_DAYS_AHEAD * DAY_MS}
        onChange={(changed) => {
          setMs(changed);
          setRefused(null);
        }}
      />
      <Text variant="label" tone="muted">
        {Number.isNaN(ms) ? '' : t('plan.time.chosen', { date: formatDate(ms), time: formatClock(ms) })}
      </Text>
      {refused && <Banner tone="danger" message={t(`plan.errors.${refused}`)} />}
    </Sheet>
  );
}

interface ReturnProps extends Pick<Props, 'nowMs' | 'onClose'> {
  search: Pick<Search, 'time' | 'back'>;
  onChange: (change: Pick<Search, 'back'>) => void;
}

export function ReturnSheet({ search, nowMs, onChange, onClose }: ReturnProps): ReactElement {
  return (
    <TimeSheet
      value={search.back ?? { time: null, timeType: 'depart' }}
      nowMs={nowMs}
      outMs={Math.max(nowMs, search.time === null ? 0 : Date.parse(search.time))}
      onChange={({ time, timeType }) => onChange({ back: time === null ? null : { time, timeType } })}
      onClose={onClose}
    />
  );
}
