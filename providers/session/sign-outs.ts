// Sign-outs that the server has yet to hear of. Each is a token's hash, which names nobody and can only end its sign-in.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { queryOptions } from '@tanstack/react-query';

import { logOut } from '@/lib/api/auth';
import { signOutsFile } from '@/lib/device/kept-files';

import { PUBLIC, refresh } from '../server/query-client';

const untold = (): string[] => signOutsFile.read() ?? [];

/** Tried when the app starts, and whenever it or the signal comes back. */
export const signOutsQuery = queryOptions({
  queryKey: [PUBLIC, 'sign-outs'],
  async queryFn() {
    for (let [hash] = untold(); hash; [hash] = untold()) {
      await logOut(hash);
      const others = untold().filter((each) => each !== hash);
      if (others.length === 0 || !signOutsFile.write(others)) signOutsFile.clear();
    }
    return null;
  },
});

export function endOnServer(refreshToken: string): void {
  const hash = bytesToHex(sha256(utf8ToBytes(refreshToken)));
  if (signOutsFile.write([...untold(), hash])) void refresh(signOutsQuery);
  else logOut(hash).catch(() => undefined);
}
