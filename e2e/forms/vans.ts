import {at} from '../../server/test/harness/shop';
import {button} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: 'Close a van with goods',
    files: ['CloseVanScreen'],
    async open({page, server: {manager, customer, addUser}, shop, product, visit}) {
      const driver = await addUser('driver');
      const order = await shop.order(customer, [[product, '10']]);
      await manager.moveToVan({body: {driverId: driver.user.id, orderIds: [order.id]}});
      await manager.stopOrder({...at(await shop.check(order)), body: {reason: 'Called off'}});
      await visit(`close-van/${driver.user.id}`);
      await page.getByRole('radio', {name: 'Write off'}).click();
      return {save: button(page, 'Confirm and close')};
    },
  },
];
