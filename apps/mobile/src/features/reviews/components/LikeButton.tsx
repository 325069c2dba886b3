import { isLiked, setLiked } from '@cratefold/api';
import type { ReviewId } from '@cratefold/contracts';
import { Button } from '@cratefold/ui';
import type { ReactElement } from 'react';

import { useToggle } from '@/hooks/useToggle';
import { useMember } from '@/member';

export function LikeButton({ review }: { review: ReviewId }): ReactElement {
  const { client } = useMember();
  const like = useToggle(
    ['like', review],
    () => isLiked(client, review),
    (liked) => setLiked(client, review, liked),
  );
  return (
    <Button
      grow
      tone={like.isOn ? 'secondary' : 'primary'}
      icon={like.isOn ? 'heart' : 'heart-outline'}
      label={like.isOn ? 'Liked' : 'Like'}
      busy={like.isBusy}
      onPress={like.flip}
    />
  );
}
