import {busyMorning} from '../../src/demo/busyMorning';
import {takeFullDay} from '../../src/demo/fullDay';
import {Stage} from '../../src/demo/stage';
import type {TestServer} from './testServer';

/**
 * Gives a test server a full day, due today: 120 unchecked orders on four rounds, 180 customers and 1,500 products.
 * `server.driver` has the first round. With `underWay`, that van is on the road, one is loading, and one is back.
 */
export async function addFullDay(server: TestServer, {underWay = false} = {}) {
  const drivers = [server.driver];
  for (const displayName of ['Van 2', 'Van 3', 'Van 4']) drivers.push(await server.addUser('driver', {displayName}));
  return server.run(async ctx => {
    const crew = {stage: new Stage(ctx), manager: ctx.user, drivers: drivers.map(driver => driver.user)};
    const fullDay = await takeFullDay(crew);
    if (underWay) await busyMorning(crew);
    return {...fullDay, drivers, day: ctx.today};
  });
}
