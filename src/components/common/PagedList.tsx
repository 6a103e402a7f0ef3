import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { ListQuery } from '@/hooks/common/usePagedQuery';

import { CoverageNotice } from '../downloads/CoverageNotice';
import { NotDownloadedState } from '../downloads/NotDownloadedState';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { RowList, type RowListProps } from './RowList';
import { ListSkeleton } from './Skeleton';
import { Spinner } from './Spinner';

interface PagedListProps<Item> extends Omit<
  RowListProps<Item>,
  'items' | 'header' | 'footer' | 'onEndReached'
> {
  query: ListQuery<Item>;
}

/** A `RowList` that shows the loading and error states of `query` and loads its next page. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const coverage = query.offlineCoverage;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderPlaceholder(): ReactElement {
    if (query.data) return empty;
    if (coverage && !isOnline)
      return <NotDownloadedState coverage={coverage} onRetry={query.refetch} />;
    if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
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
      header={coverage && query.data && <CoverageNotice coverage={coverage} />}
      empty={renderPlaceholder()}
      footer={renderFooter()}
      onEndReached={loadNextPage}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.lg } });
