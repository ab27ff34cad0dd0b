// Gives the router its screens on the web, in two scripts: those up to Results come with the app, and the rest when
// one of them opens. With a script for each screen, Expo would put all that any two of them share in the first load.
const all = require.context('../../app', true, /\.tsx$/, 'lazy');
const first = require.context('../../app', true, /(_layout|\(tabs\)\/index|\.\/place-search|\.\/results)\.tsx$/);

let later: typeof first | undefined;

export function ctx(path: string): unknown {
  if (first.keys().includes(path)) return first(path);
  return later ? later(path) : import('./later').then(({ screens }) => (later = screens)(path));
}
ctx.keys = all.keys;
