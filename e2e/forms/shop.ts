import {button, field, tab} from '../support';
import type {Form, Scene} from '../support/formWalk';

async function addToCart({page, product, visit}: Scene) {
  await visit('catalogue');
  await page.getByRole('searchbox').fill(product.sku);
  await button(page, `Add ${product.name}`).click();
  return field(page, `Quantity of ${product.name}`);
}

export const forms: Form[] = [
  {
    name: 'Catalogue',
    files: ['CatalogueRow'],
    as: 'customer',
    async open(scene) {
      const finish = () => button(scene.page, 'Place order').click();
      return {number: await addToCart(scene), save: tab(scene.page, 'Cart'), finish};
    },
  },
  {
    name: 'Cart',
    files: ['CartRow'],
    as: 'customer',
    async open(scene) {
      const number = await addToCart(scene);
      await tab(scene.page, 'Cart').click();
      await field(scene.page, 'Note for the warehouse').fill('Before nine');
      return {number, save: button(scene.page, 'Place order')};
    },
  },
];
