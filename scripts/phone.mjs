// `npm run phone`: the server and Expo, both reachable from a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { run } from './run.mjs';

const addresses = Object.values(networkInterfaces()).flat();
const host = process.env.HOST ?? addresses.find((one) => one?.family === 'IPv4' && !one.internal)?.address;
if (!host) {
  console.error('This computer is on no network that a phone could share. Join one, or set HOST to its address.');
  process.exit(1);
}
const url = `http://${host}:${process.env.PORT ?? 8080}`;

run('node scripts/set-up.mjs');
const server = spawn(process.execPath, ['dist/server/forthway.mjs', 'serve'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { LOG_LEVEL: 'warn', MAIL_TO_CONSOLE: 'on', ...process.env, HOST: host, PUBLIC_URL: url },
});
console.log(`With nothing installed on the phone, open ${url} in its browser.`);
// With --go, Expo's code leads to a page that offers both a development build and Expo Go.
const expo = spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', '--go'], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
});
server.on('exit', () => expo.kill());
expo.on('exit', () => server.kill());
