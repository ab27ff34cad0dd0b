import { badRowsIn, causesIn, refuseIfMisleading } from '../csv/bad-rows';
import { FeedError } from '../feed-error';
import { note } from '../import-report';
import type { FeedService, Reading } from './feed';
import { readRows } from './tables';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const ADDED = 1;
const REMOVED = 2;

export async function readCalendar(reading: Reading): Promise<Map<string, FeedService>> {
  const { archive, report } = reading;
  const services = new Map<string, FeedService>();
  function serviceOf(id: string): FeedService {
    const service = services.get(id) ?? { weeks: [], exceptions: new Map<number, boolean>() };
    services.set(id, service);
    return service;
  }

  const weekly = await readRows(reading, 'calendar.txt', (table) => {
    const id = table.column('service_id');
    const days = WEEKDAYS.map((name) => table.column(name));
    const start = table.column('start_date');
    const end = table.column('end_date');
    return () => {
      const weekdays = days.reduce((bits, day, index) => bits | (day.integer(1) << index), 0);
      const [firstDay, lastDay] = [start.day(), end.day()];
      const { weeks } = serviceOf(id.required());
      if (lastDay < firstDay) note(report.skipped, table.fileName, 'services that end before they start', id.text());
      else weeks.push({ firstDay, lastDay, weekdays });
    };
  });

  const dates = await readRows(reading, 'calendar_dates.txt', (table) => {
    const id = table.column('service_id');
    const date = table.column('date');
    const type = table.column('exception_type');
    const dayOfRow = date.cached(() => date.day());
    return () => {
      const [day, exception] = [dayOfRow(), type.integer()];
      if (exception !== ADDED && exception !== REMOVED) throw type.invalid('1 (added) or 2 (removed)');
      const { exceptions } = serviceOf(id.required());
      const isContradicted = exceptions.get(day) === (exception === REMOVED);
      if (isContradicted) {
        note(
          report.mended,
          table.fileName,
          'days both added and removed, by promising no service',
          `${id.text()} ${date.text()}`,
        );
      }
      exceptions.set(day, exception === ADDED && !isContradicted);
    };
  });

  const [weeklyFile, datesFile] = [archive.nameOf('calendar.txt'), archive.nameOf('calendar_dates.txt')];
  for (const [id, { weeks, exceptions }] of services) {
    if (weeks.length > 0 || exceptions.size === 0 || [...exceptions.values()].includes(true)) continue;
    // Its id is misspelt, or its own row was bad, and then its trips are lost.
    note(report.skipped, datesFile, 'services that have days removed, but none to remove them from', id);
    if (weekly.lost > 0) services.delete(id);
  }
  refuseIfMisleading(datesFile, 'dates', dates, badRowsIn(report, datesFile));
  if (services.size === 0) {
    const causes = causesIn([weeklyFile, datesFile].flatMap((file) => badRowsIn(report, file)));
    throw new FeedError(
      weeklyFile,
      null,
      `neither it nor calendar_dates.txt names a service${causes && `: ${causes}`}`,
    );
  }
  return services;
}
