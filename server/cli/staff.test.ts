import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Command } from 'commander';
import { expect, it, vi } from 'vitest';

import { SetupError } from '../setup-error';
import type { StaffRequest } from '../support/requests';
import { scratchFolder } from '../testing/scratch-folder';
import { addStaffCommands } from './staff-commands';
import { askOverStaffLine, openStaffLine } from './staff-line';

async function run(line: string): Promise<void> {
  const program = new Command().exitOverride().configureOutput({ writeErr: () => undefined });
  addStaffCommands(program);
  await program.parseAsync(line.split(' '), { from: 'user' });
}

it('asks the server that holds the embedded database, which answers only for its token', async () => {
  const folder = scratchFolder();
  vi.stubEnv('DATA_DIR', folder).stubEnv('DATABASE_URL', '');
  const printed = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  await expect(run('owed')).rejects.toThrow('There is no database');

  mkdirSync(join(folder, 'database'));
  const asked: StaffRequest[] = [];
  await openStaffLine(folder, async (request) => {
    if (request.command === 'booking') throw new SetupError('No booking.');
    asked.push(request);
    return 'Done\u001b[2J.\nNext line';
  });
  await run('refund ABC £18.6 --reason late --by morag');
  await run('report --to 2027-06-30 --by Mode,day');
  expect(asked).toEqual([
    { command: 'refund', reference: 'ABC', pence: 1860, reason: 'late', by: 'morag' },
    { command: 'report', from: '2027-06-01', to: '2027-06-30', by: ['mode', 'day'] },
  ]);
  expect(printed).toHaveBeenLastCalledWith('Done [2J.\nNext line');
  await expect(run('booking ABC')).rejects.toThrow('No booking.');
  for (const amount of ['0', '1.999', '1,50', '1e3'])
    await expect(run(`refund ABC ${amount} --reason x`)).rejects.toThrow('in pounds');
  await expect(run('refund ABC')).rejects.toThrow('--reason');
  await expect(run('report --from 2027-02-30')).rejects.toThrow('Give a day');

  const file = join(folder, 'database', 'staff-line.json');
  expect(statSync(file).mode & 0o077).toBe(0);
  writeFileSync(file, JSON.stringify({ ...JSON.parse(readFileSync(file, 'utf8')), token: 'guess' }));
  await expect(askOverStaffLine(folder, { command: 'owed' })).rejects.toThrow('401');
  expect(asked).toHaveLength(2);
});
