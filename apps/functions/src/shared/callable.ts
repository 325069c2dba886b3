import type { Profile } from '@cratefold/contracts';
import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/v2/https';
import { ValidationError } from 'yup';

import type { Firebase } from '../services';
import { memberFor } from './members';
import { QUICK } from './runtime';

interface InputSchema<Input> {
  validate(data: unknown, options: { stripUnknown: boolean }): Promise<Input>;
}

export async function parseInput<Input>(schema: InputSchema<Input>, data: unknown): Promise<Input> {
  try {
    return await schema.validate(data ?? {}, { stripUnknown: true });
  } catch (error) {
    throw error instanceof ValidationError
      ? new HttpsError('invalid-argument', error.message)
      : error;
  }
}

/** For anyone, signed in or not. */
export function openCallable<Input>(
  schema: InputSchema<Input>,
  handler: (input: Input, request: CallableRequest) => Promise<unknown>,
  options: CallableOptions = QUICK,
): CallableFunction {
  return onCall(options, async (request) =>
    handler(await parseInput(schema, request.data), request),
  );
}

/** For someone who is signed in but need not have a profile. */
export function signedInCallable<Input>(
  schema: InputSchema<Input>,
  handler: (input: Input, token: DecodedIdToken) => Promise<unknown>,
  options: CallableOptions = QUICK,
): CallableFunction {
  return onCall(options, async (request) => {
    const token = tokenOf(request);
    return handler(await parseInput(schema, request.data), token);
  });
}

/** For a member: someone who is signed in and whose profile exists. */
export function memberCallable<Input>(
  { db }: Firebase,
  schema: InputSchema<Input>,
  handler: (input: Input, member: Profile) => Promise<unknown>,
  options: CallableOptions = QUICK,
): CallableFunction {
  return onCall(options, async (request) => {
    const member = await memberFor(db, tokenOf(request));
    return handler(await parseInput(schema, request.data), member);
  });
}

function tokenOf(request: CallableRequest): DecodedIdToken {
  if (!request.auth) throw new HttpsError('unauthenticated', 'Sign in first');
  return request.auth.token;
}
