// Stands in for Babel's helper for `{ ...a }` in react-native-web. See metro.config.js.
export default Object.assign;
