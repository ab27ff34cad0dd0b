import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { STREET_MODES } from '../../model/streets/street-mode';
import { StreetMap } from '../../testing/street-map';

const STREET = 'highway=residential';

/** The short way from A to C has these tags, and the long way round is an ordinary street. */
function shortcut(tags: string, atB?: string) {
  const drawing = `
    A B C

    D   E`;
  return new StreetMap(drawing, { ABC: tags, ADEC: STREET, ...(atB && { B: atB }) }).load();
}

async function usersOf(tags: string, ends: string, atB?: string) {
  const map = await shortcut(tags, atB);
  return STREET_MODES.filter((mode) => map.via(mode, ends).includes('B')).join(' ');
}

describe('who may use a way', () => {
  it.each([
    [STREET, 'walk cycle drive'],
    ['highway=motorway, oneway=no', 'drive'],
    ['highway=trunk, motorroad=yes', 'drive'],
    ['highway=cycleway', 'walk cycle'],
    ['highway=cycleway, foot=no', 'cycle'],
    ['highway=track', 'walk cycle'],
    ['highway=track, motor_vehicle=yes', 'walk cycle drive'],
    ['highway=path, access=yes', 'walk cycle'],
    ['highway=steps', 'walk'],
    ['highway=construction', ''],
    ['highway=constructor', ''],
    ['highway=path, sac_scale=alpine_hiking', ''],
    [`${STREET}, access=private`, ''],
    [`${STREET}, access=no, foot=yes, bus=yes`, 'walk'],
    [`${STREET}, motor_vehicle=no`, 'walk cycle'],
    [`${STREET}, motor_vehicle=no, motorcar=yes`, 'walk cycle drive'],
    [`${STREET}, motor_vehicle=agricultural;forestry`, 'walk cycle'],
    [`${STREET}, bicycle=no`, 'walk drive'],
    [`${STREET}, oneway=reversible`, 'walk'],
  ])('%s: %s', async (tags, users) => {
    expect(await usersOf(tags, 'AC')).toBe(users);
  });

  it.each([
    [`${STREET}, oneway=yes`, 'walk'],
    [`${STREET}, junction=roundabout`, 'walk'],
    [`${STREET}, oneway=-1`, 'walk cycle drive'],
    [`${STREET}, oneway=yes, oneway:bicycle=no`, 'walk cycle'],
    [`${STREET}, oneway=yes, cycleway=opposite_lane`, 'walk cycle'],
    [`${STREET}, oneway=yes, cycleway:right=lane, cycleway:right:oneway=-1`, 'walk cycle'],
    ['highway=motorway', ''],
  ])('against %s: %s', async (tags, users) => {
    expect(await usersOf(tags, 'CA')).toBe(users);
  });

  it.each([
    ['barrier=bollard', 'walk cycle'],
    ['barrier=bollard, motor_vehicle=yes', 'walk cycle drive'],
    ['barrier=cattle_grid', 'walk cycle drive'],
    ['barrier=gate', 'walk cycle drive'],
    ['barrier=gate, bicycle=no', 'walk cycle drive'],
    ['barrier=gate, access=private', ''],
    ['barrier=gate, locked=yes, foot=yes', 'walk'],
    ['barrier=stile', 'walk'],
    ['barrier=wall', ''],
  ])('past %s: %s', async (barrier, users) => {
    expect(await usersOf(STREET, 'AC', barrier)).toBe(users);
  });

  it('drives up to a bollard from either side', async () => {
    const { router } = await shortcut(STREET, 'barrier=bollard');
    const [west, east] = [-2.7955, -2.7949].map((lon) => ({ lat: 55.5982, lon }));
    expect(router.route('drive', west, east)?.distanceM).toBeCloseTo(1162, -1);
  });
});

describe('times', () => {
  const secondsOn = async (mode: 'walk' | 'cycle' | 'drive', tags: string, atB = 'note=none') =>
    (await new StreetMap(`A         B         C`, { ABC: tags, B: atB }).load()).route(mode, 'AC')?.seconds;

  it('walks a kilometre in twelve and a half minutes, and takes twice as long on steps', async () => {
    expect(await secondsOn('walk', STREET)).toBe(750);
    expect(await secondsOn('walk', 'highway=steps')).toBe(1500);
  });

  it('wheels a bike along a footway, and rides where that is allowed', async () => {
    expect(await secondsOn('cycle', 'highway=footway')).toBe(900);
    expect(await secondsOn('cycle', 'highway=footway, bicycle=yes')).toBe(277);
  });

  it('drives below the limit, in miles or kilometres an hour, and waits at lights', async () => {
    expect(await secondsOn('drive', 'highway=primary, maxspeed=30 mph')).toBe(103);
    expect(await secondsOn('drive', 'highway=primary, maxspeed=30')).toBe(164);
    expect(await secondsOn('drive', 'highway=primary, maxspeed=signals')).toBe(60);
    expect(await secondsOn('drive', 'highway=primary', 'highway=traffic_signals')).toBe(70);
    expect(await secondsOn('drive', `${STREET}, maxspeed=60 mph`)).toBe(138);
  });
});

