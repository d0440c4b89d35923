import {
  assertFitsUnits,
  DomainError,
  parseQty,
  productionAllows,
  type ProductionEventKind,
  type ProductionPlan,
  type ProductionResult,
  type ProductionStep,
} from '@wdm/domain';
import type {Context} from '../../context';
import {type Db, lockRows, newId, takeSerial, type Serial, searchColumn} from '../../db';
import {assertMaterialsValid, readMaterials, replaceMaterials} from './materials';
import type {ProductionOrderRow} from './tables';

const REFUSALS = {
  draft: 'production_not_started',
  in_progress: 'production_not_draft',
  done: 'production_finished',
} as const;

export const productionCode = ({mark, value}: Serial): string => `MO-${mark}${String(value).padStart(4, '0')}`;

export const lockRun = (db: Db, id: string): Promise<ProductionOrderRow> =>
  db
    .selectFrom('production_orders')
    .selectAll()
    .where('id', '=', id)
    .$call(lockRows(db))
    .executeTakeFirstOrThrow(() => new DomainError('not_found'));

async function lockFor(db: Db, id: string, step: ProductionStep): Promise<ProductionOrderRow> {
  const order = await lockRun(db, id);
  if (!productionAllows(order.status, step)) throw new DomainError(REFUSALS[order.status]);
  return order;
}

const change = (db: Db, id: string, fields: Partial<ProductionOrderRow>) =>
  db.updateTable('production_orders').set(fields).where('id', '=', id).execute();

export const recordRunEvent = (
  {db, user, now}: Context,
  productionOrderId: string,
  kind: ProductionEventKind,
  correction?: {reason: string; changes: string},
) =>
  db
    .insertInto('production_events')
    .values({id: newId(), productionOrderId, kind, userId: user.id, at: now.toISOString(), ...correction})
    .execute();

/** `planned` is given for a run that already makes this product, and may go on even if it has since been archived. */
async function assertCanBeMade(db: Db, productId: string, qty: string, planned?: bigint): Promise<void> {
  const product = await db
    .selectFrom('products')
    .select(['name', 'wholeUnits', 'archivedAt'])
    .where('id', '=', productId)
    .executeTakeFirst();
  if (!product) throw new DomainError('unknown_product');
  const {name, wholeUnits, archivedAt} = product;
  if (archivedAt !== null && planned === undefined) throw new DomainError('product_unavailable', {product: name});
  assertFitsUnits(parseQty(qty), {name, wholeUnits: wholeUnits === 1n}, planned);
}

async function planFields(db: Db, {productId, plannedQty, dueDate, managerName, notes = ''}: ProductionPlan) {
  const manager = searchColumn(managerName);
  const subject = `${productId} ${manager}`;
  await db
    .insertInto('production_subjects')
    .values({subject, productId, manager})
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return {productId, plannedQty: parseQty(plannedQty), dueDate, managerName, notes, subject};
}

async function planMaterials(db: Db, id: string, {productId, materials}: ProductionPlan): Promise<void> {
  const listed = await readMaterials(db, id);
  const planned =
    materials?.map(material => ({productId: material.productId, qty: parseQty(material.qty), usedQty: null})) ?? listed;
  await assertMaterialsValid(db, productId, planned, listed);
  await replaceMaterials(db, id, planned);
}

/** Gives the new order's id. */
export async function createProductionOrder(ctx: Context, plan: ProductionPlan): Promise<string> {
  const {db} = ctx;
  await assertCanBeMade(db, plan.productId, plan.plannedQty);
  const id = newId();
  const code = productionCode(await takeSerial(db, 'production_order'));
  await db
    .insertInto('production_orders')
    .values({id, code, status: 'draft', ...(await planFields(db, plan))})
    .execute();
  await planMaterials(db, id, plan);
  await recordRunEvent(ctx, id, 'created');
  return id;
}

export async function updateProductionOrder(ctx: Context, id: string, plan: ProductionPlan): Promise<void> {
  const order = await lockFor(ctx.db, id, 'edit');
  const keepsProduct = plan.productId === order.productId;
  if (!keepsProduct && order.status !== 'draft') throw new DomainError('production_product_fixed');
  await assertCanBeMade(ctx.db, plan.productId, plan.plannedQty, keepsProduct ? order.plannedQty : undefined);
  await change(ctx.db, id, await planFields(ctx.db, {...plan, notes: plan.notes ?? order.notes}));
  await planMaterials(ctx.db, id, plan);
  await recordRunEvent(ctx, id, 'edited');
}

export async function deleteProductionOrder({db}: Context, id: string): Promise<void> {
  await lockFor(db, id, 'delete');
  await replaceMaterials(db, id, []);
  await db.deleteFrom('production_events').where('productionOrderId', '=', id).execute();
  await db.deleteFrom('production_orders').where('id', '=', id).execute();
}

/** A shortage of materials is shown, but as with sales it refuses nothing. */
export async function startProductionOrder(ctx: Context, id: string): Promise<void> {
  await lockFor(ctx.db, id, 'start');
  await change(ctx.db, id, {status: 'in_progress'});
  await recordRunEvent(ctx, id, 'started');
}

export async function markRunDone(ctx: Context, id: string, result: ProductionResult) {
  const {db} = ctx;
  const order = await lockFor(db, id, 'complete');
  const reported = (result.materials ?? []).map(({productId, qty}) => ({productId, qty: parseQty(qty)}));
  const planned = await readMaterials(db, id);
  await assertCanBeMade(db, order.productId, result.producedQty, order.plannedQty);
  await assertMaterialsValid(db, order.productId, reported, planned);

  const used = new Map(planned.map(({productId, qty}) => [productId, {productId, qty, usedQty: qty}]));
  for (const {productId, qty} of reported) {
    used.set(productId, {productId, qty: used.get(productId)?.qty ?? 0n, usedQty: qty});
  }
  const materials = [...used.values()];
  const producedQty = parseQty(result.producedQty);

  await replaceMaterials(db, id, materials);
  await change(db, id, {status: 'done', producedQty, finishedAt: ctx.now.toISOString(), finishedDay: ctx.today});
  await recordRunEvent(ctx, id, 'finished');
  return {productId: order.productId, producedQty, materials};
}
