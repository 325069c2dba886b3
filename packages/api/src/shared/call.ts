import { TIMEOUT_SECONDS } from '@cratefold/contracts';
import { httpsCallable } from 'firebase/functions';

import type { Client } from '../client';

/** For a cold start and the journey. */
const MARGIN_SECONDS = 10;

export async function call<Result = void>(
  { functions }: Client,
  name: string,
  input: object = {},
  length: keyof typeof TIMEOUT_SECONDS = 'quick',
): Promise<Result> {
  const timeout = (TIMEOUT_SECONDS[length] + MARGIN_SECONDS) * 1000;
  const reply = await httpsCallable<object, Result>(functions, name, { timeout })(input);
  return reply.data;
}
