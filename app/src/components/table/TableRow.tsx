import {memo, useEffect, useRef, useState, type RefObject} from 'react';
import {Pressable, View} from 'react-native';
import {useStrings} from '../../i18n';
import {isFromInside, onKeys, type KeyActions} from '../../platform/keys';
import {PlainView} from '../../platform/plainViews';
import {DESK_ROW_HEIGHT, space, themedStyles} from '../../theme';
import {Icon, Touchable} from '../ui';
import {useGuardedPress} from '../ui/useGuardedPress';
import {CellText, RowTabIndex} from './cells';
import {cellLayout, type TableColumn} from './columns';

interface Ticking {
  ticked: boolean | 'mixed';
  onTick: (held: {shiftKey?: boolean}) => void;
}

const TICK_ICONS = {true: 'check-box', false: 'check-box-outline-blank', mixed: 'indeterminate-check-box'} as const;

function Tick({label, ticked, onTick, tabIndex}: Ticking & {label: string; tabIndex?: -1}) {
  return (
    <Touchable
      repeats
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      tabIndex={tabIndex}
      onPress={event => onTick(event.nativeEvent as {shiftKey?: boolean})}
      style={useStyles().tick}>
      <Icon name={TICK_ICONS[`${ticked}`]} size={20} tone={ticked ? 'actionText' : 'muted'} />
    </Touchable>
  );
}

export function HeaderRow({columns, all}: {columns: TableColumn<never>[]; all?: Ticking}) {
  const t = useStrings('common');
  const styles = useStyles();
  return (
    <View role="row" style={styles.row}>
      {all && (
        <View role="columnheader">
          <Tick label={t('selectAll')} {...all} />
        </View>
      )}
      {columns.map(column => (
        <View key={column.title} role="columnheader" style={[styles.cell, cellLayout(column)]}>
          <CellText size="caption" weight="medium" tone="muted" align={column.align} numberOfLines={2}>
            {column.title}
          </CellText>
        </View>
      ))}
    </View>
  );
}

/** What all rows share. It stays the same while the arrow keys move, so that only two rows are drawn again. */
export interface RowBehaviour<Item> {
  columns: TableColumn<Item>[];
  selection?: {nameOf: (item: Item) => string; canTick: (item: Item) => boolean};
  open: (item: Item) => void;
  tick: (index: number, held: {shiftKey?: boolean}) => void;
  keysAt: (index: number) => KeyActions;
  onReached: (index: number) => void;
  /** Set when a key has moved on, until the row that it reached is drawn and takes the focus. */
  focusWanted: RefObject<boolean>;
}

interface TableRowProps<Item> {
  item: Item;
  index: number;
  table: RowBehaviour<Item>;
  reached: boolean;
  shown: boolean;
  ticked: boolean | undefined;
}

function BodyRow<Item>({item, index, table, reached, shown, ticked}: TableRowProps<Item>) {
  const t = useStrings('common');
  const styles = useStyles();
  const row = useRef<View>(null);
  const [hovered, setHovered] = useState(false);
  const {focusWanted, selection} = table;
  useEffect(() => {
    if (!reached || !focusWanted.current) return;
    focusWanted.current = false;
    row.current?.focus();
  }, [reached, focusWanted]);

  const onTick: Ticking['onTick'] = held => {
    table.tick(index, held);
    row.current?.focus();
  };

  return (
    <Pressable
      ref={row}
      role="row"
      accessible={false}
      aria-selected={ticked}
      tabIndex={reached ? 0 : -1}
      {...onKeys({...table.keysAt(index), ' ': selection && onTick})}
      onFocus={() => table.onReached(index)}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onPress={useGuardedPress({onPress: event => isFromInside(event) && table.open(item)})}
      style={[styles.row, hovered && styles.hovered, (ticked || shown) && styles.ticked, shown && styles.shown]}>
      {selection && (
        <View role="cell" style={styles.tickCell}>
          {selection.canTick(item) && (
            <Tick
              label={t('select', {name: selection.nameOf(item)})}
              ticked={Boolean(ticked)}
              onTick={onTick}
              tabIndex={-1}
            />
          )}
        </View>
      )}
      <RowTabIndex value={reached ? 0 : -1}>
        {table.columns.map(column => {
          const content = column.cell(item);
          return (
            <PlainView key={column.title} role="cell" style={[styles.cell, cellLayout(column)]}>
              {typeof content === 'string' ? <CellText>{content}</CellText> : content}
            </PlainView>
          );
        })}
      </RowTabIndex>
    </Pressable>
  );
}

export const TableRow = memo(BodyRow) as typeof BodyRow;

const useStyles = themedStyles(colors => ({
  row: {
    height: DESK_ROW_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    outlineColor: colors.accent,
    outlineOffset: -2,
  },
  hovered: {backgroundColor: colors.page},
  ticked: {backgroundColor: colors.bubble},
  shown: {boxShadow: `inset 3px 0 0 ${colors.accent}`},
  cell: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm, overflow: 'hidden'},
  tickCell: {width: DESK_ROW_HEIGHT},
  tick: {flex: 1, width: DESK_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center'},
}));
