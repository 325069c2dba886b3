import { Unreachable } from '../errors';

const USUAL_SECONDS = 20;

/** Enough to move a full list over a slow connection. */
export const WHOLE_LIST_SECONDS = 120;

/** On a connection that has died without closing, Firestore would wait for minutes. */
export function withDeadline<Result>(
  request: Promise<Result>,
  seconds = USUAL_SECONDS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Unreachable()), seconds * 1000);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
