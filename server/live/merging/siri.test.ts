import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { ScheduleNames } from '../../feeds/live/schedule-names';
import { JourneyFinder } from '../../feeds/siri/journey-finder';
import { readSiri } from '../../feeds/siri/read-siri';
import { dayOfDate } from '../../model/schedule';
import { liveOn } from '../../testing/live';
import { realData, withoutRealData } from '../../testing/real-data';
import { scheduleOf } from '../../testing/timetable-text';

const agencyOf = (code: string) => ({
  files: {
    'agency.txt': `agency_id,agency_name,agency_url,agency_timezone,agency_noc\ntest,Test Transport,https://example.org,Europe/London,${code}`,
  },
});
const TWO_WAYS = `X1 [id=out direction=0]  A 10:00  B 10:10  C 10:20\nX1 [id=in direction=1]  C 10:00  B 10:10  A 10:20`;

type Tags = { [name: string]: string | number | Tags | Tags[] | undefined };

function xml(tags: Tags): string {
  return Object.entries(tags)
    .flatMap(([name, value]) =>
      [value ?? []].flat().map((each) => `<${name}>${typeof each === 'object' ? xml(each) : each}</${name}>`),
    )
    .join('');
}

describe('SIRI-VM', () => {
  /** Halfway from A to B at 10:08, which is three minutes late. */
  function activity(journey: Tags, RecordedAtTime = '2027-06-01T09:08:00+00:00'): string {
    const usual = {
      OperatorRef: 'BORD',
      LineRef: 'X1',
      VehicleRef: 7,
      VehicleLocation: { Longitude: -3.25, Latitude: 55.6 },
    };
    return xml({ VehicleActivity: { RecordedAtTime, MonitoredVehicleJourney: { ...usual, ...journey } } });
  }
  const OriginAimedDepartureTime = '2027-06-01T10:00:00+01:00';
  const timed = { OriginAimedDepartureTime, DestinationRef: 'C' };
  const FREQUENT = `${TWO_WAYS}\nX1  A 09:50  B 10:00  C 10:10`;

  it.each<[string, string]>([
    ['its start and destination', activity(timed)],
    ['its start and direction', activity({ OriginAimedDepartureTime, DirectionRef: 'OUTBOUND' })],
    ['its trip id', activity({ FramedVehicleJourneyRef: { DatedVehicleJourneyRef: 'out' } })],
    ['a journey number that is its start', activity({ VehicleJourneyRef: 1000, DestinationRef: 'C' })],
    ['its published name', activity({ ...timed, LineRef: 'S13', PublishedLineName: 'x 1' })],
    [
      'its first stop and time, with no line',
      activity({ OriginAimedDepartureTime, OriginRef: 'A', LineRef: undefined }),
    ],
    [
      "its first stop and time, under a sister company's code",
      activity({ ...timed, OriginRef: 'A', OperatorRef: 'WCMO' }),
    ],
    [
      'local times with no zone',
      activity({ ...timed, OriginAimedDepartureTime: '2027-06-01T10:00:00' }, '2027-06-01T10:08:00'),
    ],
    [
      'UTC with no zone',
      activity({ ...timed, OriginAimedDepartureTime: '2027-06-01T09:00:00' }, '2027-06-01T09:08:00.2612'),
    ],
    ['prefixed names', activity(timed).replace(/<(\/?)/g, '<$1siri:')],
  ])('finds a bus by %s', async (_, record) => {
    const live = await liveOn(FREQUENT, '10:08', agencyOf('BORD'));
    await live.publishSiri(record);
    expect([live.delays('out'), live.feeds.runs().size]).toEqual([['B 180', 'C 180'], 1]);
  });

  it.each<[string, Tags]>([
    ['another operator', { ...timed, OperatorRef: 'FGLA' }],
    ['another line', { ...timed, LineRef: 'X2' }],
    ['a start that no trip has', { ...timed, OriginAimedDepartureTime: '2027-06-01T10:03:00+01:00' }],
    ['a line alone, where it could be the bus before', { DestinationRef: 'C' }],
    ['no line or journey', { LineRef: undefined }],
    ['no position', { ...timed, VehicleLocation: { Longitude: '', Latitude: 'north' } }],
  ])('gives no data for %s', async (_, journey) => {
    const live = await liveOn(FREQUENT, '10:08', agencyOf('BORD'));
    await live.publishSiri(activity(journey));
    expect(live.feeds.runs().size).toBe(0);
  });

  it('takes a line and destination where only one bus can be meant, and a delay that the feed states', async () => {
    const live = await liveOn(TWO_WAYS, '10:08', agencyOf('BORD'));
    await live.publishSiri(activity({ DestinationRef: 'C', Delay: 'PT4M10S' }));
    expect(live.delays('out')).toEqual(['B 250', 'C 250']);
  });

  it.each([
    ['<html>Down</html>', 'it is not SIRI: it begins with html'],
    ['<Siri><ServiceDelivery>', expect.stringContaining('it is not well-formed XML')],
    ['<!DOCTYPE Siri [<!ENTITY a "b">]><Siri>&a;</Siri>', expect.stringContaining('undefined entity')],
    [`<Siri>${'<a>'.repeat(200)}`, 'its elements are nested over 100 deep'],
    [xml({ Siri: { ErrorCondition: { OtherError: { ErrorText: 'Bad key' } } } }), 'it reports an error: Bad key'],
  ])('keeps what it had when it is sent %s', async (text, problem) => {
    const live = await liveOn(TWO_WAYS, '10:08', agencyOf('BORD'));
    await live.publishSiri(activity(timed));
    live.readSiri.mockResolvedValue(Buffer.from(text));
    await live.feeds.poll();
    expect(live.log.warn.mock.calls).toMatchObject([[{ problem }, 'live feed is not usable']]);
    expect(live.delays('out')).toEqual(['B 180', 'C 180']);
  });
});

