import path from 'node:path';
import { generateSW } from 'workbox-build';

/** Adds the worker that keeps an exported web app on the device. A new version takes over once its tabs are closed. */
export async function addServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['*.{html,js,ico}', '_expo/static/{css,js/web}/*.{css,js}', 'assets/**/*.{ttf,woff2}'],
    globIgnores: ['**/NotoSansSC-{Regular,Bold}*'],
    runtimeCaching: [{ urlPattern: /NotoSansSC/, handler: 'CacheFirst' }],
    dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
