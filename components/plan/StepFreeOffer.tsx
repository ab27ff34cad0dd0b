import { mdiWheelchairAccessibility } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssistanceNeed } from '@/lib/domain/contact/contact';
import type { Preferences } from '@/lib/domain/journey/preferences';

import { Banner } from '../feedback/Banner';

interface Props {
  assistance: readonly AssistanceNeed[] | undefined;
  preferences: Preferences;
  onAnswer: (change: Preferences) => void;
}

/** For anyone who has saved a wheelchair in Account, until they have said yes or no. */
export function StepFreeOffer({ assistance, preferences, onAnswer }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!assistance?.includes('wheelchair') || typeof preferences.stepFree === 'boolean') return null;
  return (
    <Banner
      icon={mdiWheelchairAccessibility}
      message={t('preferences.offer.message')}
      action={{ label: t('preferences.offer.yes'), onPress: () => onAnswer({ stepFree: true }) }}
      dismiss={{ label: t('preferences.offer.no'), onPress: () => onAnswer({ stepFree: false }) }}
    />
  );
}
