// A phone scrolls on another thread than the one that draws rows, so its own list serves. The web has a twin.
export { FlatList as RowList } from 'react-native';
