import { onRequest } from 'firebase-functions/v2/https';

import type { Services } from '../services';
import { QUICK, type FunctionsByName } from '../shared/runtime';
import { serveMedia } from './serve-media';

export function mediaFunctions(services: Services): FunctionsByName {
  return {
    // Plain HTTP and not a callable, so that an image view can load it and an upload has progress.
    media: onRequest(
      { ...QUICK, memory: '1GiB', timeoutSeconds: 120, cors: true },
      (request, response) => serveMedia(services, request, response),
    ),
  };
}
