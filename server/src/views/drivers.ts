import type {Context} from '../context';
import {activeDrivers} from '../modules/accounts';

export async function listDrivers({db}: Context) {
  const drivers = await activeDrivers(db)
    .select(eb => [
      'id',
      'displayName',
      eb
        .selectFrom('orders')
        .select(eb.fn.countAll().as('count'))
        .whereRef('orders.driverId', '=', 'users.id')
        .where('stage', 'is not', null)
        .as('open'),
    ])
    .orderBy('displayName')
    .execute();
  return drivers.map(({open, ...driver}) => ({...driver, openDeliveries: Number(open)}));
}
