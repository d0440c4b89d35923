import {formatQty, type LastProductionRun} from '@wdm/domain';
import type {Db} from '../../db';
import {readMaterials} from './materials';

const RECENT_RUNS = 500;

/** The latest first. */
export async function recentManagerNames(db: Db): Promise<string[]> {
  const runs = await db
    .selectFrom('production_orders')
    .select('managerName')
    .orderBy('id', 'desc')
    .limit(RECENT_RUNS)
    .execute();
  return [...new Set(runs.map(run => run.managerName))];
}

/** What the product's last run really made and used. A run that made nothing gives no proportions. */
export async function lastRunOf(db: Db, productId: string): Promise<LastProductionRun | null> {
  const run = await db
    .selectFrom('production_orders')
    .select(['id', 'code', 'producedQty'])
    .where('productId', '=', productId)
    .where('producedQty', '>', 0n)
    .orderBy('finishedDay', 'desc')
    .orderBy('finishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!run?.producedQty) return null;
  const used = (await readMaterials(db, run.id)).filter(material => material.usedQty);
  const materials = used.flatMap(({productId: id, sku, name, unit, wholeUnits, usedQty, archivedAt}) =>
    archivedAt ? [] : {productId: id, sku, name, unit, wholeUnits: wholeUnits === 1n, qty: formatQty(usedQty ?? 0n)},
  );
  const archivedMaterials = used.flatMap(({name, archivedAt}) => (archivedAt ? name : []));
  return {code: run.code, producedQty: formatQty(run.producedQty), materials, archivedMaterials};
}
