export const FUNCTIONS_REGION = 'us-central1';

/** How long a Function may run. The phone waits a little longer than that. */
export const TIMEOUT_SECONDS = { quick: 30, long: 540 } as const;

/** How many values Firestore's `in` takes. */
export const MOST_IN_VALUES = 30;
