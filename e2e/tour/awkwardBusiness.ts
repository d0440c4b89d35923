import {addDays, dayIn, type Locale, type Order} from '@wdm/domain';
import {recordRestore} from '../../server/src/db/restores';
import type {TestServer} from '../../server/test/harness';
import {at, shopOf, signaturePng} from '../../server/test/harness/shop';

const DAY_MS = 86_400_000;
const NOTE = 'Leave it at the back door by the cold store, and ring twice: the kitchen is closed until eleven.';

const PRODUCTS = [
  ['Gạo thơm thượng hạng ST25 Sóc Trăng vụ đông xuân, bao dệt có quai 25 kg', 'bao', '1285000', '4006381333931'],
  ['Extra virgin olive oil, first cold pressing, Kalamata, tin of 5 litres', 'tin', '24750000'],
  ['Muối', 'kg', '8500'],
];

async function openBusiness(server: TestServer, locale: Locale) {
  const {manager, customer, supplier, driver} = server;
  await manager.updateSettings({body: {name: 'Công ty TNHH Thương mại Thực phẩm Miền Tây', currency: 'VND'}});
  for (const user of [manager, customer, supplier, driver]) await user.updateMe({body: {locale}});
  await server.addUser('driver', {displayName: 'Relief driver for the northern provinces and islands'});
  const address = 'Lô 14/27B, Đường số 9, Khu công nghiệp Tân Tạo mở rộng, Quận Bình Tân, Thành phố Hồ Chí Minh';
  await manager.updateParty({
    params: {id: customer.user.partyId!},
    body: {name: 'Nhà hàng Tiệc cưới và Trung tâm Hội nghị Hoa Sen Trắng', address, phone: '+84 28 5550 0123'},
  });
  await manager.updateParty({
    params: {id: supplier.user.partyId!},
    body: {name: 'Mediterranean Growers’ Co-operative Import and Export Limited', address},
  });

  const food = await manager.createCategory({body: {name: 'Thực phẩm khô, gia vị và đồ đóng hộp nhập khẩu'}});
  await manager.createCategory({body: {name: 'Seasonal and festive ranges', parentId: food.id}});
  const products = [];
  for (const [name, unit, salePrice, barcode] of PRODUCTS) {
    const sku = `WAREHOUSE-AISLE-12-${products.length}`;
    const body = {
      sku,
      name,
      unit,
      salePrice,
      barcode,
      categoryId: food.id,
      lowStockLevel: '500',
      openingCost: '432109',
    };
    products.push(await manager.createProduct({body}));
  }
  return products;
}

/** A delivery like this one, whose order a restore has lost. */
async function loseToRestore({db, driver}: TestServer, {partyId, partyName, lines}: Order) {
  const now = new Date();
  await recordRestore(db, {now, backupAt: now, continueNumbers: true});
  const goods = lines.map(({productId, name, unit, qtyOrdered}) => ({productId, name, unit, qtyOrdered, qty: '1200'}));
  const signature = {signerName: 'Nguyễn Thị Phương Thảo', image: signaturePng().toString('base64')};
  const order = {orderId: 'lost', orderCode: 'SO-1999', partyId, partyName};
  await driver.keepUnbookedWork({
    body: {kind: 'delivery', entryId: 'lost', at: now.toISOString(), ...order, goods, signature},
  });
}

/** Long names, large amounts, and a record in every state that a screen can show. */
export async function awkwardBusiness(server: TestServer, locale: Locale) {
  const {manager, customer, supplier, driver} = server;
  const partyId = customer.user.partyId!;
  const today = dayIn(new Date(), 'UTC');
  const daysAgo = (days: number) => server.setClock(new Date(Date.now() - days * DAY_MS));

  daysAgo(40);
  const [rice, oil, salt] = await openBusiness(server, locale);
  const shop = await shopOf(server);
  const lines = [
    [rice, '12500'],
    [oil, '1200'],
    [salt, '1234.567'],
  ];
  const sale = (fields = {}) => shop.order(customer, lines, {note: NOTE, ...fields});
  await manager.adjustStock({body: {productId: rice.id, qty: '1250000', reason: 'Opening stock'}});
  for (const {id: productId} of [rice, oil, salt]) {
    await supplier.createPriceListItem({body: {productId, unitPrice: '987654', effectiveFrom: addDays(today, -40)}});
  }
  await supplier.createPriceListItem({
    body: {productId: rice.id, unitPrice: '1100000', effectiveFrom: addDays(today, 9)},
  });
  await shop.deliver(await sale());
  await manager.recordPayment({body: {partyId, amount: '12345678000', note: NOTE}});

  daysAgo(3);
  const short = await shop.deliver(await sale(), ['12000', '200', '1234.567']);
  await driver.createReturn({...at(short), body: {lines: [{lineId: short.lines[0].id, qty: '1000', reason: NOTE}]}});
  await driver.takePayment({...at(short), body: {amount: '1234567000', method: 'cash'}});
  await manager.adjustStock({body: {productId: rice.id, qty: '-2500', reason: 'damaged'}});
  const received = await shop.check(await shop.order(supplier, lines), ['12000', '1200', '1300']);
  const stopped = await shop.dispatch(await sale());
  await manager.stopOrder({...at(stopped), body: {reason: NOTE}});
  await shop.sign(stopped, undefined, {revision: stopped.revision}).catch(conflict => conflict);

  const plan = (dueDate: string) =>
    manager.createProductionOrder({
      body: {
        productId: rice.id,
        plannedQty: '125000.5',
        dueDate,
        managerName: 'Tổ trưởng ca đêm của phân xưởng đóng gói và dán nhãn số hai',
        notes: NOTE,
        materials: [{productId: oil.id, qty: '2500'}],
      },
    });
  const finishedRun = await manager.startProductionOrder(at(await plan(today)));
  await manager.completeProductionOrder({...at(finishedRun), body: {producedQty: '120000'}});
  const lateRun = await manager.startProductionOrder(at(await plan(addDays(today, -1))));

  server.setClock();
  const onTheRoad = await shop.dispatch(await sale({dueDate: today}), ['12000', '1200', '1234.567']);
  await driver.acceptDelivery({...at(onTheRoad), body: {lat: 10.7626, lng: 106.6602}});
  await shop.dispatch(await sale());
  const checked = await shop.check(await sale());
  const toCheck = await sale();
  await manager.updateParty({params: {id: partyId}, body: {creditLimit: '50000000000'}});
  const stocktake = await manager.startStocktake({body: {}});
  await manager.saveStocktakeCount({params: {id: stocktake.id, productId: rice.id}, body: {qtyCounted: '1250000'}});

  await loseToRestore(server, short);

  const driverId = driver.user.id;
  const name = 'Tuyến Bình Tân, Bình Chánh và các khu công nghiệp phía tây';
  const round = await manager.createRound({body: {name, driverId, partyIds: [partyId]}});

  return {
    van: {today, tomorrow: checked.dueDate, driverId, roundId: round.id},
    stocktake,
    partyId,
    rice,
    oil,
    period: `${addDays(today, -6)}/${today}`,
    orders: {
      short,
      received,
      onTheRoad,
      checked,
      toCheck,
      held: await sale(),
      bought: await shop.order(supplier, lines),
    },
    runs: {finished: finishedRun, late: lateRun, draft: await plan(addDays(today, 5))},
  };
}

export type AwkwardBusiness = Awaited<ReturnType<typeof awkwardBusiness>>;
