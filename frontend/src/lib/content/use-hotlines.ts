import { STARTER_HOTLINES } from '@remanso/core/starter/hotlines';

/** Never empty and never loading. It needs no provider, so it works on the error screen too. */
export const useHotlines = () => STARTER_HOTLINES;
