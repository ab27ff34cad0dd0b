import fc from 'fast-check';
import { getCountries, getExampleNumber, parsePhoneNumberWithError } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, it } from 'vitest';

import {
  contactInputSchema,
  formatPhone,
  isMobile,
  optionalPhoneSchema,
  PHONE_MESSAGES,
  readPhone,
  TEXT_NEEDS_MOBILE,
} from './phone';

describe('readPhone', () => {
  it.each([
    '0131 496 0123',
    '+44 (0)131 496 0123',
    '0044 131 496 0123',
    '131 496 0123',
    '441314960123',
    '+44 0131 496 0123',
    '+0044 131 496 0123',
    '(+44) 131 496 0123',
    '(0131) 496-0123',
    '0131.496.0123',
    '0131/496 0123',
    '0131–496—0123',
    '0131\u2011496\u22120123',
    '\u202D0131 496 0123\u202C',
    '\u2068+44 131 496 0123\u2069',
    '0131\u202F496\u00A00123',
    '0131 496 0123\uFE0D',
    '\uFEFF0131\u200B496\u00AD0123',
    '＋４４　１３１　４９６　０１２３',
    '٠١٣١ ٤٩٦ ٠١٢٣',
    '۰۱۳۱ ۴۹۶ ۰۱۲۳',
    '०१३१ ४९६ ०१२३',
    'tel:+44-131-496-0123',
    'tel://01314960123',
    'tel:%2B44%20131%204960123',
    'Mobile: 0131 496 0123',
    "'01314960123",
    '“0131 496 0123”,',
    '\t0131 496 0123\r\n',
  ])('reads %j', (typed) => {
    expect(readPhone(typed)).toEqual({ ok: true, e164: '+441314960123' });
  });

  it.each([
    ['+1 202 555 0123', '+12025550123'],
    ['001 (202) 555-0123', '+12025550123'],
    ['+353 (0)87 123 4567', '+353871234567'],
    ['+39 06 1234 5678', '+390612345678'],
    ['016977 2345', '+44169772345'],
  ])('reads %s as %s', (typed, e164) => {
    expect(readPhone(typed)).toEqual({ ok: true, e164 });
  });

  it.each([
    [' ', 'missing'],
    ['a01314960123', 'letters'],
    ['O131 496 O123', 'letters'],
    ['4.41315E+11', 'letters'],
    ['*#01314960123', 'symbols'],
    ['0131+4960123', 'symbols'],
    ['0131 496 0123 x12', 'extension'],
    ['0131 496 0123 (ext. 4)', 'extension'],
    ['tel:+441314960123;ext=12', 'extension'],
    ['01314960123,,12', 'extension'],
    ['0131 496 0123 / 0131 496 0124', 'several'],
    ['+441314960123, +441314960124', 'several'],
    ['999', 'short_code'],
    ['118 118', 'short_code'],
    ['496 0123', 'no_area_code'],
    ['752123', 'no_area_code'],
    ['1 202 555 0123', 'no_plus'],
    ['+999 123456', 'unknown_country'],
    ['+', 'too_short'],
    ['0131 496 012', 'too_short'],
    ['0131 496', 'too_short'],
    ['07400 12345', 'too_short'],
    ['+1 202 555 012', 'too_short'],
    ['0131 496 01234', 'too_long'],
    ['0'.repeat(10_000), 'too_long'],
    ['07700 900123', 'not_in_use'],
    ['09098 790123', 'premium'],
    ['0871 234 5678', 'premium'],
    ['+1 900 555 0123', 'premium'],
    ['070 1234 5678', 'personal'],
    ['076 0012 3456', 'pager'],
  ])('refuses %j as %s', (typed, cause) => {
    expect(readPhone(typed)).toEqual({ ok: false, cause });
  });

  it('gives each cause its own message', () => {
    const messages = Object.values(PHONE_MESSAGES);
    expect(new Set(messages).size).toBe(messages.length);
  });

  const digits = (length: number) => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));
  const validNumbers = fc
    .oneof(
      fc.tuple(fc.constantFrom('+44131496', '+44189675', '+44207946', '+44740012'), digits(4)),
      fc.tuple(
        fc.constantFrom(...getCountries()).map((country) => getExampleNumber(country, examples)!.number.slice(0, -3)),
        digits(3),
      ),
    )
    .map((parts) => parsePhoneNumberWithError(parts.join('')))
    .filter((number) => /MOBILE|FIXED_LINE/.test(number.getType() ?? ''));
  const gaps = fc.array(
    fc.constantFrom('', '', '', ' ', '  ', '-', '.', '–', '\u00A0', '\u202F', '\u200E', '\u2068', '\uFE0D', ') ', ' ('),
    { minLength: 24, maxLength: 24 },
  );
  const zeros = fc.constantFrom(0x30, 0x30, 0xff10, 0x660, 0x6f0, 0x966, 0x9e6);

  it('reads any valid number in any ordinary formatting', () => {
    fc.assert(
      fc.property(validNumbers, fc.nat(), gaps, zeros, (number, choice, between, zero) => {
        const { countryCallingCode: code, nationalNumber: national } = number;
        const starts = code === '44' ? ['+44', '0044', '44', '+44(0)', '0', ''] : [`+${code}`, `00${code}`];
        const typed = [...(starts[choice % starts.length] + national)]
          .map((character, index) => character + between[index])
          .join('')
          .replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit)));
        expect(readPhone(typed)).toEqual({ ok: true, e164: number.number });
        expect(readPhone(formatPhone(number.number))).toEqual({ ok: true, e164: number.number });
      }),
      { seed: 131, numRuns: 3000 },
    );
  });

  it('answers any text with a number or a cause', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[+0-9 ()x#,]{0,30}$/)), (typed) => {
        const reading = readPhone(typed);
        expect(reading.ok ? reading.e164 : PHONE_MESSAGES[reading.cause]).toMatch(/^\+\d{6,17}$|\.$/);
      }),
      { seed: 496, numRuns: 2000 },
    );
  });
});

describe('formatPhone', () => {
  it.each([
    ['+441314960123', '0131 496 0123'],
    ['+12025550123', '+1 202 555 0123'],
    ['Ask at the depot', 'Ask at the depot'],
  ])('shows %s as %s', (phone, shown) => {
    expect(formatPhone(phone)).toBe(shown);
  });
});

describe('a contact', () => {
  it('takes a blank number as none', () => {
    expect([null, '', ' \u202C'].map((typed) => optionalPhoneSchema.parse(typed))).toEqual([null, null, null]);
  });

  it('needs a mobile for texts', () => {
    expect(['+447400123456', '+12025550123', '+441314960123'].map(isMobile)).toEqual([true, true, false]);
    const refused = contactInputSchema.safeParse({ name: 'Ann', phone: '0131 496 0123', reachBy: 'text' });
    expect(refused.error?.issues).toMatchObject([{ path: ['reachBy'], message: TEXT_NEEDS_MOBILE }]);
  });

  it('blames only the number when it can’t be read', () => {
    const refused = contactInputSchema.safeParse({ name: 'Ann', phone: '0740', reachBy: 'text' });
    expect(refused.error?.issues).toMatchObject([{ path: ['phone'], message: PHONE_MESSAGES.too_short }]);
  });

  it('shares no needs unless asked', () => {
    expect(contactInputSchema.parse({ name: 'Ann', phone: '131 496 0123' })).toEqual({
      name: 'Ann',
      phone: '+441314960123',
      reachBy: 'call',
      assistance: [],
      note: '',
    });
  });
});
