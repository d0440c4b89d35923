import type {Shop} from './shop';
import type {TestServer, TestUser} from './testServer';

export const [TODAY, TOMORROW] = ['2027-01-05', '2027-01-06'];

/** Customers named A to D, of whom the first three are on the driver's round, and a spare driver. */
export async function townOf(server: TestServer, shop: Shop) {
  const {manager, driver} = server;
  const product = await shop.product('10', '500');
  const customers: Record<string, TestUser> = {};
  for (const name of 'ABCD') {
    const party = await manager.createParty({body: {kind: 'customer', code: name, name, address: `1 ${name} Street`}});
    customers[name] = await server.addUser('customer', {partyId: party.id});
  }
  const ids = (names: string) => [...names].map(name => customers[name]!.user.partyId!);
  const van = async (of: TestUser | null, day = TODAY) =>
    (await manager.getDay({params: {day}})).vans.find(each => each.driverId === (of?.user.id ?? null));
  return {
    product,
    customers,
    ids,
    van,
    spare: await server.addUser('driver'),
    round: await manager.createRound({body: {name: 'North', driverId: driver.user.id, partyIds: ids('ABC')}}),
    /** One order for each name. */
    async order(names: string, dueDate = TODAY) {
      const orders = [];
      for (const name of names) orders.push(await shop.order(customers[name]!, [[product, '10']], {dueDate}));
      return orders;
    },
    /** The names of a van's stops, in order. */
    stops: async (of: TestUser | null, day = TODAY) =>
      ((await van(of, day))?.stops ?? []).map(stop => stop.partyName).join(''),
  };
}
