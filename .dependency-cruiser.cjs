const { readdirSync, readFileSync } = require('node:fs');
const { posix } = require('node:path');

const { preProcessFile } = require('typescript');

const TESTS = '\\.(test|spec)\\.tsx?$|/testing/|/test-[^/]+$';

const rule = (name, from, to) => ({ name, severity: 'error', from: { path: from, pathNot: TESTS }, to });

/**
 * Forbids each of the top-level folders and files of `root` to import any that leads back to it, by types too.
 * dependency-cruiser's own folder cycles miss those that leave a folder from one subfolder and return to another.
 */
function cycleRules(root) {
  const topOf = (path) => path.match(`^${root}/([^/.]+)`)?.[1];
  const importers = {};
  for (const name of readdirSync(`${__dirname}/${root}`, { recursive: true })) {
    const path = `${root}/${name.replaceAll('\\', '/')}`;
    if (!/\.tsx?$/.test(path) || path.match(`${TESTS}|/node_modules/`)) continue;
    for (const { fileName } of preProcessFile(readFileSync(`${__dirname}/${path}`, 'utf8')).importedFiles) {
      const top = topOf(fileName.startsWith('.') ? posix.join(path, '..', fileName) : fileName.replace('@/', ''));
      if (top && top !== topOf(path)) (importers[top] ??= new Set()).add(topOf(path));
    }
  }
  return Object.keys(importers).map((top) => {
    const above = new Set(importers[top]);
    for (const importer of above) importers[importer]?.forEach((next) => above.add(next));
    above.delete(top);
    return rule(`no-cycles-between-${root}-folders`, `^${root}/${top}[/.]`, {
      path: `^${root}/(${[...above].join('|')})[/.]`,
    });
  });
}

module.exports = {
  forbidden: [
    rule('routes-are-imported-by-nothing', '^(components|providers|lib)/', { path: '^app/' }),
    rule('components-import-no-store', '^components/', { path: '^providers/|node_modules/zustand/' }),
    rule('one-store-holds-what-is-personal', '^(app|providers)/(?!personal/store|places/location)', {
      path: 'node_modules/zustand/',
    }),
    rule('providers-draw-nothing', '^providers/', { path: '^components/' }),
    rule('lib-has-no-react', '^lib/', { path: '^(components|providers)/|node_modules/(react|react-i18next|zustand)/' }),
    rule('domain-stands-alone', '^lib/domain/', { path: '^lib/|node_modules/(expo|react)', pathNot: '^lib/domain/' }),
    rule('app-has-no-server', '^(app|components|providers|lib)/', { path: '^server/' }),
    rule('server-shares-only-the-domain', '^server/', {
      path: '^(app|components|providers|lib)/',
      pathNot: '^lib/domain/',
    }),
    rule('routing-knows-no-application', '^server/routing/', {
      pathNot: '^server/(routing|model)/|^lib/domain/geo\\.ts$',
    }),
    rule('model-stands-alone', '^server/model/', { path: '^server/', pathNot: '^server/model/' }),
    rule('feeds-only-write-the-model', '^server/feeds/', { path: '^server/', pathNot: '^server/(feeds|model)/' }),
    rule('product-has-no-tests-or-peers', '^(app|components|providers|lib|server)/', {
      path: `^(bench|e2e)/|^(server|lib|components|providers)/.*(${TESTS})|node_modules/(raptor-journey-planner|ngraph)`,
    }),
    ...['server', 'providers', 'components'].flatMap(cycleRules),
    rule('no-cycles', '^(app|components|providers|lib|server)/', {
      circular: true,
      viaOnly: { dependencyTypesNot: ['type-only'] },
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
