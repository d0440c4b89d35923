import type {OrderSummary} from './api/orderRecords';
import {formatQty} from './decimal';
import {formatAmount} from './money';

interface Line {
  name: string;
  unit: string;
  qtyOrdered: bigint;
  amount: bigint;
  qtyDelivered: bigint | null;
  deliveredAmount: bigint | null;
}

/** What an order's card shows: the first two lines as ordered, and later as delivered. */
export const previewLines = (lines: readonly Line[], currency: string): OrderSummary['previewLines'] =>
  lines.slice(0, 2).map(({name, unit, qtyOrdered, amount, qtyDelivered, deliveredAmount}) => ({
    name,
    unit,
    qty: formatQty(qtyDelivered ?? qtyOrdered),
    outOf: (qtyDelivered ?? qtyOrdered) === qtyOrdered ? undefined : formatQty(qtyOrdered),
    amount: formatAmount(deliveredAmount ?? amount, currency),
  }));
