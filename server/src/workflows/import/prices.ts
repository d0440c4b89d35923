import {dayField, parsePrice, priceField} from '@wdm/domain';
import {isReplacedBy, saveCustomerPrices, saveSupplierPrices} from '../../modules/catalogue';
import type {Columns} from '../../sheets/columns';
import {plainMoney, type List} from './list';
import {partyCodeColumn, partyFinder, productNameRemark, productOf, productsBySku, skuColumn} from './references';

const priceColumn = {holds: 'money', required: true, schema: priceField} as const;

const customerColumns = {
  customer: {...partyCodeColumn, heading: 'customer'},
  sku: skuColumn,
  name: productNameRemark,
  price: {...priceColumn, heading: 'ownPrice'},
} as const satisfies Columns;

export const customerPriceList: List<typeof customerColumns, {partyId: string; productId: string; price: string}> = {
  columns: customerColumns,
  batchSize: 1000,

  async rows({db}) {
    const prices = await db
      .selectFrom('customer_prices')
      .innerJoin('parties', 'parties.id', 'partyId')
      .innerJoin('products', 'products.id', 'productId')
      .select(['code as customer', 'sku', 'products.name', 'price'])
      .where(eb => eb.and({'parties.archivedAt': null, 'products.archivedAt': null}))
      .orderBy('codeKey')
      .orderBy('skuKey')
      .execute();
    return prices.map(({price, ...names}) => ({price: plainMoney(price), ...names}));
  },

  async planner({db}) {
    const [findCustomer, products] = [await partyFinder(db, 'customer'), await productsBySku(db)];
    const stored = await db.selectFrom('customer_prices').selectAll().execute();
    const byPair = new Map(stored.map(own => [own.partyId + own.productId, {price: plainMoney(own.price)}]));
    return {
      plan(row) {
        const [customer, product, {price}] = [findCustomer(row), productOf(products, row), row.values];
        if (!customer || !product || !row.isFirst('sku', customer.id + product.id)) return undefined;
        return {
          title: `${customer.name} · ${product.name}`,
          before: byPair.get(customer.id + product.id),
          after: {price},
          change: {partyId: customer.id, productId: product.id, price},
        };
      },
    };
  },

  save: ({db}, changes) =>
    saveCustomerPrices(
      db,
      changes.map(({price, ...pair}) => ({price: parsePrice(price), ...pair})),
    ),
};

const supplierColumns = {
  supplier: {...partyCodeColumn, heading: 'supplier'},
  sku: skuColumn,
  name: productNameRemark,
  price: {...priceColumn, heading: 'supplierPrice'},
  effectiveFrom: {heading: 'effectiveFrom', holds: 'day', schema: dayField},
} as const satisfies Columns;

type SupplierPrice = {supplierId: string; productId: string; price: string; effectiveFrom: string};

export const supplierPriceList: List<typeof supplierColumns, SupplierPrice> = {
  columns: supplierColumns,
  batchSize: 1000,

  async rows({db, today}) {
    const prices = await db
      .selectFrom('price_list_items')
      .innerJoin('parties', 'parties.id', 'supplierId')
      .innerJoin('products', 'products.id', 'productId')
      .select(['code as supplier', 'sku', 'products.name', 'unitPrice', 'effectiveFrom'])
      .where(eb => eb.and({'parties.archivedAt': null, 'products.archivedAt': null}).and(eb.not(isReplacedBy(today))))
      .orderBy('codeKey')
      .orderBy('skuKey')
      .orderBy('effectiveFrom')
      .execute();
    return prices.map(({unitPrice, ...rest}) => ({price: plainMoney(unitPrice), ...rest}));
  },

  async planner({db, today}) {
    const [findSupplier, products] = [await partyFinder(db, 'supplier'), await productsBySku(db)];
    // By supplier, product and day. Without a day, it gives the price in effect.
    const stored = new Map<string, {price: string}>();
    for (const item of await db.selectFrom('price_list_items').selectAll().orderBy('effectiveFrom').execute()) {
      const [pair, price] = [item.supplierId + item.productId, plainMoney(item.unitPrice)];
      stored.set(pair + item.effectiveFrom, {price});
      if (item.effectiveFrom <= today) stored.set(pair, {price});
    }
    return {
      plan(row) {
        const [supplier, product, {price, effectiveFrom}] = [findSupplier(row), productOf(products, row), row.values];
        if (!supplier || !product) return undefined;
        const change = {supplierId: supplier.id, productId: product.id, price, effectiveFrom: effectiveFrom ?? today};
        if (!row.isFirst('sku', supplier.id + product.id + change.effectiveFrom)) return undefined;
        const before = stored.get(supplier.id + product.id + (effectiveFrom ?? ''));
        const after = before ? {price} : {price, effectiveFrom: change.effectiveFrom};
        return {title: `${supplier.name} · ${product.name}`, before, after, change};
      },
    };
  },

  save: ({db}, changes) =>
    saveSupplierPrices(
      db,
      changes.map(({price, ...item}) => ({unitPrice: parsePrice(price), ...item})),
    ),
};
