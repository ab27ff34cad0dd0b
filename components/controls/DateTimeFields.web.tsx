import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClock, inNetworkZone, networkTimeZone } from '@/lib/format/time';
import { fonts, radius, space } from '@/lib/theme';

import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import type { DateTimeProps } from './date-time-props';

const dateOf = (ms: number): string => format(inNetworkZone(ms), 'yyyy-MM-dd');
const LABEL: CSSProperties = { display: 'flex', flexDirection: 'column', gap: 6, flex: '1 1 8rem', minWidth: 0 };

function msOf({ date, clock }: { date: string; clock: string }): number {
  if (!date || !clock) return NaN;
  const [year, month, day, hours, minutes] = `${date}-${clock}`.split(/[-:]/).map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, networkTimeZone()).getTime();
}

/** The browser's own pickers, which know no zone: what they hold is read as the network's time. */
export function DateTimeFields({ initialMs, minMs, maxMs, dayLabel, onChange }: DateTimeProps): ReactElement {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const [typed, setTyped] = useState({ date: dateOf(initialMs), clock: formatClock(initialMs) });
  const input: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 48,
    padding: `0 ${space.md}px`,
    border: `1px solid ${colors.outline}`,
    borderRadius: radius.md,
    font: `1rem ${fonts.regular}`,
    color: colors.ink,
    background: colors.surface,
    colorScheme: dark ? 'dark' : 'light',
  };
  const field = (part: keyof typeof typed, attributes: object): ReactElement => (
    <label style={LABEL}>
      <Text variant="label" bold>
        {dayLabel ?? t(`plan.time.${part}`)}
      </Text>
      <input
        {...attributes}
        required
        style={input}
        value={typed[part]}
        onChange={({ target }) => {
          const changed = { ...typed, [part]: target.value };
          setTyped(changed);
          onChange(msOf(changed));
        }}
      />
    </label>
  );
  return (
    <View style={styles.row}>
      {field('date', { type: 'date', min: dateOf(minMs), max: dateOf(maxMs) })}
      {!dayLabel && field('clock', { type: 'time' })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md } });
