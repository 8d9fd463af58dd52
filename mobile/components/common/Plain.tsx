// A view and a text that only lay out and draw, for what every row of a long list repeats. They have a web twin.
export { Text as PlainText, View as PlainView } from 'react-native';
