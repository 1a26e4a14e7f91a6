// react-native-maps crashes on import in a browser.
export { default } from './TileImages';
