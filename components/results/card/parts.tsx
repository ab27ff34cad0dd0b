// What a card and a door-to-door row have in common.
import { replaceEqualDeep } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import type { ComparedWay } from '@/lib/domain/comparison/listing';
import { isSketched } from '@/lib/domain/comparison/path';
import { spokenWay } from '@/lib/format/card';
import { optionName } from '@/lib/format/journey';
import { formatDuration } from '@/lib/format/time';
import { t as translate } from '@/lib/i18n';
import { radius } from '@/lib/theme';

import { Checkbox } from '../../controls/Checkbox';
import { Touchable } from '../../controls/Touchable';

export interface WayActions {
  onOpen: (option: Assessment) => void;
  onTogglePick: (option: Assessment) => void;
  onChoose: (option: Assessment, insteadOf: Assessment) => void;
  onShowWorking: (option: Assessment) => void;
}

export interface WayProps {
  way: ComparedWay;
  /** The day of a departure that is not on the day asked about, where no heading gives it. */
  day: string | null;
  nowMs: number;
  picked: boolean;
  canPick: boolean;
  /** The traveller asked for step-free journeys. */
  withAccess: boolean;
  actions: WayActions;
}

/** Every live reply makes all the ways anew, though it seldom changes one. */
export function looksAlike(before: WayProps, after: WayProps): boolean {
  return replaceEqualDeep(before, after) === before;
}

type Part = Pick<WayProps, 'way' | 'actions'>;

/** One button can't hold another, so the face only passes on a tap. `OpenButton` serves the keyboard and screen reader. */
export function Face({
  way,
  actions,
  style,
  children,
}: Part & { style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => actions.onOpen(way.shown)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

/** Holds the times, and speaks for all the words on the face. */
export function OpenButton({ children, ...props }: WayProps & { children: ReactNode }): ReactElement {
  const { way, nowMs, withAccess, actions } = props;
  return (
    <Touchable
      aria-label={spokenWay(way, nowMs, withAccess)}
      onPress={() => actions.onOpen(way.shown)}
      style={styles.open}
    >
      {children}
    </Touchable>
  );
}

export function PickBox({ way: { shown }, picked, canPick, actions }: WayProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Checkbox
      hideLabel
      label={t('results.pick', { option: optionName(shown) })}
      checked={picked}
      disabled={!picked && !canPick}
      onChange={() => actions.onTogglePick(shown)}
    />
  );
}

export function briefDuration({ journey, durationMin, arrives }: Assessment): string | null {
  if (!arrives) return null;
  const duration = formatDuration(durationMin);
  return isSketched(journey) ? translate('results.roughly', { duration }) : duration;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  // The target is taller than the line that it sits in.
  open: { flexShrink: 1, marginVertical: -10, borderRadius: radius.sm },
});
