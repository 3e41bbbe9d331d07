/** Short facts on one line, such as "Lunch · 5 min". Empty ones are left out. */
export const joinFacts = (...facts: (string | number | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');
