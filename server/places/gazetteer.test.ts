import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { BUNDLED_PLACES } from '@/lib/domain/places/bundled';
import { slipsOf } from '@/lib/domain/places/name';
import { PLACE_KINDS } from '@/lib/domain/places/place';
import { BUNDLED_BOUNDARIES } from '@/lib/domain/region/bundled';
import { Region } from '@/lib/domain/region/region';

import { fileAt, fileOf } from '../feeds/csv/table-file';
import { buildGazetteer } from '../feeds/gazetteer/build-gazetteer';
import { createApi } from '../http/api';
import { realData, withoutRealData } from '../testing/real-data';
import { Gazetteer } from './gazetteer';
import { registerPlaceSearch } from './search-routes';

const region = new Region(BUNDLED_BOUNDARIES);
const gazetteerOf = async (sources) => new Gazetteer((await buildGazetteer({ region, ...sources })).data, region);

const gazetteer = await gazetteerOf({
  postcodes: fileOf(
    'postcodes.csv',
    `postcode,lat,lon
     KY16 9AA,56.34,-2.79
     EH1 1BB,55.95,-3.19
     EH10 4BF,55.93,-3.21
     EH11 1AA,55.94,-3.22
     EH11 1BB,55.93,-3.23`,
  ),
  named: [
    { kind: 'town', name: 'Newburgh', lat: 57.32, lon: -2.0 },
    { kind: 'landmark', name: 'Café Écosse', lat: 55.95, lon: -3.2 },
    { kind: 'street', name: 'High Street', lat: 55.6517, lon: -3.19 },
    { kind: 'street', name: 'High Street', lat: 55.6519, lon: -3.188 },
    { kind: 'street', name: 'High Street', lat: 55.956, lon: -2.778 },
    { kind: 'stop', name: 'George Street (The Dome)', lat: 55.954, lon: -3.195 },
    { kind: 'street', name: 'Glasgow Road', lat: 55.94, lon: -3.31 },
    { kind: 'station', name: 'Edinburgh Rail Station', lat: 55.952, lon: -3.189 },
  ],
  stops: { name: ['Teviotdale Leisure Centre', 'Lost Stop'], lat: [55.428, 55], lon: [-2.783, -3], located: [1, 0] },
});
const names = (text: string) => gazetteer.search(text).map(({ name }) => name);

describe('searching by name', () => {
  it('puts a suburb in the region before a village of its name outside', () => {
    expect(gazetteer.search('Morningside').map(({ locality }) => locality)).toEqual(['Edinburgh', null]);
  });

  it.each([
    ['saint andrews', 'St Andrews'],
    ['st. andrews', 'St Andrews'],
    ['STANDREWS', 'St Andrews'],
    ['sain', 'St Andrews'],
    ["Bo'ness", "Bo'ness"],
    ['Bo’ness', "Bo'ness"],
    ['boness', "Bo'ness"],
    ['bo ness', "Bo'ness"],
    ['newport on tay', 'Newport-on-Tay'],
    ['kirkc', 'Kirkcaldy'],
    ['\u202D Mel\u00ADrose\u00A0', 'Melrose'],
    ['cafe ecosse', 'Café Écosse'],
    ['leith', 'Leith'],
    ['portobello', 'Portobello'],
    ['airport', 'Edinburgh Airport'],
    ['ERI', 'Royal Infirmary of Edinburgh'],
    ['edinburgh university', 'University of Edinburgh'],
    ['waverley', 'Edinburgh Waverley station'],
    ['Tweedbank railway station', 'Tweedbank station'],
    ['teviotdale', 'Teviotdale Leisure Centre'],
    ['peebels', 'Peebles'],
    ['kirkaldy', 'Kirkcaldy'],
    ['edinbrugh airport', 'Edinburgh Airport'],
    ['glasgow', 'Glasgow'],
    ['glas', 'Glasgow'],
    ['george st', 'George Street (The Dome)'],
    ['Peebles, Scottish Borders', 'Peebles'],
    ['Peebles, Scotland, UK', 'Peebles'],
    ['edinburgh city centre', 'Edinburgh'],
    ['City of Edinburgh', 'Edinburgh'],
    ['ratho station', 'Ratho Station'],
    ['edinburgh station', 'Edinburgh Waverley station'],
    ['Newcastle', 'Newcastle upon Tyne'],
    ['Newcastle-on-Tyne', 'Newcastle upon Tyne'],
    ['Newcastleton', 'Newcastleton'],
    ['Berwick', 'Berwick-upon-Tweed'],
    ['berwick station', 'Berwick-upon-Tweed station'],
    ['Newport', 'Newport-on-Tay'],
    ['Jedborough', 'Jedburgh'],
    ['Edinbra', 'Edinburgh'],
    ['Muscleburgh', 'Musselburgh'],
    ['Pennycook', 'Penicuik'],
    ['Kirkcoddy', 'Kirkcaldy'],
    ['Hoik', 'Hawick'],
    ['Cooper', 'Cupar'],
    ['Gallashields', 'Galashiels'],
    ['Edinborough Waverly', 'Edinburgh Waverley station'],
    ['Waverly stn', 'Edinburgh Waverley station'],
    ['Fife', 'Dunfermline'],
    ['East Lothian', 'Musselburgh'],
  ])('%j finds %s first', (text, name) => {
    expect(names(text)[0]).toBe(name);
  });

  it('puts a place inside the region before its namesake, and names the area of each', () => {
    expect(gazetteer.search('newburgh').map(({ name, area }) => [name, area?.name])).toEqual([
      ['Newburgh', 'Fife'],
      ['Newburgh', undefined],
    ]);
  });

  it('lists a street once for each town, and narrows by the town', () => {
    const towns = (text: string) =>
      gazetteer
        .search(text)
        .filter(({ kind }) => kind === 'street')
        .map((m) => m.locality);
    expect(towns('high street')).toEqual(['Peebles', 'Haddington']);
    expect(towns('12 High St, Haddington')).toEqual(['Haddington']);
  });

  it("leaves out a station's second name and a stop with no true position", () => {
    expect(names('edinburgh rail station')).not.toContain('Edinburgh Rail Station');
    expect(names('lost stop')).toEqual([]);
  });

  it('finds every town in the region despite any one slip', () => {
    const towns = BUNDLED_PLACES.filter((place) => place.population && place.name.length > 5 && region.locate(place));
    fc.assert(
      fc.property(fc.constantFrom(...towns), fc.nat(), ({ name }, pick) => {
        const slips = [...slipsOf(name.toLowerCase())];
        expect(names(slips[pick % slips.length])).toContain(name);
      }),
      { seed: 2, numRuns: 500 },
    );
  });

  it('answers any text at all', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (text) => gazetteer.search(text).length <= 12),
      { seed: 4, numRuns: 200 },
    );
    expect(['constructor', '.*', '%%', '李小龙', 'Amsterdam', 'Xyzzy'].flatMap(names)).toEqual([]);
  });
});

