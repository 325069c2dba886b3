import { withCommas, type Profile } from '@cratefold/contracts';
import { colors, radii, sizes, space } from '@cratefold/theme';
import { Text, Touchable } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/navigation/routes';

export function FollowCounts({ profile }: { profile: Profile }): ReactElement {
  const navigation = useAppNavigation();
  const counts = [
    { list: 'followers', name: 'Followers', count: profile.followerCount },
    { list: 'following', name: 'Following', count: profile.followingCount },
    { list: 'artists', name: 'Artists', count: profile.followedArtistCount },
  ] as const;

  return (
    <View style={styles.counts}>
      {counts.map(({ list, name, count }) => (
        <Touchable
          key={list}
          label={`${name}: ${count}`}
          onPress={() => navigation.navigate('Follows', { uid: profile.id, list })}
          style={styles.count}
        >
          <Text variant="heading">{withCommas(count)}</Text>
          <Text variant="caption" color="secondary">
            {name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    marginVertical: space.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  count: { flex: 1, minHeight: sizes.menuRow, alignItems: 'center', justifyContent: 'center' },
});
