import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { clearTokens, readTokens, withTokenLock, writeTokens, type HeldTokens } from '../device/tokens';
import { refusalSchema } from '../domain/refusal';
import { serverAddress } from './address';
import { ApiFailure, failureKind, LostInOutage } from './failure';
import { createSignal } from './signal';

const TIMEOUT_MS = 15_000;
const PROBE_EVERY_MS = 3000;
const PROBE_TIMEOUT_MS = 5000;
const UNAUTHORISED = 401;

export interface Call extends AxiosRequestConfig {
  /** Sends the access token, and refreshes it when it has run out. */
  signedIn?: boolean;
}

/** Whether the last call reached the server. */
export const reachability = createSignal<boolean>();
/** The server refused this user's refresh token, and the tokens are gone. */
export const signInEnded = createSignal<string>();

function failureOf(error: unknown): unknown {
  if (isCancel(error)) return new ApiFailure('cancelled');
  if (!isAxiosError(error)) return error;
  if (!error.response) return new ApiFailure(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');

  const { status, data } = error.response;
  const refusal = refusalSchema.safeParse(data).data;
  // Any other body is from something in between, such as a proxy or a train's Wi-Fi portal.
  if (!refusal) return new ApiFailure('offline', status);
  return new ApiFailure(status < 500 ? 'refusal' : 'fault', status, refusal);
}

/** Counts the verdicts, and keeps the latest of each kind, so that a call can tell what was learnt while it waited. */
const verdicts = { count: 0, reached: 0, lost: -1 };
reachability.listen((reached) => (verdicts[reached ? 'reached' : 'lost'] = ++verdicts.count));

async function exchange<T>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
  try {
    const response = await axios.request<T>({
      baseURL: serverAddress(),
      timeout: TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      ...config,
    });
    if (String(response.headers['content-type']).startsWith('text/html')) throw new ApiFailure('offline');
    reachability.emit(true);
    return response;
  } catch (error) {
    const failure = failureOf(error);
    if (failure instanceof ApiFailure && failure.kind !== 'timeout' && failure.kind !== 'cancelled') {
      reachability.emit(failure.kind !== 'offline');
    }
    throw failure;
  }
}

let probing: Promise<boolean> | null = null;

/** A slow search and a dead signal look alike, until the server is asked something that it answers at once. */
async function probe(): Promise<boolean> {
  const { count } = verdicts;
  await exchange({ url: '/health', timeout: PROBE_TIMEOUT_MS }).catch((error: unknown) => {
    if (failureKind(error) === 'timeout' && verdicts.reached <= count) reachability.emit(false);
  });
  probing = null;
  return verdicts.reached > count;
}

/** Probes from time to time, and acts on each answer. Gives the way to stop. */
export function whenReachable(act: () => void): () => void {
  const timer = setInterval(() => void (probing ??= probe()).then((reached) => reached && act()), PROBE_EVERY_MS);
  return () => clearInterval(timer);
}

/** What changes nothing need not be waited for, once the outage that swallowed it is over. */
function isRead({ method = 'GET', url = '' }: AxiosRequestConfig): boolean {
  return method === 'GET' || url.startsWith('/journeys/');
}

function transmit<T>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
  const { count } = verdicts;
  const metOutage = (): boolean => verdicts.lost >= count;
  return new Promise((resolve, reject) => {
    const stop = whenReachable(() => metOutage() && isRead(config) && reject(new LostInOutage()));
    exchange<T>(config)
      .then(resolve, (error: unknown) =>
        reject(failureKind(error) === 'timeout' && metOutage() ? new LostInOutage() : error),
      )
      .finally(stop);
  });
}

function isUnauthorised(error: unknown): boolean {
  return error instanceof ApiFailure && error.kind === 'refusal' && error.status === UNAUTHORISED;
}

/** A call that outlives its sign-in is dropped, so that one traveller's records never reach the next. */
function tokensOf(uid: string | undefined): HeldTokens {
  const tokens = readTokens();
  if (!tokens || tokens.uid !== uid) throw new ApiFailure('cancelled');
  return tokens;
}

async function rotate({ uid, refreshToken }: HeldTokens): Promise<void> {
  const stillHeld = (): boolean => readTokens()?.refreshToken === refreshToken;
  if (!stillHeld()) return;
  try {
    const { data } = await transmit<Omit<HeldTokens, 'uid'>>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (stillHeld()) writeTokens({ uid, accessToken: data.accessToken, refreshToken: data.refreshToken });
  } catch (error) {
    if (!stillHeld()) return;
    if (isUnauthorised(error)) {
      clearTokens();
      signInEnded.emit(uid);
    }
    throw error;
  }
}

let refreshing: Promise<void> | null = null;

function refresh(spent: HeldTokens): Promise<void> {
  refreshing ??= withTokenLock(() => rotate(spent)).finally(() => {
    refreshing = null;
  });
  return refreshing;
}

async function transmitAs<T>(tokens: HeldTokens, config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
  const headers = { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` };
  const response = await transmit<T>({ ...config, headers });
  tokensOf(tokens.uid);
  return response;
}

/** Throws an `ApiFailure`. */
export async function send<T>({ signedIn, ...config }: Call): Promise<AxiosResponse<T>> {
  if (!signedIn) return transmit(config);
  const tokens = tokensOf(readTokens()?.uid);
  try {
    return await transmitAs(tokens, config);
  } catch (error) {
    if (!isUnauthorised(error)) throw error;
    await refresh(tokens);
    return transmitAs(tokensOf(tokens.uid), config);
  }
}

/** The body of the reply. Throws an `ApiFailure`. */
export async function request<T>(call: Call): Promise<T> {
  return (await send<T>(call)).data;
}
