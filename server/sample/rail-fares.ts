import { type Single, singlesOf } from './fare-tables';
import { digits, fixedRecord } from './fixed-width';
import type { Line } from './line';
import { TRAIN } from './operators';
import { STATIONS } from './places';

/** An end date that never comes, and then a start date. */
const ALWAYS = '3112299901012000';
const NEVER = '31122999';

const ROUTES: Record<string, { code: string; description: string }> = {
  rail: { code: '00001', description: 'SALTIRE ONLY' },
  intercity: { code: '00002', description: 'BORDER ONLY' },
};

/** Prices are in Anytime Day Singles. Fares are set along each line, so no ticket allows a change of trains. */
const TICKETS = [
  { code: 'SDS', name: 'ANYTIME DAY S', type: 'S', singles: 1, restriction: 'NC' },
  { code: 'SDR', name: 'ANYTIME DAY R', type: 'R', singles: 1.6, restriction: 'NC' },
  { code: 'CDR', name: 'OFF-PEAK DAY R', type: 'R', singles: 1.1, restriction: 'OP' },
  { code: 'ADV', name: 'ADVANCE', type: 'S', singles: 0.6, restriction: 'NC', network: 'intercity' },
];

/** Each is for weekday mornings. */
const RESTRICTIONS = [
  { code: 'OP', until: '0914', isMinimumFare: false },
  { code: 'R1', until: '0959', isMinimumFare: true },
  { code: 'R9', until: '0929', isMinimumFare: false },
];

const STATUSES = [
  { code: '001', perMille: 500, minPence: 0 },
  { code: '003', perMille: 334, minPence: 0 },
  { code: '004', perMille: 810, minPence: 100 },
];

const RAILCARDS = [
  { code: 'YNG', child: 'XXX', restriction: 'R1' },
  { code: 'TST', child: 'XXX', restriction: 'R1' },
  { code: 'VET', child: '004', restriction: 'R1' },
  { code: '2TR', child: 'XXX', restriction: 'R9' },
  { code: 'FAM', child: '004', restriction: '' },
  { code: 'SRN', child: 'XXX', restriction: '' },
  { code: 'DIS', child: 'XXX', restriction: '' },
];

const stations = [...STATIONS.values()];

/** Three letters for each station, by its id. They are invented, and begin with Z so as to look it. */
export const STATION_CODES = new Map(
  stations.map(({ id }, at) => [id, `Z${String.fromCharCode(65 + Math.floor(at / 26), 65 + (at % 26))}`]),
);
const LOCATION_CODES = new Map(stations.map(({ id }, at) => [id, digits(at + 1, 4)]));

function flowRecords({ network, from, to, pence }: Single, index: number): string[] {
  const id = digits(index + 1, 7);
  const ends = `${LOCATION_CODES.get(from)}${LOCATION_CODES.get(to)}`;
  const fares = TICKETS.filter((ticket) => (ticket.network ?? network) === network).map(
    ({ code, singles, restriction }) =>
      `RT${id}${code}${digits(Math.round((pence * singles) / 10) * 10, 8)}${restriction}`,
  );
  return [fixedRecord({ 0: `RF${ends}${ROUTES[network].code}000AS${ALWAYS}`, 39: `00Y${id}` }), ...fares];
}

/** The sample's rail fares, in the Rail Delivery Group's format. */
export function railFareFiles(lines: readonly Line[]): Record<string, string> {
  const files = {
    LOC: stations.map(({ id, name }) =>
      fixedRecord({
        0: 'RL',
        9: ALWAYS,
        36: `${LOCATION_CODES.get(id)}${name.toUpperCase().slice(0, 16)}`,
        56: `${STATION_CODES.get(id)}`,
      }),
    ),
    RTE: Object.values(ROUTES).map(({ code, description }) =>
      fixedRecord({ 0: `RR${code}${ALWAYS}`, 31: description }),
    ),
    TTY: TICKETS.map(({ code, name, type }) =>
      fixedRecord({ 0: `R${code}${ALWAYS}`, 28: name, 43: `2${type}S${NEVER}001001`, 111: '01' }),
    ),
    FFL: singlesOf(lines.filter(({ operator }) => operator.routeType === TRAIN)).flatMap(flowRecords),
    RST: [
      fixedRecord({ 0: 'RRHCNC', 136: 'NNN' }),
      ...RESTRICTIONS.flatMap(({ code, until, isMinimumFare }) => [
        fixedRecord({
          0: `RRHC${code}`,
          36: `On weekdays, leave after ${until.slice(0, 2)}:${until.slice(2)}`,
          136: 'NNN',
        }),
        `RHDC${code}01011231YYYYYNN`,
        ...['O', 'R'].map((way) => `RTRC${code}0001${way}0430${until}D   TA${isMinimumFare ? 'Y' : 'N'}`),
      ]),
      ...RAILCARDS.filter(({ restriction }) => restriction).map(({ code, restriction }) =>
        fixedRecord({ 0: `RRRC${code}0001`, 22: restriction }),
      ),
    ],
    RLC: RAILCARDS.map(({ code, child }) => fixedRecord({ 0: `${code}${ALWAYS}`, 118: `003${child}` })),
    RCM: RAILCARDS.filter(({ restriction }) => restriction === 'R1').flatMap((card) =>
      TICKETS.map(({ code }) => `${card.code}${code}${ALWAYS}${digits(1200, 8)}`),
    ),
    DIS: STATUSES.flatMap(({ code, perMille, minPence }) => [
      fixedRecord({ 0: `S${code}${ALWAYS}`, 79: digits(minPence, 8), 97: 'YY' }),
      `D${code}${NEVER}01L${perMille}`,
    ]),
  };
  return Object.fromEntries(
    Object.entries(files).map(([extension, records]) => [`SAMPLE.${extension}`, records.join('\n')]),
  );
}
