import { foldForSearch } from '../text';

export type IdentifyingDetail = 'email' | 'link' | 'handle' | 'phone';

const NETWORKS =
  'instagram|insta|ig|snapchat|snap|tiktok|telegram|discord|twitter|facebook|fb|wechat|whatsapp';
const ENDINGS = 'com|net|org|io|app|dev|info|xyz|gg|ly|tv|cn|mx|ar|cl|pe|uk|tw|hk';

// In this order: each match is cut out, so that an address is not also a link and a handle.
const PATTERNS: [IdentifyingDetail | 'harmless', RegExp][] = [
  ['email', /[\w.+-]{1,64}(?:@| ?[([]at[)\]] ?| arroba )[a-z\d-]{1,63}(?:(?:\.| dot | punto )[a-z]{2,24})+/g],
  ['link', /(?:https?:\/\/|\bwww\.)[!-~]+|\b[a-z\d-]{1,63}\.[a-z]{2,6}\/[!-~]+/g],
  ['link', new RegExp(`\\b[a-z\\d-]{2,63}\\.(?:${ENDINGS})\\b`, 'g')],
  ['handle', /(?:^|[^\w])(?:@|u\/)[a-z_][\w.]{2,}/g],
  ['handle', new RegExp(`\\b(?:${NETWORKS})(?: id)? ?: ?[a-z][\\w.]{2,}`, 'g')],
  ['handle', new RegExp(`\\b(?:${NETWORKS})(?: id)? (?:is |es )?[a-z]{1,30}(?:[_\\d]|\\.[a-z])[\\w.]*`, 'g')],
  ['handle', /(?:微信|微博|抖音|小红书|\b(?:vx|wx|qq))(?:号|账号)?[是: ]{0,3}[a-z\d][\w-]{4,}/g],
  ['harmless', /\b(?:\d{4}([-/.])\d\d?\1\d\d?|\d\d?([-/.])\d\d?\2\d{4})\b(?![-.]\d)/g],
  ['harmless', /\b(?:19|20)\d\d(?:(?: ?- ?| )(?:19|20)\d\d)+\b|\b\d\d?[. ]?\d{3}[. ]?000\b/g],
  ['phone', /\d(?:[ ().-]{0,2}\d){6,}/g],
];

/** The kinds of detail in a text that could tell readers who wrote it. */
export function findIdentifyingDetails(text: string): IdentifyingDetail[] {
  const found = new Set<IdentifyingDetail>();
  let rest = foldForSearch(text);
  for (const [kind, pattern] of PATTERNS) {
    const without = rest.replace(pattern, '\n');
    if (without !== rest && kind !== 'harmless') found.add(kind);
    rest = without;
  }
  return [...found];
}
