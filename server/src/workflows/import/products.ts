import {barcodeKey, codeKey, fitsUnits, formatQty, isCountedWhole, parseQty} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {newId} from '../../db';
import {addCategories, saveBarcodes, saveProducts, type CategoryRow} from '../../modules/catalogue';
import {recost} from '../../modules/stock';
import {yesOrNo} from '../../sheets/columns';
import type {Row} from '../../sheets/Row';
import {productsInUse} from '../../views/productUse';
import {bookStock} from '../stockArrivals';
import {categoryFinder} from './categoryFinder';
import type {List, Planner} from './list';
import {lostZerosFinder} from './lostZeros';
import {countMovements, openingMovement, tradedProducts} from './openingStock';
import {checkNewBarcode, plainBarcode, productCodes} from './productCodes';
import {columns, storedProducts, toProductInput, type ProductValues} from './productColumns';

type ProductRow = Row<typeof columns>;

interface Change {
  id: string;
  input: ReturnType<typeof toProductInput>;
  newCategories: CategoryRow[];
  newBarcode?: string;
  stockChange: string;
  changesUnit: boolean;
  changesCost: boolean;
}

/** The cell is an opening stock, so it counts only until something else has moved the product. */
function settleStock(row: ProductRow, after: ProductValues, onHand: string, hasTraded: boolean): void {
  if (after.stock === undefined || after.stock === onHand) return;
  const stock = parseQty(after.stock);
  if (hasTraded) {
    row.warn('stock', 'stock_has_moved', {qty: onHand});
    after.stock = onHand;
  } else if (stock < 0n) {
    row.refuse('stock', 'negative');
  } else if (!fitsUnits(stock, {wholeUnits: after.wholeUnits === 'yes'})) {
    row.refuse('stock', 'not_whole');
  }
}

/** The cell is an opening cost. Once an average is built on one, a newer price list must not rewrite past margins. */
function settleCost(row: ProductRow, after: ProductValues, openingCost?: string, averageCost?: string): void {
  if (!openingCost || !averageCost || after.cost === openingCost) return;
  if (after.cost !== averageCost) row.warn('cost', 'cost_is_averaged');
  after.cost = openingCost;
}

/** A business that holds 2.5 boxes does split them. */
const startsWhole = ({unit, stock = '0'}: ProductValues): boolean =>
  isCountedWhole(unit) && fitsUnits(parseQty(stock), {wholeUnits: true});

async function planner({db}: AnyContext): Promise<Planner<typeof columns, Change>> {
  const stored = await storedProducts(db);
  const lostZeros = lostZerosFinder([...stored.values()].map(({values}) => ({code: values.sku, name: values.name})));
  const [codes, findCategory, traded] = [
    await productCodes(db, stored),
    await categoryFinder(db),
    await tradedProducts(db),
  ];
  let inUse: Promise<Set<string>> | undefined;

  function newBarcodeOf(row: ProductRow, product: {id: string; sku: string}): string | undefined {
    if (!row.values.barcode) return undefined;
    const code = plainBarcode(row.values.barcode);
    const owner = codes.otherOwner(code, product);
    if (owner) return row.refuse('barcode', 'code_taken', {sku: owner.sku});
    if (!codes.claimBarcode(barcodeKey(code), product)) return undefined;
    checkNewBarcode(row, code);
    return code;
  }

  async function plan(row: ProductRow) {
    const {sku, name, unit, cost} = row.values;
    if (!row.isFirst('sku', codeKey(sku))) return undefined;
    const known = stored.get(codeKey(sku));
    const [id, before] = [known?.id ?? newId(), known?.values];
    const fullSku = !before && lostZeros(sku, name);
    if (fullSku) return row.refuse('sku', 'zeros_lost', {name, stored: fullSku});
    const owner = codes.otherOwner(sku, {id, sku});
    if (owner) return row.refuse('sku', 'code_taken', {sku: owner.sku});
    if (!known) codes.claimSku({id, sku});
    if (known?.archived) row.warn('sku', 'product_archived');

    const category = findCategory(row.values.category);
    if ('code' in category) return row.refuse('category', category.code, category.params);
    for (const added of category.added) row.note('new_category', {name: added.name});

    const changesUnit = before !== undefined && codeKey(unit) !== codeKey(before.unit);
    if (changesUnit) {
      inUse ??= productsInUse(
        db,
        [...stored.values()].map(product => product.id),
      );
      if ((await inUse).has(id)) return row.refuse('unit', 'unit_in_use', {unit: before.unit});
    }

    const newBarcode = newBarcodeOf(row, {id, sku});
    const after: ProductValues = Object.assign({}, before, row.values, {
      category: category.path,
      barcode: newBarcode,
      // Other programs write 0 for a cost that they do not know.
      cost: cost && cost !== '0' ? cost : before?.cost,
    });
    after.wholeUnits ??= yesOrNo(startsWhole(after));
    settleStock(row, after, before?.stock ?? '0', traded.has(id));
    settleCost(row, after, before?.cost, known?.averageCost);
    const changesCost = before !== undefined && after.cost !== before.cost;
    const stockChange = formatQty(parseQty(after.stock ?? '0') - parseQty(before?.stock ?? '0'));
    const input = toProductInput(after, category.id);
    return {
      title: name,
      // A barcode is added to those that the product has.
      before: before && newBarcode ? {...before, barcode: undefined} : before,
      after,
      change: {id, input, newCategories: category.added, newBarcode, stockChange, changesUnit, changesCost},
      rewrites: changesCost && traded.has(id) ? await countMovements(db, id) : 0,
    };
  }
  return {plan};
}

async function save(ctx: AnyContext, planned: Change[]): Promise<string[]> {
  const {db} = ctx;
  await addCategories(
    db,
    planned.flatMap(change => change.newCategories),
  );
  // Trade goes on during an import, so a product may have been ordered since its new unit was checked.
  const used = await productsInUse(
    db,
    planned.flatMap(({id, changesUnit}) => (changesUnit ? id : [])),
  );
  const changes = planned.filter(({id}) => !used.has(id));
  await saveProducts(db, changes);
  await recost(
    ctx,
    changes.flatMap(({id, changesCost}) => (changesCost ? id : [])),
  );
  await saveBarcodes(
    db,
    changes.flatMap(({id, newBarcode: code}) =>
      code ? {productId: id, code, key: barcodeKey(code), packQty: '1'} : [],
    ),
  );
  await bookStock(
    ctx,
    changes.map(({id, stockChange}) => openingMovement(id, parseQty(stockChange))),
  );
  return planned.flatMap(({id, input}) => (used.has(id) ? input.sku : []));
}

export const productList: List<typeof columns, Change> = {
  columns,
  batchSize: 500,
  rows: async ({db}) =>
    [...(await storedProducts(db)).values()].flatMap(({archived, values}) => (archived ? [] : values)),
  planner,
  save,
};
