import { runningClock } from '../../clock';
import { createApi } from '../../http/api';
import { registerStandIns, type StandIns } from '../../operators/stand-in/stand-ins';
import { testStorage } from '../test-storage';

/** The stand-ins on a loopback server and a database of their own, as a real operator would be. */
export async function startStandaloneOperator(): Promise<StandIns & { close(): Promise<void> }> {
  const api = createApi();
  const clock = runningClock();
  const storage = await testStorage(clock);
  const standIns = await registerStandIns(api, { storage, clock, publicUrl: () => api.listeningOrigin });
  await api.listen({ host: '127.0.0.1', port: 0 });
  await storage.jobs.start();
  return { ...standIns, close: () => api.close().then(storage.close) };
}
