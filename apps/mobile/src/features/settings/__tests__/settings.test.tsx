import { paths } from '@cratefold/contracts';
import { createMember } from '@test/clients';
import { flip, launch, tap } from '@test/phone';
import { settlesTo } from '@test/server';

it('keeps both of two filter changes that are made before the server answers', async () => {
  const member = await createMember();
  const phone = await launch(member);
  await tap('Profile', 'Settings', 'Sort');
  await settlesTo(paths.preferences(member.uid), { currency: 'USD' });
  phone.connection.delayReplies(500);

  await tap('Most liked');
  await flip('Friends only');

  await settlesTo(paths.preferences(member.uid), {
    reviewFilter: { sort: 'mostLiked', friendsOnly: true },
  });
});
