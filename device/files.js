import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FileError } from '../src/services/files';

function deleteCachedCopy(file) {
  try {
    file.delete();
  } catch {
    // The operating system evicts cache files, so a failed deletion must not fail the import.
  }
}

async function readCachedCopy(uri, maxBytes) {
  const file = new File(uri);
  try {
    // The picker's own `size` is null for some Android document providers.
    if (file.size > maxBytes) {
      throw new FileError('tooLarge', `size ${file.size} exceeds maxBytes ${maxBytes}`);
    }
    return await file.text();
  } finally {
    deleteCachedCopy(file);
  }
}

/** @type {import('../src/services/files').Files} */
export const files = {
  async shareTextFile(fileName, text) {
    // The file stays in the cache: on Android the target app can read it after shareAsync resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickTextFile({ maxBytes }) {
    try {
      // No MIME filter: Android providers label JSON as application/octet-stream or text/plain too.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      return result.canceled ? null : await readCachedCopy(result.assets[0].uri, maxBytes);
    } catch (error) {
      throw error instanceof FileError ? error : new FileError('unreadable', error.message);
    }
  },
};
