import { setTimeout } from 'node:timers/promises';

/** Retries until the expectations inside hold, for what triggers and listeners do in their own time. */
export async function eventually<Result>(
  check: () => Result | Promise<Result>,
  timeoutMs = 45_000,
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await setTimeout(25);
    }
  }
}
