// The file of each of Paper's exports, for its Babel plugin. Paper's own list lacks the two themes,
// and one import that is not listed brings in the whole library.
const paper = require('react-native-paper/lib/mappings.json');

const theme = (name) => ({ [name]: { path: 'lib/module/styles/themes', name } });

module.exports = {
  ...paper,
  mappings: { ...paper.mappings, ...theme('MD3LightTheme'), ...theme('MD3DarkTheme') },
};