describe('SIRI-SX', () => {
  const line = (more: Tags = {}) => ({
    Networks: {
      AffectedNetwork: {
        VehicleMode: 'bus',
        AffectedLine: { AffectedOperator: { OperatorRef: 'BORD' }, LineRef: 'X1', ...more },
      },
    },
  });
  const StopPoints = { AffectedStopPoint: { StopPointRef: 'B' } };
  const journey = {
    Operator: { OperatorRef: 'BORD' },
    LineRef: 'X1',
    DirectionRef: 'Outbound',
    OriginAimedDepartureTime: '2027-06-01T09:00:00Z',
  };
  const blocking = { Blocking: { JourneyPlanner: 'true' } };
  const situation = (Affects: Tags, consequence: Tags = {}, rest: Tags = {}): string =>
    xml({
      PtSituationElement: {
        SituationNumber: 1,
        Summary: 'Works',
        Consequences: { Consequence: { Affects, ...consequence } },
        ...rest,
      },
    });

  /** For each direction, the stops with a notice. One that is not served is in brackets. */
  it.each<[string, string, string]>([
    ['a line', situation(line()), 'ABC CBA'],
    ['one direction', situation(line({ Direction: { DirectionRef: 'inboundTowardsTown' } })), ' CBA'],
    ["another operator's line of that name", situation(line({ AffectedOperator: { OperatorRef: 'FGLA' } })), ' '],
    ['an operator', situation({ Operators: { AffectedOperator: { OperatorRef: 'BORD' } } }), 'ABC CBA'],
    [
      'all buses',
      situation({ Networks: { AffectedNetwork: { VehicleMode: 'bus', AllLines: '' } } }, blocking),
      'ABC CBA',
    ],
    ['all trams', situation({ Networks: { AffectedNetwork: { VehicleMode: 'tram', AllLines: '' } } }), ' '],
    ['a stop', situation({ StopPoints }), 'B B'],
    ['a stop that is taken out of journey planners', situation({ ...line(), StopPoints }, blocking), '(B) (B)'],
    [
      'a stop that the timetable lacks',
      situation({ ...line(), StopPoints: { AffectedStopPoint: { StopPointRef: 'Z' } } }, blocking),
      ' ',
    ],
    [
      'a cancelled journey',
      situation({ VehicleJourneys: { AffectedVehicleJourney: journey } }, { Condition: 'cancelled' }),
      '(A)(B)(C) ',
    ],
    [
      'a call that is missed',
      situation({
        VehicleJourneys: {
          AffectedVehicleJourney: { ...journey, Calls: { Call: { StopPointRef: 'B', CallCondition: 'notStopping' } } },
        },
      }),
      'A(B)C ',
    ],
    [
      'a period',
      situation(line(), {}, { ValidityPeriod: { StartTime: '2027-06-01T09:15:00Z', EndTime: '2027-06-01T12:00:00Z' } }),
      'C A',
    ],
    ['a draft', situation(line(), blocking, { Progress: 'draft' }), ' '],
    [
      'one that a later version closes',
      situation(line(), {}, { Version: 2, Progress: 'closed' }) + situation(line(), {}, { Version: 1 }),
      ' ',
    ],
  ])('about %s', async (_, records, expected) => {
    const live = await liveOn(TWO_WAYS, '09:55', agencyOf('BORD'));
    await live.publishSiri(records);
    const told = (id: string) =>
      live.feeds
        .updates([id], [dayOfDate('2027-06-01')])
        .map((row) => (row.cancelled || row.skipped ? `(${row.stopId})` : row.stopId))
        .join('');
    expect(['out', 'in'].map(told).join(' ')).toBe(expected);
  });
});

describe.skipIf(withoutRealData)("the Bus Open Data Service's own files", () => {
  async function read(name: string, timetable: string, operator: string, now: string) {
    const finder = new JourneyFinder(new ScheduleNames(await scheduleOf(timetable, agencyOf(operator))), 0);
    return readSiri(await readFile(realData(`realtime/${name}`)), finder, Date.parse(now) / 1000);
  }

  it('give all 50 vehicles, and none to a line that only shares a number', async () => {
    const { vehicles } = await read('bods-siri-vm.xml', '8  A 09:00  B 16:00', 'BORD', '2020-07-24T14:15:00Z');
    expect(new Set(vehicles.map(({ id }) => id)).size).toBe(50);
    expect(vehicles[0]).toMatchObject({
      lat: 52.0401611,
      lon: -0.754812,
      recordedAt: Date.parse('2020-06-12T17:02:09Z') / 1000,
    });
    expect(vehicles.flatMap(({ runs }) => runs)).toEqual([]);
  });

  it('give all 14 consequences of 9 situations, each with its advice, lines and stops', async () => {
    const { alerts } = await read(
      'bods-siri-sx.xml',
      '142  A 10:00  1800SB14291 10:30\n53  A 10:00  B 10:30',
      'SCMN',
      '2020-05-11T16:30:00Z',
    );
    expect([alerts.length, alerts.filter(({ closedIn }) => closedIn.length > 0).length]).toEqual([14, 7]);
    expect(alerts[0]).toMatchObject({
      text: expect.stringMatching(/^East Didsbury .* resurfacing works .* Towards East Didsbury terminus/),
      subjects: [{ routes: [0], stops: [1] }],
      closedIn: [{ from: Date.parse('2020-05-10T23:01:00Z') / 1000, until: Date.parse('2020-05-14T17:00:00Z') / 1000 }],
    });
    expect(alerts[1].subjects).toMatchObject([{ routes: [] }]);
  });
});
