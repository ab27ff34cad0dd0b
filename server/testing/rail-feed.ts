import { digits, fixedRecord } from '../sample/fixed-width';

/** An end date that never comes, and then a start date. */
export const ALWAYS = '3112299901012020';

const TICKET_TYPES = {
  SDS: 'ANYTIME DAY S  2S',
  SDR: 'ANYTIME DAY R  2R',
  CDS: 'OFF-PEAK DAY S 2S',
  CDR: 'OFF-PEAK DAY R 2R',
  SVR: 'OFF-PEAK R     2R',
  ADV: 'ADVANCE        2S',
  FDS: 'ANYTIME DAY 1S 1S',
  UPG: 'OFF-PEAK UPGRDE2S',
  '7DS': 'SEVEN DAY      2N',
};

/** A station's location code is its CRS code and a 0. Groups and clusters have four letters of their own. */
export const nlcOf = (code: string): string => code.padEnd(4, '0');

export interface RailFeedText {
  /** `EDB`, or `GLQ GLAS` for one in a group, with any name after a colon. */
  stations: string[];
  /** `GAL>EDB SDS 1310, CDR 1390 H1`, with `=` for a reversible flow, and `GAL>EDB/00027/ddmmyyyyddmmyyyy` for more. */
  flows: string[];
  /** Descriptions, by route code. */
  routes?: Record<string, string>;
  /** Further records, by file extension. */
  more?: Record<string, string[]>;
}

export function restriction(code: string, ...times: string[]): string[] {
  return [
    fixedRecord({ 0: `RRHC${code}`, 36: 'NOT IN THE PEAKS', 136: 'NNY' }),
    ...times.map((time, at) =>
      fixedRecord({
        0: `RTRC${code}${digits(at + 1, 4)}${time.replace(/ min$/, '')}`,
        23: time.endsWith(' min') ? 'TAY' : 'TAN',
      }),
    ),
  ];
}

/** The files of a rail fares feed. */
export function railFeedOf({ stations, flows, routes = {}, more = {} }: RailFeedText): {
  files: Record<string, string>;
} {
  const own: Record<string, string[]> = {
    LOC: stations.map((text) => {
      const [codes, name = codes] = text.split(':');
      const [crs, group = crs] = codes.split(' ');
      return fixedRecord({ 0: 'RL', 9: ALWAYS, 36: nlcOf(crs) + name, 56: crs, 69: nlcOf(group) });
    }),
    TTY: Object.entries(TICKET_TYPES).map(([code, text]) =>
      fixedRecord({ 0: `R${code}${ALWAYS}`, 28: `${text}S31122999001001`, 111: '01' }),
    ),
    RTE: Object.entries(routes).map(([code, text]) => fixedRecord({ 0: `RR${code}${ALWAYS}`, 31: text })),
    FFL: flows.flatMap((text, at) => {
      const [, from, way, to, route = '00000', dates = ALWAYS, fares] =
        /^(\w+)([>=])(\w+)(?:\/(\d+))?(?:\/(\d+))? (.*)$/.exec(text) ?? [];
      const id = digits(at + 1, 7);
      return [
        `RF${nlcOf(from)}${nlcOf(to)}${route}000A${way === '=' ? 'R' : 'S'}${dates}SCR00Y${id}`,
        ...fares.split(', ').map((fare) => {
          const [code, pence, restrictionCode = ''] = fare.split(' ');
          return `RT${id}${code}${digits(Number(pence), 8)}${restrictionCode}`;
        }),
      ];
    }),
  };
  const files = [...new Set([...Object.keys(own), ...Object.keys(more)])].map((extension) => {
    const records = ['/!! Start of file', ...(own[extension] ?? []), ...(more[extension] ?? []), '/!! End of file', ''];
    return [`RJFAF001.${extension}`, records.join('\r\n')] as const;
  });
  return { files: Object.fromEntries(files) };
}
