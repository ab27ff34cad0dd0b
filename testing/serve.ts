// The real server, for jest, which can't load it. It prints its address, answers each e-mail address on its input
// with the code last mailed there, and stops when its input closes.
import { startTestServer } from '../server/testing/test-server';

const server = await startTestServer();
console.log(server.url);

process.stdin.setEncoding('utf8').on('data', (address: string) => {
  void server.mailbox.code(address.trim()).then(console.log);
});
process.stdin.on('end', () => void server.close().then(() => process.exit()));
