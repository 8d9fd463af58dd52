/** Replaces each `mdi.mdiName` with its value, since Metro would bundle all 7,000 icons of `@mdi/js`. */
function inlineIconPaths({ types }) {
  return {
    visitor: {
      ImportDeclaration(path) {
        if (path.node.source.value !== '@mdi/js') return;
        const icons = require('@mdi/js');
        const { referencePaths } = path.scope.getBinding(path.node.specifiers[0].local.name);
        for (const { parentPath: member } of referencePaths) {
          member.replaceWith(types.stringLiteral(icons[member.node.property.name]));
        }
        path.remove();
      },
    },
  };
}

/**
 * Turns `import { a, b }` from the domain into an import of `…/domain#a` and one of `…/domain#b`. Metro then finds
 * each name's own file, so the app neither holds the server's rules nor builds every schema as it opens.
 */
function splitDomainImports({ types }) {
  return {
    visitor: {
      ImportDeclaration(path) {
        const { source, specifiers } = path.node;
        if (source.value !== '@vehicle-cases/domain') return;
        path.replaceWithMultiple(
          specifiers.map((each) =>
            types.importDeclaration([each], types.stringLiteral(`${source.value}#${each.imported.name}`)),
          ),
        );
      },
    },
  };
}

const paperImports = ['react-native-paper/babel', { mappings: require.resolve('./paper-imports') }];

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('production') ? [paperImports, inlineIconPaths, splitDomainImports] : [],
});
