import { photoUrl, type MediaStore } from '@cratefold/contracts';

import type { Client } from './client';
import { Refusal, Unreachable } from './errors';

const TIMEOUT_MS = 120_000;

interface Upload {
  bytes: Uint8Array<ArrayBuffer>;
  mime: string;
  onProgress?: (fraction: number) => void;
}

/** The `MediaStore` that the app's own `media` Function serves. */
export function createMediaStore({ auth }: Client, functionsUrl: string): MediaStore {
  const url = (key: string): string => photoUrl(key, functionsUrl);

  // XMLHttpRequest, because `fetch` reports no upload progress.
  async function send(method: 'PUT' | 'DELETE', key: string, upload?: Upload): Promise<void> {
    const token = await auth.currentUser?.getIdToken();
    const request = new XMLHttpRequest();
    request.open(method, url(key));
    request.timeout = TIMEOUT_MS;
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    if (upload) request.setRequestHeader('Content-Type', upload.mime);
    request.upload.onprogress = ({ loaded, total }) => upload?.onProgress?.(loaded / total);
    await new Promise((resolve) => {
      request.onloadend = resolve;
      request.send(upload?.bytes);
    });

    if (request.status === 0 || request.status >= 500) throw new Unreachable();
    if (request.status >= 400) throw new Refusal(request.responseText);
  }

  return {
    url,
    put: (key, bytes, mime, onProgress) => send('PUT', key, { bytes, mime, onProgress }),
    remove: (key) => send('DELETE', key),
  };
}
