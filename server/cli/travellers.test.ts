import { expect, test } from 'vitest';

import { readTraveller } from './travellers';

const CHOICES = {
  operators: [{ id: 'bus:LOTH', name: 'Lothian Buses' }],
  stations: [
    { id: 'EDB', name: 'Edinburgh' },
    { id: 'EDP', name: 'Edinburgh Park' },
    { id: 'GAL', name: 'Galashiels' },
  ],
};

test('a traveller is a list of words', () => {
  expect(readTraveller('Child, bus-pass', CHOICES)).toEqual({ age: 'child', busPass: true });
  expect(readTraveller('srn,ticket=lothian,season=gala:Edinburgh', CHOICES)).toEqual({
    age: 'adult',
    railcard: 'SRN',
    tickets: [
      { kind: 'operator', operatorId: 'bus:LOTH' },
      { kind: 'rail_season', fromStationId: 'GAL', toStationId: 'EDB' },
    ],
  });
});

test.each([
  ['student', '“student” says nothing of a traveller'],
  ['ticket=First', 'No operator matches “First”'],
  ['season=GAL:Edin', '“Edin” could be Edinburgh (EDB) or Edinburgh Park (EDP)'],
])('%s is refused', (text, message) => {
  expect(() => readTraveller(text, CHOICES)).toThrow(message);
});
