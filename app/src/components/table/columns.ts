import {isValidElement, type ReactNode} from 'react';
import type {ViewStyle} from 'react-native';
import {sharedStyles, space, TEXT_SCALE} from '../../theme';

export interface TableColumn<Item> {
  title: string;
  /** Text is cut to one line. */
  cell: (item: Item) => ReactNode;
  /** The least that it needs. */
  width: number;
  /** Its share of the width that is left over. */
  grow?: number;
  /** For figures. The column widens to its longest, so that none is cut. */
  align?: 'right';
  /** Where the columns do not fit, those with a number give way, lowest first. */
  givesWay?: number;
  /** Left out while no row has anything in it, as with shelves in a business that has none. */
  onlyIfUsed?: boolean;
}

const FIGURE_CHARACTER_WIDTH = 9;

function figureWidth(content: ReactNode): number {
  if (typeof content === 'string') return /\d/.test(content) ? content.length * FIGURE_CHARACTER_WIDTH : 0;
  if (!isValidElement<{children?: ReactNode; label?: string}>(content)) return 0;
  const {children, label} = content.props;
  return label ? figureWidth(label) + 2 * space.sm : figureWidth(children);
}

export function widenedForFigures<Item>(column: TableColumn<Item>, items: readonly Item[]): TableColumn<Item> {
  if (!column.align) return column;
  const widest = items.reduce((most, item) => Math.max(most, figureWidth(column.cell(item))), 0);
  return {...column, width: Math.max(column.width, widest + 2 * space.sm)};
}

export function columnsThatFit<Item>(columns: TableColumn<Item>[], room: number): TableColumn<Item>[] {
  const needed = columns.reduce((total, column) => total + column.width * TEXT_SCALE, 0);
  const first = Math.min(...columns.map(column => column.givesWay ?? Infinity));
  if (needed <= room || first === Infinity) return columns;
  const rest = columns.filter(column => column.givesWay !== first);
  return columnsThatFit(rest, room);
}

const layoutOf = sharedStyles((width: number, grow: number, align?: string): ViewStyle => ({
  flexBasis: width * TEXT_SCALE,
  flexGrow: grow,
  flexShrink: grow,
  justifyContent: align ? 'flex-end' : 'flex-start',
}));

export const cellLayout = ({width, grow = 0, align}: TableColumn<never>) => layoutOf(width, grow, align);
