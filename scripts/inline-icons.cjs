/**
 * Metro keeps the whole of any module that it bundles, and @mdi/js is one module of 7,000 icons.
 * This Babel plugin turns `import { mdiBus } from '@mdi/js'` into a constant that holds the one path.
 * @param {typeof import('@babel/core')} babel
 * @returns {import('@babel/core').PluginObj}
 */
module.exports = ({ types }) => ({
  name: 'inline-icons',
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      /** @type {Record<string, unknown>} */
      const icons = require('@mdi/js');
      const constants = path.node.specifiers.map((specifier) => {
        const { name } = specifier.local;
        const outline = 'imported' in specifier && 'name' in specifier.imported && icons[specifier.imported.name];
        if (typeof outline !== 'string') throw path.buildCodeFrameError(`@mdi/js has no icon to import as "${name}".`);
        return types.variableDeclarator(types.identifier(name), types.stringLiteral(outline));
      });
      path.replaceWith(types.variableDeclaration('const', constants));
    },
  },
});
