import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/common/usePagedQuery';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { RowList, type RowListProps } from './RowList';
import { ListSkeleton } from './Skeleton';
import { Spinner } from './Spinner';

interface PagedListProps<Item> extends Omit<
  RowListProps<Item>,
  'items' | 'footer' | 'onEndReached'
> {
  query: PagedQuery<Item>;
}

/** A `RowList` that shows the loading and error states of `query` and loads its next page. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderPlaceholder(): ReactElement {
    if (query.data) return empty;
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <ListSkeleton />;
  }

  function renderFooter(): ReactElement | null {
    if (query.isFetchingNextPage) {
      return <Spinner style={styles.footer} />;
    }
    if (query.isFetchNextPageError) {
      return <Button variant="plain" label="Load more" onPress={loadNextPage} />;
    }
    return null;
  }

  return (
    <RowList
      items={query.data ?? []}
      empty={renderPlaceholder()}
      footer={renderFooter()}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.lg } });
