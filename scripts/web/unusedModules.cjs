// Metro bundles everything that a package's index names. These modules are named but never run by this app, so the
// released web app gets empty ones in their place. Take a module off the list before starting to use it.
const UNUSED = {
  // Screens that app/ replaces or turns off.
  'expo-router/build/views': ['ErrorBoundary', 'Sitemap', 'Toast', 'Unmatched'],
  'expo-router/build': [
    'layouts/experimental-stack/index.web',
    'layouts/stack-utils/toolbar',
    'standard-navigation',
  ],
  'expo-router/build/link': ['LinkWithPreview', 'preview/HrefPreview'],
  // For <Link asChild>, and for tinting the stock bars.
  '@radix-ui': ['react-slot/dist'],
  'expo-router/build/utils': ['color'],
  'expo-router/build/react-navigation': [
    // The app draws its own header and tab bar.
    'elements/Badge',
    'elements/Button',
    'elements/Header/Header',
    'elements/Header/HeaderBackButton',
    'elements/Header/HeaderSearchBar',
    'bottom-tabs/views/BottomTabItem',
    // Expo Router runs its own forks of these.
    'core/StaticNavigation',
    'core/getPathFromState',
    'core/getStateFromPath',
    'native/NavigationContainer',
    'native/createStaticNavigation',
    'native/useLinking',
  ],
  // Animated.FlatList and Animated.SectionList. The plain lists stay.
  'react-native-web/dist/vendor/react-native/Animated/components': [
    'AnimatedFlatList',
    'AnimatedSectionList',
  ],
  'expo-image/src/utils': ['blurhash/decode', 'thumbhash/thumbhash'],
  // Messages come from i18n/, and only the server turns schemas into documents.
  'zod/v4': ['locales', 'classic/deep-partial', 'classic/deserialize', 'classic/from-json-schema'],
  'zod/v4/core': [
    'compile',
    'json-schema-generator',
    'json-schema-processors',
    'serialize',
    'to-json-schema',
  ],
  '@tanstack/react-query/build/modern': [
    'HydrationBoundary',
    'useSuspenseInfiniteQuery',
    'useSuspenseQueries',
    'useSuspenseQuery',
  ],
  '@tanstack/query-core/build/modern': ['streamedQuery'],
  // Ids are all that the app asks of it.
  'expo-crypto/build': ['aes'],
};

const patterns = Object.entries(UNUSED).map(
  ([folder, names]) => new RegExp(`/node_modules/${folder}/(${names.join('|')})(/index)?\\.[cm]?[jt]s$`),
);

exports.isUnusedOnWeb = (file) => patterns.some((pattern) => pattern.test(file));
