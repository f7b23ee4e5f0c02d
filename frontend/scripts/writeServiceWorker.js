// Usage: node writeServiceWorker.js OUTPUT_DIRECTORY
// Writes a service worker that precaches the exported web app. It never handles API requests.
const path = require('node:path');
const { generateSW } = require('workbox-build');

async function writeServiceWorker(outputDirectory) {
  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{html,js,css,woff2,png,ico}', 'manifest.json'],
    // The default ignores `node_modules`, but Expo exports fonts under a directory of that name.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: 'index.html',
    // Safe while the app is a single bundle: an open page never requests another chunk.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    swDest: path.join(outputDirectory, 'service-worker.js'),
  });
  // Workbox only warns about a skipped file, which would then be missing offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

void writeServiceWorker(path.resolve(process.argv[2]));
