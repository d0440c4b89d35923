import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {backUp} from '../server/src/backup/backUp';
import {restore, type RestoreOptions} from '../server/src/backup/restore';
import {readHttpConfig} from '../server/src/config';
import {openStore} from '../server/src/db/store';
import {startServer} from '../server/src/startServer';
import {createApi, startTestServer} from '../server/test/harness';

export type Warehouse = Awaited<ReturnType<typeof openWarehouse>>;

export const OPENING_STOCK = 500;
// Prices that leave half cents, so that rounding by parts would show.
const PRICES = ['28.05', '0.3333', '12.5', '7.995'];
/** The others have no cost until their first receipt. */
const OPENING_COSTS = ['19.9999', '0.25'];
/** In percent. Two of the products are weighed. */
const TOLERANCES = [5, 0, 0, 20];

/** In percent. Null follows the business's rate. The last customer is exempt. */
const TAX_RATES = [null, '8.875', '0', null];
const USUAL_TAX_RATE = '15';

/** The real server on a database file, with three drivers, three customers and a clock that the caller moves. */
export async function openWarehouse(start: number) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'wdm-simulation-'));
  const location = {kind: 'sqlite', file: path.join(folder, 'books.db')} as const;
  const backupFile = path.join(folder, 'backup.db');
  const first = await startTestServer({location, now: new Date(start)});
  const {manager} = first;

  await manager.updateSettings({
    body: {timeZone: 'Asia/Ho_Chi_Minh', deliveryDays: [1, 2, 3, 4, 5, 6], taxRate: USUAL_TAX_RATE},
  });
  const category = await manager.createCategory({body: {name: 'Groceries'}});
  const products: {id: string; salePrice: string; tolerance: string; openingCost: string | null}[] = [];
  for (const [index, salePrice] of PRICES.entries()) {
    const tolerance = String(TOLERANCES[index]);
    const fields = {
      sku: `P${index}`,
      name: `Product ${index}`,
      unit: 'kg',
      categoryId: category.id,
      salePrice,
      tolerance,
      taxRate: TAX_RATES[index],
      openingCost: OPENING_COSTS[index] ?? null,
    };
    const {id} = await manager.createProduct({body: fields});
    await manager.adjustStock({body: {productId: id, qty: String(OPENING_STOCK), reason: 'Opening stock'}});
    products.push({id, salePrice, tolerance, openingCost: fields.openingCost});
  }
  const drivers = [first.driver, await first.addUser('driver'), await first.addUser('driver')];
  const customers = [first.customer, await first.addUser('customer'), await first.addUser('customer')];

  const partyIds = customers.map(({user}) => String(user.partyId));
  const exemptId = String(partyIds.at(-1));
  await manager.updateParty({params: {id: exemptId}, body: {taxExempt: true}});
  const accounts = [manager, ...drivers].map(({user, token}) => ({user, token}));
  const managerToken = () => accounts[0]!.token;
  let running = {url: first.url, db: first.db, close: first.close};
  let now = start;
  let restoreId: string | undefined;

  async function startAgain() {
    const store = await openStore(location);
    const config = readHttpConfig({WDM_PORT: '0', WDM_LOG_LEVEL: 'error', WDM_RATE_LIMIT: '1000000'});
    const {url, close} = await startServer(store, config, () => new Date(now));
    running = {url, db: store.db, close: () => close().then(() => store.db.destroy())};
  }

  return {
    products,
    drivers: accounts.slice(1),
    partyIds,
    supplierId: String(first.supplier.user.partyId),
    /** In thousandths of a percent. */
    taxRateOf: (partyId: string, productId: string) =>
      partyId === exemptId
        ? 0
        : Number(TAX_RATES[products.findIndex(({id}) => id === productId)] ?? USUAL_TAX_RATE) * 1000,
    managerToken,
    settings: await manager.getSettings(),
    url: () => running.url,
    db: () => running.db,
    manager: () => createApi(running.url, managerToken()),
    now: () => now,
    /** As a sign-in tells it. */
    restoreId: () => restoreId,

    setClock(time: number) {
      now = time;
      first.setClock(new Date(time));
    },

    /** Nothing but the database file is carried over. */
    restart: () => running.close().then(startAgain),

    /** Takes the place of the backup before it. */
    async backUp() {
      fs.rmSync(backupFile, {force: true});
      await backUp(location, backupFile, new Date(now));
    },

    async restore(options?: RestoreOptions) {
      await running.close();
      for (const ending of ['', '-wal', '-shm']) fs.rmSync(location.file + ending, {force: true});
      await restore(location, backupFile, {now: new Date(now), ...options});
      await startAgain();
      for (const account of accounts) {
        const body = {identifier: account.user.username, password: manager.password};
        const signedIn = await createApi(running.url, null).login({body});
        account.token = signedIn.accessToken;
        restoreId = signedIn.restore?.id;
      }
    },

    async close() {
      await running.close();
      fs.rmSync(folder, {recursive: true});
    },
  };
}
