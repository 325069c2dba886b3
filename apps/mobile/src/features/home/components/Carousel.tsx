import type { Chart } from '@cratefold/api';
import { LIMITS } from '@cratefold/contracts';
import { sizes, space } from '@cratefold/theme';
import { SectionHeading, Text } from '@cratefold/ui';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AlbumTile } from '@/components/albums/AlbumTile';
import { Pending } from '@/components/remote/Pending';
import { useAppNavigation } from '@/navigation/routes';

import { CHARTS } from '../charts';
import { useChart } from '../hooks/useChart';

export function Carousel({ chart }: { chart: Chart }): ReactElement {
  const navigation = useAppNavigation();
  const albums = useChart(chart);
  const { title, empty } = CHARTS[chart];

  return (
    <>
      <SectionHeading title={title} onSeeAll={() => navigation.navigate('Chart', { chart })} />
      {albums.data ? (
        <FlatList
          horizontal
          aria-label={title}
          data={albums.data.slice(0, LIMITS.pageSize)}
          renderItem={({ item }) => <AlbumTile albumId={item.id} style={styles.tile} />}
          ListEmptyComponent={
            <Text variant="small" color="secondary">
              {empty}
            </Text>
          }
          initialNumToRender={4}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        />
      ) : (
        <Pending on={albums} rows={2} part="These albums" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingHorizontal: space.gutter },
  tile: { width: sizes.carouselCard },
});
