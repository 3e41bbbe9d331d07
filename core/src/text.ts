/** Lengths are counted in code points everywhere, so an emoji or a rare character counts once. */
export const countCharacters = (text: string) => Array.from(text).length;

/** The address is part of the password's salt, so the app and the server must spell it alike. */
export const normalizeEmail = (email: string) => email.trim().toLowerCase();

/** For matching what someone types into a search box: case, accents and full-width forms make no difference. */
export const foldForSearch = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
