import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import type { Railcard, Traveller } from '@/lib/domain/journey/travellers';

import { FareBook } from '../../fares/tickets/fare-book';
import { digits, fixedRecord } from '../../sample/fixed-width';
import { faresOf, type PricedNetwork } from '../../testing/priced-rides';
import { ALWAYS, nlcOf, railFeedOf, type RailFeedText, restriction } from '../../testing/rail-feed';
import { realData, withoutRealData } from '../../testing/real-data';
import { describeReport } from '../import-report';
import type { TextOptions } from '../../testing/timetable-text';

const TRAINS = `
  Early [rail id=C10001_20260101]  TWB 07:55  GAL 08:00  SOI 08:10  EDB 08:55
  Late [rail id=C10002_20260101]  TWB 10:55  GAL 11:00  SOI 11:10  EDB 11:55
  Teatime [rail]  EDB 17:00  SOI 17:45  GAL 17:55  TWB 18:00
  Evening [rail]  EDB 20:00  SOI 20:45  GAL 20:55  TWB 21:00
  Down [rail]  SOI 10:30  GAL 10:40
  Stopper [rail]  EDB 12:10  FKK 12:40  GLQ 13:00
  Fast [rail]  EDB 12:15  GLQ 12:55
  South [rail]  EDB 12:20  CRS 12:50  GLC 13:30
  Home [rail]  GLC 19:00  CRS 19:30  EDB 19:55
  Bus  GAL 11:00  EDB 12:30`;
const PLACES = {
  EDB: { lat: 55.952, lon: -3.189 },
  FKK: { lat: 55.992, lon: -3.792 },
  GLQ: { lat: 55.862, lon: -4.251 },
  GLC: { lat: 55.858, lon: -4.258 },
  CRS: { lat: 55.691, lon: -3.668 },
};
const STATIONS = ['TWB', 'GAL', 'SOI', 'EDB:EDINBURGH', 'FKK:FALKIRK HIGH', 'CRS:CARSTAIRS', 'GLQ GLAS', 'GLC GLAS'];
const PEAK = restriction('H1', 'O04300914D', 'R04300914D', 'O16431758DEDB', 'R16431758DEDB');
const BORDERS = 'GAL=EDB SDS 1310, SDR 2120, CDR 1390 H1, FDS 100, UPG 200, 7DS 300';
const SATURDAY = '2027-06-05';
const ADULT: Traveller = { age: 'adult' };
const CHILD: Traveller = { age: 'child' };
const holder = (railcard: Railcard): Traveller => ({ age: 'adult', railcard });

function railway(feed: Partial<RailFeedText>, options: TextOptions = {}, trains = TRAINS): Promise<PricedNetwork> {
  const more = { ...feed.more, RST: [...PEAK, ...(feed.more?.RST ?? [])] };
  const railFares = railFeedOf({ stations: STATIONS, flows: [BORDERS], ...feed, more });
  return faresOf(trains, { places: PLACES, ...options, railFares });
}

