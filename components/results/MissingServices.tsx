import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mode } from '@/lib/domain/mode';
import { type Timetable, timetableGaps } from '@/lib/domain/timetables';
import { dateOf, formatCalendarDate } from '@/lib/format/time';

import { Banner } from '../feedback/Banner';

interface Props {
  timetables: readonly Timetable[];
  query: { time: string; modes: readonly Mode[] };
}

/** Says whose timetables don't cover the day of a search. */
export function MissingServices({ timetables, query }: Props): ReactElement | null {
  const { t } = useTranslation();
  const sentences = timetableGaps(timetables, dateOf(query.time), query.modes).map(({ timetable, reason, date }) => {
    const names = timetable.operators.join(', ');
    const count = timetable.operatorCount - timetable.operators.length;
    const operators = count > 0 ? t('results.missing.others', { names, count }) : names;
    return t(`results.missing.${reason}`, { operators, date: formatCalendarDate(date) });
  });
  if (sentences.length === 0) return null;
  return <Banner tone="warning" title={t('results.missing.title')} message={sentences.join('\n')} />;
}
