import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { readingColumn, space } from '@/theme';
import type { FixedPageProps } from './Page';
import { PageFrame } from './page/PageFrame';
import { usePageHeader } from './page/usePageHeader';
import { usePullToRefresh } from './page/usePullToRefresh';
import { GroupedRow } from './RowGroup';

interface ListPageProps<Item>
  extends FixedPageProps, Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** `rows` share one card, `cards` stand apart, and `plain` items bring their own spacing. */
  layout?: 'rows' | 'cards' | 'plain';
  /** Shown when there are no items. */
  empty: ReactElement;
  /** Shown after the last item. */
  after?: ReactElement | null;
  onRefresh?: () => Promise<unknown>;
}

/** A page around a list of any length. Its children go between the title and the list. */
export function ListPage<Item>({
  items,
  keyOf,
  renderItem,
  layout = 'rows',
  empty,
  after,
  getItemType,
  onEndReached,
  onRefresh,
  footer,
  children,
  ...heading
}: ListPageProps<Item>): ReactNode {
  const { topBar, largeTitle, onScroll } = usePageHeader(heading);
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <PageFrame footer={footer}>
      {topBar}
      <View style={styles.column}>
        <FlashList
          data={items}
          keyExtractor={keyOf}
          getItemType={getItemType}
          renderItem={({ item, index }) =>
            layout === 'rows' ? (
              <GroupedRow first={index === 0} last={index === items.length - 1}>
                {renderItem(item, index)}
              </GroupedRow>
            ) : (
              <View style={layout === 'cards' && styles.card}>{renderItem(item, index)}</View>
            )
          }
          ListHeaderComponent={
            <View style={styles.header}>
              {largeTitle}
              {children}
            </View>
          }
          ListEmptyComponent={empty}
          ListFooterComponent={after}
          onEndReached={onEndReached}
          onScroll={onScroll}
          refreshControl={refreshControl}
          // Otherwise the list follows its first row down the page when a search is cleared.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  column: { ...readingColumn, flex: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  header: { gap: space.md, paddingBottom: space.md },
  card: { paddingBottom: space.md },
});
