import {
  editionsTag,
  OFFLINE_KINDS,
  STARTER_EDITION,
  type Editions,
  type OfflineKind,
} from '@remanso/core/content';
import type { Hotline } from '@remanso/core/contracts';
import { useConnection } from '@/store/connection';
import { publicApi } from '../api/client';
import { loadContracts } from '../contracts';
import { queryClient } from '../query-client';
import { services } from '../services';
import { contentKey, loadContent, showHotlines } from './device-content';
import { dropList, storedEditions, writeList } from './stored-lists';

async function show(kind: OfflineKind, items: unknown[]) {
  if (kind === 'hotlines') showHotlines(items as Hotline[]);
  // A read that began before the update must not finish after it.
  await queryClient.cancelQueries({ queryKey: contentKey(kind) });
  queryClient.setQueryData(contentKey(kind), items);
}

async function receive(kind: OfflineKind) {
  const [reply, { editedList }] = await Promise.all([publicApi.get(`/content/${kind}`), loadContracts()]);
  const list = editedList(kind).parse(reply);
  // On a full disk the list is still shown, and is fetched again next time.
  await writeList(kind, list).finally(() => show(kind, list.items));
}

/** The server is back to what the app ships, as after a restored backup. */
async function returnToStarter(kind: OfflineKind) {
  await dropList(kind);
  await show(kind, await loadContent(kind));
}

async function fetchChanges() {
  const held = await storedEditions();
  const { data: newest } = await publicApi.send<Partial<Editions> | undefined>({
    url: '/content',
    headers: { 'If-None-Match': editionsTag(held) },
  });
  // Each kind stands alone: one that arrives broken keeps its old copy, and holds up no other.
  await Promise.allSettled(
    OFFLINE_KINDS.filter((kind) => newest?.[kind] && newest[kind] !== held[kind]).map((kind) =>
      newest?.[kind] === STARTER_EDITION ? returnToStarter(kind) : receive(kind),
    ),
  );
}

let checking: Promise<void> | undefined;
let missedCheck = false;

/** One small conditional request, then a download of each list that changed. It never fails. */
export const checkForContent = () =>
  (checking ??= Promise.allSettled([fetchChanges()]).then(([{ status }]) => {
    checking = undefined;
    missedCheck = status === 'rejected';
  }));

let isWatching = false;

/** Keeps the device's content up to date from launch on, signed in or not. */
export function watchContent() {
  if (isWatching) return;
  isWatching = true;
  void loadContent('hotlines').then((lines) => {
    showHotlines(lines);
    services().onWake(checkForContent);
    useConnection.subscribe((now, before) => {
      if (missedCheck && now.isOnline && !before.isOnline) void checkForContent();
    });
    return checkForContent();
  });
}
