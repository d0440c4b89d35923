import type {ReactNode} from 'react';
import type {ViewStyle} from 'react-native';
import {TEXT_SCALE} from '../../theme';

export interface TableColumn<Item> {
  title: string;
  /** Text is cut to one line. */
  cell: (item: Item) => ReactNode;
  /** The least that it needs. */
  width: number;
  /** Its share of the width that is left over. */
  grow?: number;
  align?: 'right';
  /** Where the columns do not fit, those with a number give way, lowest first. */
  givesWay?: number;
  /** Left out while no row has anything in it, as with shelves in a business that has none. */
  onlyIfUsed?: boolean;
}

export function columnsThatFit<Item>(columns: TableColumn<Item>[], room: number): TableColumn<Item>[] {
  const needed = columns.reduce((total, column) => total + column.width * TEXT_SCALE, 0);
  const first = Math.min(...columns.map(column => column.givesWay ?? Infinity));
  if (needed <= room || first === Infinity) return columns;
  const rest = columns.filter(column => column.givesWay !== first);
  return columnsThatFit(rest, room);
}

export const cellLayout = ({width, grow = 0, align}: TableColumn<never>): ViewStyle => ({
  flexBasis: width * TEXT_SCALE,
  flexGrow: grow,
  flexShrink: grow,
  justifyContent: align ? 'flex-end' : 'flex-start',
});
