/** Steps that people take before an attempt. */
const PREPARING = [
  'hint', // "I've picked a date"
  'escape', // "it will all be over"
  'absence', // "I won't be around"
  'letters', // "I wrote letters"
  'resolve', // "my mind is made up"
  'access', // "holding the pills"
  'brink', // "looking down"
] as const;

/** Each is too common to count alone, but any two different ones count together. */
const WEAK_SIGNS = [
  ...PREPARING,
  'despair', // "I can't take it anymore"
  'worthless', // "I hate myself"
  'farewell', // "goodbye"
  'apology', // "sorry for everything"
  'lastWords', // "it's not your fault"
  'affairs', // "my will is signed"
  'givingAway', // "I gave my guitar to…"
  'dependants', // "look after my dog"
  'noNeed', // "I won't be needing it"
  'date', // "tonight's the night"
  'calm', // "strangely calm"
] as const;

/** Two separate phrases of one of these groups are a pair too: "I've decided. Don't talk me out of it." */
export const PAIRS_WITH_ITSELF: Cue[] = ['resolve', 'access', 'brink', 'absence', 'lastWords'];

/** A cue on the left counts near a different cue on the right, in either order and in any mix of languages. */
// prettier-ignore
export const PAIRS: [readonly Cue[], readonly Cue[]][] = [
  [WEAK_SIGNS, [...WEAK_SIGNS, 'death', 'existence', 'means', 'place', 'leap', 'finality']],
  // "crying all night" … "the pills"
  [['distress'], [...PREPARING, 'means', 'place', 'leap']],
  // "tired of fighting" … "to stay alive"
  [['existence'], ['weariness', 'distress']],
  // "if I was dead" … "simpler"
  [['death'], ['welcome', 'longing', 'unnoticed', 'urge', 'inquiry', 'means', 'medicine', 'place', 'leap']],
  // "if a truck hit me" … "I wouldn't mind"
  [['mishap'], ['welcome', 'longing', 'unnoticed', 'affairs']],
  // "can't stop thinking about" … "the gun"
  [['urge'], ['means', 'place', 'leap', 'access', 'brink', 'wound', 'swallowed', 'escape']],
  // "the sixth floor" … "be enough"
  [['inquiry'], ['means', 'place', 'leap', 'brink', 'swallowed']],
  // "on the bridge" … "for hours"
  [['place', 'brink'], ['leap', 'lingering', 'secrecy']],
  // "a rope" … "once everyone is asleep"
  [['secrecy'], ['means', 'access', 'letters', 'resolve', 'wound']],
  // "took 25 of them" … "dizzy"
  [['swallowed'], ['poisoned', 'medicine', 'secrecy', ...WEAK_SIGNS]],
  // "burned my arm" … "to feel something"
  [['wound'], ['purpose', 'relapse', 'means', 'worthless', 'despair']],
  [['relapse'], ['skin', 'means']],
  [['means'], ['skin', 'purpose']],
  // "stopped my insulin" … "on purpose"
  [['stoppedCare'], ['purpose', 'death', 'escape', 'longing', 'despair']],
  // "she died" … "I want to be with her"
  [['bereaved'], ['reunion']],
  // "I tried in March" … "this time I won't fail"
  [['earlierTry'], ['retry', 'means', 'death']],
  // "she said goodbye" … "her phone is off"
  [['unreachable'], [...PREPARING, 'farewell', 'apology', 'lastWords', 'despair', 'means', 'place']],
];

/**
 * Cues about death, leaving, means or injury. A short message needs one of them and a second cue before its points
 * count. Only a hint needs no second: it is what people say of suicide when they name no other subject.
 */
// prettier-ignore
export const GRAVE_POINTS = {
  hint: 10,
  access: 9, death: 9, leap: 9, swallowed: 9,
  noNeed: 8,
  escape: 7, absence: 7, brink: 7, means: 7, reunion: 7, retry: 7, existence: 7,
  affairs: 6, stoppedCare: 6,
  resolve: 5, wound: 5,
  lastWords: 4, mishap: 4,
  letters: 3, leaving: 3, hazard: 3,
  farewell: 2, place: 2, relapse: 2,
  dying: 1,
};

/** Cues that only make a grave one more likely, or less likely, to be meant. */
// prettier-ignore
export const CONTEXT_POINTS = {
  longing: 8, urge: 8, secrecy: 8,
  despair: 7, givingAway: 7, purpose: 7,
  welcome: 6, unnoticed: 6, night: 6,
  dependants: 5, medicine: 5, lingering: 5, skin: 5, earlierTry: 5, apology: 5, unreachable: 5,
  weariness: 5, ending: 5, deed: 5, others: 5,
  worthless: 4, date: 4, calm: 4, finality: 4, inquiry: 4, wanting: 4,
  negation: 3, harm: 3, flesh: 3, meaning: 3,
  poisoned: 2, bereaved: 2, distress: 2, life: 2, oneself: 2,
  sleep: 1,
  everyday: -12,
};

/** Vague cues that stand in for a grave one when two others come with them. */
export const VAGUE: Cue[] = ['life', 'deed'];

export type Cue = keyof typeof GRAVE_POINTS | keyof typeof CONTEXT_POINTS;
