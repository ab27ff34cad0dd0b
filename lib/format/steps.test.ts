import { expect, it } from 'vitest';

import { instructionsOf } from './steps';

it('gives a line to each turn, and none to a change of name', () => {
  const lines = instructionsOf([
    { street: 'Raeburn Place', turn: 'start', heading: 'south_east', distanceM: 105 },
    { street: null, turn: 'straight', distanceM: 25 },
    { street: 'Kerr Street', turn: 'straight', distanceM: 110 },
    { street: null, path: true, turn: 'slight_left', distanceM: 40 },
    { street: null, path: true, stairs: true, turn: 'right', distanceM: 60 },
    { street: null, turn: 'left', distanceM: 30 },
  ]);
  expect(lines.map(({ text, detail, distanceM }) => [text, detail, distanceM])).toEqual([
    ['Head south-east along Raeburn Place', 'On along Kerr Street', 240],
    ['Bear left onto the path', '', 40],
    ['Turn right to stay on the path', 'Has steps', 60],
    ['Turn left', '', 30],
  ]);
});
