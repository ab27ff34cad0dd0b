import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import type { Traveller } from '@/lib/domain/journey/travellers';

import { faresOf, type PricedNetwork } from '../../testing/priced-rides';
import { realData, withoutRealData } from '../../testing/real-data';
import { scratchFolder } from '../../testing/scratch-folder';
import { describeReport } from '../import-report';
import type { ArchiveSource } from '../zip/archive';

const CHILD: Traveller[] = [{ age: 'child' }];
const [MONDAY, WEDNESDAY, SATURDAY] = ['2027-05-31', '2027-06-02', '2027-06-05'];

function buses(operatorCode: string, timetable: string, netexFares: ArchiveSource, files = {}): Promise<PricedNetwork> {
  const agency = `agency_id,agency_name,agency_url,agency_timezone,agency_noc\ntest,Test,https://example.org,Europe/London,${operatorCode}`;
  return faresOf(timetable, { files: { 'agency.txt': agency, ...files }, netexFares });
}

const reportOf = ({ report }: PricedNetwork): string => describeReport(report).join('\n');

describe.skipIf(withoutRealData)('real files, with the fares that can be read in them', () => {
  const real = (name: string) => ({ path: realData(`fares/netex/${name}.xml`) });
  const line = (name: string, ...stops: string[]) =>
    [stops, stops.toReversed()]
      .map((calls, way) => `${name}  ${calls.map((stop, at) => `${stop} 1${way}:${10 + at}`).join('  ')}`)
      .join('\n');

  it("reads Lynx's fare stages, which hold both ways", async () => {
    const network = await buses(
      'LYNX',
      line('39', '2900K13142', '2900K1322', '2900W3414', '2900W471', '2900M0115'),
      real('lynx-39-single'),
    );
    const rides = [
      '2900K13142 2900M0115',
      '2900K1322 2900W3414',
      '2900W471 2900M0115',
      '2900M0115 2900K13142',
      '2900K13142 2900K1322',
    ];
    expect(rides.flatMap((ride) => network.describe([`39 ${ride}`]))).toEqual([320, 220, 250, 320, 'unknown']);
  });

  it("calls Travel Wright's expired fares estimates, on a line with a brand", async () => {
    const network = await buses(
      'TWGT',
      line('332', '3300NS0213', '3300NS0527', '3300NS0224'),
      real('travel-wright-single'),
    );
    expect(network.describe(['332 3300NS0213 3300NS0527', '332 3300NS0527 3300NS0224'])).toEqual([
      'about 185',
      'about 220',
    ]);
    expect(reportOf(network)).toMatch(/tariffs that end with none to follow/);
  });

  it('reads a return, and reports the stage that has no stops', async () => {
    const network = await buses(
      'NADS',
      line('103A', '030054200002', '030053990001', '030050560003'),
      real('nads-103a-return'),
    );
    const [out, back] = ['103A 030054200002 030053990001', '103A 030053990001 030054200002'];
    expect(network.describe([out, '|', back])).toEqual([280, 'included']);
    expect(network.describe([out, '|', `${back} ${WEDNESDAY}`])).toEqual([280, 280]);
    expect(reportOf(network)).toMatch(/fare stages that the timetable lacks.*Newbury Wharf/);
  });

  it("never sells an adult First's young person's fare", async () => {
    const network = await buses(
      'FECS',
      line('23A', '2900N12760', '2900N1221', '2900N12554'),
      real('first-23a-young-person'),
    );
    expect(network.describe(['23A 2900N12760 2900N12554'])).toEqual(['unknown']);
    expect(['2900N1221', '2900N12554'].flatMap((to) => network.describe([`23A 2900N12760 ${to}`], CHILD))).toEqual([
      'about 120',
      'about 170',
    ]);
  });

  it("reads First's flat single as a single, on its days and in its zone", async () => {
    const [, inZone] = /ref="atco:(?!450010080)(\w+)"/.exec(readFileSync(real('first-flat-single').path, 'utf8')) ?? [];
    const network = await buses('FWYO', line('1', '450010080', inZone, 'Elsewhere'), real('first-flat-single'));
    expect(network.describe([`1 450010080 ${inZone} ${WEDNESDAY}`, `1 ${inZone} 450010080 ${WEDNESDAY}`])).toEqual([
      200, 200,
    ]);
    expect(network.describe([`1 450010080 ${inZone} ${MONDAY}`, `1 450010080 Elsewhere ${WEDNESDAY}`])).toEqual([
      'unknown',
      'unknown',
    ]);
  });

  it("reads Lynx's zone pass by its stops' SMS codes, and reports the longer ones", async () => {
    const [first, second] = new Set(readFileSync(real('lynx-townrider').path, 'utf8').match(/(?<=naptStop:)\w+/g));
    const stops = `stop_id,stop_code,stop_name,stop_lat,stop_lon\nA,${first.toLowerCase()},A,52.7,0.4\nB,${second},B,52.71,0.4`;
    const network = await buses('LYNX', line('5', 'A', 'B'), real('lynx-townrider'), { 'stops.txt': stops });
    expect(network.describe(['5 A B', '|', '5 B A'])).toEqual([350, 'included']);
    expect(reportOf(network)).toMatch(/Skipped 2 tickets for longer than a day/);
  });

  it("reports Stagecoach's missing products, and prices its line once they are given", async () => {
    const timetable = line('59t', '077072002R', '077072749A');
    const alone = await buses('SCTE', timetable, real('stagecoach-59-line'));
    expect(alone.describe(['59t 077072002R 077072749A'])).toEqual(['unknown']);
    expect(reportOf(alone)).toMatch(
      /Skipped 7 fare tables whose product is in no file.*stagecoach-59-line.xml: trip@Tsd_Job_Card/,
    );

    const text = readFileSync(real('stagecoach-59-line').path, 'utf8');
    const products = ['Tsd_Job_Card_Half_Single', 'Tsd_Adult_Single_Zone', 'Tsd_Child_Half_Single'].map(
      (id) =>
        `<PreassignedFareProduct id="trip@${id}"><Name>${id.replaceAll('_', ' ')}</Name></PreassignedFareProduct>`,
    );
    const common = `<PublicationDelivery><CompositeFrame id="epd:UK:SCTE:Products">${products.join('')}</CompositeFrame></PublicationDelivery>`;
    const whole = await buses('SCTE', timetable, { files: { 'a-line.xml': text, 'products.xml': common } });
    const amountOf = (id: string) =>
      Math.round(
        100 * Number(text.split(`id="price@DistanceElement@12@4+13@5@trip@${id}"`)[1].match(/<Amount>(.*?)</)?.[1]),
      );
    const prices = [undefined, CHILD].flatMap((who) => whole.describe(['59t 077072002R 077072749A'], who));
    expect(prices).toEqual([amountOf('Tsd_Adult_Single_Zone'), amountOf('Tsd_Child_Half_Single')]);
  });
});

