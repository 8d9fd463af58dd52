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

const paperImports = ['react-native-paper/babel', { mappings: require.resolve('./paper-imports') }];

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('production') ? [paperImports, inlineIconPaths] : [],
});
