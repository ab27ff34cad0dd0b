import { userInfo } from 'node:os';

import { type Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { runningClock } from '../clock';
import { dayOf, momentOf } from '../pages/words';
import { readSettings } from '../settings';
import { SetupError } from '../setup-error';
import { type Dimension, DIMENSIONS, type ReportRequest, type StaffRequest } from '../support/requests';

const REFERENCE = 'a booking’s or an operator’s reference, a ticket code, or an id';
const REPORT_DAYS = 30;

function penceOf(typed: string): number {
  const [, whole, fraction = ''] = /^£?(\d{1,6})(?:\.(\d{1,2}))?$/.exec(typed.trim()) ?? [];
  const pence = Number(whole) * 100 + Number(fraction.padEnd(2, '0'));
  if (pence > 0) return pence;
  throw new InvalidArgumentError('Give it in pounds, like 5 or 18.65.');
}

function dayTyped(typed: string): string {
  if (z.iso.date().safeParse(typed).success) return typed;
  throw new InvalidArgumentError('Give a day like 2027-06-01.');
}

function dimensionsOf(typed: string): Dimension[] {
  const names = [...new Set(typed.toLowerCase().split(/[\s,]+/))];
  const known = names.flatMap((name) => DIMENSIONS.find((dimension) => dimension === name) ?? []);
  if (known.length === names.length) return known;
  throw new InvalidArgumentError(`Choose from ${DIMENSIONS.join(', ')}.`);
}

function filled(typed: string): string {
  if (typed.trim()) return typed.replace(/\s+/g, ' ').trim();
  throw new InvalidArgumentError('It can’t be blank.');
}

async function ask(request: StaffRequest): Promise<void> {
  await (await import('./staff')).staff(readSettings(process.env), request);
}

export function addStaffCommands(program: Command): void {
  const acting = (name: string, description: string): Command =>
    program
      .command(name)
      .description(description)
      .argument('<reference>', REFERENCE)
      .option('--by <name>', 'who is doing it, for the record (default: your login)', filled);
  const who = (by?: string): string => by ?? userInfo().username;

  program
    .command('booking')
    .description('tell a booking’s whole story, with its money')
    .argument('<reference>', REFERENCE)
    .action((reference: string) => ask({ command: 'booking', reference }));

  type RefundOptions = { reason: string; by?: string; operator?: string; paidAnotherWay?: boolean };
  acting('refund', 'give money back out of an operator’s share, leaving the tickets valid')
    .argument('[pounds]', 'such as 18.65 (default: all that is left)', penceOf)
    .requiredOption('--reason <text>', 'why, for the record, which is kept for years: name nobody', filled)
    .option('--operator <name>', 'whose fare it comes from, or part of that name')
    .option('--paid-another-way', 'record that a refund which can’t reach the card has been paid')
    .action((reference: string, pence: number | undefined, options: RefundOptions) =>
      ask({ command: 'refund', reference, pence, ...options, by: who(options.by) }),
    );

  acting('resend', 'send the receipt, or the mail that says how a booking ended, again').action(
    (reference: string, { by }: { by?: string }) => ask({ command: 'resend', reference, by: who(by) }),
  );

  program
    .command('owed')
    .description('list the bookings with a refund, a transfer or a dispute outstanding')
    .action(() => ask({ command: 'owed' }));

  program
    .command('report')
    .description('count searches, bookings and money by day, mode, operator and council area')
    .option('--from <day>', `such as 2027-06-01 (default: the last ${REPORT_DAYS} days)`, dayTyped)
    .option('--to <day>', '(default: today)', dayTyped)
    .option('--by <list>', `one table, by some of ${DIMENSIONS.join(',')}`, dimensionsOf)
    .option('--csv', 'print it for a spreadsheet')
    .action((options: Partial<ReportRequest>) => {
      const to = options.to ?? dayOf(runningClock(readSettings(process.env).CLOCK_START).now());
      const from = options.from ?? dayOf(momentOf(to, { daysOn: 1 - REPORT_DAYS }));
      if (from > to) throw new SetupError(`--from is after ${to}, where the report ends.`);
      return ask({ command: 'report', ...options, from, to });
    });
}
