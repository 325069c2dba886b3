import { deleteAccount } from '@cratefold/api';
import { logger } from 'firebase-functions/v2';

import {
  finishOpenDeletions,
  removeAccount,
} from '../../apps/functions/src/deletion/remove-account';
import { DELETION_STEPS } from '../../apps/functions/src/deletion/steps';
import { emptyTheEmulators, services, switchTriggers } from '../support/server';
import { tracesOf } from '../support/walk';
import { createEntangledMember } from './entangled-member';

const CRASH = {
  name: 'crash',
  run: (_, uid) => Promise.reject(new Error(`Lost profiles/${uid}`)),
};

const logged = jest.spyOn(logger, 'error').mockImplementation(() => {});

// With triggers off, the steps alone must leave nothing.
beforeAll(() => switchTriggers('disable'));
beforeEach(emptyTheEmulators);

async function crashAfter(step) {
  const { leaver, secret, own } = await createEntangledMember();
  const steps = [...DELETION_STEPS.slice(0, DELETION_STEPS.indexOf(step) + 1), CRASH];
  await expect(removeAccount(services, leaver.uid, steps)).rejects.toThrow('not fully deleted');
  return { leaver, marks: [leaver.uid, leaver.handle, leaver.email, secret, ...own.photoKeys] };
}

describe.each(DELETION_STEPS)('after a crash behind the step "$name"', (step) => {
  it('a retry leaves nothing', async () => {
    const { leaver, marks } = await crashAfter(step);

    await deleteAccount(leaver, leaver.handle);

    expect(await tracesOf(marks)).toEqual([]);
  });

  it('the hourly Function leaves nothing', async () => {
    const { marks } = await crashAfter(step);

    await finishOpenDeletions(services);

    expect(await tracesOf(marks)).toEqual([]);
  });
});

it('logs a failure without naming the person', async () => {
  await removeAccount(services, 'their-uid', [CRASH]).catch(() => {});

  expect(logged).toHaveBeenLastCalledWith('An account deletion stopped', { step: 'crash' });
});
