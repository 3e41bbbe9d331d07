import { openNamed, randomHex, randomKey, sealNamed } from './box';

const ENVELOPE_VERSION = '1';

export interface DataKey {
  keyId: string;
  key: Uint8Array;
}

export const newDataKey = (): DataKey => ({ keyId: randomHex(8), key: randomKey() });

/** `locked` text was sealed with a key that this device does not hold. It opens if that key turns up. */
export type Opened<Content> =
  { state: 'open'; content: Content } | { state: 'locked' | 'unreadable'; content?: never };

/** Seals a record's text into an envelope, `version.keyId.box`, with the member's ring of data keys. */
export class Vault {
  /** Oldest first. Any of them opens; the newest seals. */
  keys: DataKey[];

  constructor(keys: DataKey[]) {
    this.keys = keys;
  }

  seal(recordId: string, content: object): string {
    const newest = this.keys.at(-1);
    if (!newest) throw new Error('The vault holds no key.');
    return [ENVELOPE_VERSION, newest.keyId, sealNamed(recordId, content, newest.key)].join('.');
  }

  open<Content>(recordId: string, envelope: string): Opened<Content> {
    const [version, keyId, box = ''] = envelope.split('.');
    if (version !== ENVELOPE_VERSION) return { state: 'unreadable' };
    const held = this.keys.find((candidate) => candidate.keyId === keyId);
    if (!held) return { state: 'locked' };
    const content = openNamed<Content>(recordId, box, held.key);
    return content === undefined ? { state: 'unreadable' } : { state: 'open', content };
  }
}
