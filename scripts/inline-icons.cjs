// Metro keeps the whole of any module that it bundles, and @mdi/js is one module of 7,000 icons.
// This Babel plugin turns `import { mdiBus } from '@mdi/js'` into a constant that holds the one path.
module.exports = ({ types }) => ({
  name: 'inline-icons',
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const icons = require('@mdi/js');
      const constants = path.node.specifiers.map(({ imported, local }) => {
        const outline = icons[imported?.name];
        if (!outline) throw path.buildCodeFrameError(`Import icons by name. @mdi/js has no "${local.name}".`);
        return types.variableDeclarator(types.identifier(local.name), types.stringLiteral(outline));
      });
      path.replaceWith(types.variableDeclaration('const', constants));
    },
  },
});
