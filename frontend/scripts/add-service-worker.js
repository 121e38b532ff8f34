// Lets an exported web app open with no connection. Usage: node add-service-worker.js EXPORT_FOLDER
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { generateSW } = require('workbox-build');

const REGISTER = "addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'));\n";

/** The first parts of the app's own addresses. The API and the server's pages have others, and are left alone. */
function sectionsIn(routes) {
  return readdirSync(routes).flatMap((name) => {
    if (name.startsWith('(')) return sectionsIn(path.join(routes, name));
    return /^[a-z][\w-]*/.exec(name) ?? [];
  });
}

/** Runs in the worker. The server is asked first, so that a new release shows at the next load. */
const pageOrItsCopy = ({ request }) =>
  fetch(request, { signal: AbortSignal.timeout(4000) }).catch(() =>
    globalThis.caches.match('/index.html', { ignoreSearch: true }),
  );

async function addServiceWorker(folder) {
  const page = path.join(folder, 'index.html');
  writeFileSync(path.join(folder, 'register-sw.js'), REGISTER);
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('</head>', '<script src="/register-sw.js" defer></script></head>'),
  );

  const sections = sectionsIn(path.join(__dirname, '../app')).join('|');
  const { warnings } = await generateSW({
    globDirectory: folder,
    swDest: path.join(folder, 'sw.js'),
    // All the code, so that a screen which was never opened works offline. It is fetched after the page has loaded.
    globPatterns: ['*.{html,js,svg}', '_expo/**/*.{js,css}', 'assets/**/*.woff2'],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    directoryIndex: null,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    runtimeCaching: [
      {
        urlPattern: new RegExp(`^https?://[^/]+/((${sections})(/[^?#]*)?)?([?#]|$)`),
        handler: pageOrItsCopy,
      },
      {
        // Bundled sounds and Indian scripts are kept once they have been used.
        urlPattern: ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/assets/'),
        handler: 'CacheFirst',
        options: { cacheName: 'assets', rangeRequests: true, expiration: { maxEntries: 300 } },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

addServiceWorker(path.resolve(process.argv[2]));
