import { countOf, formatMoney, type Estimate } from '@cratefold/contracts';
import { Text } from '@cratefold/ui';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlbumRowById } from '@/components/albums/AlbumRow';
import { useAppNavigation } from '@/navigation/routes';

import { describeCopy, type OwnedItem } from '../hooks/useShelf';

interface ShelfRowProps {
  item: OwnedItem;
  estimate: Estimate | null | undefined;
  currency: string;
}

export function ShelfRow({ item, estimate, currency }: ShelfRowProps): ReactElement {
  const navigation = useAppNavigation();
  const value = estimate && formatMoney(estimate.value, currency);
  const basis =
    estimate === null ? 'No estimate' : estimate && countOf(estimate.reportCount, 'report');

  return (
    <AlbumRowById
      albumId={item.albumId}
      spoken={compact([describeCopy(item), value, basis]).join(', ')}
      onPress={() => navigation.navigate('OwnedItem', { itemId: item.id })}
      detail={
        <Text variant="caption" color="accent">
          {describeCopy(item)}
        </Text>
      }
      end={
        <View style={styles.value}>
          {value ? <Text bold>{value}</Text> : null}
          <Text variant="caption" color="secondary">
            {basis}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { alignItems: 'flex-end' },
});
