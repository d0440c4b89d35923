import {assertFitsUnits, type Change, type Corrections, DomainError, formatQty, parseQty} from '@wdm/domain';
import type {Context} from '../../context';
import {readProduct} from '../catalogue';
import {assertMaterialsValid, type Material, readMaterials, replaceMaterials} from './materials';
import {lockRun, recordRunEvent} from './steps';

/** Gives a finished run the figures that it should have had, and says by how much each differs. */
export async function restateRun(ctx: Context, id: string, {reason, producedQty, materials = []}: Corrections['run']) {
  const {db} = ctx;
  const run = await lockRun(db, id);
  if (run.finishedAt === null) throw new DomainError('nothing_to_correct');
  const used = new Map<string, Material>((await readMaterials(db, id)).map(material => [material.productId, material]));
  await assertMaterialsValid(
    db,
    run.productId,
    materials.map(({productId, qty}) => ({productId, qty: parseQty(qty)})),
    [...used.values()],
  );

  const figures = [
    ...(producedQty === undefined
      ? []
      : [{productId: run.productId, figure: 'made', from: run.producedQty, qty: producedQty} as const]),
    ...materials.map(
      ({productId, qty}) => ({productId, figure: 'used', from: used.get(productId)?.usedQty, qty}) as const,
    ),
  ]
    .map(({from, qty, ...figure}) => ({...figure, from: from ?? 0n, to: parseQty(qty)}))
    .filter(({from, to}) => from !== to);

  const changes: Change[] = [];
  for (const {productId, figure, from, to} of figures) {
    const {name, unit, wholeUnits} = await readProduct(ctx, productId);
    assertFitsUnits(to, {name, wholeUnits});
    changes.push({name, unit, figure, from: formatQty(from), to: formatQty(to)});
    if (figure === 'made')
      await db.updateTable('production_orders').set({producedQty: to}).where('id', '=', id).execute();
    else used.set(productId, {productId, qty: used.get(productId)?.qty ?? 0n, usedQty: to});
  }
  if (changes.length > 0) {
    await replaceMaterials(db, id, [...used.values()]);
    await recordRunEvent(ctx, id, 'corrected', {reason, changes: JSON.stringify(changes)});
  }
  return {
    finishedAt: run.finishedAt,
    differences: figures.map(({from, to, ...figure}) => ({...figure, by: to - from})),
  };
}
