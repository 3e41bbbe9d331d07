import { OFFLINE_KINDS, STARTER_EDITION, type Editions, type OfflineKind } from '@remanso/core/content';
import type { ContentList, OfflineItem } from '@remanso/core/contracts';
import { services } from '../services';

// Content is public and Help now needs it while signed out, so it is stored unsealed.

/** Raise it when a content contract changes shape: lists are validated as they arrive, not as they are read. */
const STORE_VERSION = 1;

const itemsKey = (kind: OfflineKind) => `content.${kind}.items`;
const stampKey = (kind: OfflineKind) => `content.${kind}.stamp`;
const STAMP = new RegExp(`^${STORE_VERSION} ([\\da-f]+) \\d+$`, 'i');

/** Tells a damaged list from a sound one without loading the schemas, which Crisis cannot wait for. */
function checksumOf(text: string) {
  let sum = 0;
  for (let index = 0; index < text.length; index++) sum = (sum * 31 + text.charCodeAt(index)) >>> 0;
  return sum;
}

const stampOf = (edition: string, json: string) => `${STORE_VERSION} ${edition} ${checksumOf(json)}`;
const editionIn = (stamp?: string | null) => stamp?.match(STAMP)?.[1] ?? STARTER_EDITION;

const read = (keys: string[]) =>
  services()
    .storage.read(keys)
    .catch(() => []);

export async function storedEditions() {
  const stamps = await read(OFFLINE_KINDS.map(stampKey));
  return Object.fromEntries(OFFLINE_KINDS.map((kind, index) => [kind, editionIn(stamps[index])])) as Editions;
}

/** Undefined when the device has no sound copy. A damaged one is dropped, so the next check fetches it again. */
export async function readList<Kind extends OfflineKind>(kind: Kind) {
  const [stamp, json] = await read([stampKey(kind), itemsKey(kind)]);
  if (json && stamp === stampOf(editionIn(stamp), json)) return JSON.parse(json) as OfflineItem<Kind>[];
  if (stamp) await Promise.allSettled([dropList(kind)]);
  return undefined;
}

export function writeList<Kind extends OfflineKind>(kind: Kind, { edition, items }: ContentList<Kind>) {
  const json = JSON.stringify(items);
  return services().storage.write([
    [itemsKey(kind), json],
    [stampKey(kind), stampOf(edition, json)],
  ]);
}

export const dropList = (kind: OfflineKind) =>
  services().storage.write([
    [itemsKey(kind), null],
    [stampKey(kind), null],
  ]);
