/** Web pages open in a new tab. Phone and message links go to the system, and leave the app where it is. */
export async function openLink(url: string) {
  if (url.startsWith('https:')) window.open(url, '_blank', 'noopener,noreferrer');
  else window.open(url, '_self');
}
