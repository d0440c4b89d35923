import {useMemo, useRef, useState} from 'react';
import {FlatList, View} from 'react-native';
import {cardShadow, DESK_ROW_HEIGHT, radius, space, themedStyles} from '../../theme';
import {loadMore, NoRows, StaleListBanner, type EmptyStateProps, type ListSource} from '../common';
import {columnsThatFit, widenedForFigures, type TableColumn} from './columns';
import {HeaderRow, TableRow, type RowBehaviour} from './TableRow';
import type {Selection} from './useSelection';

export interface TableSelection<Item> extends Selection<Item> {
  nameOf: (item: Item) => string;
  canTick: (item: Item) => boolean;
  /** Whether the whole list is ticked, with the pages that are not loaded. */
  all: boolean;
  setAll: (ticked: boolean) => void;
}

interface TableProps<Item> {
  label: string;
  source: ListSource<Item>;
  columns: (TableColumn<Item> | false)[];
  keyOf?: (item: Item) => string;
  empty: EmptyStateProps;
  onOpen: (item: Item) => void;
  /** Marks the rows of what is open beside the table. */
  isShown?: (item: Item) => boolean;
  selection?: TableSelection<Item>;
}

const PAGE_STEP = 15;
const NO_ITEMS: never[] = [];
const idOf = (item: unknown) => (item as {id: string}).id;
const rowLayout = (_: unknown, index: number) => ({index, length: DESK_ROW_HEIGHT, offset: index * DESK_ROW_HEIGHT});

/** A list at a desk. Arrow keys move through its rows, Enter opens one, Space ticks it, and Shift ticks a run. */
export function Table<Item>({
  label,
  source,
  columns,
  keyOf = idOf,
  empty,
  onOpen,
  isShown,
  selection,
}: TableProps<Item>) {
  const styles = useStyles();
  const list = useRef<FlatList<Item>>(null);
  const focusWanted = useRef(false);
  const lastTicked = useRef(0);
  const [width, setWidth] = useState(Infinity);
  const [reached, setReached] = useState({key: '', index: 0});
  const items = source.items ?? NO_ITEMS;
  // Rows come and go under the keyboard. It stays with its row, or else in that row's place.
  const stillAt = items.findIndex(item => keyOf(item) === reached.key);
  const reachedIndex = stillAt >= 0 ? stillAt : Math.min(reached.index, items.length - 1);

  const table = useMemo((): RowBehaviour<Item> => {
    const run = (from: number, to: number) =>
      items.slice(Math.min(from, to), Math.max(from, to) + 1).filter(item => selection?.canTick(item));
    const reach = (index: number) => setReached({key: keyOf(items[index] as Item), index});
    const move = (from: number, steps: number) => (held: {shiftKey: boolean}) => {
      const index = Math.max(0, Math.min(items.length - 1, from + steps));
      if (held.shiftKey) selection?.set(run(from, index), true);
      focusWanted.current = index !== from;
      reach(index);
      if (Math.abs(steps) > 1) list.current?.scrollToIndex({index, animated: false, viewPosition: 0.5});
    };
    return {
      columns: columnsThatFit(
        columns
          .filter(column => column !== false)
          .filter(column => !column.onlyIfUsed || items.some(column.cell))
          .map(column => widenedForFigures(column, items)),
        width - 2 * space.sm - (selection ? DESK_ROW_HEIGHT : 0),
      ),
      selection,
      open: onOpen,
      tick(index, {shiftKey}) {
        selection?.set(run(shiftKey ? lastTicked.current : index, index), !run(index, index).some(selection.has));
        lastTicked.current = index;
      },
      keysAt: index => ({
        ArrowDown: move(index, 1),
        ArrowUp: move(index, -1),
        PageDown: move(index, PAGE_STEP),
        PageUp: move(index, -PAGE_STEP),
        End: move(index, Infinity),
        Home: move(index, -Infinity),
      }),
      onReached: reach,
      focusWanted,
    };
  }, [columns, items, keyOf, onOpen, selection, width]);

  const all = selection && {
    ticked: selection.all || (items.some(selection.has) && ('mixed' as const)),
    onTick: () => selection.setAll(!selection.all),
  };

  return (
    <View style={styles.frame} onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width)}>
      <StaleListBanner source={source} />
      {items.length === 0 ? (
        <NoRows source={source} empty={empty} />
      ) : (
        <View role="grid" aria-label={label} style={styles.grid}>
          <HeaderRow columns={table.columns} all={all} />
          {/* Not FlashList: a recycled row loses its place for the keyboard and for screen readers. */}
          <FlatList
            ref={list}
            role="rowgroup"
            data={items}
            keyExtractor={keyOf}
            getItemLayout={rowLayout}
            initialNumToRender={20}
            windowSize={3}
            renderItem={({item, index}) => (
              <TableRow
                item={item}
                index={index}
                table={table}
                reached={index === reachedIndex}
                shown={isShown?.(item) ?? false}
                ticked={selection?.has(item)}
              />
            )}
            onEndReached={() => loadMore(source)}
            onEndReachedThreshold={1}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    flex: 1,
    marginHorizontal: space.lg,
    marginTop: space.xs,
    marginBottom: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...cardShadow(colors),
  },
  grid: {flex: 1},
}));
