import {barcodeKey, codeKey, formatQty, nameField, ONE_UNIT, parseQty, productInput, qtyField} from '@wdm/domain';
import type {AnyContext} from '../../context';
import {insertRows, newId} from '../../db';
import type {CellChecker} from '../../sheets/CellChecker';
import {currencySymbols} from '../../sheets/numberColumn';
import type {SheetRow} from '../../sheets/readSheet';
import {type BarcodeRow, productColumns, type ProductRow} from '../../modules/catalogue';
import type {Movement} from '../../modules/stock';
import {bookStock} from '../stockArrivals';
import {categoryFinder} from './categoryFinder';
import {type Importer, type Outcome, outcomeOf} from './importer';
import {lostZerosFinder} from './lostZeros';
import {openingMovement, readOpenedStock} from './openingStock';
import {isFaultyGtin, lacksZeros, plainBarcode, productCodes} from './productCodes';
import {upsertById} from './upsert';

const columns = {
  required: ['sku', 'name', 'category', 'unit', 'price'],
  optional: ['barcode', 'stock', 'low stock level'],
} as const;

type Name = (typeof columns)[keyof typeof columns][number];
type Row = SheetRow<Name>;

interface Change {
  outcome: Outcome;
  product: ProductRow;
  barcode?: BarcodeRow;
  movement?: Movement;
}

const detailsOf = ({shelf, shelfKey, wholeUnits, tolerance, taxRate, openingCost}: ProductRow) => ({
  shelf,
  shelfKey,
  wholeUnits,
  tolerance,
  taxRate,
  openingCost,
});

async function rowPlanner({db, settings}: AnyContext, cells: CellChecker<Name>) {
  const stored = await db.selectFrom('products').selectAll().execute();
  const bySku = new Map(stored.map(product => [product.skuKey, product]));
  const lostZeros = lostZerosFinder(stored.map(({sku, name}) => ({code: sku, name})));
  const codes = await productCodes(db, stored);
  const categories = await categoryFinder(db);
  const stock = await readOpenedStock(db);
  const {shape} = productInput;
  const read = {
    sku: cells.code('sku', shape.sku),
    name: cells.text('name', shape.name),
    category: cells.text('category', nameField(100)),
    unit: cells.text('unit', shape.unit),
    price: cells.number('price', shape.salePrice, currencySymbols(settings.currency)),
    barcode: cells.code('barcode', shape.barcode),
    stock: cells.number('stock', qtyField.optional()),
    lowLevel: cells.number('low stock level', shape.lowStockLevel),
  };

  function categoryIdOf(row: Row): string | undefined {
    const text = read.category(row);
    if (!text) return undefined;
    const found = categories.find(text);
    return 'problem' in found ? cells.refuse(row, 'category', found.problem) : found.value;
  }

  function newBarcode(row: Row, product: ProductRow, code: string): BarcodeRow | undefined {
    const owner = codes.otherOwner(code, product);
    if (owner) return cells.refuse(row, 'barcode', `Already a code of the product ${owner.sku}`);
    if (!codes.claimBarcode(code, product)) return undefined;
    if (lacksZeros(code)) {
      const isNumberCell = typeof row.cells.barcode !== 'string';
      if (isNumberCell) return cells.refuse(row, 'barcode', 'Its leading zeros are lost. Format the column as text');
      cells.warn(row, 'barcode', 'Its leading zeros seem to be lost. It will match only as written');
    } else if (isFaultyGtin(code)) {
      cells.warn(row, 'barcode', 'Not a valid EAN or UPC code. It will match only as written');
    }
    return {id: newId(), productId: product.id, code, key: barcodeKey(code), packQty: ONE_UNIT};
  }

  function stockChange(row: Row, productId: string, opening: bigint): Movement | undefined {
    const {onHand = 0n, traded = false} = stock.get(productId) ?? {};
    if (opening === onHand) return undefined;
    if (!traded) return openingMovement(productId, opening - onHand);
    cells.warn(row, 'stock', `Left at ${formatQty(onHand)}, since its stock has moved. Enter a shelf count in the app`);
    return undefined;
  }

  function planRow(row: Row): Change | undefined {
    const [sku, name, categoryId, unit] = [read.sku(row), read.name(row), categoryIdOf(row), read.unit(row)];
    const [salePrice, code, opening, lowLevel] = [
      read.price(row),
      read.barcode(row),
      read.stock(row),
      read.lowLevel(row),
    ];
    if (!sku || !cells.isFirst(row, 'sku', codeKey(sku)) || !name || !categoryId || !unit || !salePrice)
      return undefined;

    const before = bySku.get(codeKey(sku));
    const shortened = !before && lostZeros(sku, name);
    if (shortened) return cells.refuse(row, 'sku', shortened);
    const lowStockLevel = lowLevel ?? formatQty(before?.lowStockLevel ?? 0n);
    const product = {
      id: before?.id ?? newId(),
      archivedAt: before?.archivedAt ?? null,
      ...productColumns({sku, name, categoryId, unit, salePrice, lowStockLevel, listed: before?.listed !== 0n}),
      ...(before && detailsOf(before)),
    };
    const owner = codes.otherOwner(sku, product);
    if (owner) return cells.refuse(row, 'sku', `Already a barcode of the product ${owner.sku}`);
    codes.claimSku(product);
    if (product.archivedAt) cells.warn(row, 'sku', 'This product is archived, and stays so');

    const barcode = code ? newBarcode(row, product, plainBarcode(code)) : undefined;
    const movement = opening ? stockChange(row, product.id, parseQty(opening)) : undefined;
    const outcome = before && (barcode || movement) ? 'updated' : outcomeOf(before, product);
    return {outcome, product, barcode, movement};
  }

  return {planRow, newCategories: categories.missing};
}

async function saveChanges(ctx: AnyContext, changes: Change[]): Promise<void> {
  const products = changes.map(change => change.product);
  const barcodes = changes.flatMap(change => change.barcode ?? []);
  const movements = changes.flatMap(change => change.movement ?? []);
  await upsertById(ctx.db, 'products', products);
  await insertRows(ctx.db, 'product_barcodes', barcodes);
  await bookStock(ctx, movements);
}

export const productImporter: Importer<Name, Change> = {
  columns,
  async plan(ctx, rows, cells) {
    const {planRow, newCategories} = await rowPlanner(ctx, cells);
    const changes = rows.flatMap(row => planRow(row) ?? []);
    return {
      changes,
      notes: newCategories.map(category => `New category: ${category.name}`),
      prepare: () => insertRows(ctx.db, 'categories', newCategories),
      save: batch => saveChanges(ctx, batch),
    };
  },
};
