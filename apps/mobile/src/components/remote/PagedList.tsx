import { describeError } from '@cratefold/api';
import { List } from '@cratefold/ui';
import type { ReactElement } from 'react';

import type { RemoteList } from '@/hooks/remote';

import { Pending } from './Pending';
import { RetryNotice } from './RetryNotice';
import { usePullToRefresh } from './usePullToRefresh';
import type { ScrollKeeper } from './useScrollKeeper';

/** What a screen puts round a list that another feature fills. */
export interface ListFrame {
  header?: ReactElement;
  scroll?: ScrollKeeper;
}

interface PagedListProps<Item> extends ListFrame {
  list: RemoteList<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
}

/** A list from the server with all its states, pull to refresh, and more as it scrolls. */
export function PagedList<Item>({
  list,
  keyOf,
  renderItem,
  empty,
  header,
  scroll,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(list.refetch);
  return (
    <List
      data={list.data}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={list.data ? empty : <Pending on={list} />}
      ListFooterComponent={<Footer list={list} />}
      onEndReached={list.error ? null : list.loadMore}
      refreshControl={refreshControl}
      {...scroll}
    />
  );
}

function Footer({ list }: { list: RemoteList<unknown> }): ReactElement | null {
  if (!list.data) return null;
  if (list.error) {
    return <RetryNotice text={describeError(list.error)} onRetry={list.loadMore ?? list.refetch} />;
  }
  return (
    list.loadMore && (
      <Pending on={{ error: null, refetch: list.loadMore }} rows={1} part="The rest" />
    )
  );
}
