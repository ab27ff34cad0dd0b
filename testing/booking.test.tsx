import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import axios from 'axios';
import { openURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';
import { router } from 'expo-router';
import { act, configure, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { getItem } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import { readFile } from '@/lib/device/files';
import { signOut } from '@/providers/session/session';

// Node's build of axios, as jest has no XMLHttpRequest.
jest.mock('axios', () => jest.requireActual('../node_modules/axios/dist/node/axios.cjs'));
jest.mock('@/lib/api/address', () => ({ serverAddress: () => mockServer.url }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));
jest.mock('@/lib/device/location', () => ({
  findLocation: async () => ({ status: 'found', fix: { lat: 55.952, lon: -3.189, accuracyM: 10 } }),
  locationAllowed: async () => true,
  watchPermission: () => () => undefined,
}));

const ANN = { displayName: 'Ann O’Example', email: 'ann@example.com', password: 'last bus home' };

const mockServer = { url: '' };
const server = spawn(process.execPath, ['--import', 'tsx', 'testing/serve.ts'], {
  env: { ...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json' },
  stdio: ['pipe', 'pipe', 'inherit'],
});
const lines = createInterface({ input: server.stdout })[Symbol.asyncIterator]();

beforeAll(async () => {
  mockServer.url = (await lines.next()).value;
  const { data } = await axios.post(`${mockServer.url}/auth/register`, ANN);
  const headers = { authorization: `Bearer ${data.accessToken}` };
  await axios.post(`${mockServer.url}/auth/link/verify`, { code: await mailedCode() }, { headers });
}, 180_000);
afterAll(() => void server.stdin.end());

configure({ asyncUtilTimeout: 30_000 });

async function press(name: string | RegExp) {
  const target = await waitFor(() => screen.queryAllByLabelText(name).at(0) ?? screen.getAllByText(name).at(-1));
  fireEvent.press(target);
}
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);
const setNetwork = (isConnected: boolean) =>
  act(() => jest.mocked(addNetworkStateListener).mock.lastCall![0]({ isConnected }));

async function mailedCode() {
  server.stdin.write(`${ANN.email}\n`);
  return (await lines.next()).value;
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

test('plan, results, detail, sign in, pay, ticket, and the same ticket with no signal', async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, appLink) => {
    await payInBrowser(url, appLink!);
    return { type: 'dismiss' };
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
  await screen.findByText('Check your e-mail');
  const code = await mailedCode();
  act(() => router.navigate(`/sign-in?code=${code}`));
  await screen.findByText(/^Pay £/);
  await press('Back');
  expect(screen).toHavePathname('/journey');
  await press('Book');

  await type('Phone', '+44 (0)131 496 0123');
  expect(screen).toHavePathname('/checkout');
  expect(screen.getByLabelText('Phone')).toHaveProp('inputMode', 'tel');
  await press(/^Pay £/);
  await screen.findByText(/^Your reference is \w{8}\. The tickets open without a signal/);
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
  expect(screen.getAllByLabelText(/^QR code of ticket/)).toHaveLength(2);
  expect(getItem('tokens')).toContain('refreshToken');
  expect(readFile('tickets')).toContain('+441314960123');

  const { url } = mockServer;
  mockServer.url = url.replace(/\d+$/, '1');
  setNetwork(false);
  await press('See all trips');
  await screen.findByText('Showing the bookings saved on this device.');
  expect(screen.getAllByLabelText(/^QR code of ticket/)).toHaveLength(2);
  await press(/^Call /);
  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^tel:\+?\d+$/));

  mockServer.url = url;
  setNetwork(true);
  await waitFor(() => expect(screen.queryByText('No connection')).toBeNull());
  act(signOut);
  expect([readFile('tickets'), getItem('tokens')]).toEqual([null, '']);
}, 180_000);
