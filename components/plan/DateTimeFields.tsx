import { mdiCalendarOutline, mdiClockOutline } from '@mdi/js';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { formatClock, formatDay, networkTimeZone } from '@/lib/format/time';

import { ListRow } from '../controls/ListRow';
import { useTheme } from '../ui/theme';
import type { DateTimeProps } from './date-time-props';

export function DateTimeFields({ initialMs, minMs, maxMs, onChange }: DateTimeProps): ReactElement {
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
    return <DateTimePicker {...picker} mode="datetime" display="spinner" themeVariant={dark ? 'dark' : 'light'} />;
  }
  // Android has no picker of both, and shows each as a dialog.
  const open = (mode: 'date' | 'time'): void => DateTimePickerAndroid.open({ ...picker, mode, is24Hour: true });
  return (
    <>
      <ListRow
        icon={mdiCalendarOutline}
        title={formatDay(ms, minMs)}
        detail={t('plan.time.date')}
        onPress={() => open('date')}
      />
      <ListRow
        icon={mdiClockOutline}
        title={formatClock(ms)}
        detail={t('plan.time.clock')}
        onPress={() => open('time')}
      />
    </>
  );
}
