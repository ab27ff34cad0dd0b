import {
  mdiAccountMultipleOutline,
  mdiClockOutline,
  mdiKeyboardReturn,
  mdiTuneVariant,
  mdiWheelchairAccessibility,
} from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Roster } from '@/lib/domain/journey/members';
import type { Preferences } from '@/lib/domain/journey/preferences';
import type { Search } from '@/lib/domain/journey/search-link';
import { preferencesText } from '@/lib/format/preferences';
import { formatClock, formatDay } from '@/lib/format/time';
import { travellersLabel } from '@/lib/format/travellers';
import { space } from '@/lib/theme';

import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { ModeToggles } from '../controls/ModeToggles';
import { Sheet } from '../screen/Sheet';
import { TravellerPicker } from '../travellers/TravellerPicker';
import { PreferencesSheet } from './PreferencesSheet';
import { ReturnSheet, TimeSheet } from './TimeSheet';

type Options = Pick<Search, 'time' | 'timeType' | 'back' | 'modes' | 'travellers'>;

interface Props {
  value: Options;
  preferences: Preferences;
  roster: Roster;
  nowMs: number;
  onChange: (change: Partial<Options>) => void;
  onPrefer: (change: Preferences) => void;
}

/** When, who and how. */
export function TripOptions({ value, preferences, roster, nowMs, onChange, onPrefer }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'time' | 'back' | 'party' | 'preferences' | null>(null);
  const close = (): void => setOpen(null);
  const { time, timeType, back, modes } = value;
  const when = time
    ? t(`plan.time.${timeType}At`, { day: formatDay(time, nowMs), time: formatClock(time) })
    : t('plan.time.now');
  const whenBack = back
    ? t(`plan.back.${back.timeType}At`, { day: formatDay(back.time, nowMs), time: formatClock(back.time) })
    : t('plan.back.add');
  const party = travellersLabel(value.travellers);
  const walking = preferencesText(preferences) || t('preferences.chip');

  return (
    <View style={styles.options}>
      <View style={styles.chips}>
        <Chip
          icon={mdiClockOutline}
          label={when}
          spokenLabel={t('plan.time.spoken', { time: when })}
          onPress={() => setOpen('time')}
        />
        <Chip icon={mdiKeyboardReturn} label={whenBack} onPress={() => setOpen('back')} />
        <Chip
          icon={mdiAccountMultipleOutline}
          label={party}
          spokenLabel={t('plan.spokenTravellers', { party })}
          onPress={() => setOpen('party')}
        />
        <Chip
          icon={preferences.stepFree ? mdiWheelchairAccessibility : mdiTuneVariant}
          label={walking}
          spokenLabel={t('preferences.spoken', { label: walking })}
          onPress={() => setOpen('preferences')}
        />
      </View>
      <ModeToggles value={modes} onChange={(changed) => onChange({ modes: changed })} />
      {open === 'time' && <TimeSheet value={value} nowMs={nowMs} onChange={onChange} onClose={close} />}
      {open === 'back' && <ReturnSheet search={value} nowMs={nowMs} onChange={onChange} onClose={close} />}
      {open === 'preferences' && <PreferencesSheet value={preferences} onChange={onPrefer} onClose={close} />}
      <Sheet
        visible={open === 'party'}
        title={t('travellers.title')}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <TravellerPicker
          value={value.travellers}
          roster={roster}
          nowMs={nowMs}
          onChange={(travellers) => onChange({ travellers })}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
