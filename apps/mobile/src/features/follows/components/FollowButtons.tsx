import { isFollowingArtist, setFollowing, setFollowingArtist } from '@cratefold/api';
import { Button } from '@cratefold/ui';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useToggle, type Toggle } from '@/hooks/useToggle';
import { useMember, useOwnIds } from '@/member';

export function FollowMemberButton({ uid }: { uid: string }): ReactElement {
  const { client, followees } = useMember();
  const queries = useQueryClient();
  const isOn = useOwnIds('followees').data?.has(uid) ?? false;

  const change = useAction(async (wanted: boolean) => {
    await setFollowing(client, uid, wanted);
    followees.mark(uid, wanted);
    void queries.invalidateQueries({ queryKey: ['follows'] });
    void queries.invalidateQueries({ queryKey: ['albumReviews'] });
  });
  return <FollowButton isOn={isOn} isBusy={change.isRunning} flip={() => change.run(!isOn)} />;
}

export function FollowArtistButton({ artistId }: { artistId: string }): ReactElement {
  const { client } = useMember();
  const queries = useQueryClient();

  const follow = useToggle(
    ['isFollowingArtist', artistId],
    () => isFollowingArtist(client, artistId),
    async (wanted) => {
      await setFollowingArtist(client, artistId, wanted);
      void queries.invalidateQueries({ queryKey: ['follows'] });
    },
  );
  return <FollowButton {...follow} />;
}

function FollowButton({ isOn, isBusy, flip }: Toggle): ReactElement {
  return (
    <Button
      tone={isOn ? 'secondary' : 'primary'}
      icon={isOn ? 'checkmark' : 'add'}
      label={isOn ? 'Following' : 'Follow'}
      busy={isBusy}
      onPress={flip}
    />
  );
}
