import { isFollowing, isFollowingArtist, setFollowing, setFollowingArtist } from '@cratefold/api';
import { Button } from '@cratefold/ui';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useToggle, type Toggle } from '@/hooks/useToggle';
import { useMember } from '@/member';

export function FollowMemberButton({ uid }: { uid: string }): ReactElement {
  const { client, followees } = useMember();
  const queries = useQueryClient();

  async function change(isOn: boolean): Promise<void> {
    await setFollowing(client, uid, isOn);
    followees.mark(uid, isOn);
    void queries.invalidateQueries({ queryKey: ['follows'] });
    void queries.invalidateQueries({ queryKey: ['albumReviews'] });
  }
  return (
    <FollowButton
      follow={useToggle(['isFollowing', uid], () => isFollowing(client, uid), change)}
    />
  );
}

export function FollowArtistButton({ artistId }: { artistId: string }): ReactElement {
  const { client } = useMember();
  const queries = useQueryClient();

  async function change(isOn: boolean): Promise<void> {
    await setFollowingArtist(client, artistId, isOn);
    void queries.invalidateQueries({ queryKey: ['follows'] });
  }
  return (
    <FollowButton
      follow={useToggle(
        ['isFollowingArtist', artistId],
        () => isFollowingArtist(client, artistId),
        change,
      )}
    />
  );
}

function FollowButton({ follow }: { follow: Toggle }): ReactElement {
  return (
    <Button
      tone={follow.isOn ? 'secondary' : 'primary'}
      icon={follow.isOn ? 'checkmark' : 'add'}
      label={follow.isOn ? 'Following' : 'Follow'}
      busy={follow.isBusy}
      onPress={follow.flip}
    />
  );
}
