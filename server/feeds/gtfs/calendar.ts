import { FeedError } from '../feed-error';
import { note } from '../import-report';
import type { FeedService, Reading } from './feed';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const ADDED = 1;
const REMOVED = 2;

export async function readCalendar({ archive, report }: Reading): Promise<Map<string, FeedService>> {
  const services = new Map<string, FeedService>();
  function serviceOf(id: string): FeedService {
    const service = services.get(id) ?? { weeks: [], exceptions: new Map<number, boolean>() };
    services.set(id, service);
    return service;
  }

  await archive.read('calendar.txt', (table) => {
    const id = table.column('service_id');
    const days = WEEKDAYS.map((name) => table.column(name));
    const start = table.column('start_date');
    const end = table.column('end_date');
    return () => {
      const weekdays = days.reduce((bits, day, index) => bits | (day.integer(1) << index), 0);
      const { weeks } = serviceOf(id.required());
      if (end.day() < start.day())
        note(report.skipped, table.fileName, 'services that end before they start', id.text());
      else weeks.push({ firstDay: start.day(), lastDay: end.day(), weekdays });
    };
  });

  await archive.read('calendar_dates.txt', (table) => {
    const id = table.column('service_id');
    const date = table.column('date');
    const type = table.column('exception_type');
    const dayOfRow = date.cached(() => date.day());
    return () => {
      const exception = type.integer();
      if (exception !== ADDED && exception !== REMOVED) throw type.invalid('1 (added) or 2 (removed)');
      const { exceptions } = serviceOf(id.required());
      const isContradicted = exceptions.get(dayOfRow()) === (exception === REMOVED);
      if (isContradicted) {
        note(
          report.mended,
          table.fileName,
          'days both added and removed, by promising no service',
          `${id.text()} ${date.text()}`,
        );
      }
      exceptions.set(dayOfRow(), exception === ADDED && !isContradicted);
    };
  });

  if (services.size === 0) {
    throw new FeedError(archive.nameOf('calendar.txt'), null, 'neither it nor calendar_dates.txt names a service');
  }
  return services;
}
