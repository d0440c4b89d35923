import {
  type Day,
  DomainError,
  formatQty,
  isProductionOverdue,
  type ProductionOrder,
  type productionRoutes,
  type ProductionSummary,
  type RouteRequest,
} from '@wdm/domain';
import {expressionBuilder, type InferResult, sql} from 'kysely';
import type {Context} from '../../context';
import {
  type Db,
  mapPage,
  matchesWords,
  newestIds,
  numberMarks,
  pageById,
  pageInOrder,
  type Tables,
  unindexed,
} from '../../db';
import {productionCode} from '../../modules/production';
import {costOfRun} from './cost';
import {describeMaterials} from './materials';

type ListRequest = RouteRequest<typeof productionRoutes.listProductionOrders>['query'];

const UNFINISHED = ['draft', 'in_progress'] as const;
const BY_FINISH = ['finishedDay', 'finishedAt', 'id'] as const;

function withProduct(db: Db) {
  const joined = db
    .selectFrom('production_orders as run')
    .innerJoin('products', 'products.id', 'run.productId')
    .selectAll('run')
    .select(['sku', 'name', 'unit', 'wholeUnits', 'salePrice']);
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
  wholeUnits: row.wholeUnits === 1n,
  plannedQty: formatQty(row.plannedQty),
  producedQty: row.producedQty === null ? null : formatQty(row.producedQty),
  dueDate: row.dueDate,
  finishedDay: row.finishedDay,
  managerName: row.managerName,
  status: row.status,
  notes: row.notes,
  overdue: isProductionOverdue(row, today),
});

/** The run that "MO-0012", "mo 12" or "12" names, if there is one. */
async function runMeantBy(db: Db, q = '') {
  const [, serial] = /^(?:mo(?:[\s-]*[a-z]{4})?)?[\s-]*(\d{1,12})$/i.exec(q) ?? [];
  if (serial === undefined) return undefined;
  const codes = (await numberMarks(db)).map(mark => productionCode({mark, value: BigInt(serial)}));
  return db.selectFrom('production_orders').select(['id', 'productId']).where('code', 'in', codes).executeTakeFirst();
}

function subjectsMatching(db: Db, {q, productId}: ListRequest) {
  const worded = db
    .selectFrom('production_subjects')
    .innerJoin('products', 'products.id', 'productId')
    .select(['subject', 'productId', sql<string>`manager || ' ' || products.search`.as('words')]);
  const subjects = db.selectFrom(worded.as('worded')).select('subject as value').where(matchesWords('words', q));
  return productId ? subjects.where('productId', '=', productId) : subjects;
}

async function pageOfRuns({db, today}: Context, request: ListRequest) {
  const {status, q, productId, finishedFrom, finishedTo, limit, cursor} = request;
  const named = await runMeantBy(db, q);
  const subject = subjectsMatching(db, request);
  const eb = expressionBuilder<Tables, 'production_orders'>();
  // "7" is the run MO-0007, and also a word of "Noodles 7 pack".
  const namedId = named && (productId ?? named.productId) === named.productId ? named.id : '';
  const isWanted = eb.and([
    ...(status === 'done' ? [eb('finishedDay', 'is not', null)] : []),
    ...(finishedFrom ? [eb('finishedDay', '>=', finishedFrom)] : []),
    ...(finishedTo ? [eb('finishedDay', '<=', finishedTo)] : []),
    ...(status === 'overdue' ? [eb('dueDate', '<', today)] : []),
  ]);
  let runs = withProduct(db).where(isWanted);
  if (q || productId) runs = runs.where(unindexed(eb('subject', 'in', subject).or('id', '=', namedId)));

  if (status && status !== 'done') {
    const statuses = status === 'open' || status === 'overdue' ? UNFINISHED : [status];
    return pageInOrder(runs.where('status', 'in', statuses), request, ['dueDate', 'id']);
  }
  if ((q || productId) && !finishedFrom) {
    const ids = newestIds(db, {table: 'production_orders', groups: {subject}, where: isWanted, limit, cursor});
    const withNamed = sql<string>`(select id from ${ids} as newest union all select ${namedId})`;
    return pageById(withProduct(db).where('id', 'in', withNamed).where(unindexed(isWanted)), request);
  }
  return status ? pageInOrder(runs, request, BY_FINISH, 'desc') : pageById(runs, request);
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

export async function getProductionOrder(ctx: Context, id: string): Promise<ProductionOrder> {
  const {db, today} = ctx;
  const row = await withProduct(db).where('id', '=', id).executeTakeFirst();
  if (!row) throw new DomainError('not_found');
  const events = await db
    .selectFrom('production_events')
    .innerJoin('users', 'users.id', 'userId')
    .select(['production_events.id', 'kind', 'displayName as userName', 'at', 'reason', 'changes'])
    .where('productionOrderId', '=', id)
    .orderBy('production_events.id', 'desc')
    .execute();
  return {
    ...toSummary(row, today),
    materials: await describeMaterials(db, row),
    cost: await costOfRun(ctx, row),
    events: events.map(event => ({...event, changes: JSON.parse(event.changes ?? '[]')})),
  };
}
