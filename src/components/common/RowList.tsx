import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/common/useBottomInset';
import { useTheme } from '@/hooks/common/useTheme';

import { RowGroup, RowGroupCell } from './Card';

export interface RowListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'renderScrollComponent'
> {
  /** Read by screen readers only. */
  label: string;
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  /** Shown below the header when `items` is empty. */
  empty: ReactElement;
  header?: ReactNode;
  footer?: ReactElement | null;
  /** Draws each row as a card of its own. */
  hasSeparateRows?: boolean;
  /** Turns on pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list whose rows are drawn as one card. */
export function RowList<Item extends { id: string }>({
  label,
  items,
  renderRow,
  empty,
  header,
  footer,
  hasSeparateRows = false,
  onRefresh,
  ...listProps
}: RowListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      aria-label={label}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) =>
        hasSeparateRows ? (
          <RowGroup style={styles.separateRow}>{renderRow(item)}</RowGroup>
        ) : (
          <RowGroupCell index={index} rowCount={items.length}>
            {renderRow(item)}
          </RowGroupCell>
        )
      }
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.textSecondary}
          />
        )
      }
      // FlashList's default would keep a row that is inserted at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  separateRow: { marginBottom: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
