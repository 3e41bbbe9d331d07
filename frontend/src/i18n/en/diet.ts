export const diet = {};