describe('searching by postcode', () => {
  it.each([
    ['ky169aa', ['KY16 9AA']],
    ['eh11bb', ['EH1 1BB']],
    ['EH11 1BB', ['EH11 1BB']],
    ['eh11 1', ['EH11 1AA', 'EH11 1BB']],
    ['eh1 1', ['EH1 1BB']],
    ['eh11', ['EH11', 'EH1 1BB']],
    ['EH1O 4BF', ['EH10 4BF']],
    ['1 Market Street, Edinburgh EH1 1BB', ['EH1 1BB']],
    ['eh1 9zz', []],
  ])('%s', (text, found) => {
    expect(names(text)).toEqual(found);
  });

  it('falls back on the rest of an address whose postcode is unknown', () => {
    expect(gazetteer.search('3 High Street, Peebles EH45 8AG')[0]).toMatchObject({
      name: 'High Street',
      locality: 'Peebles',
    });
  });
});

describe('GET /places/search', () => {
  const api = createApi();
  registerPlaceSearch(api, { gazetteer: () => gazetteer });

  it('gives each match its position and area', async () => {
    expect((await api.inject('/places/search?q=KY16+9AA')).json()).toMatchObject([
      { name: 'KY16 9AA', lat: 56.34, lon: -2.79, area: { code: 'S12000047', name: 'Fife' } },
    ]);
  });

  it('says what kinds of place it has', async () => {
    expect((await api.inject('/places/kinds')).json()).toEqual(PLACE_KINDS);
    expect((await gazetteerOf({})).kinds()).toEqual(['town', 'suburb', 'station', 'landmark']);
  });

  it.each(['', '?q=a', '?q=+a+', `?q=${'a'.repeat(201)}`, '?q=ab&q=cd'])('refuses "%s"', async (query) => {
    const reply = await api.inject(`/places/search${query}`);
    expect([reply.statusCode, reply.json().field]).toEqual([422, 'q']);
  });
});

describe.skipIf(withoutRealData)('with every stop and postcode of the region', () => {
  it('still puts the place that is meant first', async () => {
    const full = await gazetteerOf({
      naptan: fileAt(realData('region/naptan-stops.csv')),
      postcodes: fileAt(realData('region/postcodes.csv')),
    });
    const first = (text: string) => full.search(text)[0].name;
    expect(
      ['saint andrews', 'boness', 'ky169aa', 'eh11bb', 'perth', 'leitholm', 'lieth', 'newcastle'].map(first),
    ).toEqual(['St Andrews', "Bo'ness", 'KY16 9AA', 'EH1 1BB', 'Perth', 'Leitholm', 'Leith', 'Newcastle upon Tyne']);
    const towns = BUNDLED_PLACES.filter((place) => place.population && region.locate(place));
    expect(towns.filter(({ name }) => first(name) !== name)).toEqual([]);
  });
});
