import { describe, expect, test } from 'vitest';

import { cardsOf, modesOf, told } from '../testing/sample-planner';
import { A, at, B, C, D, every, networkOf, on, TAXIS, TRANSIT } from '../testing/text-network';
import { judge } from './filters';
import { openNetwork } from './network';
import { PlanRequest } from './request';
import { withTransitItineraries } from './transit/itineraries';
import { TransitSearch } from './transit/transit-search';

describe('options that differ', () => {
  test('a quick dear train and a slower cheap bus that leaves earlier are both offered', async () => {
    const network = await networkOf(
      `T [rail]  A 10:10  C 10:40
       1  A 10:00  C 10:35`,
      { A, C },
      { fares: [{ routes: ['T'], adultPence: 700 }, { adultPence: 220 }] },
    );
    const options = network.search(A, C, on('09:50'), TRANSIT);
    expect(options.map((option) => [told(option), option.totalPricePence])).toEqual([
      ['10:00 1 10:35', 220],
      ['10:10 T 10:40', 700],
    ]);
  });

  test('a slower, cheaper way survives beside the quickest and the one with fewest changes', async () => {
    const network = await networkOf(
      `Q1  A 10:00  B 10:10
       Q2  B 10:15  D 10:40
       Direct  A 10:00  D 11:00
       S1  A 10:00  C 10:50
       S2  C 11:00  D 12:00`,
      { A, B, C, D },
      { fares: [{ routes: ['S1', 'S2'], adultPence: 100 }, { adultPence: 900 }] },
    );
    expect(network.search(A, D, on('09:50'), TRANSIT).map(told).sort()).toEqual([
      '10:00 Direct 11:00',
      '10:00 Q1 B Q2 10:40',
      '10:00 S1 C S2 12:00',
    ]);
  });

  test('a bus every ten minutes is one card with all its departures, beside the hourly train', async () => {
    const network = await networkOf(
      `${every(10, 9, 24, (time) => `1  A ${time(0)}  C ${time(35)}`)}
       ${every(60, 9, 4, (time) => `T [rail]  A ${time(5)}  C ${time(28)}`)}`,
      { A, C },
      { fares: [{ routes: ['T'], adultPence: 700 }, { adultPence: 220 }] },
    );
    const cards = cardsOf(network.search(A, C, on('10:00'), TRANSIT));
    expect(cards.map((card) => [modesOf(card[0]), card.length])).toEqual([
      ['bus', 12],
      ['rail', 2],
    ]);
  });

  test('two numbers that call at the same stops are one card, and another road is another', async () => {
    const network = await networkOf(
      `26  A 10:00  B 10:20  C 10:40
       44  A 10:30  B 10:50  C 11:10
       X1  A 11:00  Hill 11:20  C 11:40`,
      { A, B, C, Hill: at(10, 5) },
    );
    expect(cardsOf(network.search(A, C, on('10:00'), TRANSIT)).map((card) => card.map(told))).toEqual([
      ['10:00 26 10:40', '10:30 44 11:10'],
      ['11:00 X1 11:40'],
    ]);
  });

  test('the same bus, left at neighbouring stops, is one option', async () => {
    const places = { A, Near: at(19.8), Far: at(20.25) };
    const network = await networkOf('1  A 10:00  Near 10:30  Far 10:31', places);
    expect(network.search(A, C, on('09:50'), TRANSIT)).toHaveLength(1);
  });

  test.each([
    ['10p', '2.10', ['10:00 1 10:30', '09:51 1 10:30']],
    ['£4', '6.00', ['09:51 1 10:30']],
  ])('a walk to the next stop of the same bus, to save %s, is the same way', async (_, fare, expected) => {
    const files = {
      'fare_attributes.txt': `fare_id,price,currency_type,payment_method,transfers\nshort,2.00,GBP,0,0\nlong,${fare},GBP,0,0`,
      'fare_rules.txt': 'fare_id,origin_id,destination_id\nshort,Stage,C\nlong,A,C',
    };
    const network = await networkOf('1  A 10:00  Stage 10:00  C 10:30', { A, Stage: at(0.5), C }, { files });
    const options = network.search(A, C, on('09:30'), TRANSIT);
    expect(options.map(told)).toEqual(expected);
    expect(cardsOf(options)).toHaveLength(1);
  });

  test('a second bus that doubles the fare is offered only where it is the soonest', async () => {
    const network = await networkOf(
      `1  A 10:00  Near 10:30
       2  Near 10:32  C 10:33
       1  A 10:30  Near 11:00
       2  Near 11:02  C 11:03`,
      { A, Near: at(19.7), C },
      { fares: [{ adultPence: 240 }] },
    );
    expect(network.search(A, C, on('09:55'), TRANSIT).map(told)).toEqual([
      '10:00 1 10:35',
      '10:30 1 11:05',
      '10:00 1 Near 2 10:33',
    ]);
  });

  test('Best has public transport first, unless the journey is short or none runs soon', async () => {
    const network = await networkOf('1  A 10:00  Near 10:08  C 10:50', { A, Near: at(2.5), C }, { taxis: TAXIS });
    const first = (to, time) => modesOf(network.search(A, to, on(time), { modes: ['bus', 'taxi'] })[0]);
    expect([first(C, '09:30'), first(at(2.5), '09:30'), first(C, '07:00')]).toEqual(['bus', 'taxi', 'taxi']);
  });

  test('a bus that passes the origin anyway is waited for, not met by riding the wrong way', async () => {
    const network = await networkOf(
      `Out  B 10:05  A 10:20
       In  A 10:30  B 10:45  D 11:20`,
      { A, B, D },
    );
    expect(network.search(B, D, on('10:00'), TRANSIT).map(told)).toEqual(['10:45 In 11:20']);
  });

  test('the same two trains are changed where there is most time', async () => {
    const network = await networkOf(
      `In [rail]  A 10:00  Haymarket 10:25  Waverley 10:29
       Out [rail]  Haymarket 10:30  Waverley 10:38  D 11:00`,
      { A, Haymarket: at(10), Waverley: at(12), D },
    );
    expect(network.search(A, D, on('09:50'), TRANSIT).map(told)).toEqual(['10:00 In Waverley Out 11:00']);
  });

  test('three buses cost a day ticket, and booking fewer of them prices just those', async () => {
    const network = await networkOf(
      `1  A 10:00  B 10:10
       2  B 10:15  C 10:25
       3  C 10:30  D 10:40`,
      { A, B, C, D },
      { fares: [{ adultPence: 220, dayPence: 550 }] },
    );
    const [option] = network.search(A, D, on('09:50'), TRANSIT);
    const ids = option.legs.map(({ id }) => id);
    const prices = (legIds) =>
      network.planner
        .reprice(option, legIds, option.travellers, network.context(on('09:00')))
        .map((leg) => leg.pricePence);

    expect(option.totalPricePence).toBe(550);
    expect(option.legs.map((leg) => leg.priceKind)).toEqual(['exact', 'included', 'included']);
    expect(prices(ids)).toEqual([550, 0, 0]);
    expect(prices(ids.slice(1))).toEqual([220, 220]);
  });
});

