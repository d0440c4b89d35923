import {at} from '../../server/test/harness/shop';
import {button, field, sheet} from '../support';
import type {Form} from '../support/formWalk';

export const savesNothing = ['LabelSheet'];

export const forms: Form[] = [
  {
    name: 'Edit a product',
    files: ['ProductFormScreen', 'DetailFields', 'useRecordForm'],
    edits: true,
    async open({page, server: {manager}, product, visit}) {
      await visit(`product-form?productId=${product.id}`);
      const change = () => manager.updateProduct({...at(product), body: {name: 'Renamed'}});
      const read = async () => (await manager.getProduct(at(product))).name;
      return {number: field(page, 'Sale price'), save: button(page, 'Save'), rival: {change, read}};
    },
  },
  {
    name: 'Add a barcode',
    files: ['BarcodesCard'],
    async open({page, product, visit}) {
      await visit(`product-form?productId=${product.id}`);
      await button(page, 'Add barcode').click();
      await field(page, 'Barcode').fill('PALLET-1');
      return {number: field(page, 'One scan counts'), save: button(sheet(page), 'Save')};
    },
  },
  {
    name: 'Edit a category',
    files: ['CategorySheet'],
    edits: true,
    async open({page, server: {manager}, product, visit}) {
      const category = await manager.createCategory({body: {name: 'Tins'}});
      await visit('categories');
      await button(page, /Tins/).click();
      await field(page, 'Name').fill('Tins and jars');
      const change = () => manager.updateCategory({...at(category), body: {parentId: product.categoryId}});
      const read = async () => (await manager.listCategories({query: {q: 'Tins'}})).items[0]?.parentId;
      return {save: button(page, 'Save'), rival: {change, read}};
    },
  },
];
