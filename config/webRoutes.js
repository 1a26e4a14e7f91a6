// On the web this takes the place of expo-router/_ctx (see metro.config.cjs). The layouts and Home are part of the
// entry script, and every other route is a chunk that is fetched later.
import 'expo';

const firstScreen = require.context('../app', true, /^\.\/(_layout|\(tabs\)\/(_layout|index))\.js$/, 'sync');
const others = require.context(
  '../app',
  true,
  /^\.\/(?!(_layout|\(tabs\)\/(_layout|index))\.js$).*\.js$/,
  'lazy',
);

export const ctx = (file) => (firstScreen.keys().includes(file) ? firstScreen(file) : others(file));
ctx.keys = () => [...firstScreen.keys(), ...others.keys()].sort();

// Metro puts what chunks share in a common chunk, and Expo has the page wait for it although the entry script needs
// none of it. The build turns its script tag into this note, and the first chunk to be asked for brings it along.
const commonChunk = document.querySelector('meta[name="common-chunk"]')?.content;
if (commonChunk) {
  // Importing expo, above, has installed this hook.
  const hook = `${globalThis.__METRO_GLOBAL_PREFIX__ ?? ''}__loadBundleAsync`;
  const loadChunk = globalThis[hook];
  globalThis[hook] = (chunk) => loadChunk(commonChunk).then(() => loadChunk(chunk));
}
