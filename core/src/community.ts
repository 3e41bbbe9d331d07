export const COMMUNITY_REFUSALS = {} as const;
