import {randomUUID} from 'node:crypto';
import {setTimeout as pause} from 'node:timers/promises';
import {ApiError, createApi} from './client';
import {createConsole} from './console';
import {at, shopOf, signaturePng, signedBody} from './shop';
import {startTestServer} from './testServer';

const OPENING_STOCK = 1_000_000;
const PRICE = 3;
const MAX_TRIES = 1000;

/** A store that the built server can open, with accounts and one product in it. */
export async function storedBusiness(admin?: Awaited<ReturnType<typeof createConsole>>) {
  const desk = admin ?? (await createConsole());
  const server = await startTestServer({location: desk.location});
  const product = await (await shopOf(server)).product(String(PRICE), String(OPENING_STOCK));
  await server.close();
  return {...desk, product, manager: server.manager, driver: server.driver, customer: server.customer};
}

export type StoredBusiness = Awaited<ReturnType<typeof storedBusiness>>;

/** Clients that order 10 and get 8, over and over, and repeat a request under its key until it is answered. */
export function startTraffic(business: StoredBusiness, url: string, clients = 4) {
  const [manager, driver, customer] = [business.manager, business.driver, business.customer].map(user =>
    createApi(url, user.token),
  );
  const tally = {delivered: 0, retries: 0};
  let running = true;

  async function insist<Result>(request: (key: {idempotencyKey: string}) => Promise<Result>): Promise<Result> {
    const key = {idempotencyKey: randomUUID()};
    for (let tries = 1; ; tries++) {
      try {
        return await request(key);
      } catch (error) {
        if ((error instanceof ApiError && error.status < 500) || tries === MAX_TRIES) throw error;
        tally.retries++;
        await pause(30);
      }
    }
  }

  async function oneOrder() {
    const order = await insist(key =>
      customer!.createOrder({body: {lines: [{productId: business.product.id, qty: '10'}]}, ...key}),
    );
    const lines = order.lines.map(line => ({lineId: line.id, qtyCounted: '8'}));
    await insist(key => manager!.checkOrder({...at(order), body: {lines}, ...key}));
    await insist(key => manager!.assignOrder({...at(order), body: {driverId: business.driver.user.id}, ...key}));
    const body = {...signedBody(order, ['8']), signedAt: new Date().toISOString()};
    await insist(key => driver!.signDelivery({...at(order), body, image: signaturePng(), ...key}));
    tally.delivered++;
  }

  const finished = Promise.all(
    Array.from({length: clients}, async () => {
      while (running) await oneOrder();
    }),
  );

  return {
    tally,
    /** Lets each client finish its order. Gives what the books say beside what the answers promised. */
    async finish() {
      running = false;
      await finished;
      const count = tally.delivered;
      const [invoice] = (await manager!.listInvoices({query: {limit: 200}})).items
        .map(each => each.number)
        .sort()
        .reverse();
      return {
        books: {
          debt: Number((await customer!.getDebt()).total),
          stock: Number((await manager!.getProduct(at(business.product))).stockOnHand),
          remainders: (await manager!.countOutstanding()).remainders,
          openOrders: (await manager!.countOrders({query: {type: 'sales'}})).open,
          lastInvoice: Number(invoice?.slice(4)),
        },
        promised: {
          debt: count * 8 * PRICE,
          stock: OPENING_STOCK - count * 8,
          remainders: count,
          openOrders: count,
          lastInvoice: count,
        },
      };
    },
  };
}
