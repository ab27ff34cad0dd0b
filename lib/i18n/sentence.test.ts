import { afterEach, expect, test } from 'vitest';

import { ApiFailure, failureMessage } from '../api/failure';
import { personNameSchema } from '../domain/contact/contact';
import { i18n } from './index';
import { translateSentence } from './sentence';

i18n.addResourceBundle('fr', 'sentences', { 'Enter a name.': 'Saisissez un nom.' });
afterEach(() => i18n.changeLanguage('en'));

test('one translation serves the form and the server’s refusal', async () => {
  const { message } = personNameSchema.safeParse('').error!.issues[0];
  expect(translateSentence(message)).toBe('Enter a name.');

  await i18n.changeLanguage('fr');
  expect(translateSentence(message)).toBe('Saisissez un nom.');
  expect(failureMessage(new ApiFailure('refusal', 422, { code: 'invalid', message }))).toBe('Saisissez un nom.');
});

test.each(['Closed: flooding. Call us.', '{{count}} $t(common.back)', 'constructor', ''])(
  'leaves "%s" as it is',
  async (text) => {
    await i18n.changeLanguage('fr');
    expect(translateSentence(text)).toBe(text);
  },
);
