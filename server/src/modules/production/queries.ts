import {
  DomainError,
  formatQty,
  isProductionOverdue,
  type Day,
  type ProductionOrder,
  type productionRoutes,
  type ProductionSummary,
  type RouteRequest,
} from '@wdm/domain';
import {sql, type InferResult} from 'kysely';
import type {Context} from '../../context';
import {pageById, type Db} from '../../db';
import {mapPage, matchesWords, pageInOrder} from '../catalogue/listing';
import {describeMaterials} from './materials';

type ListRequest = RouteRequest<typeof productionRoutes.listProductionOrders>['query'];

const UNFINISHED = ['draft', 'in_progress'] as const;
const BY_FINISH = ['finishedDay', 'finishedAt', 'id'] as const;

function withProduct(db: Db) {
  const joined = db
    .selectFrom('production_orders as run')
    .innerJoin('products', 'products.id', 'run.productId')
    .selectAll('run')
    .select(['sku', 'name', 'unit', sql<string>`run.search || ' ' || products.search`.as('words')]);
  return db.selectFrom(joined.as('runs')).selectAll();
}

type Row = InferResult<ReturnType<typeof withProduct>>[number];

const toSummary = (row: Row, today: Day): ProductionSummary => ({
  id: row.id,
  code: row.code,
  productId: row.productId,
  sku: row.sku,
  name: row.name,
  unit: row.unit,
  plannedQty: formatQty(row.plannedQty),
  producedQty: row.producedQty === null ? null : formatQty(row.producedQty),
  dueDate: row.dueDate,
  finishedDay: row.finishedDay,
  managerName: row.managerName,
  status: row.status,
  notes: row.notes,
  overdue: isProductionOverdue(row, today),
});

function pageOfRuns({db, today}: Context, request: ListRequest) {
  const {status, q, productId, finishedFrom, finishedTo} = request;
  let runs = withProduct(db);
  if (q) runs = runs.where(matchesWords('words', q));
  if (productId) runs = runs.where('productId', '=', productId);
  if (finishedFrom) runs = runs.where('finishedDay', '>=', finishedFrom);
  if (finishedTo) runs = runs.where('finishedDay', '<=', finishedTo);
  if (status === 'overdue') runs = runs.where('dueDate', '<', today);

  if (!status) return pageById(runs, request);
  if (status === 'done') return pageInOrder(runs.where('finishedDay', 'is not', null), request, BY_FINISH, 'desc');
  const statuses = status === 'open' || status === 'overdue' ? UNFINISHED : [status];
  return pageInOrder(runs.where('status', 'in', statuses), request, ['dueDate', 'id']);
}

export const listProductionOrders = async (ctx: Context, request: ListRequest) =>
  mapPage(await pageOfRuns(ctx, request), row => toSummary(row, ctx.today));

export async function countProductionOrders({db, today}: Context) {
  const runs = await db
    .selectFrom('production_orders')
    .select(['status', 'dueDate'])
    .where('status', 'in', UNFINISHED)
    .execute();
  return {
    draft: runs.filter(run => run.status === 'draft').length,
    in_progress: runs.filter(run => run.status === 'in_progress').length,
    overdue: runs.filter(run => isProductionOverdue(run, today)).length,
  };
}

export async function getProductionOrder({db, today}: Context, id: string): Promise<ProductionOrder> {
  const row = await withProduct(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw new DomainError('not_found');
  const events = await db
    .selectFrom('production_events')
    .innerJoin('users', 'users.id', 'userId')
    .select(['production_events.id', 'kind', 'displayName as userName', 'at'])
    .where('productionOrderId', '=', id)
    .orderBy('production_events.id', 'desc')
    .execute();
  return {...toSummary(row, today), materials: await describeMaterials(db, row), events};
}
