import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { QueryContent } from '@/components/feedback/QueryContent';
import { StaleDataBanner } from '@/components/feedback/StaleDataBanner';
import type { ColorName } from '@/constants/colors';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { PagedQueryState } from '@/types/query';
import { t } from '@/utils/locale';

import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export interface ListGroup<Item> {
  key: string;
  header?: SectionHeaderProps;
  /** A group without items is hidden. */
  items: Item[];
  outlineColor?: ColorName;
}

type ListCell<Item> =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | {
      type: 'item';
      key: string;
      item: Item;
      isFirst: boolean;
      isLast: boolean;
      outlineColor: ColorName;
    };

interface GroupedListProps<Item> {
  /** Supplies loading and error states, pull to refresh and paging. Omitted for local data. */
  query?: PagedQueryState;
  groups: ListGroup<Item>[];
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
  /** Follows the last row. */
  footer?: ReactNode;
  emptyState: ReactNode;
  skeleton?: ReactNode;
}

function buildCells<Item extends { id: string }>({
  key,
  header,
  items,
  outlineColor = 'border',
}: ListGroup<Item>): ListCell<Item>[] {
  const itemCells = items.map<ListCell<Item>>((item, index) => ({
    type: 'item',
    key: `${key}/${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
    outlineColor,
  }));
  return header && items.length > 0 ? [{ type: 'header', key, header }, ...itemCells] : itemCells;
}

/** A virtual list that draws each group as a card. Belongs in a Screen with `isScrollable={false}`. */
export function GroupedList<Item extends { id: string }>({
  query,
  groups,
  renderItem,
  header,
  footer,
  emptyState,
  skeleton,
}: GroupedListProps<Item>): ReactNode {
  const colors = useColors();
  const refreshProps = usePullToRefresh(query?.refetch);
  const refreshControl = query && <RefreshControl {...refreshProps} />;
  const cells = groups.flatMap(buildCells);

  function loadNextPage(): void {
    if (query?.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  function renderCell({ item: cell }: { item: ListCell<Item> }): ReactElement {
    return (
      <View style={CONTENT_COLUMN}>
        {cell.type === 'header' ? (
          <SectionHeader {...cell.header} />
        ) : (
          <View
            style={[
              styles.item,
              { backgroundColor: colors.surface, borderColor: colors[cell.outlineColor] },
              cell.isFirst && styles.firstItem,
              cell.isLast && styles.lastItem,
            ]}
          >
            {renderItem(cell.item)}
          </View>
        )}
      </View>
    );
  }

  if (cells.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.block, styles.fullHeight]}
      >
        {header}
        {query ? (
          <QueryContent query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryContent>
        ) : (
          emptyState
        )}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={renderCell}
      // By default, a row that arrives at the top would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View style={styles.header}>
          {query && <StaleDataBanner error={query.error} />}
          {header}
          <View />
        </View>
      }
      ListFooterComponent={
        query?.hasNextPage ? (
          <View style={styles.block}>
            <Button
              label={t('common.showMore')}
              variant="text"
              isLoading={query.isFetching}
              onPress={loadNextPage}
            />
          </View>
        ) : footer ? (
          <View style={styles.block}>{footer}</View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  // The header ends in an empty view, so that `gap` adds a margin only when it has content.
  header: { ...CONTENT_COLUMN, gap: SPACING.md },
  block: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.md },
  fullHeight: { flexGrow: 1 },
  item: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.md,
  },
});
