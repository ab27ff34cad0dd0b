import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/lib/domain/booking/booking';
import { isBackLeg, legsBothWays } from '@/lib/domain/booking/both-ways';
import { claimableLegIds, type Trouble } from '@/lib/domain/rescue/trouble';
import type { WaysOn } from '@/lib/domain/rescue/ways-on';
import { formatClock } from '@/lib/format/time';
import { translateSentence } from '@/lib/i18n/sentence';

import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { ListState } from '../feedback/ListState';
import { Choices, keyOf, type Option } from './Choices';
import { RescueUnderWay } from './RescueUnderWay';
import { TroubleCard } from './TroubleCard';
import { outlookText, troubleCause, troubleTitle } from './words';

interface Props {
  booking: Booking;
  trouble: Trouble | null;
  online: boolean;
  choices: WaysOn | undefined;
  failure: string | null;
  retry: () => Promise<void>;
  choose: ComponentProps<typeof Choices>['onChoose'];
  abandon: () => Promise<void>;
  openPage: (url: string) => Promise<void>;
  replan: () => void;
  openRebooking: (() => void) | undefined;
}

/** What has gone wrong with a booked journey, and what can be done about it. It is empty when all is well. */
export function RescuePanel({ booking, trouble, online, choices, ...remedy }: Props): ReactElement {
  const { t } = useTranslation();
  const { rescue, status, contact, formerParts } = booking;
  const notRun = legsBothWays(booking).find(({ id }) => claimableLegIds(booking).includes(id));
  const isAfresh = status === 'cancelled';
  const canChoose = online && rescue?.status !== 'pending' && !remedy.openRebooking;
  const [pickedKey, pick] = useState<string | null>(null);
  const options: Option[] = choices ? [...choices.ways, ...choices.stops] : [];
  const picked = options.find((option) => keyOf(option) === pickedKey) ?? options.at(0);

  function outlook(wrong: Trouble): string | undefined {
    if (!online) return t('rescue.outlook.offline');
    if (!choices) return undefined;
    const way = picked && 'legs' in picked ? picked : choices.ways.at(0);
    return way ? outlookText(way, wrong, booking) : t('rescue.outlook.none');
  }

  return (
    <>
      {trouble && (
        <TroubleCard title={troubleTitle(trouble)} lines={[troubleCause(trouble, booking), outlook(trouble)]} />
      )}
      {!trouble && notRun && (
        <Banner tone="warning" title={t('rescue.trouble.notRun', { time: formatClock(notRun.departAt) })} />
      )}
      {rescue?.status === 'pending' && (
        <RescueUnderWay {...{ rescue, online }} onOpen={remedy.openPage} onAbandon={remedy.abandon} />
      )}
      {remedy.openRebooking && (
        <Banner
          title={t('rescue.rebooking.unfinished')}
          action={{ label: t('rescue.rebooking.open'), onPress: remedy.openRebooking }}
        />
      )}
      {trouble && rescue?.status === 'failed' && rescue.failureReason && (
        <Banner
          tone="warning"
          title={t('rescue.failed')}
          message={t('rescue.failedSafely', { reason: translateSentence(rescue.failureReason) })}
        />
      )}
      {(trouble || notRun) && canChoose && (
        <ListState loaded={choices !== undefined} failure={remedy.failure} offline={false} onRetry={remedy.retry}>
          {choices && picked && (
            <Choices
              {...choices}
              isAfresh={isAfresh}
              isOver={!trouble}
              passenger={contact?.name ?? ''}
              picked={picked}
              onPick={(option) => pick(keyOf(option))}
              onChoose={remedy.choose}
            />
          )}
        </ListState>
      )}
      {isAfresh && !!booking.back?.legIds.length && trouble && !isBackLeg(trouble.leg.id) && (
        <Banner tone="warning" message={t('rescue.rebooking.outOnly')} />
      )}
      {trouble && canChoose && <Button kind="quiet" label={t('journey.replan')} onPress={remedy.replan} />}
      {formerParts.map(
        ({ id, operatorName: operator, paidTo, paidPence, refundedPence, notice }) =>
          paidTo === 'operator' &&
          paidPence > 0 &&
          refundedPence === 0 &&
          !!notice && <Banner key={id} tone="warning" title={t('rescue.notRefunded', { operator })} message={notice} />,
      )}
    </>
  );
}
