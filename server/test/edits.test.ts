import {expect} from 'vitest';
import {at} from './harness/shop';
import {shopTest as test} from './harness/shopTest';

const conflictOver = current => ({status: 409, code: 'edit_conflict', params: {current: JSON.stringify(current)}});

test('an edit keeps what somebody else changed in another field, and is refused for the same field', async ({
  server: {manager},
  shop,
}) => {
  const product = await shop.product('10.00');
  const was = {name: product.name, salePrice: product.salePrice};
  const save = changes => manager.updateProduct({...at(product), body: {...was, ...changes, was}});

  await save({salePrice: '12.00'});
  expect(await save({name: 'Renamed'})).toMatchObject({name: 'Renamed', salePrice: '12.00'});
  await expect(save({salePrice: '11'})).rejects.toMatchObject(conflictOver({salePrice: '12.00'}));
  expect(await save({salePrice: '12.00'})).toMatchObject({name: 'Renamed', salePrice: '12.00'});
});

test('of several edits of one field at once, exactly one is saved', async ({server: {manager}}) => {
  const edits = ['A', 'B', 'C', 'D'].map(paymentDetails =>
    manager.updateSettings({body: {paymentDetails, was: {paymentDetails: ''}}}),
  );
  const saved = (await Promise.allSettled(edits)).filter(edit => edit.status === 'fulfilled');
  expect(saved.map(edit => edit.value.paymentDetails)).toEqual([(await manager.getSettings()).paymentDetails]);
});

test("a run's edit keeps a new quantity, and its finish takes out no material that was not seen", async ({
  server: {manager},
  shop,
}) => {
  const [sauce, salt] = [await shop.product(), await shop.product('1', '50')];
  const was = {productId: sauce.id, plannedQty: '10', dueDate: '2100-01-01', managerName: 'Hoa', materials: []};
  const run = await manager.createProductionOrder({body: was});
  const materials = [{productId: salt.id, qty: '2'}];
  await manager.updateProductionOrder({...at(run), body: {...was, plannedQty: '20', materials}});
  const edited = await manager.updateProductionOrder({...at(run), body: {...was, managerName: 'Minh', was}});
  expect(edited).toMatchObject({plannedQty: '20', managerName: 'Minh', materials});

  await manager.startProductionOrder(at(run));
  const finish = plannedMaterials =>
    manager.completeProductionOrder({...at(run), body: {producedQty: '20', plannedMaterials}});
  await expect(finish([])).rejects.toMatchObject(conflictOver({plannedMaterials: materials}));
  expect(await shop.stock(salt)).toBe('50');
  await finish(materials);
  expect(await shop.stock(salt)).toBe('48');
});
