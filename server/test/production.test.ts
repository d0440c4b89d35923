import {afterAll, expect, test} from 'vitest';
import {auditProduction} from '../src/views/audit/production';
import {startTestServer} from './harness';
import {catalogueOf} from './harness/catalogue';
import {pdfPages} from './harness/pdf';
import {at} from './harness/shop';

const server = await startTestServer({now: '2027-03-10T09:00:00Z'});
afterAll(server.close);
const {manager} = server;
const {addProduct} = await catalogueOf(server);

async function stocked(qty: string, fields = {}) {
  const product = await addProduct(fields);
  await manager.adjustStock({body: {productId: product.id, qty, reason: 'Opening stock'}});
  return product;
}
const planFor = (product, fields = {}) => ({
  productId: product.id,
  plannedQty: '50',
  dueDate: '2027-03-12',
  managerName: 'Night shift lead',
  ...fields,
});
const draft = (product, fields = {}) => manager.createProductionOrder({body: planFor(product, fields)});
const started = async (product, fields = {}) => manager.startProductionOrder(at(await draft(product, fields)));
const using = (product, qty: string) => ({productId: product.id, qty});
const stockOf = async product => (await manager.getProduct(at(product))).stockOnHand;
const refused = (call, code: string) => expect(call).rejects.toMatchObject({code});

test('the manager is any typed name of 1 to 80 characters, and earlier names are suggested', async () => {
  const product = await addProduct();
  for (const managerName of ['', '   ', 'x'.repeat(81)]) await refused(draft(product, {managerName}), 'invalid_input');
  for (const managerName of ['x'.repeat(80), ' Chị Lan ', 'Bo', 'Chị Lan']) await draft(product, {managerName});
  const {managerNames} = await manager.productionSuggestions({query: {}});
  expect(managerNames.slice(0, 3)).toEqual(['Chị Lan', 'Bo', 'x'.repeat(80)]);
});

test('only a draft can be deleted, only a started run finished, and a finished one never changes', async () => {
  const [product, flour] = [await addProduct(), await stocked('9')];
  const unwanted = await draft(product, {materials: [using(flour, '1')]});
  await refused(manager.completeProductionOrder({...at(unwanted), body: {producedQty: '1'}}), 'production_not_started');
  await manager.deleteProductionOrder(at(unwanted));
  await refused(manager.getProductionOrder(at(unwanted)), 'not_found');

  const run = await started(product);
  await refused(manager.deleteProductionOrder(at(run)), 'production_not_draft');
  await refused(manager.startProductionOrder(at(run)), 'production_not_draft');
  await refused(manager.updateProductionOrder({...at(run), body: planFor(flour)}), 'production_product_fixed');
  await manager.updateProductionOrder({...at(run), body: planFor(product, {plannedQty: '60'})});
  const done = await manager.completeProductionOrder({...at(run), body: {producedQty: '58.5'}});
  expect(done).toMatchObject({status: 'done', plannedQty: '60', producedQty: '58.5', finishedDay: '2027-03-10'});
  expect(done.events.map(event => event.kind)).toEqual(['finished', 'edited', 'started', 'created']);
  await refused(manager.updateProductionOrder({...at(run), body: planFor(product)}), 'production_finished');
  await refused(manager.deleteProductionOrder(at(run)), 'production_finished');
});

test('finishing moves what was really made and used, once, however many times it is sent', async () => {
  const [bread, flour, salt, seeds] = [await addProduct(), await stocked('30'), await stocked('5'), await stocked('1')];
  const run = await started(bread, {materials: [using(flour, '25'), using(salt, '0.5')]});
  expect(await stockOf(flour)).toBe('30');

  const body = {producedQty: '48.5', materials: [using(flour, '26.25'), using(seeds, '2')]};
  const tries = await Promise.allSettled([1, 2, 3].map(() => manager.completeProductionOrder({...at(run), body})));
  expect(tries.filter(({status}) => status === 'fulfilled')).toHaveLength(1);
  expect(await Promise.all([bread, flour, salt, seeds].map(stockOf))).toEqual(['48.5', '3.75', '4.5', '-1']);
  expect(await auditProduction(server.db)).toEqual([]);
});

test('the last run that made something proposes the materials', async () => {
  const [bread, flour, salt] = [await addProduct(), await stocked('90'), await stocked('5')];
  const lastRun = async () => (await manager.productionSuggestions({query: {productId: bread.id}})).lastRun;
  const materials = [using(flour, '25'), using(salt, '1')];
  const [good, spoilt] = [await started(bread, {materials}), await started(bread, {materials})];
  expect(await lastRun()).toBeNull();
  await manager.completeProductionOrder({...at(good), body: {producedQty: '40', materials: [using(salt, '0')]}});
  await manager.completeProductionOrder({...at(spoilt), body: {producedQty: '0'}});
  expect(await lastRun()).toMatchObject({code: good.code, producedQty: '40', materials: [using(flour, '25')]});
});

test('a shortage allows for sales orders and other runs in progress, and does not block the start', async () => {
  const [bread, flour] = [await addProduct(), await stocked('30')];
  await server.customer.createOrder({body: {lines: [using(flour, '4')]}});
  await started(bread, {materials: [using(flour, '10')]});
  await draft(bread, {materials: [using(flour, '100')]});
  const run = await started(bread, {materials: [using(flour, '20')]});
  expect(run.materials).toMatchObject([{qty: '20', available: '16', shortQty: '4'}]);
});

