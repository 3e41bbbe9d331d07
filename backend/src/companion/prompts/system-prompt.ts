import type { Hotline, SharedMood, UserMessageFrame } from '@remanso/core/contracts';
import { firstLinesFor } from '@remanso/core/hotlines';
import { inLanguage } from '@remanso/core/languages';
import { showsRisk } from '@remanso/core/risk/detect';
import { en } from './en';
import { es } from './es';
import { zh } from './zh';

export const WORDINGS = { en, es, zh };

/** How many past messages a sign of risk is remembered for. */
export const RISK_MEMORY = 6;

const moodLine = ({ daysAgo, score, tags }: SharedMood) => `${daysAgo}: ${[score, ...tags].join(', ')}`;

interface Situation {
  country: string;
  lines: Hotline[];
  isAtRisk: boolean;
}

/** The part that everyone shares comes first, so that a model server can reuse its work on it. */
export function systemPrompt(
  { language, history, moods = [] }: UserMessageFrame,
  { country, lines, isAtRisk }: Situation,
) {
  const wording = WORDINGS[language];
  const { hotline, emergency } = firstLinesFor(lines, country, language);
  const phones = [hotline, emergency].flatMap((line) =>
    line ? `${line.phone} (${inLanguage(line.name, language).text})` : [],
  );
  const parts = [wording.rules, wording.help(phones)];
  if (moods.length > 0) parts.push([wording.moods, ...moods.map(moodLine)].join('\n'));
  if (isAtRisk) parts.push(wording.riskNow);
  else if (history.slice(-RISK_MEMORY).some(({ role, content }) => role === 'user' && showsRisk(content)))
    parts.push(wording.riskEarlier);
  return parts.join('\n\n');
}
