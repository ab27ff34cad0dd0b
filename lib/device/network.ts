import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => onChange(state.isConnected !== false));
  return () => subscription.remove();
}

/** The traveller left the app or its tab, or came back. */
export function watchForeground(onChange: (active: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
