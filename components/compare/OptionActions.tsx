import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canBeBooked, type Assessment } from '@/lib/domain/comparison/assessment';
import { optionLetter } from '@/lib/format/comparison';

import { CompareActions } from './CompareActions';

interface Props {
  options: readonly Assessment[];
  /** It is given the option's place in the table. */
  onPress: (index: number) => void;
}

export function OpenActions({ options, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = options.map((_, index) => ({
    label: t('compare.open', { letter: optionLetter(index) }),
    onPress: () => onPress(index),
  }));
  return <CompareActions kind="secondary" actions={actions} />;
}

export function BookActions({ options, online, onPress }: Props & { online: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const actions = options.map((option, index) =>
    canBeBooked(option)
      ? { label: t('compare.book', { letter: optionLetter(index) }), disabled: !online, onPress: () => onPress(index) }
      : null,
  );
  return actions.some(Boolean) ? <CompareActions kind="primary" actions={actions} /> : null;
}
