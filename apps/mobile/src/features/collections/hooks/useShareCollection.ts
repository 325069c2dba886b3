import { webAddressOf, type Collection } from '@cratefold/contracts';
import { showToast } from '@cratefold/ui';
import { Share } from 'react-native';

import { useServices } from '@/services/services';

export function useShareCollection({ id, userId, name }: Collection): () => void {
  const { functionsUrl } = useServices();
  const link = webAddressOf({ to: 'collection', ownerId: userId, collectionId: id }, functionsUrl);
  return () =>
    Share.share({ message: `${name}, a collection on Cratefold\n${link}` }).catch(() =>
      showToast('Sharing is not available here', { tone: 'danger' }),
    );
}
