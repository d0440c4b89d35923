import {at} from '../../server/test/harness/shop';
import {button, chooseAction, field} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: 'Edit a round',
    files: ['RoundFormScreen'],
    edits: true,
    async open({page, server: {manager, addUser}, visit}) {
      const round = await manager.createRound({body: {name: 'North', driverId: null, partyIds: []}});
      await visit(`round-form?roundId=${round.id}`);
      await field(page, 'Name').fill('North bank');
      const partyIds = [(await addUser('customer')).user.partyId!];
      const change = () => manager.updateRound({...at(round), body: {partyIds}});
      return {
        save: button(page, 'Save'),
        rival: {change, read: async () => (await manager.getRound(at(round))).partyIds},
      };
    },
  },
  {
    name: 'Save a van as a round',
    files: ['SaveRoundSheet'],
    async open({page, server: {addUser}, shop, product, visit}) {
      const order = await shop.check(await shop.order(await addUser('customer'), [[product, '1']]));
      const {dueDate, driverId} = await shop.assign(order, await addUser('driver'));
      await visit(`vans/${dueDate}/${driverId}`);
      await chooseAction(page, 'Save as a round');
      await field(page, 'Name').fill('South');
      return {save: button(page, 'Save')};
    },
  },
];
