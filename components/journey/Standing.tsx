import { mdiClockRemoveOutline, mdiWheelchairAccessibility } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import { pointOfFailure } from '@/lib/domain/comparison/replan';
import { deadlineText, lapseText, stepFreeText, troubleText } from '@/lib/format/journey';

import { Banner } from '../feedback/Banner';

interface Props {
  option: Assessment;
  /** The traveller asked for step-free journeys. */
  withAccess: boolean;
  /** Looks for another way to meet a deadline. Null once the traveller may have set out. */
  onReplan: (() => void) | null;
}

/** What has become of a journey, and what it asks of the traveller. */
export function Standing({ option, withAccess, onReplan }: Props): ReactElement {
  const { t } = useTranslation();
  const [failure, deadline, lapse] = [pointOfFailure(option), deadlineText(option), lapseText(option)];
  const { needs } = option.journey;
  const replan = onReplan && !failure ? { label: t('journey.replan'), onPress: onReplan } : undefined;
  return (
    <>
      {failure && <Banner tone="danger" message={troubleText(failure.leg)} />}
      {deadline && <Banner tone="danger" message={deadline} action={replan} />}
      {lapse && !failure && <Banner tone="warning" icon={mdiClockRemoveOutline} message={lapse} />}
      {needs && <Banner message={t(`results.needs.${needs}`)} />}
      {withAccess && (
        <Banner
          tone={option.stepFree === 'no' ? 'warning' : 'info'}
          icon={mdiWheelchairAccessibility}
          message={stepFreeText(option)}
        />
      )}
    </>
  );
}
