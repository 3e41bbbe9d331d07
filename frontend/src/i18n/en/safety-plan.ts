export const safetyPlan = {};
