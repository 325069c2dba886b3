import { paths, type Profile } from '@cratefold/contracts';

import type { UserClient } from '../client';
import { isDenied } from '../errors';
import { watchOne, type Observer, type Unsubscribe } from '../shared/watch';
import { isAccountGone } from './account';
import { watchProfile } from './profiles';

/** What the server says of the signed-in user. */
export type Standing =
  | { is: 'member'; profile: Profile }
  | { is: 'withoutHandle' | 'beingDeleted' | 'deleted' | 'shutOut' };

export function watchStanding(client: UserClient, observer: Observer<Standing>): Unsubscribe {
  let stopAsking: Unsubscribe | undefined;
  const stop = watchProfile(client, client.uid, {
    next(profile) {
      stopAsking?.();
      if (profile) observer.next({ is: 'member', profile });
      else stopAsking = watchWhyThereIsNoProfile(client, observer);
    },
    error: (error) => (isDenied(error) ? observer.next({ is: 'shutOut' }) : observer.error(error)),
  });
  return () => {
    stop();
    stopAsking?.();
  };
}

function watchWhyThereIsNoProfile(
  client: UserClient,
  { next, error }: Observer<Standing>,
): Unsubscribe {
  let latestQuestion = 0;
  const stop = watchOne(client, paths.deletion(client.uid), {
    next(deletion) {
      const question = ++latestQuestion;
      if (deletion) return next({ is: 'beingDeleted' });
      isAccountGone(client, client.uid).then(
        (isGone) =>
          question === latestQuestion && next({ is: isGone ? 'deleted' : 'withoutHandle' }),
        (cause: Error) => question === latestQuestion && error(cause),
      );
    },
    error,
  });
  return () => {
    latestQuestion += 1;
    stop();
  };
}
