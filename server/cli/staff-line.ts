import { rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { isSameSecret, newToken } from '../secrets';
import { SetupError } from '../setup-error';
import type { StaffRequest } from '../support/requests';

// Only one process can open the embedded database. So while a server has it, the server answers for the command line:
// on loopback, to whoever can read a token that lies beside the database.

const fileIn = (dataDir: string): string => join(dataDir, 'database', 'staff-line.json');

export async function openStaffLine(
  dataDir: string,
  answer: (request: StaffRequest) => Promise<string>,
): Promise<void> {
  const token = newToken();
  const line = createServer(async (request, response) => {
    if (!isSameSecret(request.headers.authorization ?? '', token)) return response.writeHead(401).end();
    try {
      response.end(await answer((await json(request)) as StaffRequest));
    } catch (error) {
      response.writeHead(error instanceof SetupError ? 422 : 500).end(error instanceof Error ? error.message : '');
    }
  });
  await new Promise<void>((ready) => line.listen(0, '127.0.0.1', ready).unref());
  const { port } = line.address() as AddressInfo;
  await writeFile(fileIn(dataDir), JSON.stringify({ port, token }), { mode: 0o600 });
  process.on('exit', () => rmSync(fileIn(dataDir), { force: true }));
}

/** Undefined if no server is running. A killed one leaves its file, but not its port. */
export async function askOverStaffLine(dataDir: string, request: StaffRequest): Promise<string | undefined> {
  try {
    const { port, token } = JSON.parse(await readFile(fileIn(dataDir), 'utf8')) as { port: number; token: string };
    const call = { method: 'POST', headers: { authorization: token }, body: JSON.stringify(request) };
    const response = await fetch(`http://127.0.0.1:${port}`, call);
    // `text()` would drop a CSV's byte order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    if (!response.ok) throw new SetupError(text || `The running server answered ${response.status}.`);
    return text;
  } catch (error) {
    const { code, cause } = error as NodeJS.ErrnoException & { cause?: NodeJS.ErrnoException };
    if (code === 'ENOENT' || cause?.code === 'ECONNREFUSED') return undefined;
    throw error;
  }
}
