import type { Preferences } from '../domain/journey/preferences';
import { t } from '../i18n';
import { capitalise } from './words';

/** Those that differ from the usual, such as "Step-free, slow pace". Empty when none does. */
export function preferencesText(preferences: Preferences | null | undefined): string {
  const { stepFree, maxWalkMin, walkSpeed, extraChangeMin } = preferences ?? {};
  const parts = [
    stepFree && t('preferences.brief.stepFree'),
    maxWalkMin && t('preferences.brief.maxWalkMin', { count: maxWalkMin }),
    walkSpeed && walkSpeed !== 'normal' && t(`preferences.brief.${walkSpeed}`),
    extraChangeMin && t('preferences.brief.extraChangeMin', { count: extraChangeMin }),
  ];
  return capitalise(parts.filter(Boolean).join(', '));
}
