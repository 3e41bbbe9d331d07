export const therapists = {};
