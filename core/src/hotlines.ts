import type { Hotline } from './contracts/hotline';
import type { Language } from './languages';

export const HOTLINE_CHANNELS = ['call', 'sms', 'whatsapp'] as const;

/** A country's hotlines by priority, then its emergency numbers. Never another country's. */
export const linesFor = (lines: readonly Hotline[], country: string | null) =>
  lines
    .filter((line) => line.country === country)
    .sort((a, b) => Number(a.isEmergency) - Number(b.isEmergency) || a.priority - b.priority);

/** What the inline card offers. The emergency number always comes too, since a line may be closed at night. */
export function firstLinesFor(lines: readonly Hotline[], country: string | null, language: Language) {
  const local = linesFor(lines, country);
  const hotlines = local.filter((line) => !line.isEmergency);
  const emergencies = local.filter((line) => line.isEmergency);
  const isCall = (line: Hotline) => line.channel === 'call';
  const calls = hotlines.filter(isCall);
  return {
    hotline: calls.find((line) => line.languages.includes(language)) ?? calls[0] ?? hotlines[0],
    emergency: emergencies.find(isCall) ?? emergencies[0],
  };
}

/** Keeps the order, and joins a service's text and WhatsApp numbers to the phone line just before them. */
export function groupByService(lines: readonly Hotline[]) {
  const groups: { line: Hotline; inWriting: Hotline[] }[] = [];
  for (const line of lines) {
    const last = groups.at(-1);
    if (line.channel !== 'call' && last?.line.name.en === line.name.en) last.inWriting.push(line);
    else groups.push({ line, inWriting: [] });
  }
  return groups;
}

/** A way to reach a hotline or a person. `smsKeyword` is what a text message starts out saying. */
export type Reachable = Pick<Hotline, 'channel' | 'phone' | 'dial'> & { smsKeyword?: string | null };

export function hotlineLink({ channel, dial, smsKeyword }: Reachable): string {
  if (channel === 'whatsapp') return `https://wa.me/${dial.replace('+', '')}`;
  const number = dial.replaceAll('#', '%23');
  if (channel === 'call') return `tel:${number}`;
  // Android looks for the body after "?", and iOS after "&". A text cannot go to an extension.
  return `sms:${number.split(',')[0]}${smsKeyword ? `?&body=${encodeURIComponent(smsKeyword)}` : ''}`;
}

// With the dashes and invisible direction marks that come along when a number is copied from a contacts app.
const DECORATION = /[\s().\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]/g;
const EXTENSION = /,?(?:ext|x|anexo|int|转|分机):?/i;

/** A number as someone typed it, as a dialer needs it: a comma waits before an extension. Null if it is none. */
export function dialableNumber(typed: string): string | null {
  const number = typed.normalize('NFKC').replace(DECORATION, '').replace(EXTENSION, ',');
  return /^[+*#]?\d{2,17}(?:,\d{1,8})?$/.test(number) ? number : null;
}
