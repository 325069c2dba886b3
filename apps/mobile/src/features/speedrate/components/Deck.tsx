import type { AlbumSummary } from '@cratefold/contracts';
import { colors, radii, space } from '@cratefold/theme';
import { Text } from '@cratefold/ui';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Swiper from 'react-native-deck-swiper';

import { AlbumCover } from '@/components/albums/AlbumCover';
import { bylineOf } from '@/components/albums/albumText';

const CARDS_IN_VIEW = 3;
/** The part of the deck's height that is not cover: padding, two lines of title, and the byline. */
const ROOM_FOR_WORDS = 150;

interface DeckProps {
  albums: AlbumSummary[];
  ref: Ref<Swiper<AlbumSummary>>;
  onGone: (albumId: string) => void;
}

export function Deck({ albums, ref, onGone }: DeckProps): ReactElement {
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const coverSize = Math.max(64, Math.min(width - 4 * space.gutter, height - ROOM_FOR_WORDS));
  const [top] = albums;

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {/* The swiper redraws only for new cards, so each top card and each size gets a new one. */}
      <Swiper
        key={`${top?.id} ${height}`}
        ref={ref}
        cards={albums.slice(0, CARDS_IN_VIEW)}
        onSwiped={() => top && onGone(top.id)}
        stackSize={CARDS_IN_VIEW}
        verticalSwipe={false}
        swipeAnimationDuration={220}
        backgroundColor={colors.page}
        cardVerticalMargin={0}
        cardHorizontalMargin={space.gutter}
        cardStyle={{ height: height - space.section }}
        renderCard={(album) => (
          <View aria-hidden={album.id !== top?.id} style={styles.card}>
            <AlbumCover album={album} size={coverSize} />
            <Text role="heading" variant="section" centered numberOfLines={2} style={styles.title}>
              {album.title}
            </Text>
            <Text color="secondary" numberOfLines={1}>
              {bylineOf(album)}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  title: { marginTop: space.md },
});
