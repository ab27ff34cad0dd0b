// Exports the web app to dist/web, or to the folder given.
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { writeOfflineFiles } from './offline-files.mjs';
import { run } from './run.mjs';

const folder = process.argv[2] ?? 'dist/web';

// MapLibre's worker fails under Metro, so its files are served as they are published.
for (const file of ['maplibre-gl.mjs', 'maplibre-gl-shared.mjs', 'maplibre-gl-worker.mjs', 'maplibre-gl.css']) {
  cpSync(`node_modules/maplibre-gl/dist/${file}`, `public/maplibre/${file}`);
}

run(`npx expo export --platform web --output-dir "${folder}"`);
writeOfflineFiles(folder);

for (const file of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
  if (!/\.(m?js|css|ttf|json)$/.test(file)) continue;
  const path = join(folder, file);
  const bytes = readFileSync(path);
  writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${path}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}