test('each way that is left out has a reason, which for a winner makes it marginal', async () => {
  const { data, context, search } = await networkOf(
    `Quick  A 10:00  C 10:30
     Twin  A 10:00  Hill 10:15  C 10:32
     Cheap  A 10:00  Moor 11:00  C 12:30
     Half  A 10:03  B 10:10
     Rest  B 10:14  C 10:31`,
    { A, B, C, Hill: at(10, 3), Moor: at(10, 6) },
    {
      fares: [
        { routes: ['Cheap'], adultPence: 100 },
        { routes: ['Half', 'Rest'], adultPence: 160 },
        { adultPence: 300 },
      ],
    },
  );
  const query = {
    from: A,
    to: C,
    time: on('09:50'),
    timeType: 'depart',
    party: { adults: 1, children: 0, busPass: 0 },
    ...TRANSIT,
  };
  const request = new PlanRequest(openNetwork(data), query, context(on('09:00')));
  const found = withTransitItineraries(new TransitSearch(request), []);
  const reasons = [...judge(request, found)].map(([{ lines }, reason]) => [/\/(\w+)/.exec(lines)[1], reason]);
  expect(Object.fromEntries(reasons.reverse())).toEqual({
    Quick: null,
    Cheap: 'too_costly',
    Twin: 'beaten',
    Half: 'beaten',
  });
  expect(search(A, C, on('09:50'), TRANSIT).map(({ legs, marginal }) => [legs[0].line, marginal])).toEqual([
    ['Quick', false],
    ['Cheap', true],
  ]);
});
