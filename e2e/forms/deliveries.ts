import {button, field, sheet, signAndSubmit} from '../support';
import type {Form, Scene} from '../support/formWalk';

const loadVan = async ({server, shop, product}: Scene) =>
  shop.dispatch(await shop.order(server.customer, [[product, '2000']]));

export const forms: Form[] = [
  {
    name: 'Reconcile and sign',
    files: ['QuantityRow', 'SignatureScreen'],
    as: 'driver',
    async open(scene) {
      const {page, product, visit} = scene;
      await visit(`deliveries/${(await loadVan(scene)).id}/reconcile`);
      const number = field(page, `Delivered quantity of ${product.name}`);
      return {number, save: button(page, 'Get signature'), finish: () => signAndSubmit(page, 'Lan'), queued: true};
    },
  },
  {
    name: 'Could not deliver',
    files: ['AttemptSheet'],
    as: 'driver',
    async open(scene) {
      const {page, visit} = scene;
      await visit(`deliveries/${(await loadVan(scene)).id}`);
      await button(page, 'Could not deliver').click();
      await sheet(page).getByRole('radio').first().click();
      return {save: button(page, /^Move to/), queued: true};
    },
  },
];
