import {
  mdiBike,
  mdiBikeFast,
  mdiBus,
  mdiCar,
  mdiCarKey,
  mdiFerry,
  mdiGondola,
  mdiSubwayVariant,
  mdiTaxi,
  mdiTrain,
  mdiTram,
  mdiVanPassenger,
  mdiWalk,
} from '@mdi/js';
import type { ReactElement } from 'react';

import type { Mode } from '@/lib/domain/mode';
import type { Vehicle } from '@/lib/domain/vehicle';

import { Icon } from './Icon';
import { useTheme } from './theme';

export const MODE_ICONS: Record<Mode, string> = {
  bus: mdiBus,
  rail: mdiTrain,
  taxi: mdiTaxi,
  drt: mdiVanPassenger,
  car: mdiCar,
  bike_hire: mdiBikeFast,
  car_club: mdiCarKey,
  cycle: mdiBike,
  walk: mdiWalk,
};

const VEHICLE_ICONS: Partial<Record<Vehicle, string>> = {
  tram: mdiTram,
  metro: mdiSubwayVariant,
  cable_car: mdiGondola,
  ferry: mdiFerry,
};

interface Props {
  mode: Mode;
  vehicle?: Vehicle | null;
  size?: number;
  color?: string;
}

export function ModeIcon({ mode, vehicle, size, color }: Props): ReactElement {
  const { modes } = useTheme();
  return (
    <Icon path={(vehicle && VEHICLE_ICONS[vehicle]) ?? MODE_ICONS[mode]} size={size} color={color ?? modes[mode]} />
  );
}
