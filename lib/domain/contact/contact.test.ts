import { describe, expect, it } from 'vitest';

import { assistanceSchema, namesSamePerson, personNameSchema, pickupNoteSchema } from './contact';

describe('a name', () => {
  it.each(['O’Example', 'Seònaid Nic an Tòisich', 'Seo\u0300naid', 'Łucja', '李', 'علی\u200Cرضا', '𠮷'.repeat(80)])(
    'keeps %s as typed',
    (name) => {
      expect(personNameSchema.parse(name)).toBe(name);
    },
  );

  it('drops what came along with a paste', () => {
    expect(personNameSchema.parse(' \u202DŁucja\u202C\n')).toBe('Łucja');
  });

  it.each([
    ['', /Enter a name/],
    [' \u200B\u3164', /Enter a name/],
    ['a'.repeat(81), /80 characters/],
    ['Ann\r\nBcc: x', /control/],
    ['Ann\u0000', /control/],
    ['Ann\uD800', /control/],
  ])('refuses %j', (name, message) => {
    expect(personNameSchema.safeParse(name).error?.issues).toMatchObject([{ message: expect.stringMatching(message) }]);
  });
});

describe('a pickup note', () => {
  it('becomes one line', () => {
    expect(pickupNoteSchema.parse(' By the\r\nticket  machine ')).toBe('By the ticket machine');
  });

  it.each(['a'.repeat(141), 'Gate\u0000'])('refuses %j', (note) => {
    expect(pickupNoteSchema.safeParse(note).success).toBe(false);
  });
});

it('lists each assistance need once, in one order', () => {
  expect(assistanceSchema.parse(['sight_loss', 'wheelchair', 'sight_loss'])).toEqual(['wheelchair', 'sight_loss']);
});

it.each([
  ['Ailsa Reid', 'ailsa  reid', true],
  ['A. Reid', 'Ailsa Reid', true],
  ['Ailsa Reid', 'Ailsa', true],
  ['Seonaid', 'Seònaid Reid', true],
  ['Morag Reid', 'Ailsa Reid', false],
  ['Al Reid', 'Alison Reid', false],
  ['Gran', 'Ailsa Reid', false],
  ['🚌', 'Ailsa Reid', false],
])('%s and %s name one person: %s', (one, other, same) => {
  expect(namesSamePerson(one, other)).toBe(same);
});
