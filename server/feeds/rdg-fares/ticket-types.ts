import type { RailReading } from './railway';
import { codeOf, InForce, readRecords } from './records';

/** The shortest month, so that a return is never offered a day too late. */
const MONTH_DAYS = 28;

/** The feed also prices upgrades, staff tickets, packages and tests, and only a name tells them from these. */
const WALK_UP = /^(?<time>ANYTIME|(?<super>SUP(ER)? ?)?OFF.?P(EA)?K)(?<day> DA?Y)?( (S|R|SGL|RTN|SINGLE|RETURN))?$/;

export interface TicketType {
  code: string;
  /** Small, and its own. */
  number: number;
  /** Null for an Advance. */
  name: string | null;
  isDayTicket: boolean;
  /** For a return: how many days after the way out the way back may be. */
  back: { minDays: number; maxDays: number } | null;
  discountCategory: number;
  lastDay: number;
}

export interface TicketTypes {
  /** Standard-class singles and returns that anyone can buy, by `codeOf`. */
  offered: Map<number, TicketType>;
  hasAdvance: boolean;
}

async function readValidities({ files, firstDay }: RailReading): Promise<InForce<NonNullable<TicketType['back']>>> {
  const validities = new InForce<NonNullable<TicketType['back']>>(firstDay);
  await readRecords(files.get('TVL'), (record) => {
    const [days, months, afterDays, afterMonths] = [42, 44, 46, 48].map((at) => record.number(at, 2, 'validity'));
    // A return that must wait for a named weekday is sure to be good a week on.
    const minDays = Math.max(afterDays + afterMonths * 31, record.text(50, 2) === '' ? 0 : 7);
    const maxDays = Math.max(0, days + months * MONTH_DAYS - (months === 0 ? 1 : 0));
    validities.add(record.text(0, 2), record.day(2, 'end date'), { minDays, maxDays });
  });
  return validities;
}

/** Reads the ticket types (TTY) and their validities (TVL). */
export async function readTicketTypes(reading: RailReading): Promise<TicketTypes> {
  const validities = await readValidities(reading);
  const types = new InForce<TicketType>(reading.firstDay);
  await readRecords(reading.files.get('TTY'), (record) => {
    record.checkIsRefresh();
    const [code, description, lastDay] = [record.text(1, 3), record.text(28, 15), record.day(4, 'end date')];
    const type = record.choice(44, 'SRN', 'ticket type');
    const isForOne = record.number(57, 3, 'least number of passengers') <= 1;
    if (record.letter(43) !== '2' || type === 'N' || !isForOne) return;
    const words = WALK_UP.exec(description.toUpperCase())?.groups;
    const isReserved = !' N'.includes(record.letter(98));
    const isAdvance = type === 'S' && /^ADVANCE\b/i.test(description);
    if (!isAdvance && (!words || isReserved || !' N'.includes(record.letter(107)))) return;

    const isDayTicket = Boolean(words?.day);
    const time = words?.time === 'ANYTIME' ? 'Anytime' : words?.super ? 'Super Off-Peak' : 'Off-Peak';
    const usual = { minDays: 0, maxDays: isDayTicket ? 0 : MONTH_DAYS };
    types.add(code, lastDay, {
      code,
      number: record.line,
      name: isAdvance ? null : `${time}${isDayTicket ? ' Day' : ''} ${type === 'R' ? 'Return' : 'Single'}`,
      isDayTicket,
      back: type === 'R' ? (validities.get(record.text(75, 2)) ?? usual) : null,
      discountCategory: record.optionalNumber(111, 2, 'discount category') ?? 0,
      lastDay: record.day(46, 'last valid day'),
    });
  });
  const offered = new Map(types.values().map((type) => [codeOf(type.code), type]));
  return { offered, hasAdvance: types.values().some(({ name }) => name === null) };
}
