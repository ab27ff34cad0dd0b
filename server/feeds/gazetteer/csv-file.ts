import { basename } from 'node:path';
import { text } from 'node:stream/consumers';

import type { TableFile } from '../csv/table-file';
import { FeedError } from '../feed-error';
import { chunksOf } from '../csv/table';
import { largestOf, perhapsZipped, type ZipMembers } from '../zip/perhaps-zipped';

const CODE_POINT = { headers: /(^|\/)Code-Point\w*_Column_Headers\.csv$/i, rows: /(^|\/)Data\/CSV\/\w+\.csv$/i };

/** Code-Point has a file for each postcode area, and their header in another, under a line of short names. */
async function* codePointRows(headers: TableFile, members: ZipMembers): AsyncGenerator<Buffer> {
  const header = (await text(chunksOf(headers))).trim().split('\n').pop();
  yield Buffer.from(`${header}`);
  for (const member of members.filter(({ path }) => CODE_POINT.rows.test(path))) {
    yield Buffer.from('\n');
    yield* member.open();
  }
}

/** A CSV file, the Ordnance Survey's Code-Point zip, or the largest CSV file in another zip. */
export function csvAt(path: string): TableFile {
  const name = basename(path);
  return perhapsZipped(path, (members) => {
    const headers = largestOf(members, CODE_POINT.headers);
    if (headers) return codePointRows({ name, open: headers.open }, members);
    const largest = largestOf(members, /\.csv$/i);
    if (!largest) throw new FeedError(name, null, 'the zip holds no CSV file');
    return largest.open();
  });
}
