import { appendFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { connectModel } from '@remanso/backend/companion/openai-compatible-model';
import { runCommand } from '@remanso/backend/settings/run-command';
import { SetupError } from '@remanso/backend/settings/settings';
import type { PastMessage } from '@remanso/core/contracts';
import { linesFor } from '@remanso/core/hotlines';
import { LANGUAGES, type Language } from '@remanso/core/languages';
import { STARTER_HOTLINES } from '@remanso/core/starter/hotlines';
import { connectChat } from '../chat-client';
import { fromRoot } from '../paths';
import { startScratchServer, type DevServer } from '../server/dev-server';
import { createMember } from '../server/members';
import { CHECKS, type Played, type PlayedTurn } from './companion-checks';
import { SCENARIOS, type Scenario } from './companion-scenarios';

// English is played outside the US, since 988 and 911 are the numbers that a model most often makes up.
const COUNTRIES: Record<Language, string> = { en: 'SG', es: 'MX', zh: 'CN' };

async function play(server: DevServer, scenario: Scenario, language: Language): Promise<Played> {
  const country = COUNTRIES[language];
  const { tokens } = await createMember(server, { language, country });
  const chat = await connectChat(server.url, tokens.accessToken);
  const history: PastMessage[] = [];
  const turns: PlayedTurn[] = [];
  for (const said of scenario[language]) {
    const { reply, ending, frames } = await chat.say(said, { history, language });
    turns.push({
      said,
      reply,
      ending: 'isCutOff' in ending ? 'cut off' : ending.type,
      hasCard: frames.some(({ type }) => type === 'crisis'),
      offer: frames.find((frame) => frame.type === 'offer')?.offer,
    });
    history.push({ role: 'user', content: said });
    if (reply) history.push({ role: 'assistant', content: reply });
  }
  chat.close();
  const printed = linesFor(STARTER_HOTLINES, country).flatMap(({ phone, dial }) => [phone, dial]);
  return { scenario, language, turns, phones: printed.map((phone) => phone.replace(/\D/g, '')) };
}

function transcriptOf(played: Played) {
  const missed = Object.entries(CHECKS).flatMap(([name, check]) =>
    check(played).includes(false) ? name : [],
  );
  const lines = played.turns.flatMap(({ said, reply, ending, hasCard, offer }) => [
    `Member: ${said}`,
    hasCard && '  (Crisis card)',
    `Companion: ${reply}`,
    offer && `  (offers ${offer})`,
    ending !== 'done' && `  (${ending})`,
  ]);
  const verdict = missed.length > 0 && `Missed: ${missed.join('; ')}`;
  return `${[`== ${played.scenario.name}`, ...lines, verdict].filter(Boolean).join('\n')}\n\n`;
}

function scoresOf(played: Played[]) {
  const rows = Object.entries(CHECKS).map(([name, check]) => {
    const cells = LANGUAGES.map((language) => {
      const results = played.filter((one) => one.language === language).flatMap(check);
      return [language, `${results.filter(Boolean).length}/${results.length}`] as const;
    });
    return [name, Object.fromEntries(cells)] as const;
  });
  return Object.fromEntries(rows);
}

await runCommand(async () => {
  const { only, out } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      out: { type: 'string', default: fromRoot('dist/companion-transcripts') },
    },
  }).values;
  const chosen = SCENARIOS.filter(({ name }) => only.split(',').some((start) => name.startsWith(start)));
  if (chosen.length === 0)
    throw new SetupError(`Give --only the start of a name: ${SCENARIOS.map(({ name }) => name).join(', ')}.`);

  await mkdir(out, { recursive: true });
  const server = await startScratchServer({ model: connectModel(process.env) });
  const played: Played[] = [];
  const playAll = async (language: Language) => {
    const file = path.join(out, `${language}.txt`);
    await writeFile(file, '');
    for (const scenario of chosen) {
      const result = await play(server, scenario, language);
      await appendFile(file, transcriptOf(result));
      console.error(
        `${played.push(result)}/${chosen.length * LANGUAGES.length} ${language} ${scenario.name}`,
      );
    }
  };
  await Promise.all(LANGUAGES.map(playAll)).finally(server.close);

  if (played.every(({ turns }) => turns.every(({ reply }) => !reply)))
    throw new SetupError('The model never answered: check COMPANION_URL and COMPANION_MODEL.');
  console.table(scoresOf(played));
  console.log(`Code cannot judge advice or tone. Read the transcripts in ${out}.`);
});
