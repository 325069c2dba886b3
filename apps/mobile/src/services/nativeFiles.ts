import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFiles } from './services';

/** Holds the account's exports and resized photos. */
export function scratchFolder(): Directory {
  const folder = new Directory(Paths.cache, 'account');
  folder.create({ idempotent: true });
  return folder;
}

export const nativeFiles: SharedFiles = {
  async shareJson(fileName, json) {
    const file = new File(scratchFolder(), fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  removeAll: () => scratchFolder().delete(),
};
