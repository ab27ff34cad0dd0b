import { spawn } from 'node:child_process';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

import axios from 'axios';
import { addNetworkStateListener } from 'expo-network';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { getItem, setItem } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import { readFile, writeFile } from '@/lib/device/files';
import released from '@/lib/device/fixtures/files-0.1.0.json';

// Node's build of axios, as jest has no XMLHttpRequest.
jest.mock('axios', () => jest.requireActual('../node_modules/axios/dist/node/axios.cjs'));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 55.952, longitude: -3.189, accuracy: 10 } }),
}));
// A build has the address written in. Here it can change, which takes the server out of reach.
jest.mock('@/lib/api/address', () => ({ serverAddress: () => mockServer.url }));

const Linking = jest.requireMock('expo-linking');
const linkListeners = jest.spyOn(Linking, 'addEventListener');
const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

const ANN = { displayName: 'Ann O’Example', email: 'ann@example.com', password: 'last bus home' };

const mockServer = { url: '' };
const server = spawn(process.execPath, ['--import', 'tsx', 'testing/serve.ts'], {
  env: { ...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json' },
  stdio: ['pipe', 'pipe', 'inherit'],
});
const deadEnd = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
const lines = createInterface({ input: server.stdout })[Symbol.asyncIterator]();

beforeAll(async () => {
  mockServer.url = (await lines.next()).value;
  const { data } = await axios.post(`${mockServer.url}/auth/register`, ANN);
  const headers = { authorization: `Bearer ${data.accessToken}` };
  await axios.post(`${mockServer.url}/auth/link/verify`, { code: await mailedCode() }, { headers });
}, 180_000);
afterAll(() => {
  server.stdin.end();
  deadEnd.close();
});

/** A look through the whole app is slow, so the app has time of its own before each, and draws all that came in it. */
async function until<T>(look: () => T | null | undefined | false, failure: string) {
  for (const giveUpAt = Date.now() + 30_000; Date.now() < giveUpAt;) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 150)));
    const found = look();
    if (found) return found;
  }
  throw new Error(failure);
}

const see = (name: string | RegExp) =>
  until(() => screen.queryAllByLabelText(name).at(0) ?? screen.queryAllByText(name).at(-1), `Nothing says ${name}`);
const press = async (name: string | RegExp) => fireEvent.press(await see(name));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await until(() => screen.queryByLabelText(label), `No field is called ${label}`), text);
const setNetwork = (isConnected: boolean) =>
  act(() => jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected }));

async function mailedCode() {
  server.stdin.write(`${ANN.email}\n`);
  return (await lines.next()).value;
}

/** As the phone does when a link is tapped while the app is open. */
const openLink = (url: string) => act(() => void linkListeners.mock.lastCall![1]({ url }));

async function signOut() {
  await press(/^Account/);
  await press('Sign out');
  await see('Sign out?');
  fireEvent.press(screen.getAllByText('Sign out').at(-1)!);
  await see(/^Sign in/);
  expect([readFile('tickets'), getItem('tokens')]).toEqual([null, '']);
}

/** Takes the server out of reach, and gives the way to put it back. */
function loseSignal() {
  const { url } = mockServer;
  mockServer.url = `http://127.0.0.1:${deadEnd.address().port}`;
  return () => (mockServer.url = url);
}

/** Pays on each operator's page, until the server sends the browser back to the app. */
async function payInBrowser(url: string, appLink: string) {
  const options = { maxRedirects: 0, validateStatus: null };
  while (url !== appLink) {
    let reply = await axios.get(url, options);
    if (reply.status === 200) reply = await axios.post(url, 'outcome=succeed', options);
    url = new URL(reply.headers.location, url).href;
  }
}

// It comes first, since the app reads its files as its code loads.
test('a cold start with no signal shows the tickets that the first release left on the phone', async () => {
  const { tickets, profile, service } = released;
  const clockOffsetMs = Date.parse(service.info.now) - Date.now();
  for (const [name, held] of Object.entries({ tickets, profile, service: { ...service, clockOffsetMs } })) {
    writeFile(name, JSON.stringify(held));
  }
  setItem('tokens', JSON.stringify({ uid: tickets.uid, accessToken: 'old', refreshToken: 'old' }));
  const regainSignal = loseSignal();
  renderRouter('app', { initialUrl: '/trips' });
  jest.useRealTimers();

  await see('Showing the bookings saved on this device.');
  expect(screen.getAllByLabelText(/^QR code of ticket/)).not.toHaveLength(0);
  await signOut();
  regainSignal();
});

test('plan, results, detail, a sign-in link, pay, ticket, and the same ticket with no signal', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValueOnce({ type: 'cancel' })
    .mockImplementation(async (url, appLink) => {
      await payInBrowser(url, appLink!);
      return { type: 'success', url: appLink };
    });
  renderRouter('app');
  jest.useRealTimers();
  await press(/^To:/);
  await type('Place, stop or postcode', 'Selkirk');
  await press(/^Selkirk/);
  await press('Search');
  await press('Fastest');
  await press(/Train.*Taxi.*; leaves /);
  await press('Book');

  await type('E-mail address', ANN.email);
  await press('E-mail me a sign-in link');
  await press('Send link');
  await see('Check your e-mail');
  openLink(`https://forthway.example/sign-in?code=${await mailedCode()}`);
  await see(/^Pay £/);
  await press('Back');
  expect(screen).toHavePathname('/journey');
  await press('Book');

  await type('Phone', '+44 (0)131 496 0123');
  expect(screen).toHavePathname('/checkout');
  expect(screen.getByLabelText('Phone')).toHaveProp('inputMode', 'tel');
  await press(/^Pay £/);
  // The browser is closed by hand, unpaid.
  await press('Open the payment page');
  await see(/^Your reference is \w{8}\. The tickets open without a signal/);
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(2);
  expect(screen.getAllByLabelText(/^QR code of ticket/)).toHaveLength(2);
  expect(getItem('tokens')).toContain('refreshToken');
  expect(readFile('tickets')).toContain('+441314960123');

  const regainSignal = loseSignal();
  setNetwork(false);
  await press('See all trips');
  await see('Showing the bookings saved on this device.');
  expect(screen.getAllByLabelText(/^QR code of ticket/)).toHaveLength(2);
  await press(/^Call /);
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^tel:\+?\d+$/));

  regainSignal();
  setNetwork(true);
  await until(() => !screen.queryByText('No connection'), 'It is still offline');
  await signOut();
}, 180_000);
