import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFarFrom, lastMissed, missesWayBack, type Day } from '@/lib/domain/outing/day';
import { DIRECTIONS, type Direction, type When } from '@/lib/domain/outing/outing';
import { riskText } from '@/lib/format/card';
import { deadlineText, lapseText } from '@/lib/format/journey';
import { lastBackText } from '@/lib/format/table-cells';
import { formatClock, formatWhen } from '@/lib/format/time';

import { Banner } from '../feedback/Banner';

interface Props {
  day: Day;
  asked: Record<Direction, When>;
  nowMs: number;
  onComeBack: (back: When) => void;
}

/** What has gone wrong with either way, and where it is far from the time asked for. */
export function Concerns({ day, asked, nowMs, onComeBack }: Props): ReactElement {
  const { t } = useTranslation();
  const banners = DIRECTIONS.flatMap((direction) => {
    const [option, { timeType }] = [day[direction], asked[direction]];
    const trouble = (option.disruption && riskText(option)) || lapseText(option) || deadlineText(option);
    const at = formatWhen(timeType === 'depart' ? option.departMs : option.arriveMs, nowMs);
    if (trouble) {
      const message = t('outing.labelled', { way: t(`outing.ways.${direction}`), text: trouble });
      return <Banner key={direction} tone="danger" message={message} />;
    }
    if (!isFarFrom(asked[direction], option)) return [];
    return <Banner key={direction} tone="warning" message={t(`outing.far.${direction}.${timeType}`, { time: at })} />;
  });
  const { outlook } = day.out;
  const missedLast = outlook && lastMissed(day, asked.back);
  return (
    <>
      {banners}
      {missedLast && (
        <Banner
          message={t('outing.lastBefore', { time: lastBackText(outlook, day.out.departMs) ?? '' })}
          action={{
            label: t('outing.comeBackAt', { time: formatClock(missedLast) }),
            onPress: () => onComeBack({ time: missedLast, timeType: 'depart' }),
          }}
        />
      )}
      {day.out.arrives && missesWayBack(day) && <Banner tone="danger" message={t('outing.missesBack')} />}
    </>
  );
}
