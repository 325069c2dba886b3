import type { MediaStore, PhotoMime } from '@cratefold/contracts';

/** Keeps photos in memory. */
export class FakeMediaStore implements MediaStore {
  readonly files = new Map<string, { bytes: Uint8Array; mime: PhotoMime }>();

  async put(
    key: string,
    bytes: Uint8Array,
    mime: PhotoMime,
    onProgress?: (fraction: number) => void,
  ): Promise<void> {
    this.files.set(key, { bytes, mime });
    onProgress?.(1);
  }

  url(key: string): string {
    return `memory://${key}`;
  }

  async remove(key: string): Promise<void> {
    this.files.delete(key);
  }
}
