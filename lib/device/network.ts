import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => onChange(state.isConnected !== false));
  return () => subscription.remove();
}

/** The traveller came back to the app, or to its tab. */
export function watchForeground(onReturn: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onReturn();
  });
  return () => subscription.remove();
}

export function inBackground(): boolean {
  return AppState.currentState === 'background';
}
