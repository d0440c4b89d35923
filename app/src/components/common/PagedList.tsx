import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStrings} from '../../i18n';
import {errorText} from '../../i18n/errorText';
import {ListCell} from '../../platform/ListCell';
import type {ApiError} from '../../services/ApiError';
import {space} from '../../theme';
import {Banner, Divider} from '../ui';
import {EmptyState, ErrorState, LoadingState, type EmptyStateProps} from './States';
import {usePullToRefresh} from './usePullToRefresh';

/** What `usePagedQuery` gives. A list held in memory needs only `items`. */
export interface ListSource<Item> {
  items: readonly Item[] | undefined;
  error?: ApiError | null;
  refetch?: () => unknown;
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
  isFetchingNextPage?: boolean;
}

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'extraData' | 'getItemType' | 'keyExtractor'> {
  source: ListSource<Item>;
  /** Rows are recycled: keep what is typed in them in the screen's state. */
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: EmptyStateProps;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Cards are spaced apart, rows are ruled, and flush rows also bring their own side padding. */
  look?: 'cards' | 'rows' | 'flush';
  listRef?: Ref<FlashListRef<Item>>;
}

const idOf = (item: unknown, index: number) => (item as {id?: string}).id ?? String(index);
const Gap = () => <View style={styles.gap} />;
// Otherwise a new first row is added above the visible area.
const SHOW_NEW_ROWS = {disabled: true};
/** FlashList's own figure for phones. In a browser it would take twice that. */
const DRAW_AHEAD = 250;

export const loadMore = (source: ListSource<unknown>) =>
  source.hasNextPage && !source.isFetchingNextPage && source.fetchNextPage?.();

/** Says that the rows shown could not be refreshed. */
export function StaleListBanner({source: {items, error, refetch}}: {source: ListSource<unknown>}) {
  const t = useStrings('common');
  if (!items || !error || error.code === 'offline') return null;
  return (
    <Banner flush kind="warning" text={errorText(error)} action={{label: t('retry'), onPress: () => refetch?.()}} />
  );
}

export function NoRows({
  source: {items, error, refetch},
  empty,
}: {
  source: ListSource<unknown>;
  empty: EmptyStateProps;
}) {
  if (items) return <EmptyState {...empty} />;
  return error ? <ErrorState error={error} onRetry={() => refetch?.()} /> : <LoadingState />;
}

export function PagedList<Item>({
  source,
  renderItem,
  empty,
  header,
  footer,
  look = 'cards',
  listRef,
  ...list
}: PagedListProps<Item>) {
  return (
    <View style={styles.list}>
      <StaleListBanner source={source} />
      <FlashList
        keyExtractor={idOf}
        {...list}
        ref={listRef}
        data={source.items}
        renderItem={({item, index}) => renderItem(item, index)}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={look === 'cards' ? Gap : Divider}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={look === 'cards' && styles.header}
        ListEmptyComponent={<NoRows source={source} empty={empty} />}
        ListFooterComponent={source.isFetchingNextPage ? <LoadingState /> : footer}
        onEndReached={() => loadMore(source)}
        drawDistance={DRAW_AHEAD}
        onEndReachedThreshold={1}
        refreshControl={usePullToRefresh(source.refetch)}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles[look]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  gap: {height: space.md},
  header: {paddingBottom: space.md},
  cards: {paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.lg},
  rows: {paddingHorizontal: space.lg, paddingBottom: space.lg},
  flush: {paddingBottom: space.lg},
});
