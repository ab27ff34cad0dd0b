import { timeoutManager } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { setI18n } from 'react-i18next';

import { i18n } from '@/lib/i18n';

setI18n(i18n);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  const { Component } = jest.requireActual('react');
  class MapView extends Component {
    fitToCoordinates = jest.fn();
    animateToRegion = jest.fn();
    animateCamera = jest.fn();
    render(): ReactElement {
      return <View testID="map" {...this.props} />;
    }
  }
  const overlay = (testID: string): ((props: object) => ReactElement) =>
    function Overlay(props) {
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: MapView,
    Marker: overlay('marker'),
    Polygon: overlay('polygon'),
    Polyline: overlay('polyline'),
  };
});

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="date-time-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true, isInternetReachable: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return { getItem: (key: string) => keychain.get(key) ?? null, setItem: keychain.set.bind(keychain) };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// The query cache's timers would hold the process open.
function unheld(timer: ReturnType<typeof setTimeout>): ReturnType<typeof setTimeout> {
  return timer.unref?.() ?? timer;
}
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => unheld(setTimeout(callback, delayMs)),
  setInterval: (callback, delayMs) => unheld(setInterval(callback, delayMs)),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});
