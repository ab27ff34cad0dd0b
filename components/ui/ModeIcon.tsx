import {
  mdiBike,
  mdiBikeFast,
  mdiBus,
  mdiCar,
  mdiCarKey,
  mdiTaxi,
  mdiTrain,
  mdiTram,
  mdiVanPassenger,
  mdiWalk,
} from '@mdi/js';
import type { ReactElement } from 'react';

import type { Leg } from '@/lib/domain/journey/journey';
import type { Mode } from '@/lib/domain/mode';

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

interface Props {
  mode: Mode;
  vehicle?: Leg['vehicle'];
  size?: number;
  color?: string;
}

export function ModeIcon({ mode, vehicle, size, color }: Props): ReactElement {
  const { modes } = useTheme();
  return <Icon path={vehicle === 'tram' ? mdiTram : MODE_ICONS[mode]} size={size} color={color ?? modes[mode]} />;
}
