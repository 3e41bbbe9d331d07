import { useEffect } from 'react';

/** Has the browser ask before a reload or a closed tab. */
export function useUnloadWarning(when: boolean) {
  useEffect(() => {
    if (!when) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [when]);
}
