export const admin = {
  refusals: {},
  fieldProblems: {},
};
