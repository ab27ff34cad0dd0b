// Installs and builds whatever is missing or older than its sources.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { installIfStale, isStale, run } from './run.mjs';

/**
 * @param {string[]} folders
 * @returns {string[]}
 */
function sourcesIn(folders) {
  const files = folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file)),
  );
  return ['package-lock.json', ...files.filter((file) => !/node_modules|maplibre|\.test\./.test(file))];
}

installIfStale();
if (isStale('dist/server/forthway.mjs', sourcesIn(['server', 'lib/domain', 'assets']))) {
  run('node scripts/build-server.mjs');
}
const appSources = ['app.config.ts', ...sourcesIn(['app', 'components', 'providers', 'lib', 'assets', 'public'])];
if (isStale('dist/web/index.html', appSources)) run('node scripts/build-web.mjs');