describe('singles and returns', () => {
  it('sells the off-peak return only when both trains allow it', async () => {
    const { describe: priced } = await railway({});
    expect(priced(['Late GAL EDB'])).toEqual([1310]);
    expect(priced(['Late GAL EDB', '|', 'Evening EDB GAL'])).toEqual([1390, 'included']);
    expect(priced(['Early GAL EDB', '|', 'Evening EDB GAL'])).toEqual([2120, 'included']);
    expect(priced(['Late GAL EDB', '|', 'Teatime EDB GAL'])).toEqual([2120, 'included']);
    expect(priced([`Early GAL EDB ${SATURDAY}`, '|', `Teatime EDB GAL ${SATURDAY}`])).toEqual([1390, 'included']);
    expect(priced(['Bus GAL EDB'])).toEqual(['unknown']);
  });

  it('names the ticket, its conditions and the saving', async () => {
    const [out, back] = (await railway({})).price(['Late GAL EDB', '|', 'Evening EDB GAL'], [ADULT, CHILD, ADULT]);
    const conditions = [
      'Not valid on some trains: “NOT IN THE PEAKS”, rail restriction H1.',
      'Come back the same day.',
    ];
    const between = { fromName: 'GAL', toName: 'EDB' };
    expect(out.priceLines).toMatchObject([
      {
        kind: 'adult',
        name: 'Off-Peak Day Return',
        quantity: 2,
        pence: 2780,
        ticket: { travellers: [0, 2], use: 'bought', between, conditions, savingPence: 1230 },
      },
      { kind: 'child', name: 'Off-Peak Day Return', pence: 695, ticket: { travellers: [1], savingPence: 615 } },
    ]);
    expect(back.priceLines).toMatchObject([{ pence: 0, ticket: { use: 'included' } }, { pence: 0 }]);
  });

  it('goes one way on a return that is cheaper than the single', async () => {
    const network = await railway({ flows: ['GAL=EDB SDS 1310, CDR 1260 H1'] });
    expect(network.price(['Late GAL EDB'])[0].priceLines).toMatchObject([
      { name: 'Off-Peak Day Return', pence: 1260, ticket: { savingPence: 50 } },
    ]);
    expect(network.describe(['Early GAL EDB'])).toEqual([1310]);
  });

  it('keeps a day return to its day, and a period return to its validity', async () => {
    const flows = ['GAL=EDB SDS 1310, SDR 2120, SVR 2400'];
    const backOn = (network: PricedNetwork, date: string) =>
      network.describe(['Late GAL EDB', '|', `Evening EDB GAL ${date}`]);
    const network = await railway({ flows });
    expect(backOn(network, '2027-06-02')).toEqual([2400, 'included']);
    expect(backOn(network, '2027-07-15')).toEqual([1310, 1310]);

    const feed = railFeedOf({
      stations: STATIONS,
      flows,
      more: { TVL: [fixedRecord({ 0: `05${ALWAYS}`, 38: '010005000000' })] },
    });
    feed.files['RJFAF001.TTY'] = feed.files['RJFAF001.TTY'].replace(/^(RSVR.{71})../m, '$105');
    const fiveDays = await faresOf(TRAINS, { railFares: feed });
    expect([backOn(fiveDays, '2027-06-05'), backOn(fiveDays, '2027-06-06')]).toEqual([
      [2400, 'included'],
      [1310, 1310],
    ]);
  });

  it("comes back from another station of a group, but not of a cluster, and not on a station's own fare", async () => {
    const day = ['Fast EDB GLQ', '|', 'Home GLC EDB'];
    const singles = 'EDB=GLAS SDS 1900';
    expect((await railway({ flows: [`${singles}, SDR 3000`] })).describe(day)).toEqual([3000, 'included']);
    expect((await railway({ flows: [singles, 'EDB=GLQ SDR 3000'] })).describe(day)).toEqual([1900, 1900]);
    const FSC = ['GAL', 'TWB'].map((crs) => `RQ001${nlcOf(crs)}${ALWAYS}`);
    const clustered = await railway({ flows: ['Q001=EDB SDS 1400, SDR 2000'], more: { FSC } });
    expect(clustered.describe(['Late GAL EDB', '|', 'Evening EDB GAL'])).toEqual([2000, 'included']);
    expect(clustered.describe(['Late GAL EDB', '|', 'Evening EDB TWB'])).toEqual([1400, 1400]);
  });

  it('says where an Advance fare may be cheaper, and never sells one', async () => {
    const network = await railway({ flows: [BORDERS, 'EDB=GLAS SDS 1900, ADV 600'] });
    const lines = ['Fast EDB GLQ', 'Late GAL EDB'].map((ride) => network.price([ride])[0].priceLines[0]);
    expect(lines).toMatchObject([{ pence: 1900, ticket: { hasAdvance: true } }, { ticket: { hasAdvance: false } }]);
  });
});

