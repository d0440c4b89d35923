import {inShelfOrder} from '@wdm/domain';
import {afterAll, expect, test} from 'vitest';
import {startTestServer} from './harness';
import {catalogueOf} from './harness/catalogue';
import {shopTest} from './harness/shopTest';

const server = await startTestServer();
afterAll(server.close);
const {manager, customer} = server;
const {category, addProduct} = await catalogueOf(server);
const names = (page: {items: {name: string}[]}) => page.items.map(item => item.name);

test('a SKU belongs to one product, in any case', async () => {
  await addProduct({sku: 'Rice-5', name: 'Rice'});
  await expect(addProduct({sku: 'RICE-5'})).rejects.toMatchObject({status: 409, params: {product: 'Rice'}});
});

test('an unlisted product is kept from customers, and a manager can still sell it', async () => {
  const materials = await manager.createCategory({body: {name: 'Materials'}});
  const {id} = await addProduct({name: 'Empty jar', categoryId: materials.id, listed: false});
  await manager.updateProduct({params: {id}, body: {unit: 'jar'}});
  const lines = [{productId: id, qty: '1'}];
  expect(names(await customer.listCatalogue({query: {q: 'jar'}}))).toEqual([]);
  expect(names(await customer.listCategories())).not.toContain('Materials');
  await expect(customer.createOrder({body: {lines}})).rejects.toMatchObject({code: 'product_unavailable'});
  expect(await manager.createOrder({body: {partyId: customer.user.partyId, lines}})).toMatchObject({status: 'placed'});
});

test('of two products added at once with one barcode, one is refused', async () => {
  const results = await Promise.allSettled([1, 2].map(() => addProduct({barcode: '4006381333931'})));
  expect(results.flatMap(result => (result.status === 'rejected' ? [result.reason.code] : []))).toEqual([
    'barcode_taken',
  ]);
});

test('every spelling of a barcode is one code, and is free again once removed', async () => {
  const oats = await addProduct({barcode: '884912129741'});
  expect(oats.barcode).toBe('884912129741');
  for (const barcode of ['0884912129741', '00884912129741']) {
    await expect(addProduct({barcode})).rejects.toMatchObject({code: 'barcode_taken'});
    expect((await manager.listProducts({query: {q: barcode}})).items).toMatchObject([{id: oats.id}]);
  }
  await manager.removeBarcode({params: {id: oats.id, barcodeId: oats.barcodes[0].id}});
  expect((await addProduct({barcode: '0884912129741'})).barcode).toBe('0884912129741');
});

test("one product's SKU cannot be another's barcode", async () => {
  await addProduct({sku: 'SHELF-1', barcode: 'BIN-7'});
  await expect(addProduct({barcode: 'SHELF-1'})).rejects.toMatchObject({code: 'barcode_taken'});
  await expect(addProduct({sku: 'BIN-7'})).rejects.toMatchObject({code: 'sku_taken'});
});

test('search ignores case, accents and word order, and takes % and _ as text', async () => {
  for (const name of ['Đậu phộng rang', 'Łosoś 100% wędzony', 'Juice 1000']) await addProduct({name});
  const find = async (q: string) => names(await manager.listProducts({query: {q}}));
  expect(await find('RANG dau')).toEqual(['Đậu phộng rang']);
  expect(await find('losos')).toEqual(['Łosoś 100% wędzony']);
  expect(await find('100%')).toEqual(['Łosoś 100% wędzony']);
  expect(await find('_')).toEqual([]);
});

