import { expect, it } from 'vitest';

import { searchSaved } from './saved-search';

const at = { lat: 56, lon: -3 };
const saved = [
  { ...at, label: 'Work', name: 'Dunfermline' },
  { ...at, label: 'Home', name: '6 km north of Ettrickbridge' },
  { ...at, label: "Gran's", name: 'St Andrews Bus Station' },
  { ...at, label: 'Cottage', name: 'Newcastleton' },
];

/** What is typed, the server's first match (null while it is awaited), the saved places listed, and the key's choice. */
it.each([
  ['Duns', 'Duns', [], 'Duns'],
  ['York', 'York', [], 'York'],
  ['Hume', 'Hume', [], 'Hume'],
  ['York', null, [], undefined],
  ['Cork', '', ['Work'], undefined],
  ['wrok', 'Wormit', ['Work'], undefined],
  ['work', null, ['Work'], 'Work'],
  ['dunf', null, ['Work'], undefined],
  ['dunf', 'Dunfermline', ['Work'], 'Work'],
  ['grans', 'Granton', ["Gran's"], "Gran's"],
  ['saint and', 'St Andrews', ["Gran's"], "Gran's"],
  ['st andrews', 'St Andrews', ["Gran's"], 'St Andrews'],
  ['newcastle', 'Newcastle upon Tyne', ['Cottage'], 'Newcastle upon Tyne'],
  ['north', 'North Berwick', [], 'North Berwick'],
  ['ettrick', 'Ettrickbridge', ['Home'], 'Home'],
  ['..', '', [], undefined],
])('%j with the match %j', (text, match, labels, taken) => {
  const { listed, best } = searchSaved(saved, text, match === null ? null : match ? [{ ...at, name: match }] : []);
  expect([listed.map(({ label }) => label), best?.label ?? best?.name]).toEqual([labels, taken]);
});
