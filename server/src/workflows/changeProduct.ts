import {codeKey, DomainError, type productChanges} from '@wdm/domain';
import type {z} from 'zod';
import type {AnyContext} from '../context';
import {lockCatalogue, readProduct, updateProduct} from '../modules/catalogue';
import {recost} from '../modules/stock';
import {productsInUse} from '../views/productUse';

/** Another unit is another product: 240 bottles must not become 240 cases. */
export async function changeProduct(
  ctx: AnyContext,
  id: string,
  changes: z.infer<typeof productChanges>,
): Promise<void> {
  await lockCatalogue(ctx.db);
  const {name, unit, openingCost} = await readProduct(ctx, id);
  const isOtherUnit = codeKey(changes.unit ?? unit) !== codeKey(unit) && !changes.sameUnit;
  if (isOtherUnit && (await productsInUse(ctx.db, [id])).has(id)) {
    throw new DomainError('unit_in_use', {product: name, unit});
  }
  await updateProduct(ctx, id, changes);
  if ((await readProduct(ctx, id)).openingCost !== openingCost) await recost(ctx, [id]);
}
