import {formatPercent, formatQty, nameField, productInput, signedQtyField, amountField} from '@wdm/domain';
import {type Db, everyRow} from '../../db';
import {forManager, readCategoryTree, selectProducts} from '../../modules/catalogue';
import {YES_OR_NO, yesOrNo, type Columns, type Values} from '../../sheets/columns';
import {pathOf} from './categoryFinder';
import {plainMoney} from './list';
import {skuColumn} from './references';

const {shape} = productInput;

export const columns = {
  sku: skuColumn,
  name: {heading: 'productName', holds: 'text', required: true, schema: shape.name},
  category: {heading: 'category', holds: 'text', required: true, schema: nameField(2100)},
  unit: {heading: 'unit', holds: 'text', required: true, schema: shape.unit},
  price: {heading: 'salePrice', holds: 'money', required: true, schema: shape.salePrice},
  barcode: {heading: 'barcode', holds: 'code', schema: shape.barcode},
  stock: {heading: 'stock', holds: 'number', schema: signedQtyField},
  lowStockLevel: {heading: 'lowStockLevel', holds: 'number', schema: shape.lowStockLevel},
  shelf: {heading: 'shelf', holds: 'code', schema: shape.shelf},
  cost: {heading: 'cost', holds: 'money', schema: amountField},
  taxRate: {heading: 'taxRate', holds: 'percent', schema: shape.taxRate},
  tolerance: {heading: 'tolerance', holds: 'percent', schema: shape.tolerance},
  wholeUnits: {heading: 'wholeUnits', holds: YES_OR_NO},
  listed: {heading: 'listed', holds: YES_OR_NO},
} as const satisfies Columns;

export type ProductValues = Values<typeof columns>;

/** Every product as its row in a sheet, by SKU. */
export async function storedProducts(db: Db) {
  const paths = new Map((await readCategoryTree(db)).map(node => [node.id, pathOf(node.lineage)]));
  const products = [];
  for await (const row of everyRow(forManager(selectProducts(db)).select(['skuKey', 'averagedAt']), 'products.id')) {
    const values: ProductValues = {
      sku: row.sku,
      name: row.name,
      category: paths.get(row.categoryId) ?? '',
      unit: row.unit,
      price: plainMoney(row.salePrice),
      barcode: row.barcode ?? undefined,
      stock: formatQty(row.onHand ?? 0n),
      lowStockLevel: formatQty(row.lowStockLevel),
      shelf: row.shelf,
      cost: row.openingCost === null ? undefined : plainMoney(row.openingCost),
      taxRate: row.taxRate === null ? undefined : formatPercent(row.taxRate),
      tolerance: formatPercent(row.tolerance),
      wholeUnits: yesOrNo(row.wholeUnits),
      listed: yesOrNo(row.listed),
    };
    const averageCost = row.averagedAt && row.averageCost !== null ? plainMoney(row.averageCost) : undefined;
    products.push({
      id: row.id,
      sku: row.sku,
      key: row.skuKey,
      averageCost,
      archived: row.archivedAt !== null,
      values,
    });
  }
  return new Map(products.sort((a, b) => (a.key < b.key ? -1 : 1)).map(product => [product.key, product]));
}

export const toProductInput = (values: ProductValues, categoryId: string) => ({
  sku: values.sku,
  name: values.name,
  categoryId,
  unit: values.unit,
  salePrice: values.price,
  lowStockLevel: values.lowStockLevel,
  shelf: values.shelf,
  openingCost: values.cost,
  taxRate: values.taxRate,
  tolerance: values.tolerance,
  wholeUnits: values.wholeUnits === 'yes',
  listed: values.listed !== 'no',
});
