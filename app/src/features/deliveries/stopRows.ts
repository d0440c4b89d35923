import type {Delivery, OrderLine} from '@wdm/domain';

/** A line of a stop, or the heading of its order. */
export interface LineRow {
  id: string;
  order: Delivery;
  line?: OrderLine;
}

export const lineRowsOf = (orders: readonly Delivery[], withHeadings = orders.length > 1): LineRow[] =>
  orders.flatMap(order => [
    ...(withHeadings ? [{id: order.id, order}] : []),
    ...order.lines.map(line => ({id: line.id, order, line})),
  ]);

export const lineRowType = (row: LineRow) => (row.line ? 'line' : 'order');