describe('which fare applies', () => {
  const FSC = ['GAL', 'TWB'].map((crs) => `RQ001${nlcOf(crs)}${ALWAYS}`);
  const nonDerivable = (ticket: string, card: string, suppress: string, adult: number, child: number) =>
    fixedRecord({
      0: `RGAL0EDB000000${card.padEnd(3)}${ticket}O${ALWAYS}`,
      45: `${suppress}${digits(adult, 8)}${digits(child, 8)}  Y`,
    });

  it("takes a station's own flow over its cluster's, even when dearer, and one direction unless it is reversible", async () => {
    const { describe: priced } = await railway({
      flows: ['Q001=EDB SDS 1200, CDS 1250', 'GAL>EDB SDS 1310'],
      more: { FSC },
    });
    expect([priced(['Late GAL EDB']), priced(['Late TWB EDB']), priced(['Evening EDB GAL'])]).toEqual([
      [1310],
      [1200],
      [1200],
    ]);
  });

  it('changes fare on the day that a flow does', async () => {
    const flows = ['GAL>EDB/00000/0106202701012020 SDS 1310', 'GAL>EDB/00000/3112299902062027 SDS 1370'];
    const { describe: priced } = await railway({ flows });
    expect([priced(['Late GAL EDB']), priced(['Late GAL EDB 2027-06-02'])]).toEqual([[1310], [1370]]);
  });

  it('lets non-derivable fares replace and suppress a flow, for everyone or for one railcard', async () => {
    const NFO = [
      nonDerivable('SDS', '', 'N', 1500, 100),
      nonDerivable('SDS', 'SRN', 'N', 1250, 99999999),
      nonDerivable('CDR', '', 'Y', 0, 0),
    ];
    const { describe: priced } = await railway({ more: { NFO } });
    expect([ADULT, CHILD, holder('SRN')].flatMap((who) => priced(['Late GAL EDB'], [who]))).toEqual([1500, 100, 1250]);
    expect(priced(['Late GAL EDB', '|', 'Evening EDB GAL'])).toEqual([2120, 'included']);
  });

  it('finds stations by stop_code where the ids are ATCO codes, and by the id of their parent', async () => {
    const stops = `stop_id,stop_code,stop_name,stop_lat,stop_lon,location_type,parent_station
      9100GALASHL,GAL,Galashiels,55.6,-2.8,0,\n9100EDINBUR7,,Waverley,55.95,-3.19,0,EDB\nEDB,,Edinburgh,55.95,-3.19,1,`;
    const network = await railway(
      {},
      { files: { 'stops.txt': stops } },
      'Late [rail]  9100GALASHL 11:00  9100EDINBUR7 11:55',
    );
    expect(network.describe(['Late Galashiels Waverley'])).toEqual([1310]);
  });
});

describe('routes', () => {
  const glasgow = async (description: string, more = {}, options: TextOptions = {}) => {
    const flows = ['EDB=GLAS SDS 1900', 'EDB=GLAS/00001 SDS 1500'];
    const network = await railway({ flows, routes: { '00001': description }, more }, options);
    return ['Stopper EDB GLQ', 'Fast EDB GLQ', 'South EDB GLC'].flatMap((ride) => network.describe([ride]));
  };

  it.each([
    ['.', [1500, 1500, 1500]],
    ['VIA FALKIRK', [1500, 1900, 1900]],
    ['NOT VIA FALKIRK', [1900, 1900, 1500]],
    ['NOT CRSTRS', [1500, 1900, 1900]],
    ['LNER ONLY', [1900, 1900, 1900]],
    ['TEST ONLY', [1500, 1500, 1500]],
    ['TEST & CONNECTNS', [1900, 1900, 1900]],
    ['NOT VIA NARNIA', [1900, 1900, 1900]],
  ])('judges %s', async (description, expected) => {
    expect(await glasgow(description)).toEqual(expected);
  });

  it("reads a route's listed stations, and an operator's code", async () => {
    expect(await glasgow('SOUTHERLY', { RTE: ['RL000013112299970 CRS0CRSI'] })).toEqual([1900, 1900, 1500]);
    const agency =
      'agency_id,agency_name,agency_url,agency_timezone,agency_noc\ntest,East Coast,https://example.org,Europe/London,=GR';
    expect(await glasgow('LNER ONLY', {}, { files: { 'agency.txt': agency } })).toEqual([1500, 1500, 1500]);
  });

  it('sells a through ticket or a split one, and none for doubling back', async () => {
    const through = async (pence: number) => {
      const network = await railway({ flows: [BORDERS, 'EDB=GLAS SDS 1900', `GAL=GLAS SDS ${pence}`] });
      return network.describe(['Late GAL EDB', 'Fast EDB GLQ']);
    };
    expect([await through(2500), await through(3500)]).toEqual([
      [2500, 'included'],
      [1310, 1900],
    ]);
    const network = await railway({ flows: [BORDERS, 'SOI=EDB SDS 1100', 'SOI=GAL SDS 400'] });
    expect(network.describe(['Down SOI GAL', 'Late GAL EDB'])).toEqual([400, 1310]);
  });
});