const TIMETABLE = `
  1  A 08:00  B 08:10  C 08:20
  1  C2 17:00  B2 17:10  A2 17:20
  2  C 10:00  D 10:30
  N3  D 23:00  A 23:30`;

interface Sold {
  name?: string;
  type?: string;
  /** Within its fare structure element. */
  rules?: string;
  profile?: string;
  channel?: string;
  dates?: string;
  /** A flat price, or prices by `A C`. A stage has the stops of its letter. */
  prices: number | Record<string, number>;
  side?: string;
}

const access = (parameters: string, right = 'can_access') =>
  `<GenericParameterAssignment><TypeOfAccessRightAssignmentRef ref="fxc:${right}"/><validityParameters>${parameters}</validityParameters></GenericParameterAssignment>`;
const ON_LINE_1 = access('<LineRef ref="1"/>');

function netex({
  name = 'Adult Single',
  type = '',
  rules = ON_LINE_1,
  profile = '',
  channel = 'onBoard',
  dates = '',
  prices,
  side = '',
}: Sold): string {
  const pairs = typeof prices === 'number' ? [] : Object.keys(prices);
  const zones = ['A', 'B', 'C'].map(
    (id) =>
      `<FareZone id="${id}"><Name>${id}</Name><members><ScheduledStopPointRef ref="atco:${id}${side}"/></members></FareZone>`,
  );
  const matrix = pairs.map(
    (id) =>
      `<DistanceMatrixElement id="${id}"><StartTariffZoneRef ref="${id[0]}"/><EndTariffZoneRef ref="${id[2]}"/></DistanceMatrixElement>`,
  );
  const cells =
    typeof prices === 'number'
      ? `<TimeIntervalPrice id="p"><Amount>${prices}</Amount></TimeIntervalPrice>`
      : pairs
          .map(
            (id) =>
              `<DistanceMatrixElementPrice id="${id}"><Amount>${prices[id]}</Amount><DistanceMatrixElementRef ref="${id}"/></DistanceMatrixElementPrice>`,
          )
          .join('');
  return `<?xml version="1.0"?>
    <PublicationDelivery xmlns="http://www.netex.org.uk/netex"><dataObjects><CompositeFrame id="epd:UK:TEST:fares"><frames>
      <ServiceFrame><lines>${['1', '2', 'N3', '99'].map((id) => `<Line id="${id}"><PublicCode>${id}</PublicCode></Line>`).join('')}</lines></ServiceFrame>
      <FareFrame>
        <fareZones>${zones.join('')}</fareZones>
        <tariffs><Tariff id="t">${dates}<OperatorRef ref="noc:TEST"/>
          <FareStructureElement id="e"><distanceMatrixElements>${matrix.join('')}</distanceMatrixElements>${rules}</FareStructureElement>
        </Tariff></tariffs>
        <UserProfile id="u">${profile}</UserProfile>
        <PreassignedFareProduct id="p"><Name>${name}</Name><FareStructureElementRef ref="e"/><ProductType>${type}</ProductType></PreassignedFareProduct>
        <SalesOfferPackage id="s"><DistributionChannelType>${channel}</DistributionChannelType><PreassignedFareProductRef ref="p"/></SalesOfferPackage>
        <FareTable id="f"><pricesFor><SalesOfferPackageRef ref="s"/><UserProfileRef ref="u"/></pricesFor>
          <prices>${cells}</prices>
        </FareTable>
      </FareFrame>
    </frames></CompositeFrame></dataObjects></PublicationDelivery>`;
}

