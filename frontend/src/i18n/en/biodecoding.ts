export const biodecoding = {};
