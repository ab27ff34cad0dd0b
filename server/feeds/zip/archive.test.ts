import { join } from 'node:path';

import { strToU8, type ZipOptions, zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { scratchFolder } from '../../testing/scratch-folder';
import { type ReadProgress, withArchive } from './archive';

const AGENCY = 'agency_name\nBorders Buses\n';

function zipOf(files: Record<string, string>, options?: ZipOptions): Buffer {
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])), options),
  );
}

const agencyAt = (path: string, onProgress?: (progress: ReadProgress) => void) =>
  withArchive({ path }, { label: 'bus', onProgress }, (archive) => archive.text('agency.txt'));

const agencyIn = (zip: Buffer, onProgress?: (progress: ReadProgress) => void) =>
  agencyAt(join(scratchFolder({ 'feed.zip': zip }), 'feed.zip'), onProgress);

it.each([
  ['its files', zipOf({ 'agency.txt': AGENCY })],
  ['files that are stored, not deflated', zipOf({ 'agency.txt': AGENCY }, { level: 0 })],
  [
    'a folder, as a Mac zips it',
    zipOf({ 'gtfs/Agency.txt': AGENCY, '__MACOSX/gtfs/._Agency.txt': '', 'gtfs/old/agency.txt': '' }),
  ],
  ['bytes after its end', Buffer.concat([zipOf({ 'agency.txt': AGENCY }), Buffer.from('\r\n')])],
])('reads a zip of %s', async (_, zip) => {
  expect(await agencyIn(zip)).toBe(AGENCY);
});

it('reads a folder, and reports progress', async () => {
  const folder = scratchFolder({ 'agency.txt': AGENCY });
  const progress: ReadProgress[] = [];
  expect(await agencyAt(folder, (step) => progress.push(step))).toBe(AGENCY);
  expect(progress).toEqual([{ file: 'bus/agency.txt', bytesRead: AGENCY.length, totalBytes: AGENCY.length }]);
});

it('refuses a zip bomb before unpacking any of it, even one that hides its size', async () => {
  const bomb = zipOf({ 'agency.txt': ' '.repeat(8_000_000) });
  let bytesRead = 0;
  await expect(agencyIn(bomb, (step) => (bytesRead = step.bytesRead))).rejects.toThrow('as a zip bomb does');
  const sizeInDirectory = bomb.indexOf('PK\x01\x02') + 24;
  bomb.writeUInt32LE(100, sizeInDirectory);
  await expect(agencyIn(bomb, (step) => (bytesRead = step.bytesRead))).rejects.toThrow('larger than the zip says');
  expect(bytesRead).toBe(0);
});

it('names what is wrong with anything else', async () => {
  const stored = zipOf({ 'agency.txt': AGENCY }, { level: 0 });
  await expect(agencyIn(Buffer.from('<html>Sign in</html>'))).rejects.toThrow('feed.zip: it is not a zip file');
  await expect(agencyIn(stored.subarray(0, -30))).rejects.toThrow('cut short');
  await expect(agencyIn(zipOf({ 'stop_times.txt': '' }))).rejects.toThrow('bus/agency.txt: the feed has no such file');
  await expect(agencyIn(zipOf({ 'a/agency.txt': '', 'b/agency.txt': '' }))).rejects.toThrow(
    'more than one feed (a and b)',
  );
  await expect(agencyAt('missing.zip')).rejects.toThrow('missing.zip: there is no such file');
  stored.write('Q', stored.indexOf('Buses'));
  await expect(agencyIn(stored)).rejects.toThrow('bus/agency.txt: it cannot be read (the zip is damaged)');
});
