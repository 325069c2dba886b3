import get from 'lodash/get';

/** A failure whose message is written for the user. */
export class Refusal extends Error {}

/** The server did not answer. */
export class Unreachable extends Error {
  readonly code = 'unavailable';
}

const WRONG_CREDENTIALS = 'Wrong e-mail or password';

const MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/email-already-in-use': 'That address already has an account. Sign in instead.',
  'auth/invalid-email': 'That is not an e-mail address',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password',
  'auth/too-many-requests': 'Too many attempts. Try again in a few minutes.',
  'auth/user-disabled': 'This account has been disabled',
  'permission-denied': 'That is not allowed, or no longer available',
};

const NETWORK_CODES = [
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'functions/unavailable',
  'functions/deadline-exceeded',
  // The Functions SDK gives this code to a request that got no reply.
  'functions/internal',
];

export function errorCode(error: unknown): string {
  return String(get(error, 'code', ''));
}

export function isNetworkError(error: unknown): boolean {
  return NETWORK_CODES.includes(errorCode(error));
}

export function isDenied(error: unknown): boolean {
  return errorCode(error) === 'permission-denied';
}

/** A sentence for the user about any failure. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (isNetworkError(error)) return 'Can’t reach Cratefold. Check your connection and try again.';

  const code = errorCode(error);
  // Our Functions write their refusals for the user. The SDK appends the HTTP status.
  if (code.startsWith('functions/')) return String(get(error, 'message')).replace(/ \[\d+\]$/, '');
  return MESSAGES[code] ?? 'Something went wrong. Try again.';
}
