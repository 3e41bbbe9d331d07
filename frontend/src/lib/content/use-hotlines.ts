import { useHotlineStore } from './device-content';

/** Never empty and never loading. It needs no provider, so it works on the error screen too. */
export const useHotlines = () => useHotlineStore((store) => store.lines);
