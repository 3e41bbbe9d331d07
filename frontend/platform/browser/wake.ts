export function onWake(listener: () => void) {
  const listening = new AbortController();
  for (const event of ['online', 'offline', 'focus'])
    window.addEventListener(event, listener, { signal: listening.signal });
  return () => listening.abort();
}