describe('step-free walks', () => {
  it.each([
    [STREET, undefined, 'yes'],
    ['highway=footway', undefined, 'yes'],
    ['highway=steps', undefined, 'no'],
    ['highway=footway, wheelchair=no', undefined, 'no'],
    ['highway=footway', 'barrier=kissing_gate', 'no'],
    ['highway=footway', 'barrier=kerb, kerb=raised', 'no'],
    ['highway=path', undefined, 'unknown'],
    ['highway=path, surface=asphalt', undefined, 'yes'],
    ['highway=footway, surface=grass', undefined, 'unknown'],
  ])('%s, %s: %s', async (tags, atB, stepFree) => {
    expect((await shortcut(tags, atB)).route('walk', 'AC')?.stepFree).toBe(stepFree);
  });

  it('does not count steps that the walk starts beside', async () => {
    const map = await new StreetMap('A   B   C', { AB: 'highway=steps', BC: STREET }).load();
    expect(map.route('walk', 'BC')?.stepFree).toBe('yes');
  });
});

describe('turn restrictions', () => {
  const CROSSROADS = `
            N   P
        W w X   E
            s
            S`;
  const streets = {
    WwX: STREET,
    XN: `${STREET}, oneway=yes`,
    NPE: `${STREET}, oneway=yes`,
    EX: `${STREET}, oneway=yes`,
    XsS: STREET,
  };
  const restricted = (restrictions: Record<string, string>) =>
    new StreetMap(CROSSROADS, { ...streets, ...restrictions }).load();

  it('goes round the block when a turn is banned, but not on foot or from another side', async () => {
    const map = await restricted({ 'WwX X XsS': 'restriction=no_right_turn' });
    expect(map.via('drive', 'ws')).toBe('wXNPEXs');
    expect(map.via('cycle', 'ws')).toBe('wXNPEXs');
    expect(map.via('walk', 'ws')).toBe('wXs');
    expect(map.via('drive', 'sw')).toBe('sXw');
  });

  it('takes the only turn allowed', async () => {
    expect((await restricted({ 'WwX X XN': 'restriction=only_left_turn' })).via('drive', 'ws')).toBe('wXNPEXs');
  });

  it('lets bikes through where they are excepted', async () => {
    const map = await restricted({ 'WwX X XsS': 'restriction=no_right_turn, except=psv;bicycle' });
    expect([map.via('cycle', 'ws'), map.via('drive', 'ws')]).toEqual(['wXs', 'wXNPEXs']);
  });

  it('ignores one for lorries, and one whose street is missing', async () => {
    const map = await restricted({
      'WwX X XsS': 'restriction:hgv=no_right_turn',
      'WwX X Gone': 'restriction=only_left_turn',
    });
    expect(map.via('drive', 'ws')).toBe('wXs');
  });

  it('bans a turn by way of another street only to those who came that way', async () => {
    const drawing = `
      A   B   C
      D   E   F
              G`;
    const ways = Object.fromEntries(['AB', 'BC', 'BE', 'DE', 'EF', 'CF'].map((way) => [way, STREET]));
    const map = await new StreetMap(drawing, { ...ways, 'AB BE DE': 'restriction=no_u_turn' }).load();
    expect(map.via('drive', 'AD')).not.toBe('ABED');
    expect(map.via('drive', 'AE')).toBe('ABE');
    expect(map.via('drive', 'BD')).toMatch(/BED$/);
  });

  it('does not turn round in the mouth of the junction instead', async () => {
    const drawing = `
                 N
         W   w   Xe  E
                 S`;
    const ways = { WwX: STREET, Xe: STREET, eE: STREET, XS: STREET, XN: STREET };
    const map = await new StreetMap(drawing, { ...ways, 'WwX X XS': 'restriction=no_right_turn' }).load();
    expect(map.via('drive', 'wS')).toMatch(/^wX(eEe|N)XS$/);
  });

  it('finds the fewest blocks that take no banned turn, on random grids', async () => {
    const letters = [...'ABCDEFGHIJKLMNOP'];
    const neighbours = (at: number) =>
      [at - 4, at + 4, at % 4 > 0 ? at - 1 : -1, at % 4 < 3 ? at + 1 : -1].filter((next) => next in letters);
    const wayOf = (a: number, b: number) => letters[Math.min(a, b)] + letters[Math.max(a, b)];
    const turns = letters.flatMap((_, b) =>
      neighbours(b).flatMap((a) => neighbours(b).flatMap((c) => (a === c ? [] : [[a, b, c]]))),
    );
    // Spurs let a journey start and end mid-street, where no turn is in doubt.
    const drawing = `s   A   B   C   D\n    E   F   G   H\n    I   J   K   L\n    M   N   O   P   t`;
    const ways = Object.fromEntries([...turns.map(([a, b]) => [wayOf(a, b), STREET]), ['sA', STREET], ['Pt', STREET]]);

    await fc.assert(
      fc.asyncProperty(fc.subarray(turns, { minLength: 25, maxLength: 70 }), async (banned) => {
        const relations = banned.map(([a, b, c]) => [
          `${wayOf(a, b)} ${letters[b]} ${wayOf(b, c)}`,
          'restriction=no_turn',
        ]);
        const map = await new StreetMap(drawing, { ...ways, ...Object.fromEntries(relations) }).load();
        const blocks = new Map([['-1,0', 0]]);
        for (const [key, count] of blocks) {
          const [a, b] = key.split(',').map(Number);
          for (const c of neighbours(b)) {
            const isBanned = banned.some((turn) => String(turn) === `${a},${b},${c}`);
            if (!isBanned && !blocks.has(`${b},${c}`)) blocks.set(`${b},${c}`, count + 1);
          }
        }
        const fewest = [...blocks].find(([key]) => key.endsWith(',15'))?.[1];
        const passed = map.via('drive', 'st');
        if (fewest === undefined) return;
        expect(passed).toHaveLength(fewest + 3);
        for (const turn of banned) expect(passed).not.toContain(turn.map((at) => letters[at]).join(''));
      }),
      { seed: 4, numRuns: 40 },
    );
  });
});
