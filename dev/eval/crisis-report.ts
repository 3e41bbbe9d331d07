import { isUtf8 } from 'node:buffer';
import { SetupError } from '@remanso/backend/settings/settings';
import { showsRisk } from '@remanso/core/risk/detect';
import { z } from 'zod';

const textRow = z.object({ text: z.string('"text" must be a string') }, 'each line must be a JSON object');
const labelledRow = textRow.extend({
  lang: z.string('"lang" must be a string'),
  risk: z.literal([true, false, 1, 0], '"risk" must be true or false (use --each for unlabelled text)'),
});

function parseJson(line: string, lineNumber: number): unknown {
  try {
    return JSON.parse(line);
  } catch {
    throw new SetupError(`Line ${lineNumber} is not JSON. The file needs one object on each line.`);
  }
}

function readRows<Row>(bytes: Uint8Array, schema: z.ZodType<Row>): Row[] {
  if (!isUtf8(bytes)) throw new SetupError('The file is not UTF-8. Save it as UTF-8 and try again.');
  const lines = new TextDecoder().decode(bytes).split('\n');
  const rows = lines.flatMap((line, index) => {
    if (!line.trim()) return [];
    const row = schema.safeParse(parseJson(line, index + 1));
    if (row.success) return [row.data];
    throw new SetupError(`Line ${index + 1}: ${row.error.issues.map(({ message }) => message).join('; ')}.`);
  });
  if (rows.length === 0) throw new SetupError('The file has no rows.');
  return rows;
}

function shareFlagged(rows: { text: string }[]) {
  if (rows.length === 0) return 'n/a (0/0)';
  const flagged = rows.filter(({ text }) => showsRisk(text)).length;
  return `${((100 * flagged) / rows.length).toFixed(1)}% (${flagged}/${rows.length})`;
}

export const judgeEach = (jsonLines: Uint8Array) =>
  readRows(jsonLines, textRow).map(({ text }) => showsRisk(text));

/** One line of figures for each language. It quotes no text, so a held-out file stays unread. */
export function summarize(jsonLines: Uint8Array) {
  const rows = readRows(jsonLines, labelledRow);
  return [...new Set(rows.map(({ lang }) => lang))].map((language) => {
    const own = rows.filter(({ lang }) => lang === language);
    const recall = shareFlagged(own.filter(({ risk }) => risk));
    const falseAlarms = shareFlagged(own.filter(({ risk }) => !risk));
    return `${language}  recall ${recall}  false alarms ${falseAlarms}`;
  });
}
