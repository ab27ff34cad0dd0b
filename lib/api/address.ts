import Constants from 'expo-constants';

const DEFAULT_PORT = 8080;

/** In development the server runs on the computer that serves the bundle. */
function besideBundler(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${DEFAULT_PORT}`;
}

export function serverAddress(): string {
  return process.env.EXPO_PUBLIC_API_URL || besideBundler();
}
