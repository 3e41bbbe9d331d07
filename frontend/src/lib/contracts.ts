/** The schemas come with zod, which is too large to load before the first screen. */
export const loadContracts = () => import('@remanso/core/contracts');

export type Contracts = Awaited<ReturnType<typeof loadContracts>>;
