import {defaultDueDate, DomainError, formatPrice, formatQty, type OrderContentInput} from '@wdm/domain';
import type {Context} from '../context';
import {type OrderParty, readOrderParty} from '../modules/catalogue';
import {fileReceiptSlip} from '../modules/documents';
import {
  dueDateOfDraft,
  dueDateProblem,
  insertOrder,
  liveLines,
  lockForStep,
  newLine,
  priceLines,
  stepOrder,
  totalWithTax,
  type OrderRow,
} from '../modules/orders';
import {creditHold} from './creditHold';

type OrderHeader = {type?: OrderRow['type']; partyId?: string};

async function orderingParty({db, user}: Context, {type = 'sales', partyId}: OrderHeader): Promise<OrderParty> {
  if (user.role !== 'manager' && (type !== 'sales' || (partyId ?? user.partyId) !== user.partyId)) {
    throw new DomainError('forbidden');
  }
  const party = await readOrderParty(db, partyId ?? user.partyId ?? '');
  if (party?.kind !== (type === 'sales' ? 'customer' : 'supplier')) throw new DomainError('wrong_party');
  if (party.archivedAt !== null) throw new DomainError('party_archived');
  return party;
}

async function workOutContent(ctx: Context, party: OrderParty, content: OrderContentInput) {
  const problem = content.dueDate && dueDateProblem(ctx, content.dueDate);
  if (problem) throw problem;
  const lines = (await priceLines(ctx, party, content.lines)).map(line => newLine(ctx, line));

  const dueDate = content.dueDate ?? defaultDueDate(ctx.now, ctx.settings);
  const promisedDate = content.draft ? (content.dueDate ?? null) : dueDate;
  const creditHeldAt = content.draft ? null : await creditHold(ctx, party, totalWithTax(ctx, lines));
  return {lines, creditHeldAt, draft: {dueDate, promisedDate, note: content.note ?? ''}};
}

export async function createOrder(ctx: Context, input: OrderHeader & OrderContentInput): Promise<OrderRow> {
  const party = await orderingParty(ctx, input);
  const {lines, creditHeldAt, draft} = await workOutContent(ctx, party, input);
  return insertOrder(
    ctx,
    {type: input.type ?? 'sales', partyId: party.id, asDraft: input.draft, creditHeldAt, ...draft},
    lines,
  );
}

async function rewriteDraft(ctx: Context, draft: OrderRow, content: OrderContentInput): Promise<OrderRow> {
  const facts = await workOutContent(ctx, await orderingParty(ctx, draft), content);
  const order = await stepOrder(ctx, draft, {action: content.draft ? 'edit' : 'place', ...facts});
  if (order.type === 'purchase' && order.status === 'placed') await fileReceiptSlip(ctx, order);
  return order;
}

export async function editDraft(ctx: Context, id: string, input: OrderContentInput & {revision?: number}) {
  return rewriteDraft(ctx, await lockForStep(ctx, id, 'edit', input.revision), input);
}

export async function placeDraft(
  ctx: Context,
  id: string,
  {revision, expectDraftPrices}: {revision?: number; expectDraftPrices?: boolean},
): Promise<OrderRow> {
  const draft = await lockForStep(ctx, id, 'place', revision);
  const lines = (await liveLines(ctx.db, id)).map(line => {
    const price = formatPrice(line.unitPrice, ctx.settings.currency);
    return {
      productId: line.productId,
      qty: formatQty(line.qtyOrdered),
      unitPrice: line.priceOverriddenAt === null ? undefined : price,
      expectedPrice: expectDraftPrices ? price : undefined,
    };
  });
  return rewriteDraft(ctx, draft, {lines, note: draft.note, dueDate: dueDateOfDraft(ctx, draft)});
}
