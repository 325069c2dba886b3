import { onRequest } from 'firebase-functions/v2/https';

import { QUICK, type FunctionsByName } from '../shared/runtime';
import { OPEN_APP_PAGE } from './open-app-page';

export function linkFunctions(): FunctionsByName {
  return {
    openApp: onRequest(QUICK, (_, response) => {
      response.set('Cache-Control', 'public, max-age=3600').type('html').send(OPEN_APP_PAGE);
    }),
  };
}
