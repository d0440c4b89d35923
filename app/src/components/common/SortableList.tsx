import {useState, type ReactNode} from 'react';
import {Animated, Platform, View, type ScrollViewProps, type ViewStyle} from 'react-native';
import {space, themedStyles, TOUCH_TARGET} from '../../theme';
import {Icon} from '../ui';
import {FormScroll} from './FormScroll';
import {useRowDrag, type RowDrag} from './useRowDrag';

/** More than a window holds. A dragged row cannot be recycled, so a long list grows as it is scrolled. */
const ROWS_AT_A_TIME = 48;

interface SortableListProps<Item> {
  items: readonly Item[];
  idOf: (item: Item) => string;
  /** Dragging cannot be done by keyboard or screen reader, so a row must also lead to buttons that move it. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Without it the rows have no handles. */
  onMove?: (id: string, to: number) => void;
  onTapHandle: (id: string) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A copy of `ids` with one of them at another index. */
export function movedTo(ids: readonly string[], id: string, to: number): string[] {
  const others = ids.filter(other => other !== id);
  return [...others.slice(0, to), id, ...others.slice(to)];
}

/** The rows between where one was and where it is held make room for it. */
function shiftOf(index: number, drag: RowDrag | null): number {
  if (!drag) return 0;
  return drag.height * (Number(index >= drag.to && index < drag.from) - Number(index <= drag.to && index > drag.from));
}

export function SortableList<Item>({items, idOf, renderItem, onMove, onTapHandle, ...ends}: SortableListProps<Item>) {
  const styles = useStyles();
  const [rowCount, setRowCount] = useState(ROWS_AT_A_TIME);
  const drawn = items.slice(0, rowCount);
  const {drag, offset, scroller, scrollProps, handleProps, sizes} = useRowDrag(
    drawn.map(idOf),
    ({id, from, to}) => from !== to && onMove?.(id, to),
    onTapHandle,
  );
  const onScroll: ScrollViewProps['onScroll'] = event => {
    scrollProps.onScroll?.(event);
    if (rowCount < items.length && sizes.scrolled + 2 * sizes.window > sizes.content)
      setRowCount(rowCount + ROWS_AT_A_TIME);
  };
  return (
    <FormScroll ref={scroller} {...scrollProps} onScroll={onScroll} scrollEnabled={!drag || Platform.OS === 'web'}>
      <View onLayout={event => (sizes.above = event.nativeEvent.layout.height)}>{ends.header}</View>
      <View role="list">
        {drawn.map((item, index) => {
          const id = idOf(item);
          const isHeld = drag?.id === id;
          return (
            <Animated.View
              key={id}
              role="listitem"
              onLayout={event => sizes.rows.set(id, event.nativeEvent.layout.height)}
              style={[
                styles.row,
                isHeld && styles.held,
                {transform: [{translateY: isHeld ? offset : shiftOf(index, drag)}]},
              ]}>
              {renderItem(item, index)}
              {onMove ? (
                <View testID="drag-handle" aria-hidden {...handleProps(id)} style={[styles.handle, GRAB]}>
                  <Icon name="drag-indicator" tone="muted" />
                </View>
              ) : (
                <View style={styles.noHandle} />
              )}
            </Animated.View>
          );
        })}
      </View>
      {ends.footer}
    </FormScroll>
  );
}

/** A browser would otherwise scroll the page, or select text, under the finger. */
const GRAB = Platform.select({web: {cursor: 'grab', touchAction: 'none', userSelect: 'none'} as unknown as ViewStyle});

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider},
  held: {zIndex: 1, backgroundColor: colors.activeRow, boxShadow: `0 4px 12px ${colors.backdrop}`},
  handle: {width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
  noHandle: {width: space.lg},
}));
