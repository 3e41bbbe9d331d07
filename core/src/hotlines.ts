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
  const calls = linesFor(lines, country).filter((line) => line.channel === 'call');
  const hotlines = calls.filter((line) => !line.isEmergency);
  return {
    hotline: hotlines.find((line) => line.languages.includes(language)) ?? hotlines[0],
    emergency: calls.find((line) => line.isEmergency),
  };
}

export function hotlineLink({ channel, dial, smsKeyword }: Hotline): string {
  if (channel === 'whatsapp') return `https://wa.me/${dial}`;
  if (channel === 'sms') return `sms:${dial}${smsKeyword ? `?body=${encodeURIComponent(smsKeyword)}` : ''}`;
  return `tel:${dial.replace('#', '%23')}`;
}