test('paging by name gives every product once, however long or alike the names', async () => {
  const {id: categoryId} = await manager.createCategory({body: {name: 'Paged'}});
  const added = ['Apple', 'Apple', 'banana', 'Cherry', 'ﷺ'.repeat(200), 'ﷺ'.repeat(200)];
  for (const name of [...added].reverse()) await addProduct({name, categoryId});
  const seen = [];
  let cursor;
  do {
    const page = await customer.listCatalogue({query: {categoryId, limit: 1, cursor}});
    seen.push(...names(page));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(seen).toEqual(added);
});

test("a category lists its subcategories' products, and a customer sees no empty one", async () => {
  const food = await manager.createCategory({body: {name: 'Food'}});
  const tea = await manager.createCategory({body: {name: 'Tea', parentId: food.id}});
  await manager.createCategory({body: {name: 'Empty', parentId: food.id}});
  await addProduct({name: 'Sencha', categoryId: tea.id});
  expect(names(await customer.listCatalogue({query: {categoryId: food.id}}))).toEqual(['Sencha']);
  const query = {parentId: food.id};
  expect((await customer.listCategories({query})).items).toMatchObject([{path: 'Food / Tea', productCount: 1}]);
  expect(names(await manager.listCategories({query}))).toEqual(['Empty', 'Tea']);

  const change = (body: object) => manager.updateCategory({params: {id: food.id}, body});
  await expect(change({parentId: tea.id})).rejects.toMatchObject({code: 'category_loop'});
  await expect(change({archived: true})).rejects.toMatchObject({code: 'category_in_use'});
  await expect(change({name: category.name.toUpperCase()})).rejects.toMatchObject({code: 'category_exists'});
});

test('categories whose names differ by an accent stand side by side, but not by letter case', async () => {
  const add = (name: string) => manager.createCategory({body: {name}});
  expect([(await add('Dưa')).name, (await add('Dừa')).name]).toEqual(['Dưa', 'Dừa']);
  await expect(add('DỪA'.normalize('NFD'))).rejects.toMatchObject({code: 'category_exists'});
});

test('categories go 20 deep, also when one is moved with its subcategories', async () => {
  const add = (name: string, parentId?: string) => manager.createCategory({body: {name, parentId}});
  const levels = [];
  while (levels.length < 20) levels.push((await add('Deep', levels.at(-1))).id);
  const tooDeep = {code: 'category_too_deep', params: {limit: 20}};
  await expect(add('Deeper', levels[19])).rejects.toMatchObject(tooDeep);

  const {parentId: id} = await add('Leaf', (await add('Branch')).id);
  const moveUnder = (parentId: string) => manager.updateCategory({params: {id}, body: {parentId}});
  await expect(moveUnder(levels[18])).rejects.toMatchObject(tooDeep);
  expect((await moveUnder(levels[17])).parentId).toBe(levels[17]);
});

test('a name must show something and be storable, and any search gets an answer', async () => {
  const refusals = {'\u200b': 'required', '\u3164 \u00ad': 'required', 'a\ud800': 'bad_characters'};
  for (const [name, code] of Object.entries(refusals)) {
    await expect(addProduct({name})).rejects.toMatchObject({fields: {name: code}});
  }
  const {name} = await addProduct({name: '👩‍🍳 ﷺ'});
  for (const list of ['listOrders', 'listOutstanding', 'listProductionOrders', 'listParties', 'listBalances']) {
    expect((await manager[list]({query: {q: 'ﷺ'.repeat(200)}})).items).toEqual([]);
  }
  expect(names(await manager.listProducts({query: {q: 'ﷺ '.repeat(100)}}))).toContain(name);
});

test('an archived product leaves the catalogue, keeps its details and can come back', async () => {
  const {id} = await addProduct({name: 'Seasonal', lowStockLevel: '2.5'});
  const listed = async () => names(await customer.listCatalogue({query: {ids: id}}));
  await manager.updateProduct({params: {id}, body: {archived: true}});
  expect(await listed()).toEqual([]);
  expect((await manager.listProducts({query: {archived: 'true'}})).items).toMatchObject([{id, lowStockLevel: '2.5'}]);
  await manager.updateProduct({params: {id}, body: {archived: false}});
  expect(await listed()).toEqual(['Seasonal']);
});

test('a company keeps what a change leaves out, and its code is its own', async () => {
  const body = {code: 'Cafe', kind: 'customer', name: 'Café', address: '', creditLimit: '500.5', paymentTermsDays: 7};
  const {id} = await manager.createParty({body});
  const change = (changes: object) => manager.updateParty({params: {id}, body: changes});
  expect(await change({phone: '555 0101'})).toMatchObject({creditLimit: '500.50', paymentTermsDays: 7});
  expect(await change({creditLimit: null})).toMatchObject({creditLimit: null, phone: '555 0101'});
  await expect(change({creditLimit: '1.005'})).rejects.toMatchObject({code: 'amount_decimals'});
  await expect(manager.createParty({body: {...body, code: 'CAFE'}})).rejects.toMatchObject({code: 'party_code_taken'});
});

test('a product keeps its shelf, tolerance, tax and cost, and a customer sees none of them', async () => {
  const plain = {shelf: '', wholeUnits: false, tolerance: '0', taxRate: null, unitCost: null};
  const details = {shelf: 'A-2', wholeUnits: true, tolerance: '2.5', taxRate: '8.875', unitCost: '4.125'};
  expect(await addProduct()).toMatchObject(plain);
  const {id} = await addProduct(details);
  const change = (body: object) => manager.updateProduct({params: {id}, body});
  expect(await change({name: 'Brisket'})).toMatchObject(details);
  const [item] = (await customer.listCatalogue({query: {ids: id}})).items;
  expect(Object.keys(item).filter(key => ['shelf', 'tolerance', 'unitCost'].includes(key))).toEqual([]);
  await expect(change({tolerance: '50.5', taxRate: '101', unitCost: '0'})).rejects.toMatchObject({
    fields: {tolerance: 'tolerance_too_large', taxRate: 'tax_too_large', unitCost: 'not_positive'},
  });
  expect(await change(plain)).toMatchObject(plain);
});

test('the phone and the database put shelves in the order in which people count', async () => {
  const walk = ['2', '10', 'A', 'a2', 'A-2-1', 'A 09', 'A-10', 'AB-1', 'Đông lạnh', 'E-1', ''];
  const {id: categoryId} = await manager.createCategory({body: {name: 'Shelved'}});
  const products = [];
  for (const shelf of walk.toReversed()) products.push(await addProduct({shelf, categoryId}));
  const stored = server.db.selectFrom('products').select('shelf').where('categoryId', '=', categoryId);
  expect((await stored.orderBy('shelfKey').execute()).map(row => row.shelf)).toEqual(walk);
  expect(inShelfOrder(products).map(row => row.shelf)).toEqual(walk);
});

test.each([
  ['stock', (productId: string) => manager.adjustStock({body: {productId, qty: '108', reason: 'Opening'}})],
  ['a draft', (productId: string) => customer.createOrder({body: {draft: true, lines: [{productId, qty: '12'}]}})],
  [
    "a customer's price",
    (productId: string) =>
      manager.setCustomerPrice({params: {id: customer.user.partyId, productId}, body: {price: '2'}}),
  ],
  [
    "a supplier's price",
    (productId: string) =>
      server.supplier.createPriceListItem({body: {productId, unitPrice: '1', effectiveFrom: '2027-01-01'}}),
  ],
])('%s fixes the unit, whose spelling can still be put right', async (_, use) => {
  const {id} = await addProduct({unit: 'kg'});
  const change = (body: object) => manager.updateProduct({params: {id}, body});
  await change({unit: 'botle'});
  await use(id);
  await expect(change({unit: 'case'})).rejects.toMatchObject({status: 409, code: 'unit_in_use'});
  await change({unit: 'Botle'});
  expect(await change({unit: 'bottle', sameUnit: true})).toMatchObject({unit: 'bottle'});
});

test('a company is found with any apostrophe or none, and by its phone number as it is shown', async () => {
  const add = (code: string, name: string, phone = '') =>
    manager.createParty({body: {code, kind: 'customer', name, address: '', phone}});
  await add('L1', "Lan's Kitchen", '+84 (28) 3822-1234');
  await add('L2', 'Lan’s Noodles');
  const find = async (q: string) => names(await manager.listParties({query: {q}}));
  for (const q of ["lan's", 'lan’s', 'lans']) expect(await find(q)).toEqual(["Lan's Kitchen", 'Lan’s Noodles']);
  for (const q of ['+84 (28) 3822-1234', '3822 1234', '38221234']) expect(await find(q)).toEqual(["Lan's Kitchen"]);
});

test('half of what comes only whole is refused in an order, a count and an adjustment, by its name', async () => {
  const {id: productId} = await addProduct({name: 'Olive oil', unit: 'bottle', wholeUnits: true});
  const lines = [{productId, qty: '0.5'}];
  const purchase = {type: 'purchase', partyId: server.supplier.user.partyId, lines: [{...lines[0], unitPrice: '3'}]};
  for (const attempt of [
    () => customer.createOrder({body: {lines}}),
    () => customer.createOrder({body: {lines: [...lines, ...lines], draft: true}}),
    () => manager.createOrder({body: purchase}),
    () => manager.countShelf({body: {productId, qtyCounted: '10.37'}}),
    () => manager.adjustStock({body: {productId, qty: '-0.5', reason: 'Spilt'}}),
  ]) {
    await expect(attempt()).rejects.toMatchObject({status: 400, message: 'Olive oil comes only in whole units'});
  }
});

shopTest(
  'an order and a stock with a fraction can be finished after their product has become whole',
  async ({server: own, shop}) => {
    const melon = await shop.product('3', '10.25');
    const order = await shop.order(own.customer, [[melon, '2.5']]);
    await own.manager.updateProduct({params: {id: melon.id}, body: {wholeUnits: true}});
    await shop.deliver(order);
    await own.manager.adjustStock({body: {productId: melon.id, qty: '-0.75', reason: 'Cut'}});
    expect(await shop.stock(melon)).toBe('7');
  },
);
