#!/usr/bin/env node
import { Command } from 'commander';

import manifest from '@/package.json' with { type: 'json' };

import { FeedError } from '../feeds/feed-error';
import { Refusal } from '../refusal';
import { readSettings } from '../settings';
import { SetupError } from '../setup-error';
import type { PlanOptions } from './plan';
import { TRAVELLER_WORDS } from './travellers';
import { addStaffCommands } from './staff-commands';

const program = new Command('forthway')
  .description('Plan, compare and book journeys in south-east Scotland. NETWORK names the timetables to use.')
  .version(manifest.version);

// Each command is loaded when it is run, so that `plan` doesn't wait for a database driver.
program
  .command('serve')
  .description('serve the app and its API')
  .action(async () => {
    // It asks for a refresh, and by default would end the process. A start is followed by a refresh anyway.
    process.on('SIGHUP', () => undefined);
    await (await import('./serve')).serve(readSettings(process.env));
  });

program
  .command('import')
  .description('download and read a network, and report what was read, skipped and mended')
  .argument('[network]', 'a network file, or "scotland" (default: NETWORK, else the sample)')
  .option('--force', 'take a timetable even if it has ended, or has far fewer trips than the one in use')
  .action(async (network: string | undefined, options: { force?: boolean }) => {
    const settings = readSettings({ ...process.env, ...(network && { NETWORK: network }) });
    await (await import('./import')).importNetwork(settings, options);
  });

program
  .command('plan')
  .description('print the ways of going from one place to another')
  .argument('<from>', 'a place, a postcode, or "lat,lon"')
  .argument('<to>', 'the same')
  .option('--depart <time>', 'leave at 09:00, or "2027-06-01 09:00", by the network’s clock (default: now)')
  .option('--arrive <time>', 'arrive by this time instead')
  .option('--modes <list>', 'such as bus,rail,walk (default: all nine)')
  .option('--adults <count>', '(default: 1, when the party has nobody else)')
  .option('--children <count>')
  .option('--bus-pass <count>', 'holders of a free bus pass')
  .option(
    '--traveller <who>',
    `in place of counts, once for each person: ${TRAVELLER_WORDS}, with commas between`,
    (who: string, others: string[] = []) => [...others, who],
  )
  .option('--json', 'print the options as the API gives them')
  .action(async (from: string, to: string, options: PlanOptions) =>
    (await import('./plan')).plan(readSettings(process.env), from, to, options),
  );

addStaffCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if ((error as NodeJS.ErrnoException).code === 'ENOSPC') program.error('The disk that holds DATA_DIR is full.');
  if (!(error instanceof SetupError || error instanceof FeedError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exit(1);
}
