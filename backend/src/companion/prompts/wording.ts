/** All that the server says to the model, or in its place, in one language. */
export interface Wording {
  rules: string;
  /** Where to find a person. `phones` is empty in a country with no known lines. */
  help(phones: string[]): string;
  /** Comes before the member's scores and tags, each with how many days ago it was logged. */
  moods: string;
  /** Added when the newest message shows risk. */
  riskNow: string;
  /** Added when only an earlier message did. */
  riskEarlier: string;
  /** Ends a reply to risk in which the model did not ask about suicide. */
  directQuestions: string;
  /** Shown to the member in place of a number that the model made up. */
  inPlaceOfNumber: string;
}
