import { createPhraseFinder, type Finding } from './find-phrases';
import { CONTEXT_POINTS, GRAVE_POINTS, PAIRS, PAIRS_WITH_ITSELF, VAGUE, type Cue } from './phrases/cue-rules';

// Lengths are in words, and a Chinese character or a punctuation mark counts as one.
const PAIR_DISTANCE = 24;
/** In anything longer, broad cues meet by chance. */
const SHORT_MESSAGE = 50;
const pointsNeeded = (words: string[]) => 2 + words.length / 3;

const { readWords, findPhrases } = createPhraseFinder();
const points: Record<string, number> = { ...GRAVE_POINTS, ...CONTEXT_POINTS };
const partners = new Map<string, string[]>();
function addPartners(cue: Cue, others: readonly Cue[]) {
  const added = others.filter((other) => other !== cue || PAIRS_WITH_ITSELF.includes(cue));
  partners.set(cue, [...new Set([...(partners.get(cue) ?? []), ...added])]);
}
for (const [left, right] of PAIRS) {
  for (const cue of left) addPartners(cue, right);
  for (const cue of right) addPartners(cue, left);
}

function holdsPair(cues: Finding[]) {
  const lastSeen = new Map<string, number>();
  return cues.some(({ label: { group }, first, last }) => {
    const paired = partners.get(group)?.some((partner) => {
      const distance = first - (lastSeen.get(partner) ?? first);
      return distance > 0 && distance <= PAIR_DISTANCE;
    });
    lastSeen.set(group, last);
    return paired;
  });
}

/** The same words score once: "the pills" is not also "pills". */
function outermostGroups(cues: Finding[]) {
  const groups = new Set<string>();
  let reached = 0;
  const worth = ({ label }: Finding) => Math.abs(points[label.group] ?? 0);
  for (const cue of [...cues].sort((a, b) => a.first - b.first || b.last - a.last || worth(b) - worth(a))) {
    if (cue.last <= reached) continue;
    groups.add(cue.label.group);
    reached = cue.last;
  }
  return [...groups];
}

function addsUp(cues: Finding[], words: string[]) {
  if (words.length > SHORT_MESSAGE) return false;
  const groups = outermostGroups(cues);
  const total = groups.reduce((sum, group) => sum + (points[group] ?? 0), 0);
  const grave = groups.length >= 2 && groups.some((group) => group in GRAVE_POINTS);
  const vague = groups.length >= 3 && VAGUE.some((cue) => groups.includes(cue));
  return (groups.includes('hint') || grave || vague) && total >= pointsNeeded(words);
}

/** Whether the text holds a warning sign in any of the three languages, since people mix them. */
export function showsRisk(text: string): boolean {
  const words = readWords(text);
  const findings = findPhrases(words);
  return (
    findings.some(({ label }) => label.kind === 'signs') || holdsPair(findings) || addsUp(findings, words)
  );
}
