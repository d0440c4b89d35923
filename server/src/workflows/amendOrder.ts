import {DomainError, groupedBy, netOf, orderRoutes, parseQty, type RouteRequest} from '@wdm/domain';
import type {Context} from '../context';
import {readOrderParty} from '../modules/catalogue';
import {fileReceiptSlip} from '../modules/documents';
import {
  lineChanges,
  lineKey,
  liveLines,
  lockForStep,
  type LooseLine,
  newLine,
  notifyOfChanges,
  type OrderLineRow,
  type OrderRow,
  placeLines,
  priceLines,
  stepOrder,
  totalWithTax,
  weighLines,
} from '../modules/orders';
import {expectBack, reload} from '../modules/stock';
import {creditHold, releaseCreditHold} from './creditHold';

type Amendment = RouteRequest<typeof orderRoutes.amendOrder>['body'];

/** A weighed line is unchanged whether it is sent as requested or as weighed. */
const quantitiesOf = (line: OrderLineRow, qtyOrdered: bigint) =>
  qtyOrdered === line.qtyOrdered || qtyOrdered === line.qtyRequested
    ? {}
    : {qtyOrdered, qtyRequested: null, qtyLoaded: null};

/** A line stays the same line when its quantity or its price changes, so that a count in progress still belongs to it. */
function keepingLines(current: readonly OrderLineRow[], fresh: readonly LooseLine[]): LooseLine[] {
  const freshKeys = new Set(fresh.map(lineKey));
  const atSamePrice = new Map(current.map(line => [lineKey(line), line]));
  const repriced = groupedBy(
    current.filter(line => !freshKeys.has(lineKey(line))),
    line => line.productId,
  );
  return fresh.map(line => {
    const {qtyOrdered, unitPrice, priceOverriddenAt} = line;
    const same = atSamePrice.get(lineKey(line));
    if (same) return {...same, ...quantitiesOf(same, qtyOrdered)};
    const other = repriced(line.productId).shift();
    return other ? {...other, ...quantitiesOf(other, qtyOrdered), unitPrice, priceOverriddenAt} : line;
  });
}

/** After the check, a new or changed line says in the same step what is on the van for it. */
async function withLoads(ctx: Context, lines: OrderLineRow[], input: Amendment): Promise<OrderLineRow[]> {
  const entriesOf = groupedBy(input.lines, entry => entry.productId);
  const counts = lines.map(line => {
    const given = entriesOf(line.productId).shift()?.qtyCounted;
    const qty = given === undefined ? line.qtyLoaded : parseQty(given);
    if (qty === null) throw new DomainError('load_required', {product: line.name});
    return {line, qty};
  });
  const weighed = await weighLines(
    ctx,
    counts.filter(({line, qty}) => qty !== line.qtyLoaded),
  );
  const recounted = new Map(weighed.map(({line, qty}) => [line.id, {...line, qtyLoaded: qty}]));
  return lines.map(line => recounted.get(line.id) ?? line);
}

export async function amendOrder(ctx: Context, id: string, input: Amendment): Promise<OrderRow> {
  const before = await lockForStep(ctx, id, 'amend', input.revision);
  const party = await readOrderParty(ctx.db, before.partyId);
  if (!party) throw new DomainError('wrong_party');
  const current = await liveLines(ctx.db, id);
  const fresh = (await priceLines(ctx, party, input.lines, current)).map(content => newLine(ctx, content));
  const isLoaded = before.checkedAt !== null;
  const kept = placeLines(keepingLines(current, fresh), before);
  const wanted = (isLoaded ? await withLoads(ctx, kept, input) : kept).map(line => ({
    ...line,
    amount: netOf({...line, qty: line.qtyOrdered}, ctx.settings.currency),
  }));
  const keptIds = new Set(wanted.map(line => line.id));
  const removed = current
    .filter(line => !keptIds.has(line.id))
    .map(line => ({...line, removedAt: ctx.now.toISOString()}));

  const changes = lineChanges(ctx, current, [...wanted, ...removed]);
  if (changes.length === 0) return before;

  // An approval covers the total that was approved, and a smaller order may now fit.
  const extra = totalWithTax(ctx, wanted) - before.total - before.tax;
  const needsCreditCheck = extra > 0n || before.creditHeldAt !== null;
  const creditHeldAt = needsCreditCheck ? await creditHold(ctx, party, extra) : null;
  let order = await stepOrder(ctx, before, {action: 'amend', lines: [...wanted, ...removed], creditHeldAt, changes});
  if (isLoaded) {
    // No later step of the manager's would ask for the approval.
    order = await releaseCreditHold(ctx, order, input.approveOverLimit);
    const loads = new Map(current.map(line => [line.id, line.qtyLoaded]));
    const at = ctx.now.toISOString();
    const reloads = wanted.map(line => ({line, from: loads.get(line.id) ?? 0n, to: line.qtyLoaded ?? 0n, at}));
    await reload(ctx, reloads);
    await expectBack(ctx, order, removed);
  }
  if (order.type === 'purchase') await fileReceiptSlip(ctx, order);
  await notifyOfChanges(ctx, order, 'lines_changed', changes);
  return order;
}
