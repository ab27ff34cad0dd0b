import { mdiAccountOutline, mdiShieldLockOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTACT_KEPT_DAYS, type AssistanceNeed } from '@/lib/domain/contact/contact';
import type { SavedPassenger, UserProfile } from '@/lib/domain/contact/profile';
import { formatList } from '@/lib/format/words';
import { space } from '@/lib/theme';

import { DriverFields } from '../booking/DriverFields';
import { Checkbox } from '../controls/Checkbox';
import { Chip } from '../controls/Chip';
import { Banner } from '../feedback/Banner';
import { NameField } from '../forms/fields';
import type { PhoneRules } from '../forms/phone-rules';
import { Section } from '../screen/Section';
import type { PassengerForm } from './passenger-form';

interface Props {
  passenger: PassengerForm;
  rules: PhoneRules;
  profile: UserProfile;
  saved: readonly SavedPassenger[];
  /** Those whose driver will come. With none, only a name is asked for. */
  pickupOperators: readonly string[];
}

export function PassengerCard({ passenger, rules, profile, saved, pickupOperators }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, someoneElse, swapPerson, remember, setRemember } = passenger;
  const pickup = pickupOperators.length > 0;
  const ticked: AssistanceNeed[] = form.formState.defaultValues?.assistance?.filter((need) => need !== undefined) ?? [];

  function choose({ name, phone }: SavedPassenger): void {
    form.setValue('name', name, { shouldValidate: true });
    form.setValue('phone', rules.formatPhone(phone), { shouldValidate: true });
  }

  const privacy = pickup
    ? t('booking.contact.privacy', { operators: formatList(pickupOperators), days: CONTACT_KEPT_DAYS })
    : !someoneElse && profile.phone && t('booking.contact.notShared', { phone: rules.formatPhone(profile.phone) });
  return (
    <FormProvider {...form}>
      <Section
        title={t(pickup ? 'booking.contact.forDriver' : 'booking.contact.forTicket')}
        action={{
          label: t(someoneElse ? 'booking.contact.myself' : 'booking.contact.someoneElse'),
          onPress: swapPerson,
        }}
      >
        {someoneElse && saved.length > 0 && (
          <View style={styles.chips}>
            {saved.map((person) => (
              <Chip
                key={person.id}
                icon={mdiAccountOutline}
                label={person.name}
                spokenLabel={t('booking.contact.use', { name: person.name })}
                onPress={() => choose(person)}
              />
            ))}
          </View>
        )}
        <NameField someoneElse={someoneElse} />
        {pickup && (
          <DriverFields
            rules={rules}
            someoneElse={someoneElse}
            knownNeeds={someoneElse ? ticked : [...profile.assistance, ...ticked]}
          />
        )}
        {remember !== null && (
          <Checkbox
            label={t(someoneElse ? 'booking.contact.rememberTheirs' : 'booking.contact.rememberMine')}
            checked={remember}
            onChange={setRemember}
          />
        )}
        {privacy ? <Banner icon={mdiShieldLockOutline} message={privacy} /> : null}
      </Section>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
