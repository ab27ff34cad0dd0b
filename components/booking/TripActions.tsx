import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Booking } from '@/lib/domain/booking/booking';
import { furtherTrips, type FurtherTrip } from '@/lib/domain/booking/again';
import { space } from '@/lib/theme';

import { TextLink } from '../controls/TextLink';
import { between } from './words';

interface Props {
  booking: Booking;
  now: number;
  onPlan: (trip: FurtherTrip) => void;
}

export function TripActions({ booking, now, onPlan }: Props): ReactElement | null {
  const { t } = useTranslation();
  const offered = furtherTrips(booking, now);
  if (offered.length === 0) return null;
  return (
    <View style={styles.actions}>
      {offered.map((trip) => {
        const action = t(`travellers.further.${trip}`);
        const spoken = t('travellers.further.spoken', { action, trip: between(booking) });
        return <TextLink key={trip} label={action} aria-label={spoken} onPress={() => onPlan(trip)} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.lg,
    marginTop: -space.sm,
    paddingHorizontal: space.md,
  },
});
