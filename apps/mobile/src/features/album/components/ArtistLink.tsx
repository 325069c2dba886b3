import { sizes } from '@cratefold/theme';
import { ActionSheet, Button, Text } from '@cratefold/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember } from '@/member';
import { useAppNavigation } from '@/navigation/routes';
import { useLookupAll } from '@/state/useLookup';

import type { AlbumSoFar } from '../hooks/useAlbum';

/** Opens the artist or, for a joint credit, asks which one. */
export function ArtistLink({ album }: { album: AlbumSoFar }): ReactElement {
  const navigation = useAppNavigation();
  const [isAsking, setIsAsking] = useState(false);
  const { artistId: firstId, artistIds: ids = [], artistName } = album;
  const { known } = useLookupAll(useMember().artists, ids.length > 1 ? ids : []);
  const open = (artistId: string): void => navigation.navigate('Artist', { artistId });

  // The copy on the phone has only the name.
  if (!firstId) {
    return (
      <View style={styles.name}>
        <Text bold centered>
          {artistName}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Button
        tone="ghost"
        label={artistName}
        onPress={() => (ids.length > 1 ? setIsAsking(true) : open(firstId))}
      />
      {isAsking && (
        <ActionSheet
          title="Artists"
          actions={ids
            .flatMap((id) => known.get(id) ?? [])
            .map(({ id, name }) => ({ label: name, opens: true, onPress: () => open(id) }))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { minHeight: sizes.touch, justifyContent: 'center' },
});
