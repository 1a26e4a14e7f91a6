import path from 'node:path';
import { generateSW } from 'workbox-build';

const DAY_SECONDS = 24 * 60 * 60;

/** Writes /sw.js, which keeps the whole build so that every screen opens offline after one visit. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    // Expo files a package's fonts under assets/node_modules, which Workbox leaves out by default.
    globPatterns: ['**/*'],
    // The map's packs and the face analyzer are large, and most shoppers need few of them or none.
    globIgnores: ['metadata.json', '**/*.zip', '**/analyzer-*.js'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    // A new worker waits until the old build's tabs have closed, so no page loses the chunks that it still needs.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    runtimeCaching: [
      {
        urlPattern: ({ sameOrigin, url }) => sameOrigin && url.pathname.endsWith('.zip'),
        handler: 'CacheFirst',
        options: { cacheName: 'maps', expiration: { maxEntries: 40, purgeOnQuotaError: true } },
      },
      {
        // Only an <img> matches. Private photos are fetched with the session's token, so they are never kept.
        urlPattern: ({ request, sameOrigin, url }) =>
          sameOrigin && request.destination === 'image' && url.pathname.startsWith('/api/v1/media/'),
        handler: 'CacheFirst',
        options: {
          cacheName: 'pictures',
          expiration: { maxEntries: 500, maxAgeSeconds: 30 * DAY_SECONDS, purgeOnQuotaError: true },
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
