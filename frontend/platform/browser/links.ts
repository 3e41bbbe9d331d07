const HANDOVER_MS = 1500;

/** Whether another app, or the system's own "Call?" question, takes the focus from the page. */
const losesFocus = () =>
  new Promise<boolean>((resolve) => {
    const onBlur = () => resolve(true);
    window.addEventListener('blur', onBlur);
    setTimeout(() => {
      window.removeEventListener('blur', onBlur);
      resolve(document.hidden);
    }, HANDOVER_MS);
  });

/** Web pages open in a new tab. Phone and message links go to the system, and leave the app where it is. */
export async function openLink(url: string) {
  if (url.startsWith('https:')) return void window.open(url, '_blank', 'noopener,noreferrer');
  window.open(url, '_self');
  if (!/^(tel|sms):/.test(url)) return;

  // A browser never says that nothing took the link. At a desk even a lost focus proves nothing,
  // since it may be a question about which app to use, so there the call never counts as started.
  const isHandheld = window.matchMedia('(pointer: coarse)').matches;
  if (!isHandheld || !(await losesFocus())) throw new Error('No app was seen to open the link.');
}