const selling = (...sold: Sold[]) =>
  buses('TEST', TIMETABLE, { files: Object.fromEntries(sold.map((each, at) => [`${at}.xml`, netex(each)])) });

describe('the UK profile', () => {
  it('honours a return from the stop over the road, and only between its stages', async () => {
    const returns = { name: 'Adult', type: 'dayReturnTrip' };
    const network = await selling(
      { ...returns, prices: { 'A C': 5 } },
      { ...returns, prices: { 'C A': 5 }, side: '2' },
      { prices: 3 },
    );
    expect(network.describe(['1 A C', '|', '1 C2 A2'])).toEqual([500, 'included']);
    expect(network.describe(['1 A C', '|', '1 C2 B2'])).toEqual([300, 300]);
  });

  it('takes a day ticket on every line but those left out', async () => {
    const day = { name: 'Explorer', type: 'dayPass', rules: access('<LineRef ref="N3"/>', 'cannot_access'), prices: 4 };
    const network = await selling(day, { rules: '', prices: 3 });
    expect(network.describe(['1 A C', '2 C D', '|', 'N3 D A'])).toEqual([400, 'included', 300]);
  });

  it('times a pass by the hour', async () => {
    const network = await selling({
      name: 'Hopper',
      type: 'periodPass',
      rules: '<TimeInterval id="i"><Duration>PT3H</Duration></TimeInterval>',
      prices: 4,
    });
    expect(network.describe(['1 A C', '2 C D', 'N3 D A'])).toEqual([400, 'included', 400]);
  });

  it('keeps a ticket to its days and hours', async () => {
    const dayType = (days: string, from: string) =>
      `<FareDayType id="${days}"><DaysOfWeek>${days}</DaysOfWeek><Timeband><StartTime>${from}:00</StartTime><EndTime>23:59:00</EndTime></Timeband></FareDayType>`;
    const rules = `<AvailabilityCondition>${dayType('Weekdays', '09:30')}${dayType('Saturday Sunday', '00:00')}</AvailabilityCondition>`;
    const network = await selling({ rules, prices: 1 }, { rules: '', prices: 3 });
    expect(network.describe(['1 A C', '2 C D', `1 A C ${SATURDAY}`])).toEqual([300, 100, 100]);
  });

  it.each<[Partial<Sold>, number | string, number | string]>([
    [{ profile: '<UserType>child</UserType>', name: 'Single' }, 300, 100],
    [{ profile: '<UserType>adult</UserType>', name: 'Child Single' }, 300, 100],
    [{ profile: '<UserType>youngPerson</UserType><MaximumAge>21</MaximumAge>', name: 'Single' }, 300, 100],
    [
      { profile: '<UserType>youngPerson</UserType><MinimumAge>16</MinimumAge><MaximumAge>21</MaximumAge>' },
      300,
      'about 300',
    ],
    [{ profile: '<UserType>senior</UserType>', name: 'Single' }, 300, 'about 300'],
    [{ name: 'Student Single' }, 300, 'about 300'],
    [{ name: 'Arriva Add-on', type: 'dayPass' }, 300, 'about 300'],
    [{ name: 'Special Single' }, 'about 300', 'about 300'],
  ])('beside a £3 single, prices an adult and a child who are offered %j at £1', async (cheap, adult, child) => {
    const network = await selling({ prices: 3 }, { ...cheap, prices: 1 });
    expect([undefined, CHILD].flatMap((who) => network.describe(['1 A C'], who))).toEqual([adult, child]);
  });

  it('charges the fare on board, and names the lower one in the app', async () => {
    const [leg] = (await selling({ prices: 3 }, { prices: 2.5, channel: 'mobileDevice' })).price(['1 A C']);
    expect(leg).toMatchObject({
      priceKind: 'exact',
      priceLines: [{ name: 'Adult Single, paid on board', pence: 300, ticket: { aheadPence: 250 } }],
    });
  });

  it('ends a tariff when its successor begins', async () => {
    const from = (date: string) => `<ValidBetween><FromDate>${date}T00:00:00</FromDate></ValidBetween>`;
    const network = await selling(
      { prices: 1, dates: from('2020-01-01') },
      { prices: 2, dates: from('2024-01-01') },
      { prices: 3, dates: from(WEDNESDAY) },
    );
    expect(network.describe(['1 A C', `1 A C ${WEDNESDAY}`])).toEqual([200, 300]);
  });

  it('reports what the timetable lacks, and prices nothing by it', async () => {
    const network = await buses('TEST', TIMETABLE, {
      files: {
        'line.xml': netex({ rules: access('<LineRef ref="99"/>'), prices: 1 }),
        'operator.xml': netex({ prices: 1 }).replaceAll('TEST', 'ELSE'),
        'stops.xml': netex({ prices: { 'A C': 1 }, side: '9' }),
      },
    });
    expect(network.describe(['1 A C'])).toEqual(['unknown']);
    for (const lacked of [/lines that.*\(TEST 99\)/, /operators that.*\(ELSE\)/, /stops that.*A9/])
      expect(reportOf(network)).toMatch(lacked);
  });
});

