export type PhotoMime = 'image/jpeg' | 'image/png';

export const PHOTO_TOO_LARGE = 'Photos can be at most 5 MB';

/** Where avatars, banners and covers are kept. A key is a random UUID. */
export interface MediaStore {
  put(
    key: string,
    bytes: Uint8Array<ArrayBuffer>,
    mime: PhotoMime,
    onProgress?: (fraction: number) => void,
  ): Promise<void>;
  url(key: string): string;
  remove(key: string): Promise<void>;
}

export function photoUrl(key: string, functionsUrl: string): string {
  return `${functionsUrl}/media/${key}`;
}
