import { emailInput, redeemSignInCodeInput } from '@cratefold/contracts';
import type { Request } from 'firebase-functions/v2/https';

import type { Services } from '../services';
import { openCallable } from '../shared/callable';
import { QUICK, type FunctionsByName } from '../shared/runtime';
import { redeemSignInCode } from './redeem-sign-in-code';
import { sendSignInLink } from './send-sign-in-link';

/** Google's front end appends the caller's address. What comes before it is the caller's own word. */
function networkOf(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
}

export function signInFunctions(services: Services): FunctionsByName {
  return {
    sendSignInLink: openCallable(
      emailInput,
      ({ email }, { rawRequest }) => sendSignInLink(services, email, networkOf(rawRequest)),
      { ...QUICK, secrets: services.secrets.mailer },
    ),
    redeemSignInCode: openCallable(redeemSignInCodeInput, ({ code }) =>
      redeemSignInCode(services, code),
    ),
  };
}
