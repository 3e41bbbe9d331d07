import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '@/lib/ports/files';

/** A download reads its address a moment after the click. */
const DOWNLOAD_START_MS = 10_000;

export const files: Files = {
  async pick() {
    const { file, uri = '' } = (await getDocumentAsync({ base64: false })).assets?.[0] ?? {};
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },
  async share(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
