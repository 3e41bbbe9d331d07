const TITLE_LENGTH = 40;

/** The start of the first message, ending at a word where the language has spaces. */
export function titleFrom(text: string) {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  if (characters.length <= TITLE_LENGTH) return characters.join('');
  const start = characters.slice(0, TITLE_LENGTH).join('');
  return `${start.replace(/[,.;:]? \S{0,15}$/, '')}…`;
}
