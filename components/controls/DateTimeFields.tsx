import { mdiCalendarOutline, mdiClockOutline } from '@mdi/js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { formatClock, formatDay, networkTimeZone } from '@/lib/format/time';

import { ListRow } from './ListRow';
import { useTheme } from '../ui/theme';
import type { DateTimeProps } from './date-time-props';

export function DateTimeFields({ initialMs, minMs, maxMs, dayLabel, onChange }: DateTimeProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const [ms, setMs] = useState(initialMs);
  const picker = {
    value: new Date(ms),
    minimumDate: new Date(minMs),
    maximumDate: new Date(maxMs),
    timeZoneName: networkTimeZone(),
    onValueChange: (_event: unknown, date: Date): void => {
      setMs(date.getTime());
      onChange(date.getTime());
    },
  };
  if (Platform.OS === 'ios') {
    const themeVariant = dark ? 'dark' : 'light';
    if (!dayLabel) return <DateTimePicker {...picker} mode="datetime" display="spinner" themeVariant={themeVariant} />;
    const day = <DateTimePicker {...picker} mode="date" display="compact" themeVariant={themeVariant} />;
    return <ListRow title={dayLabel} trailing={day} />;
  }
  // Android has no picker of both, and shows each as a dialog.
  const open = (mode: 'date' | 'time'): void => DateTimePickerAndroid.open({ ...picker, mode, is24Hour: true });
  return (
    <>
      <ListRow
        icon={mdiCalendarOutline}
        title={formatDay(ms, minMs)}
        detail={dayLabel ?? t('plan.time.date')}
        onPress={() => open('date')}
      />
      {!dayLabel && (
        <ListRow
          icon={mdiClockOutline}
          title={formatClock(ms)}
          detail={t('plan.time.clock')}
          onPress={() => open('time')}
        />
      )}
    </>
  );
}