describe('the files', () => {
  const xml = netex({ prices: 3 });

  it('may be in folders and in zips of zips, with prefixes, or in UTF-16', async () => {
    const prefixed = xml.replace(/<(\/?)(?=\w)/g, '<$1n:');
    const zip = zipSync({
      'operator.zip': zipSync({ 'fares/a.XML': strToU8(prefixed) }),
      '__MACOSX/._a.xml': strToU8('junk'),
    });
    const folder = scratchFolder({
      download: zip,
      'tree/inner/a.xml': Buffer.from(`\uFEFF${xml}`, 'utf16le'),
      'tree/notes.txt': 'notes',
    });
    for (const name of ['download', 'tree']) {
      expect((await buses('TEST', TIMETABLE, { path: join(folder, name) })).describe(['1 A C'])).toEqual([300]);
    }
  });

  it.each([
    [xml.slice(0, xml.indexOf('<prices>')), 'line 13: it is not well-formed XML: unclosed tag: FareTable'],
    [xml.replace('<Amount>3', '<Amount>three'), 'line 13: the Amount "three" is not a price in pounds'],
    ['<TransXChange/>', 'line 1: it is not NeTEx: it begins with TransXChange'],
    [`<PublicationDelivery>${'<a>'.repeat(500)}`, 'line 1: its elements are nested over 100 deep'],
    [
      '<!DOCTYPE x [<!ENTITY e "e">]><PublicationDelivery>&e;</PublicationDelivery>',
      'line 1: it is not well-formed XML: undefined entity',
    ],
  ])('are refused for a damaged one (%#)', async (text, message) => {
    await expect(buses('TEST', TIMETABLE, { files: { 'good.xml': xml, 'bad.xml': text } })).rejects.toThrow(
      `test netexFares/bad.xml, ${message}`,
    );
  });

  it('load without one bad file in hundreds', async () => {
    const files = Object.fromEntries(Array.from({ length: 100 }, (_, at) => [`${at}.xml`, at === 0 ? '<' : xml]));
    const network = await buses('TEST', TIMETABLE, { files });
    expect(network.describe(['1 A C'])).toEqual([300]);
    expect(reportOf(network)).toMatch(/Skipped 1 damaged files.*0.xml, line 1/);
  });
});
