import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from '@/lib/ports/files';

/** Android closes the share sheet before the receiving app has read the file. */
const READING_TIME_MS = Platform.OS === 'android' ? 60_000 : 0;

const SHARED = 'shared';
/** Where the document picker puts its copy, on both systems. */
const PICKED = 'DocumentPicker';

function removeFolder(name: string) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** For the launch, in case the app was closed during an export or an import. */
export const removeSharedFiles = () => [SHARED, PICKED].forEach(removeFolder);

let removal: ReturnType<typeof setTimeout> | undefined;

export const files: Files = {
  async pick() {
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return null;
    const copy = new File(picked.uri);
    return { name: picked.name, size: copy.size, read: () => copy.bytes(), release: () => copy.delete() };
  },
  async share(name, text) {
    clearTimeout(removal);
    try {
      const file = new File(Paths.cache, SHARED, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } finally {
      removal = setTimeout(() => removeFolder(SHARED), READING_TIME_MS);
    }
  },
};
