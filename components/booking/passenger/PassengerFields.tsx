import { mdiAccountOutline, mdiAccountPlusOutline, mdiCheck, mdiPlus } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pickupKey } from '@/lib/domain/booking/purchase';
import { ASSISTANCE_NEEDS } from '@/lib/domain/contact/contact';
import { space } from '@/lib/theme';

import { Button } from '../../controls/Button';
import { Chip } from '../../controls/Chip';
import { NeedsField, ReachByField } from '../../forms/choices';
import { Field, NameField, PhoneField } from '../../forms/fields';
import { pickupPlace } from '../words';
import { HOLDER, NEWCOMER, type PassengerForm } from './passenger-form';

interface Props {
  passenger: PassengerForm;
}

export function PassengerFields({ passenger }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, who, choose, saved, pickups } = passenger;
  return (
    <FormProvider {...form}>
      {who !== HOLDER && saved.length > 0 && (
        <View style={styles.chips}>
          {saved.map(({ id, name }) => (
            <Chip
              key={id}
              icon={id === who ? mdiCheck : mdiAccountOutline}
              label={name}
              spokenLabel={t('booking.contact.use', { name })}
              onPress={() => choose(id)}
            />
          ))}
          {who !== NEWCOMER && (
            <Chip
              icon={mdiAccountPlusOutline}
              label={t('booking.contact.somebodyNew')}
              onPress={() => choose(NEWCOMER)}
            />
          )}
        </View>
      )}
      <NameField someoneElse={who !== HOLDER} />
      {pickups.length > 0 && <DriverFields key={who} passenger={passenger} />}
    </FormProvider>
  );
}

/** What a driver needs beyond a name. Needs that the person is known to have are offered at once, and the rest are a tap further. */
function DriverFields({ passenger: { who, rules, profile, pickups, typed } }: Props): ReactElement {
  const { t } = useTranslation();
  const someoneElse = who !== HOLDER;
  const [known, setKnown] = useState([...typed.contact.assistance, ...(someoneElse ? [] : profile.assistance)]);
  const offered = ASSISTANCE_NEEDS.filter((need) => known.includes(need) || typed.contact.assistance.includes(need));
  const several = pickups.length > 1;
  return (
    <>
      <PhoneField rules={rules} someoneElse={someoneElse} />
      <ReachByField someoneElse={someoneElse} />
      {pickups.map((pickup) => (
        <Field
          key={pickupKey(pickup.place)}
          name={`notes.${pickupKey(pickup.place)}`}
          label={several ? t('booking.contact.noteAt', { place: pickupPlace(pickup) }) : t('booking.contact.note')}
          hint={several ? t('booking.contact.noteHint', { operator: pickup.operatorName }) : undefined}
          placeholder={t('booking.contact.notePlaceholder')}
          autoComplete="off"
        />
      ))}
      {offered.length > 0 && <NeedsField label={t('booking.contact.needs')} offered={offered} />}
      {offered.length < ASSISTANCE_NEEDS.length && (
        <Button
          kind="quiet"
          icon={mdiPlus}
          label={t(offered.length > 0 ? 'booking.contact.moreNeeds' : 'booking.contact.addNeeds')}
          onPress={() => setKnown([...ASSISTANCE_NEEDS])}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  more: { alignSelf: 'flex-start', maxWidth: '100%', margin: -8 },
});
