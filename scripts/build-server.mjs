// Bundles the server into dist/server, or the folder given, so that an install needs only the packages that hold
// binaries or threads.
import { cpSync, readFileSync, rmSync } from 'node:fs';

import { build } from 'esbuild';

const folder = process.argv[2] ?? 'dist/server';
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

if (!process.argv[2]) rmSync(folder, { recursive: true, force: true });
await build({
  entryPoints: {
    forthway: 'server/cli/forthway.ts',
    'search-worker': 'server/journeys/search-thread.ts',
    'live-worker': 'server/live/merging/live-thread.ts',
    'import-worker': 'server/network/import-thread.ts',
    'database-worker': 'server/storage/embedded/database-thread.ts',
  },
  outdir: folder,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  tsconfig: 'server/tsconfig.json',
  external: Object.keys(dependencies),
  legalComments: 'linked',
  banner: {
    js: [
      "import { createRequire as requireFrom } from 'node:module';",
      'const require = requireFrom(import.meta.url), __dirname = import.meta.dirname;',
    ].join('\n'),
  },
  logLevel: 'warning',
});
cpSync('server/storage/migrations', `${folder}/migrations`, { recursive: true });
