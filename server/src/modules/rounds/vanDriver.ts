import {sql} from 'kysely';
import {type Db, preparedRow, type Slots} from '../../db';

/**
 * Whose van a row of `orders` is on. Until its check, that is its planned driver: the one the manager chose, else its
 * round's, else the driver who was short.
 */
export const vanDriver = sql<string | null>`(
  case when orders.type = 'sales' and orders.stage = 'to_check' then coalesce(
    orders."plannedDriverId",
    (select rounds."driverId" from round_stops join rounds on rounds.id = round_stops."roundId"
      where round_stops."partyId" = orders."partyId"),
    (select short."driverId" from orders as short where short.id = orders."parentOrderId")
  ) else orders."driverId" end)`;

const vanOfOrder = preparedRow((db, orderId: Slots<string>) =>
  db.selectFrom('orders').select(vanDriver.as('driverId')).where('id', '=', orderId),
);

/** Ask before the order is marked as checked. */
export const plannedDriverOf = async (db: Db, orderId: string): Promise<string | null> =>
  (await vanOfOrder(db, orderId)).driverId;