test('materials must exist, appear once and not be the product itself; an edit without them keeps them', async () => {
  const [bread, flour] = [await addProduct(), await addProduct()];
  await refused(draft({id: 'missing'}), 'unknown_product');
  await refused(draft(bread, {materials: [using({id: 'missing'}, '1')]}), 'unknown_product');
  await refused(draft(bread, {materials: [using(flour, '1'), using(flour, '2')]}), 'material_repeated');
  await refused(draft(bread, {materials: [using(bread, '1')]}), 'material_is_output');
  const run = await draft(bread, {materials: [using(flour, '1')]});
  await refused(manager.updateProductionOrder({...at(run), body: planFor(flour)}), 'material_is_output');
  expect((await manager.updateProductionOrder({...at(run), body: planFor(bread)})).materials).toHaveLength(1);
});

test('unfinished runs list the soonest due first, flag the overdue, and are found by product, code or manager', async () => {
  const product = await addProduct({name: 'Bánh mì'});
  const later = await draft(product, {dueDate: '2027-03-10', managerName: 'Đức'});
  const late = await started(product, {dueDate: '2027-03-09'});
  const list = async query => (await manager.listProductionOrders({query})).items.map(run => [run.code, run.overdue]);
  expect(await list({status: 'open', q: 'banh'})).toEqual([
    [late.code, true],
    [later.code, false],
  ]);
  expect(await list({status: 'overdue'})).toEqual([[late.code, true]]);
  expect(await list({q: 'duc banh'})).toEqual([[later.code, false]]);
  expect(await list({q: late.code.toLowerCase()})).toEqual([[late.code, true]]);
  expect(await manager.productionCounts()).toMatchObject({overdue: 1});
});

test('the slip prints the product, the manager and the materials', async () => {
  const [bread, flour] = [await addProduct({name: 'Bánh bao'}), await addProduct({name: 'Bột mì'})];
  const run = await draft(bread, {managerName: 'Chị Lan', materials: [using(flour, '12.5')]});
  const [text] = await pdfPages(await manager.productionSlip(at(run)));
  for (const words of [run.code, 'Bánh bao', 'Chị Lan', 'Bột mì', '12.5']) expect(text).toContain(words);
});

test('the audit finds a run whose stock does not match it', async () => {
  const run = await started(await addProduct());
  await manager.completeProductionOrder({...at(run), body: {producedQty: '5'}});
  await server.db.updateTable('production_orders').set({producedQty: 6000n}).where('id', '=', run.id).execute();
  expect(await auditProduction(server.db)).toEqual([expect.stringContaining(run.code)]);
});

test('a number finds the run that has it, and the products that have it in their name', async () => {
  const numbered = await draft(await addProduct({sku: 'KIMCHI', name: 'Kimchi'}));
  const q = String(Number(numbered.code.slice(3)));
  const named = await draft(await addProduct({name: `Noodles ${q} pack`}));
  const find = async (query: object) => (await manager.listProductionOrders({query})).items.map(run => run.id);
  for (const status of [undefined, 'open']) {
    expect(await find({q, status})).toEqual(expect.arrayContaining([numbered.id, named.id]));
  }
  expect(await find({q, status: 'done'})).not.toContain(numbered.id);
  expect(await find({q: numbered.code})).toEqual([numbered.id]);
});

test('a run is planned and finished in whole units where its products come only whole', async () => {
  const [jam, jar] = [
    await addProduct({name: 'Jam', wholeUnits: true}),
    await addProduct({name: 'Jar', wholeUnits: true}),
  ];
  const refusal = (product: string) => ({code: 'whole_units_only', params: {product}});
  await expect(draft(jam, {plannedQty: '10.5'})).rejects.toMatchObject(refusal('Jam'));
  await expect(draft(jam, {materials: [using(jar, '10.213')]})).rejects.toMatchObject(refusal('Jar'));
  const run = await started(jam, {materials: [using(jar, '50')]});
  const finish = (body: object) => manager.completeProductionOrder({...at(run), body});
  await expect(finish({producedQty: '49.5'})).rejects.toMatchObject(refusal('Jam'));
  await expect(finish({producedQty: '49', materials: [using(jar, '49.5')]})).rejects.toMatchObject(refusal('Jar'));
  await finish({producedQty: '49'});
  const movements = await manager.listStockMovements({query: {productId: jar.id}});
  expect(movements.items).toMatchObject([{qty: '-50', productionOrderCode: run.code}]);
});

test('an archived material is not proposed or taken again, but a run that lists it can be finished', async () => {
  const [bread, flour, lard] = [await addProduct(), await addProduct(), await addProduct({name: 'Lard'})];
  const materials = [using(flour, '25'), using(lard, '1')];
  const run = await started(bread, {materials});
  await manager.updateProduct({...at(lard), body: {archived: true}});
  await manager.completeProductionOrder({...at(run), body: {producedQty: '50', materials}});
  const {lastRun} = await manager.productionSuggestions({query: {productId: bread.id}});
  expect(lastRun).toMatchObject({materials: [using(flour, '25')], archivedMaterials: ['Lard']});
  await expect(draft(bread, {materials})).rejects.toMatchObject({code: 'product_unavailable'});
});
