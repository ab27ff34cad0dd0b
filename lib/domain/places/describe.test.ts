import { describe, expect, it } from 'vitest';

import { atlasOf } from '../region/geography';
import { describePoint, placeIn } from './describe';

const atlas = atlasOf();

describe('describing a point', () => {
  it.each([
    ['in a town', 55.72, -2.75, 'Near Lauder'],
    ['in the hills', 55.5605, -2.938, '6 km north of Ettrickbridge'],
    ['on the edge of a large town', 56.135, -3.2, '2 km north-west of Templehall'],
    ['on tidal sands', 56.355, -2.805, '2 km north of St Andrews centre'],
    ['in a harbour', 56.2208, -2.6975, 'Near Anstruther'],
    ['on a headland that the outline cuts off', 56.186, -2.817, 'Near Elie'],
    ['on an island', 56.1856, -2.5575, 'Near Isle of May'],
    ['on a tidal island', 55.9935, -3.29, 'Near Cramond Island'],
    ['just in England', 55.6495, -2.235, 'Near Cornhill-on-Tweed'],
    ['far out at sea', 56, 0, 'Point on the map'],
  ])('%s', (_where, lat, lon, words) => {
    expect(describePoint({ lat, lon }, atlas)).toBe(words);
  });

  it.each([
    ['the south bank of the Forth', 56.1065, -3.803, 'Alloa'],
    ["Higgins' Neuk", 56.061, -3.736, 'Kincardine'],
    ['Tentsmuir Point', 56.445, -2.825, 'Broughty Ferry'],
    ['the Carse of Gowrie', 56.37, -3.26, 'Newburgh'],
    ['Hopetoun', 56.0, -3.47, 'Limekilns'],
    ['Inchkeith', 56.033, -3.136, 'Kinghorn'],
    ['the Scottish bank of the Tweed', 55.722, -2.178, 'Norham'],
  ])('never names %s after the town across the water', (_where, lat, lon, across) => {
    expect(atlas.placeNear({ lat, lon })?.name).toEqual(expect.not.stringMatching(`^${across}$`));
    expect(atlas.placeNear({ lat, lon })).not.toBeNull();
  });

  it('gives back the place that a description goes by', () => {
    expect(['Near Elie', '6 km north-east of Duns', 'North Berwick'].map(placeIn)).toEqual([
      'Elie',
      'Duns',
      'North Berwick',
    ]);
  });
});
