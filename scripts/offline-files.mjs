import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

/**
 * @param {string} folder
 * @returns {string[]}
 */
function pathsIn(folder) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((path) => path.split(sep).join('/'))
    .sort();
}

/**
 * The first part of each screen's address, which tells the app's pages from the server's.
 * @returns {string[]}
 */
function screens() {
  const routes = pathsIn('app').filter((path) => path.endsWith('.tsx') && !/(^|\/)[_+]/.test(path));
  return [...new Set(routes.map((path) => path.replace(/\(.*?\)\/|(index)?\.tsx$/g, '').split('/')[0]))];
}

/**
 * Lists a web build's files for the service worker. Any change to them changes the list, which renews the worker.
 * @param {string} folder
 * @returns {void}
 */
export function writeOfflineFiles(folder) {
  const files = pathsIn(folder).filter(
    (path) => /\.(m?js|css|ttf|png|ico)$/.test(path) && path !== 'service-worker.js',
  );
  const hash = createHash('sha256');
  for (const file of ['index.html', ...files]) hash.update(readFileSync(join(folder, file)));

  const offline = {
    version: hash.digest('hex').slice(0, 16),
    screens: screens(),
    files: files.map((file) => `/${file}`),
  };
  writeFileSync(join(folder, 'offline-files.js'), `const OFFLINE = ${JSON.stringify(offline)};\n`);
}
