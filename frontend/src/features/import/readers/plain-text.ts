import { decodeHTMLStrict } from 'entities/decode';

// Daylio leaves a typed "<" as it is, so an HTML parser would eat "a <b" or "<sigh>". Only its own tags are markup.
const ATTRIBUTES = String.raw`(?:\s+[\w-]+=(?:"[^"<]*"|'[^'<]*'))*\s*/?`;
const tag = (names: string) => new RegExp(`<(?:${names})${ATTRIBUTES}>`, 'gi');

const LINK = /<a href="([^"<]*)"[^<>]*>([^<]*)<\/a>/gi;
const LINE_BREAK = tag('br');
const LIST_ITEM = tag('li');
const STYLE = tag('/?(?:b|i|u|s|em|strong|strike|del|font|span)');
const BLOCK_EDGES = new RegExp(`(?:${tag('/?(?:p|div|ul|ol|li|h[1-6]|blockquote)').source})+`, 'gi');

/** A Daylio note without its markup. Line breaks, bullets and link addresses are kept. */
export const plainText = (note: string) =>
  decodeHTMLStrict(
    note
      .replace(STYLE, '')
      .replace(LINK, (_, address: string, words: string) =>
        words === address ? words : `${words} (${address})`,
      )
      .replace(LIST_ITEM, '<li>• ')
      .replace(BLOCK_EDGES, '\n')
      .replace(LINE_BREAK, '\n'),
  ).trim();
