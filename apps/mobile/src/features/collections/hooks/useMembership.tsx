import type { RowProps } from '@cratefold/ui';

import { useLibrary, useListEditor } from '@/member';

import { Tick } from '../components/Tick';

/** Makes a row the tick box for whether an album is in a collection. */
export function useMembership(collectionId: string, albumId: string): Partial<RowProps> {
  const editor = useListEditor(collectionId);
  const isIn = useLibrary(
    ({ lists }) => lists.get(collectionId)?.entries.some(({ id }) => id === albumId) ?? false,
  );
  return {
    role: 'checkbox',
    'aria-checked': isIn,
    end: <Tick isOn={isIn} />,
    onPress: () =>
      isIn ? editor.remove(albumId, 'Removed from the collection') : editor.add(albumId),
  };
}
