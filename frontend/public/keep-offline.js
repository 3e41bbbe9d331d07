// Installs the service worker that `npm run build` writes, so that the app opens offline after one visit.

const FIRST_SCREEN_MS = 1500;

globalThis.addEventListener('load', () =>
  setTimeout(async () => {
    await navigator.serviceWorker.register('/service-worker.js');
    const { active } = await navigator.serviceWorker.ready;
    // The Chinese fonts are kept only for those who use them, and this visit fetched them before the worker ran.
    const fetched = performance.getEntriesByType('resource').map(({ name }) => name);
    active.postMessage({
      type: 'CACHE_URLS',
      payload: { urlsToCache: fetched.filter((url) => url.includes('NotoSansSC')) },
    });
  }, FIRST_SCREEN_MS),
);
