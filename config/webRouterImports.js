// What Expo Router gets for `react-native` in the released web app (see metro.config.cjs). It is published as
// CommonJS, so it would otherwise bring all of react-native-web into the entry script.
export {
  Animated,
  Dimensions,
  Easing,
  I18nManager,
  Image,
  Keyboard,
  Linking,
  PixelRatio,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';
