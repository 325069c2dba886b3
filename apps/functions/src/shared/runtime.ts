import { FUNCTIONS_REGION, TIMEOUT_SECONDS } from '@cratefold/contracts';

export type FunctionsByName = Record<string, CallableFunction>;

export const QUICK = {
  region: FUNCTIONS_REGION,
  memory: '256MiB',
  timeoutSeconds: TIMEOUT_SECONDS.quick,
} as const;

/** For work that grows with an account or the catalogue. Few run at once, so that each has memory. */
export const LONG = { ...QUICK, timeoutSeconds: TIMEOUT_SECONDS.long, concurrency: 2 } as const;

/** A trigger that fails runs again, so every one must be safe to repeat. */
export const TRIGGER = { ...QUICK, timeoutSeconds: 120, retry: true } as const;