describe('restrictions', () => {
  const offPeakOn = async (RST: string[], rides: string[], trains = TRAINS) => {
    const network = await railway({ flows: ['GAL=EDB SDS 1310, CDS 900 X1'], more: { RST } }, {}, trains);
    return rides.map((ride) => network.describe([ride])[0] === 900);
  };
  const BOTH = ['Early GAL EDB', 'Late GAL EDB'];

  it('follows arrivals, date bands, operators and the set to come', async () => {
    expect(await offPeakOn(restriction('X1', 'O11301200AEDB'), BOTH)).toEqual([true, false]);
    const mornings = restriction('X1', 'O04300914D');
    const days = ['Early GAL EDB', `Early GAL EDB ${SATURDAY}`, 'Early GAL EDB 2027-07-03'];
    expect(await offPeakOn([...mornings, 'RHDCX106010630NNNNNYN'], days)).toEqual([true, false, true]);
    expect(await offPeakOn([...mornings, 'RHDCX101011231YYYYYYY', 'RTDCX10001O07010731NNNNNYN'], days)).toEqual([
      true,
      true,
      false,
    ]);
    // This timetable does not say which operator its trains are, so they may be the one that is restricted.
    expect(await offPeakOn([...mornings, 'RTTCX10001OGR'], BOTH)).toEqual([false, true]);
    const toCome = [
      'RRDF0206202731122027',
      ...restriction('X1', 'O10001200D').map((record) => record.replace('CX1', 'FX1')),
    ];
    expect(await offPeakOn([...mornings, ...toCome], [...BOTH, ...BOTH.map((ride) => `${ride} 2027-06-02`)])).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it('bars a named train, and every train where the timetable does not name them', async () => {
    const RST = [...restriction('X1'), 'RSRCX1C10001ONN'];
    expect(await offPeakOn(RST, BOTH)).toEqual([false, true]);
    expect(await offPeakOn(RST, BOTH, TRAINS.replace(/ id=\w+/g, ''))).toEqual([false, false]);
  });

  it('does not sell a ticket whose restriction is not described, and says so', async () => {
    const network = await railway({ flows: ['GAL=EDB SDS 1310, CDS 900 X1'] });
    expect(network.describe(['Late GAL EDB'])).toEqual([1310]);
    expect(describeReport(network.report).join()).toMatch(/restrictions that the feed does not describe.*\(X1\)/);
  });
});

describe('railcards', () => {
  it.each<[string, Traveller[], string, number | string]>([
    ['a child', [CHILD], 'Early', 655],
    ['a senior', [holder('SRN')], 'Early', 'about 870'],
    ['16-25 after 10:00', [holder('YNG')], 'Late', 'about 870'],
    ['16-25 before', [holder('YNG')], 'Early', 'about 1200'],
    ['Two Together', [holder('2TR'), holder('2TR')], 'Late', 'about 1740'],
    ['Two Together before 09:30', [holder('2TR'), holder('2TR')], 'Early', 2620],
    ['half of a Two Together', [holder('2TR'), ADULT], 'Late', 2620],
    ['a family', [holder('FAM'), ADULT, CHILD, CHILD], 'Early', `about ${2 * 870 + 2 * 260}`],
    ['a family card with no child', [holder('FAM'), ADULT], 'Late', 2620],
    ['a disabled person and one of two companions', [ADULT, holder('DIS'), ADULT], 'Late', `about ${2 * 870 + 1310}`],
  ])('estimates %s from the published terms', async (_, travellers, train, expected) => {
    expect((await railway({})).describe([`${train} GAL EDB`], travellers)).toEqual([expected]);
  });

  it('lifts the minimum fare in July for 16-25, and not for 26-30', async () => {
    const { describe: priced } = await railway({});
    expect([holder('YNG'), holder('TST')].flatMap((who) => priced(['Early GAL EDB 2027-07-06'], [who]))).toEqual([
      'about 870',
      'about 1200',
    ]);
  });

  it("takes exact prices from the feed's own railcard records", async () => {
    const more = {
      RLC: [fixedRecord({ 0: `YNG${ALWAYS}`, 118: '003XXX' })],
      DIS: [fixedRecord({ 0: `S003${ALWAYS}`, 97: 'YY' }), 'D00331122999010400'],
      RCM: [`YNGSDS${ALWAYS}00001100`],
      RST: [
        ...restriction('R1', 'O04300959D min'),
        fixedRecord({ 0: 'RRRCYNG0001', 22: 'R1' }),
        fixedRecord({ 0: 'RRRCYNG0002CDR', 24: 'Y' }),
        fixedRecord({ 0: 'RRRCYNG0003', 19: 'EDB', 24: 'Y' }),
      ],
    };
    const network = await railway({ more });
    const priced = (...rides: string[]) => network.describe(rides, [holder('YNG')]);
    expect([priced('Late GAL EDB'), priced('Early GAL EDB'), priced('Evening EDB GAL')]).toEqual([
      [785],
      [1100],
      [1310],
    ]);
    expect(priced('Late GAL EDB', '|', 'Evening EDB GAL')).toEqual([1270, 'included']);
  });
});

describe('a damaged feed', () => {
  it.each<[string, (text: string) => string, string]>([
    ['FFL', (text) => text.replace('00001310', '0000131O'), 'FFL, line 3: the fare "0000131O" is not 8 digits'],
    ['FFL', (text) => text.slice(0, text.indexOf('2120')), 'FFL, line 4: the record ends before its fare'],
    ['FFL', (text) => text.slice(0, text.indexOf('RT0000001SDR')), 'FFL, line 3: the file is cut short'],
    [
      'FFL',
      (text) => text.replace('RT0000001', 'RT0000009'),
      'FFL, line 3: the flow id "0000009" is not that of any flow',
    ],
    ['FFL', (text) => text.replace('31122999', '32122999'), 'FFL, line 2: the end date "32122999" is not a date'],
    ['FFL', (text) => text.replace('RFGAL', 'IFGAL'), 'FFL, line 2: it is a file of changes'],
    ['RST', (text) => text.replace('0914', '0974'), 'RST, line 3: the time "0974" is not a time of day'],
    ['LOC', (text) => text.replace(/ ([A-Z]{3}) /g, ' QQQ '), 'LOC: none of its stations is in the timetable'],
  ])('is refused for its %s file', async (extension, damage, message) => {
    const { files } = railFeedOf({ stations: STATIONS, flows: [BORDERS], more: { RST: PEAK } });
    files[`RJFAF001.${extension}`] = damage(files[`RJFAF001.${extension}`]);
    await expect(faresOf(TRAINS, { railFares: { files } })).rejects.toThrow(`test railFares/RJFAF001.${message}`);
  });

  it('is not a feed with other line ends, a byte-order mark or lower-case names', async () => {
    const { files } = railFeedOf({ stations: STATIONS, flows: [BORDERS], more: { RST: PEAK } });
    const saved = Object.entries(files).map(([name, text]) => [
      name.toLowerCase(),
      `\uFEFF${text.replace(/ *\r/g, '')}`,
    ]);
    const network = await faresOf(TRAINS, { railFares: { files: Object.fromEntries(saved) } });
    expect(network.describe(['Late GAL EDB'])).toEqual([1310]);
  });
});

it.skipIf(withoutRealData)('gives every known fare of the real slice, and no other by any route', async () => {
  const names: Record<string, string> = {
    ...{ SDS: 'Anytime Day Single', SDR: 'Anytime Day Return', SOS: 'Anytime Single', SOR: 'Anytime Return' },
    ...{ CDS: 'Off-Peak Day Single', CDR: 'Off-Peak Day Return', SVS: 'Off-Peak Single', SVR: 'Off-Peak Return' },
  };
  const rows = readFileSync(realData('answers/rail-fares.csv'), 'utf8')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((row) => row.split(','));
  const stations = [...new Set(rows.flatMap(([from, to]) => [from, to]))];
  const train = `All [rail]  ${stations.map((crs, at) => `${crs} ${10 + Math.floor(at / 60)}:${digits(at % 60, 2)}`).join('  ')}`;
  const { fares, schedule } = await faresOf(train, { railFares: { path: realData('fares/RJFAF001.ZIP') } });

  const book = new FareBook(fares, { age: 'adult', busPass: false, railcard: null, buysFor: ['adult'] });
  const placeOf = (crs: string) => fares.placeOfStop[schedule.stops.id.indexOf(crs)];
  const found = [...new Set(rows.map(([from, to]) => `${from} ${to}`))].flatMap((pair) => {
    const [from, to] = pair.split(' ').map(placeOf);
    return book.onSale(0, from, to, []).flatMap((row) => {
      const { name, terms } = book.productAt(row);
      const isByAnyRoute = !terms.some((term) => term.includes('by way of'));
      return name && isByAnyRoute
        ? `${pair} ${name} ${fares.prices.adultPence[row]} ${/restriction (..)/.exec(terms[0])?.[1] ?? ''}`
        : [];
    });
  });
  const expected = rows.map(
    ([from, to, code, pence, restricted]) => `${from} ${to} ${names[code]} ${pence} ${restricted}`,
  );
  const [known, read] = [new Set(expected), new Set(found)];
  expect(expected.filter((fare) => !read.has(fare))).toEqual([]);
  // Queen Street has one fare of its own to Perth, and those of the Glasgow group stand beside it.
  expect(found.filter((fare) => !known.has(fare) && !/GLQ PTH|PTH GLQ/.test(fare))).toEqual([]);
  expect(expected).toHaveLength(15_829);
});
