import { LIMITS } from '@cratefold/contracts';
import { File } from 'expo-file-system';
import { Image } from 'react-native-compressor';

import { scratchFolder } from './nativeFiles';
import type { Photo } from './services';

export async function resizePhoto(uri: string): Promise<Photo> {
  const resized = new File(
    await Image.compress(uri, {
      compressionMethod: 'manual',
      maxWidth: LIMITS.photoEdge,
      maxHeight: LIMITS.photoEdge,
      quality: 0.85,
      output: 'jpg',
    }),
  );
  // Both are copies in the app's cache, or one and the same. What stays goes where signing out removes it.
  await resized.move(scratchFolder());
  const picked = new File(uri);
  if (picked.exists) picked.delete();
  return { uri: resized.uri, bytes: await resized.bytes(), mime: 'image/jpeg' };
}
